/** Only a browser's tab has a title. */
export const useWindowTitle: (unread: number) => void = () => undefined;
