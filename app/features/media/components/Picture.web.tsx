import { Image } from 'react-native';
import type { PictureProps } from './picture-types';

export const Picture = ({ uri, fit, label, style }: PictureProps) => (
  <Image source={{ uri }} resizeMode={fit} aria-label={label} style={style} />
);
