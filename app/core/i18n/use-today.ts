import { MINUTE } from '@eme/protocol/core/time';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function tick() {
  clearTimeout(timer);
  // A sleeping device holds its timers back, so one long wait would end late.
  if (listeners.size > 0) timer = setTimeout(notify, Math.min(MINUTE, startOfTomorrow().getTime() - Date.now()));
}

function notify() {
  for (const listener of listeners) listener();
  tick();
}

AppState.addEventListener('change', notify);

function subscribe(listener: () => void) {
  if (listeners.add(listener).size === 1) tick();
  return () => void (listeners.delete(listener) && listeners.size === 0 && tick());
}

/** When today began. It changes at midnight, and with it whatever says "Today" or "Yesterday". */
export const useToday = () => useSyncExternalStore(subscribe, () => startOfToday().getTime());
