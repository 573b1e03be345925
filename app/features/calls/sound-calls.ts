import type { LiveCall } from '@eme/client/features/calls/live-call';
import type { Session } from '@eme/client/session';
import { callHost } from './call-host';
import { useCallSwitches } from './call-switches';

/** The sound is routed once the microphone is open, because by then Android has asked about Bluetooth headsets. */
function holdWhileLive(call: LiveCall) {
  const { kind } = call.target;
  let release: (() => void) | undefined;
  useCallSwitches.setState({ isSmall: false, isOnSpeaker: kind === 'video' });
  const stop = call.state.subscribe(({ own, ending }) => {
    if (own.microphone) release ??= callHost.holdForCall(kind);
    if (!ending) return;
    stop();
    release?.();
  });
}

/** Rings, and holds the device during a call. It needs no screen, since Android's service runs the app without one. */
export function soundCalls({ calls, lifetime }: Session) {
  let stopRinging: (() => void) | undefined;
  function silence() {
    stopRinging?.();
    stopRinging = undefined;
  }
  function update() {
    const [ring, call] = [calls.rings.incoming.getState(), calls.current.getState()];
    const isTaken = call && (!call.isOver || call.target.callId === ring?.id);
    if (ring && !isTaken) stopRinging ??= callHost.playRing();
    else silence();
  }

  lifetime.onEnd(calls.rings.incoming.subscribe(update));
  lifetime.onEnd(silence);
  calls.current.subscribe((call) => {
    if (!lifetime.ended) update();
    if (call) holdWhileLive(call);
  });
}
