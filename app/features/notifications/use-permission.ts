import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { offerToStayConnected } from './offer-service';
import { system } from './system';
import type { Permission } from './system-types';

const useKnownPermission = create<Permission | undefined>(() => undefined);

const refresh = async () => useKnownPermission.setState(await system.permission(), true);

/** On Android the offer to stay connected follows, since notifications are of little use there without it. */
export async function askForPermission() {
  await system.ask();
  await refresh();
  if (useKnownPermission.getState() === 'granted') await offerToStayConnected();
}

/** Read again on each return to the app, which may be a return from the system's settings. */
export function usePermission() {
  useEffect(() => {
    void refresh();
    const returning = AppState.addEventListener('change', () => void refresh());
    return () => returning.remove();
  }, []);
  return useKnownPermission();
}
