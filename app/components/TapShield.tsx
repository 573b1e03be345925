import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than a slow double tap. */
const SHIELD_MS = 700;

/**
 * For rows whose button removes them. When one of `ids` goes, the next slides under the finger, so this covers its parent
 * for a moment and takes the second half of a double tap. Put it last in the parent.
 */
export function TapShield({ ids }: { ids: string[] }) {
  const [seen, setSeen] = useState({ ids, shifts: 0 });
  const [settled, setSettled] = useState(0);
  // While rendering, so that the shield and the moved rows reach the screen together.
  if (seen.ids.join() !== ids.join())
    setSeen({ ids, shifts: seen.shifts + Number(seen.ids.some((id, index) => ids[index] !== id)) });

  const { shifts } = seen;
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shifts), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [shifts]);

  return (
    settled !== shifts && <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
