import type { TrustFeature } from '@eme/client/features/trust/index';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useSession } from '@/core/session';

/** Selects plain data from the trust feature, and redraws only when that data differs. */
export function useTrust<Value>(select: (trust: TrustFeature) => Value): Value {
  const { trust } = useSession();
  const last = useRef<{ json?: string; value: Value }>(undefined);
  return useSyncExternalStore(
    useCallback((onChange) => trust.subscribe(onChange), [trust]),
    () => {
      const value = select(trust);
      const json = JSON.stringify(value);
      if (!last.current || last.current.json !== json) last.current = { json, value };
      return last.current.value;
    },
  );
}
