import { shareAsync } from 'expo-sharing';

/** Not every browser has a share sheet, and closing one counts as a rejection. */
export const shareLink = 'share' in navigator ? (link: string) => shareAsync(link).catch(() => undefined) : undefined;
