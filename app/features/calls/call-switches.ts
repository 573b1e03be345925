import type { CallKind } from '@eme/protocol/features/calls/call';
import { create } from 'zustand';
import { callHost } from './call-host';

/** How the present call is shown and heard. Each call starts afresh. */
export const useCallSwitches = create(() => ({ isSmall: false, isOnSpeaker: false }));

export const makeCallSmall = () => useCallSwitches.setState({ isSmall: true });

export const makeCallLarge = () => useCallSwitches.setState({ isSmall: false });

export function setSpeaker(isOnSpeaker: boolean, kind: CallKind) {
  callHost.setSpeaker?.(isOnSpeaker, kind);
  useCallSwitches.setState({ isOnSpeaker });
}
