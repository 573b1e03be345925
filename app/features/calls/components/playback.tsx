import type { Stream } from '@eme/client/features/calls/rtc';
import type { ComponentType, ReactNode, Ref } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { RTCView, ScreenCapturePickerView, type MediaStream as NativeStream } from 'react-native-webrtc';
import { broadcastPicker } from '../rtc';
import type { LayerProps, PictureProps } from './playback-types';

const Picker = ScreenCapturePickerView as unknown as ComponentType<{ ref: Ref<unknown> }>;

export function Picture({ stream, fit, isOwn = false, isMirrored = false }: PictureProps) {
  const url = (stream as unknown as NativeStream).toURL();
  return (
    <RTCView
      streamURL={url}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOwn ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A phone plays the sound of a connection by itself. */
export const Sound: (props: { stream: Stream }) => ReactNode = () => null;

/** Covers the app, and any sheet that is open. iOS would not show a second modal. */
export function CallLayer({ label, onBack, children }: LayerProps) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      {children}
      <Picker ref={broadcastPicker} />
    </FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
