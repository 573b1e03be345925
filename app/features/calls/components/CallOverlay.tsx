import { useStore } from 'zustand';
import { useSession } from '@/core/session';
import { CallScreen } from '../screens/CallScreen';
import { RingScreen } from '../screens/RingScreen';

/** A call covers whatever screen is open, and leaves it as it was. */
export function CallOverlay() {
  const { calls } = useSession();
  const call = useStore(calls.current);
  const ring = useStore(calls.rings.incoming);
  if (call) return <CallScreen key={call.participantId} call={call} />;
  return ring && <RingScreen key={ring.id} ring={ring} />;
}
