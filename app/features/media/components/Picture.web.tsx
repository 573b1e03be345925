import { Image } from 'react-native';
import type { PictureProps } from './picture-types';

/** Until it has loaded there is no `img` element, so a picture with a label needs the role itself. */
export const Picture = ({ uri, fit, label, style }: PictureProps) => (
  <Image source={{ uri }} resizeMode={fit} role={label ? 'img' : undefined} aria-label={label} style={style} />
);
