import { useEffect, useEffectEvent } from 'react';

export function useArrowKeys(onArrow: (side: 'left' | 'right') => void) {
  const onKey = useEffectEvent(({ key, altKey, metaKey, target }: KeyboardEvent) => {
    // A video with the focus seeks by these keys, and with a modifier they are the browser's Back and Forward.
    if (altKey || metaKey || target instanceof HTMLVideoElement) return;
    if (key === 'ArrowLeft' || key === 'ArrowRight') onArrow(key === 'ArrowLeft' ? 'left' : 'right');
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
