import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FADE_MS } from '../hooks/use-steady-order';

const useNativeDriver = Platform.OS !== 'web';

interface Props {
  /** It has just arrived, rather than been scrolled to. */
  springsIn: boolean;
  isLeaving: boolean;
  children: ReactNode;
}

/** Springs a bubble up out of its avatar, and fades it when it ends; neither if the system asks for less motion. */
export function BubbleEntrance({ springsIn, isLeaving, children }: Props) {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(springsIn && !isStill ? 0.2 : 1));
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => Animated.spring(scale, { toValue: 1, friction: 6, tension: 140, useNativeDriver }).start(), [scale]);
  useEffect(
    () =>
      Animated.timing(opacity, {
        toValue: isLeaving ? 0 : 1,
        duration: isStill ? 0 : FADE_MS,
        useNativeDriver,
      }).start(),
    [opacity, isLeaving, isStill],
  );

  return (
    <Animated.View style={{ zIndex: 1, opacity, transform: [{ scale }], transformOrigin: 'bottom' }}>
      {children}
    </Animated.View>
  );
}
