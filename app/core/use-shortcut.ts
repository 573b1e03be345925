/** Only a browser has keyboard shortcuts. */
export const useShortcut: (shortcut: string, run: () => void) => void = () => undefined;
