import type { Rtc } from '@eme/client/features/calls/rtc';
import { CAPTURE_SETTINGS } from './capture-settings';

export const rtc: Rtc = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  capture: (source) =>
    source === 'screen'
      ? navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } })
      : navigator.mediaDevices.getUserMedia(CAPTURE_SETTINGS[source]),
  streamOf: (track: MediaStreamTrack) => new MediaStream([track]),
  release: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
};
