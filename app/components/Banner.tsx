import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useOpenKeys } from '@/core/navigation/navigator';

/** A toast of two lines is about this high. A banner that begins further down is not in its way. */
const TOAST_HEIGHT = 80;
const GAP = 8;
const MEASURE_WAIT_MS = 100;

interface Span {
  top: number;
  bottom: number;
}

/** A way to measure each banner that is mounted. It is a new list whenever one of them changes. */
const useBanners = create<(() => Promise<Span | undefined>)[]>(() => []);

const noteLayout = () => useBanners.setState((banners) => [...banners], true);

/** Holds something that stands under a header, which a toast must not cover. */
export function Banner({ children }: { children: ReactNode }) {
  const view = useRef<View>(null);
  const navigation = use(NavigationContext);
  useEffect(() => {
    const measure = () =>
      new Promise<Span | undefined>((resolve) => {
        if (!view.current || navigation?.isFocused() === false) return resolve(undefined);
        view.current.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
        // A view that is taken away meanwhile never answers, and the toast must show all the same.
        setTimeout(() => resolve(undefined), MEASURE_WAIT_MS);
      });
    useBanners.setState((banners) => [...banners, measure], true);
    return () => useBanners.setState((banners) => banners.filter((each) => each !== measure), true);
  }, [navigation]);
  return (
    <View ref={view} onLayout={noteLayout}>
      {children}
    </View>
  );
}

/** How far below `from` a toast must move to leave every banner in view. It is undefined until that is known. */
export function useDropBelowBanners(from: number) {
  const [banners, openKeys] = [useBanners(), useOpenKeys()];
  const [drop, setDrop] = useState(banners.length === 0 ? 0 : undefined);
  useEffect(() => {
    let isCurrent = true;
    void Promise.all(banners.map((measure) => measure())).then((measured) => {
      const spans = measured.filter((span) => span !== undefined).sort((a, b) => a.top - b.top);
      const top = spans.reduce(
        (at, span) => (span.top < at + TOAST_HEIGHT ? Math.max(at, span.bottom + GAP) : at),
        from,
      );
      if (isCurrent) setDrop(top - from);
    });
    return () => void (isCurrent = false);
  }, [banners, openKeys, from]);
  return drop;
}
