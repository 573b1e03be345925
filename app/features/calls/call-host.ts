import { SECOND } from '@eme/protocol/core/time';
import { RING_MS } from '@eme/protocol/features/calls/call';
import InCallManager from 'react-native-incall-manager';
import type { CallHost } from './call-host-types';

const [BUZZ_MS, PAUSE_MS] = [900, 1600];
const BUZZES = [0, ...Array.from({ length: RING_MS / (BUZZ_MS + PAUSE_MS) }, () => [BUZZ_MS, PAUSE_MS]).flat()];

export const callHost: CallHost = {
  playRing() {
    // Android ends the sound and the buzzing by itself in time, even if JavaScript's timers are frozen.
    InCallManager.startRingtone('_DEFAULT_', BUZZES, 'default', RING_MS / SECOND);
    return () => InCallManager.stopRingtone();
  },
  // A headset gets the sound if there is one. Otherwise it goes to the earpiece for voice, and the speaker for video.
  holdForCall(kind) {
    InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
    return () => InCallManager.stop();
  },
  setSpeaker(isOn, kind) {
    // False would force the earpiece over a headset. Null, which the library's types leave out, lets it choose again.
    InCallManager.setForceSpeakerphoneOn((isOn === (kind === 'video') ? null : isOn) as boolean);
  },
};
