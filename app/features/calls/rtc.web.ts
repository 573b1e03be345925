import type { Rtc, Stream } from '@eme/client/features/calls/rtc';
import { captureSettingsOf } from './capture-settings';

/** Only the cameras of phones and tablets say which way they face. */
export const canFlip = (camera: Stream) => Boolean((camera as MediaStream).getTracks()[0]?.getSettings().facingMode);

export const rtc: Rtc = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  capture: (source, facing) =>
    source === 'screen'
      ? navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } })
      : navigator.mediaDevices.getUserMedia(captureSettingsOf(source, facing)),
  streamOf: (track: MediaStreamTrack) => new MediaStream([track]),
  release: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
};
