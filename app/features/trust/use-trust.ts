import type { Session } from '@eme/client/session';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '@/core/session';

/** Selects a primitive from what depends on pinned devices and private settings. */
export function useTrust<Value>(select: (session: Session) => Value): Value {
  const session = useSession();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const { trust, settings } = session;
      const stops = [trust.knownDevices.rows, settings.values, settings.standing.rows].map((store) =>
        store.subscribe(onChange),
      );
      return () => stops.forEach((stop) => stop());
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => select(session));
}
