import { useEffect } from 'react';
import { create } from 'zustand';

/** A `layer` fills the window, as the picture viewer does. A `call` rings or is under way, whether large or small. */
type Cover = 'layer' | 'call';

const useCovers = create<Record<Cover, number>>(() => ({ layer: 0, call: 0 }));

/** Announces a cover for as long as the component is mounted. */
export function useCover(cover: Cover, isUp = true) {
  useEffect(() => {
    if (!isUp) return undefined;
    const count = (step: number) => useCovers.setState((covers) => ({ [cover]: covers[cover] + step }));
    count(1);
    return () => count(-1);
  }, [cover, isUp]);
}

/** While this holds, the screen underneath is not in view: nothing on it is marked as read. */
export const useIsCovered = () => useCovers(({ layer }) => layer > 0);

/** While this holds, the microphone belongs to the call. */
export const useIsInCall = () => useCovers(({ call }) => call > 0);

/** Runs `stop` whenever a new cover goes up over the component: it is how recording and playback stop for a call. */
export function useOnCovered(stop: () => void) {
  useEffect(
    () => useCovers.subscribe((now, before) => (now.layer > before.layer || now.call > before.call) && stop()),
    [stop],
  );
}
