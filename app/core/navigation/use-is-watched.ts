import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is on top, in an app that is in front. */
export function useIsWatched() {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && isInFront;
}
