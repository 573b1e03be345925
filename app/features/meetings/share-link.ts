import { Share } from 'react-native';

/** On a phone expo-sharing takes only local files, so a link goes to the same sheet through React Native. */
export const shareLink: ((link: string) => Promise<unknown>) | undefined = (link) => Share.share({ message: link });
