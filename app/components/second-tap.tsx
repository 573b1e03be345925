import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;
/** A screen or a layer that comes later than this after a tap is not taken to be its result. */
const RESULT_WITHIN_MS = 700;
/** How far the second tap of a double tap may stray from the first. */
const REACH = 24;

interface Tap {
  x: number;
  y: number;
  at: number;
  button: string;
}

let lastTap: Tap | undefined;
const useCoveredTap = create<Tap | null>(() => null);

/** A press by a key or a screen reader has no place. */
export function noteTap(button: string, event?: GestureResponderEvent) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  lastTap = x && y ? { x, y, at: performance.now(), button } : undefined;
}

/**
 * A tap has put something else under the finger: a screen, a sheet, or whatever lay under its `button`. This covers the
 * spot for a moment, to take the second half of a double tap. The rest of the window can be used at once.
 */
export function coverLastTap(button?: string) {
  const tap = lastTap;
  // A button may wait long for the server before it goes, and is then the more likely to be tapped again.
  if (!tap || (button ? button !== tap.button : performance.now() - tap.at > RESULT_WITHIN_MS)) return;
  lastTap = undefined;
  useCoveredTap.setState(tap, true);
  setTimeout(() => useCoveredTap.getState() === tap && useCoveredTap.setState(null, true), DOUBLE_TAP_MS);
}

/** Goes last in the window, and in each layer that lies over it. */
export function SecondTapCover() {
  const tap = useCoveredTap();
  if (!tap) return null;
  return (
    <View aria-hidden pointerEvents="box-none" style={styles.window}>
      <View onStartShouldSetResponder={() => true} style={[styles.spot, { left: tap.x - REACH, top: tap.y - REACH }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  spot: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
