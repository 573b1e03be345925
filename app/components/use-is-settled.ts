import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from './second-tap';

/** False for a moment after a button appears under the finger, so that the second half of a double tap can be ignored. */
export function useIsSettled(isShown = true) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = isShown ? setTimeout(() => setSettled(true), DOUBLE_TAP_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isShown]);
  return isSettled;
}
