import type { ImageStyle } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  label?: string;
  style: ImageStyle;
}

export const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;
