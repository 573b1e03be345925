import type { Facing, Rtc, Stream } from '@eme/client/features/calls/rtc';
import type { Source } from '@eme/protocol/features/calls/signal';
import { createRef, type Component } from 'react';
import { findNodeHandle, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import * as WebRTC from 'react-native-webrtc';
import { captureSettingsOf } from './capture-settings';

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

const ANDROID_12 = 31;

async function capture(source: Source, facing: Facing) {
  if (source === 'screen') return captureScreen();
  // Android shows one permission prompt at a time. If this one is refused, the call goes on without Bluetooth headsets.
  if (source === 'microphone' && Platform.OS === 'android' && Platform.Version >= ANDROID_12)
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  return WebRTC.mediaDevices.getUserMedia(captureSettingsOf(source, facing));
}

export const canFlip = (_camera: Stream) => true;

// react-native-webrtc follows the browser's interface, under types of its own.
export const rtc = {
  connect: (configuration: object) => new WebRTC.RTCPeerConnection(configuration),
  capture,
  streamOf: (track: WebRTC.MediaStreamTrack) => new WebRTC.MediaStream([track]),
  // Stopping a track only silences it there. This frees the camera and the microphone.
  release: (stream: WebRTC.MediaStream) => stream.release(),
} satisfies Record<keyof Rtc, unknown> as unknown as Rtc;
