import { useEffect, useRef, useState } from 'react';

export const FADE_MS = 300;
/** After a touch, for the scroll to come to rest and a second tap to land. */
const REST_MS = 800;

/**
 * The tiles' order and widths, which do not change under a finger or a pointer, or while `isHeld`. When a tile
 * is to go, it first stays for as long as its bubble takes to fade.
 */
export function useSteadyOrder<Place extends { id: string }>(wanted: Place[], isHeld: boolean) {
  const [shown, setShown] = useState(wanted);
  const [isTouched, setTouched] = useState(false);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (isTouched || isHeld || shown === wanted) return;
    const staying = new Set(wanted.map(({ id }) => id));
    const timer = setTimeout(() => setShown(wanted), shown.every(({ id }) => staying.has(id)) ? 0 : FADE_MS);
    return () => clearTimeout(timer);
  }, [wanted, shown, isTouched, isHeld]);

  useEffect(() => () => clearTimeout(release.current), []);

  function hold() {
    clearTimeout(release.current);
    setTouched(true);
  }
  function letGo() {
    clearTimeout(release.current);
    release.current = setTimeout(() => setTouched(false), REST_MS);
  }
  function stir() {
    hold();
    letGo();
  }

  return {
    shown,
    touchProps: { onTouchStart: hold, onTouchEnd: letGo, onTouchCancel: letGo, onPointerMove: stir },
    onScroll: stir,
  };
}
