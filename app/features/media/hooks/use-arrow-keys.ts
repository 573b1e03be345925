/** A phone has no arrow keys. */
export const useArrowKeys: (onArrow: (side: 'left' | 'right') => void) => void = () => undefined;
