import type { FileLook, LocalFile } from '@eme/protocol/features/media/file';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { clockText } from '@/core/i18n/clock-text';
import { sizeText } from '@/core/i18n/size-text';
import { useMediaFile } from '../hooks/use-media-file';
import { Picture } from './Picture';
import { FILL_PARENT } from './picture-types';
import { FetchFailure, ProgressLine } from './transfer-parts';

/** A narrower tile has no room for a sentence. It shows a sign, and the viewer says the rest. */
const WIDTH_FOR_WORDS = 200;

export const isVideo = ({ mime }: FileLook) => mime.startsWith('video/');
export const previewUriOf = ({ preview }: FileLook) => `data:image/jpeg;base64,${preview}`;

interface Props {
  file: LocalFile;
  label: string;
  size: { width: number; height: number };
  isSticker?: boolean;
  /** How many more the album has than its grid shows. */
  more?: number;
  onOpen: () => void;
  onMenu?: () => void;
}

function Tile({
  file,
  label,
  size,
  isSticker = false,
  more,
  onOpen,
  onMenu,
  children,
}: Props & { children: ReactNode }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onOpen}
      onLongPress={onMenu}
      delayLongPress={350}
      accessibilityActions={onMenu && [{ name: 'longpress' }]}
      onAccessibilityAction={onMenu}
      style={styles.tile(size.width, size.height, isSticker)}
    >
      {children}
      {more !== undefined && (
        <View style={styles.more}>
          <Txt size="heading" weight="semibold" color="onBar">{`+${more}`}</Txt>
        </View>
      )}
      <ProgressLine file={file} />
    </Touchable>
  );
}

/** A photo, a GIF or a sticker is fetched when it comes on screen. */
function StillTile(props: Props) {
  const { file, size, isSticker } = props;
  const { plain, problem, retry } = useMediaFile(file);
  if (problem && size.width >= WIDTH_FOR_WORDS) {
    return (
      <View style={{ width: size.width, minHeight: size.height }}>
        <FetchFailure problem={problem} onRetry={retry} />
      </View>
    );
  }
  return (
    <Tile {...props}>
      {file.preview && !plain && <Image source={{ uri: previewUriOf(file) }} blurRadius={6} style={FILL_PARENT} />}
      {plain && <Picture uri={plain.uri} fit={isSticker ? 'contain' : 'cover'} style={FILL_PARENT} />}
      {problem && (
        <View style={styles.sign}>
          <Icon of={ImageOff} size={24} color="onBar" />
        </View>
      )}
    </Tile>
  );
}

/** A video is fetched only when it is opened. */
function VideoTile(props: Props) {
  const { file, size, more } = props;
  const length = clockText(file.durationMs ?? 0);
  return (
    <Tile {...props}>
      {file.preview && <Image source={{ uri: previewUriOf(file) }} style={FILL_PARENT} />}
      {more === undefined && (
        <View style={styles.sign}>
          <Icon of={Play} size={24} color="onBar" />
        </View>
      )}
      <Txt size="caption" color="onBar" style={styles.length}>
        {size.width < WIDTH_FOR_WORDS ? length : `${length} · ${sizeText(file.bytes)}`}
      </Txt>
    </Tile>
  );
}

export const PictureTile = (props: Props) =>
  isVideo(props.file) ? <VideoTile {...props} /> : <StillTile {...props} />;

const styles = StyleSheet.create((theme) => ({
  tile: (width: number, height: number, isSticker: boolean) => ({
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: isSticker ? 'transparent' : theme.colors.neutral,
  }),
  more: { ...FILL_PARENT, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.scrim },
  sign: { padding: 12, borderRadius: theme.radius.pill, backgroundColor: theme.colors.bar },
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
