/** Only a browser scrolls to what gets the focus back. */
export const holdRowFocus = (): (() => void) | undefined => undefined;
