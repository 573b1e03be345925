import type { Stream } from '@eme/client/features/calls/rtc';
import { useCallback } from 'react';
import { Modal } from 'react-native';
import type { LayerProps, PictureProps } from './playback-types';

const usePlaying = (stream: Stream) =>
  useCallback(
    (element: HTMLMediaElement | null) => void (element && (element.srcObject = stream as MediaStream)),
    [stream],
  );

export function Picture({ stream, fit, isMirrored = false }: PictureProps) {
  const style = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit } as const;
  const mirror = isMirrored ? { transform: 'scaleX(-1)' } : {};
  return <video ref={usePlaying(stream)} autoPlay playsInline muted aria-hidden style={{ ...style, ...mirror }} />;
}

export function Sound({ stream }: { stream: Stream }) {
  return <audio ref={usePlaying(stream)} autoPlay />;
}

export function CallLayer({ label, onBack, children }: LayerProps) {
  return (
    <Modal aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
