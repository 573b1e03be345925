import type { CallKind } from '@eme/protocol/features/calls/call';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const BUZZ_MS = [0, 900, 1600];

/** Gives the way to stop. */
export function playRing() {
  // A number in place of a pattern leaves vibration to us, and -1 sets no time limit.
  InCallManager.startRingtone('_DEFAULT_', 0, 'default', -1);
  Vibration.vibrate(BUZZ_MS, true);
  return () => {
    InCallManager.stopRingtone();
    Vibration.cancel();
  };
}

/** Sends sound to the earpiece for voice and the speaker for video, and keeps the phone awake. Gives the way to stop. */
export function holdForCall(kind: CallKind, _hangUp: () => void) {
  InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
  return () => InCallManager.stop();
}
