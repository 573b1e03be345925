/** Only the web app counts on its icon. */
export const useIconBadge = (): void => undefined;
