import { Image } from 'expo-image';
import type { PictureProps } from './picture-types';

/** React Native's own image shows only the first frame of a moving WebP. Nothing decrypted may enter a disk cache. */
export const Picture = ({ uri, fit, label, style }: PictureProps) => (
  <Image source={{ uri }} contentFit={fit} cachePolicy="none" accessibilityLabel={label} style={style} />
);
