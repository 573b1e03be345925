import type { CallKind } from '@eme/protocol/features/calls/call';

/** The sound of calls on a phone (`call-host.ts`) or in a browser (`call-host.web.ts`). */
export interface CallHost {
  /** Gives the way to stop. */
  playRing(): () => void;
  /** Routes the sound and keeps the device awake. Gives the way to stop. */
  holdForCall(kind: CallKind): () => void;
  /** Only phones have a speaker to switch to. */
  setSpeaker?: (isOn: boolean, kind: CallKind) => void;
}
