import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsCovered } from '../cover';
import { useSession } from '../session';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is on top and uncovered, in an app that is in front. */
export function useIsWatched() {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  const isCovered = useIsCovered();
  return useIsFocused() && isInFront && !isCovered;
}

/** Keeps a thread's notification away for as long as this screen is watched. */
export function useWatchThread(thread: string) {
  const { notices } = useSession();
  const isWatched = useIsWatched();
  useEffect(() => (isWatched ? notices.watch(thread) : undefined), [notices, thread, isWatched]);
}
