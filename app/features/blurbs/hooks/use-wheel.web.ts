import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Gives a mouse's wheel to a row that scrolls sideways. When `scrollBy` says that the row is at its end, the page gets it. */
export function useWheel(area: RefObject<View | null>, scrollBy: (distance: number) => boolean) {
  const onWheel = useEffectEvent((event: WheelEvent) => {
    const isUpOrDown = !event.ctrlKey && Math.abs(event.deltaY) > Math.abs(event.deltaX);
    if (isUpOrDown && scrollBy(event.deltaY)) event.preventDefault();
  });
  useEffect(() => {
    const element = area.current as unknown as HTMLElement | null;
    const listener = (event: WheelEvent) => onWheel(event);
    element?.addEventListener('wheel', listener, { passive: false });
    return () => element?.removeEventListener('wheel', listener);
  }, [area]);
}
