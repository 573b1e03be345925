import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const WIDE_FROM = 900;
export const LIST_WIDTH = 360;
export const RAIL_WIDTH = 76;

/** Whether the window has room for a list beside what is opened from it. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Where a component is drawn: in the `whole` window, or in one of a wide window's two panes. */
export const PaneContext = createContext<'whole' | 'list' | 'detail'>('whole');

export const usePane = () => use(PaneContext);

/** Use it in place of the window's width, for anything that is laid out across a screen. */
export function usePaneWidth() {
  const { width } = useWindowDimensions();
  return { whole: width, list: LIST_WIDTH, detail: width - LIST_WIDTH - RAIL_WIDTH }[usePane()];
}
