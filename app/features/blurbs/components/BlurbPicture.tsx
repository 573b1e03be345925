import type { LocalPicture } from '@eme/client/features/blurbs/index';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { previewUriOf, useMediaFile } from '@/features/media';
import { useBlurbTexts } from '../texts';

/** Its shape comes from the blurb alone, so that nothing moves when the file arrives. Extreme shapes are cropped. */
export function sizeOfPicture(
  { kind, file: { width = 4, height = 3 } }: LocalPicture,
  widest: number,
  tallest: number,
) {
  const ratio = kind === 'sticker' ? 1 : Math.min(1.8, Math.max(0.75, width / height));
  const shownHeight = Math.min(kind === 'sticker' ? Math.min(tallest, 120) : tallest, widest / ratio);
  return { width: Math.round(shownHeight * ratio), height: Math.round(shownHeight) };
}

export function BlurbPicture({ picture, width, height }: { picture: LocalPicture; width: number; height: number }) {
  const t = useBlurbTexts();
  const { kind, file } = picture;
  const { plain, problem } = useMediaFile(file);
  return (
    <View
      accessible
      role="img"
      aria-label={problem ? t('pictureMissing') : t(kind)}
      style={styles.frame(width, height, kind === 'sticker' && !problem)}
    >
      {file.preview && !plain && !problem && (
        <Image source={{ uri: previewUriOf(file) }} blurRadius={6} style={styles.fill} />
      )}
      {plain && (
        <Image source={{ uri: plain.uri }} resizeMode={kind === 'sticker' ? 'contain' : 'cover'} style={styles.fill} />
      )}
      {problem && <Icon of={ImageOff} color="quiet" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (width: number, height: number, isBare: boolean) => ({
    width,
    height,
    flexShrink: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Math.min(theme.radius.lg, height / 4),
    backgroundColor: isBare ? 'transparent' : theme.colors.neutral,
  }),
  fill: { position: 'absolute', width: '100%', height: '100%' },
}));
