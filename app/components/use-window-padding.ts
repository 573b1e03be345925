import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps what fills the window clear of a notch and the home bar. On a phone, the bars at the top and bottom pad
 * themselves, by the stylesheet's insets. In a browser those are always zero, so the window takes all four sides.
 */
export function useWindowPadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return Platform.OS === 'web' ? { ...sides, paddingTop: top, paddingBottom: bottom } : sides;
}
