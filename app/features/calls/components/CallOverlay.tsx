import type { LiveCall } from '@eme/client/features/calls/live-call';
import { useStore } from 'zustand';
import { useCover } from '@/core/cover';
import { useSession } from '@/core/session';
import { useCallSwitches } from '../call-switches';
import { useCall } from '../hooks/use-call';
import { CallScreen } from '../screens/CallScreen';
import { RingScreen } from '../screens/RingScreen';
import { Sound } from './playback';

/** The sound is played from here, so that it goes on while the call is small. */
function PresentCall({ call }: { call: LiveCall }) {
  const state = useCall(call);
  const isSmall = useCallSwitches((switches) => switches.isSmall);
  useCover('call', !state.ending);
  return (
    <>
      {!isSmall && <CallScreen call={call} state={state} />}
      {state.peers.map(
        ({ participantId, streams }) => streams.microphone && <Sound key={participantId} stream={streams.microphone} />,
      )}
    </>
  );
}

/** A call covers whatever screen is open, and leaves it as it was. */
export function CallOverlay() {
  const { calls } = useSession();
  const call = useStore(calls.current);
  const ring = useStore(calls.rings.incoming);
  if (call) return <PresentCall key={call.participantId} call={call} />;
  return ring && <RingScreen key={ring.id} ring={ring} />;
}
