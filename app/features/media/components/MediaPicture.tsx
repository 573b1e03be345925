import type { FileLook, LocalFile, MediaKind } from '@eme/protocol/features/media/file';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { clockText } from '@/core/i18n/clock-text';
import { sizeText } from '@/core/i18n/size-text';
import { useMediaFile } from '../hooks/use-media-file';
import { SHOWS_TEXT, useMediaTexts } from '../texts';
import { FetchFailure, ProgressLine } from './transfer-parts';

const STICKER_SIDE = 140;

export const previewSourceOf = ({ preview }: FileLook) => ({ uri: `data:image/jpeg;base64,${preview}` });

/** From the message alone, so that nothing moves when the file arrives. Extreme shapes are cropped. */
export function usePictureSize(kind: MediaKind, { width = 4, height = 3 }: FileLook) {
  const widest = Math.min(250, useWindowDimensions().width * 0.68);
  if (kind === 'sticker') return { width: STICKER_SIDE, height: STICKER_SIDE };
  return { width: widest, height: Math.round(widest * Math.min(1.3, Math.max(0.45, height / width))) };
}

interface Props {
  kind: MediaKind;
  file: LocalFile;
  text: string;
  onOpen: () => void;
  onMenu?: () => void;
}

function Frame({ kind, file, text, onOpen, onMenu, children }: Props & { children: ReactNode }) {
  const t = useMediaTexts();
  return (
    <Touchable
      aria-label={SHOWS_TEXT.includes(kind) ? t(kind) : `${t(kind)}, ${text}`}
      onPress={onOpen}
      onLongPress={onMenu}
      delayLongPress={350}
      accessibilityActions={onMenu && [{ name: 'longpress' }]}
      onAccessibilityAction={onMenu}
      style={styles.frame(usePictureSize(kind, file), kind === 'sticker')}
    >
      {children}
      <ProgressLine file={file} />
    </Touchable>
  );
}

/** A photo, a GIF or a sticker. It is fetched when it comes on screen. */
export function MediaPicture(props: Props) {
  const { kind, file } = props;
  const { plain, problem, retry } = useMediaFile(kind, file);
  const size = usePictureSize(kind, file);
  if (problem) {
    return (
      <View style={{ width: size.width, minHeight: size.height }}>
        <FetchFailure problem={problem} onRetry={retry} />
      </View>
    );
  }
  return (
    <Frame {...props}>
      {file.preview && !plain && <Image source={previewSourceOf(file)} blurRadius={6} style={styles.fill} />}
      {plain && (
        <Image source={{ uri: plain.uri }} resizeMode={kind === 'sticker' ? 'contain' : 'cover'} style={styles.fill} />
      )}
    </Frame>
  );
}

/** A video is fetched only when it is opened. */
export function VideoPoster(props: Props) {
  const { file } = props;
  return (
    <Frame {...props}>
      {file.preview && <Image source={previewSourceOf(file)} style={styles.fill} />}
      <View style={styles.play}>
        <Icon of={Play} size={24} color="onBar" />
      </View>
      <Txt size="caption" color="onBar" style={styles.length}>
        {`${clockText(file.durationMs ?? 0)} · ${sizeText(file.bytes)}`}
      </Txt>
    </Frame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (size: { width: number; height: number }, isBare: boolean) => ({
    ...size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.sm,
    backgroundColor: isBare ? 'transparent' : theme.colors.neutral,
  }),
  fill: { position: 'absolute', width: '100%', height: '100%' },
  play: { padding: 14, borderRadius: theme.radius.pill, backgroundColor: theme.colors.bar },
  length: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.bar,
  },
}));
