/** Modest, since a call of four sends the picture three times. */
export const CAPTURE_SETTINGS = {
  microphone: { audio: true },
  camera: { video: { facingMode: 'user', width: 640, height: 480, frameRate: 24 } },
};
