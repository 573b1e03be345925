import type { Rtc } from '@eme/client/features/calls/rtc';
import { createRef, type Component } from 'react';
import { findNodeHandle, NativeModules, Platform } from 'react-native';
import * as WebRTC from 'react-native-webrtc';
import { CAPTURE_SETTINGS } from './capture-settings';

/** On iOS a broadcast starts only from the system's own picker, which the Call screen keeps mounted. */
export const broadcastPicker = createRef<Component>();

async function captureScreen() {
  const stream = await WebRTC.mediaDevices.getDisplayMedia({});
  if (Platform.OS === 'ios') {
    const picker = NativeModules.ScreenCapturePickerViewManager as { show(tag: number | null): void };
    picker.show(findNodeHandle(broadcastPicker.current));
  }
  return stream;
}

// react-native-webrtc follows the browser's interface, under types of its own.
export const rtc = {
  connect: (configuration: object) => new WebRTC.RTCPeerConnection(configuration),
  capture: (source: Parameters<Rtc['capture']>[0]) =>
    source === 'screen' ? captureScreen() : WebRTC.mediaDevices.getUserMedia(CAPTURE_SETTINGS[source]),
  streamOf: (track: WebRTC.MediaStreamTrack) => new WebRTC.MediaStream([track]),
  // Stopping a track only silences it there. This frees the camera and the microphone.
  release: (stream: WebRTC.MediaStream) => stream.release(),
} satisfies Record<keyof Rtc, unknown> as unknown as Rtc;
