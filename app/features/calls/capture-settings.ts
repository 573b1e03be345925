import type { Facing } from '@eme/client/features/calls/rtc';

/** The picture is modest, since a call of four sends it three times. */
export const captureSettingsOf = (source: 'microphone' | 'camera', facingMode: Facing) =>
  source === 'microphone' ? { audio: true } : { video: { facingMode, width: 640, height: 480, frameRate: 24 } };
