import type { Stream } from '@eme/client/features/calls/rtc';
import type { ReactNode } from 'react';

export interface PictureProps {
  stream: Stream;
  fit: 'cover' | 'contain';
  /** One's own picture lies over the rest. */
  isOwn?: boolean;
  isMirrored?: boolean;
}

export interface LayerProps {
  label: string;
  /** Escape, and Android's back button. */
  onBack: () => void;
  children: ReactNode;
}
