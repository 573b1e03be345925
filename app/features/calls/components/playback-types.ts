import type { Stream } from '@eme/client/features/calls/rtc';
import type { ReactNode } from 'react';

export interface PictureProps {
  stream: Stream;
  fit: 'cover' | 'contain';
  /** One's own camera is mirrored, and lies over the rest. */
  isOwn?: boolean;
}

export interface LayerProps {
  label: string;
  /** Escape, and Android's back button. */
  onBack: () => void;
  children: ReactNode;
}
