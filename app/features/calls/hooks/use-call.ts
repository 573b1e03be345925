import type { LiveCall } from '@eme/client/features/calls/live-call';
import { SECOND } from '@eme/protocol/core/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';

/** Long enough to read "Declined". A failure stays until it is closed. */
const ENDING_SHOWN_MS = 3 * SECOND;

/** Follows a call, and closes its screen once it is over. */
export function useCall(call: LiveCall) {
  const { calls } = useSession();
  const state = useStore(call.state);
  const ring = useStore(calls.rings.incoming);
  const { ending } = state;
  // An old call's last words must not hide a new one that rings.
  const isInTheWay = ring !== null && ring.id !== call.target.callId;

  useEffect(() => {
    if (!ending) return undefined;
    const close = () => calls.current.getState() === call && calls.dismiss();
    if (isInTheWay || ending === 'hung-up') return void close();
    const timer = ending === 'failed' || ending === 'lost' ? undefined : setTimeout(close, ENDING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [calls, call, ending, isInTheWay]);
  return state;
}
