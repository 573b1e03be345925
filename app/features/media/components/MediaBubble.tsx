import type { PendingMedia } from '@eme/client/features/media/content';
import { CAPTIONED_KINDS } from '@eme/protocol/features/media/content';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BubbleFrame, BubbleLines, BubbleQuote, type BubbleProps } from '@/features/chat';
import { useMediaTexts } from '../texts';
import { AlbumGrid } from './AlbumGrid';
import { DocumentRow } from './DocumentRow';
import { openViewer } from './OpenViewer';
import { PictureTile } from './PictureTile';
import { VoiceNote } from './VoiceNote';

const STICKER_SIDE = 140;

type Props = BubbleProps<PendingMedia>;

/** It must also fit beside the sender's avatar in a group, on the narrowest phone. */
const useBubbleWidth = () => 2 * Math.floor(Math.min(280, useWindowDimensions().width * 0.64) / 2);

/** Sized from the message alone, so that nothing moves when a file arrives. Extreme shapes are cropped. */
function Pictures({ content, messageKey, onMenu, width }: Props & { width: number }) {
  const t = useMediaTexts();
  const open = (index: number) => openViewer({ content, messageKey, index });
  if (content.kind === 'album') return <AlbumGrid files={content.files} width={width} onOpen={open} onMenu={onMenu} />;
  if (content.kind === 'file') return null;
  const { kind, file, text } = content;
  const shape = kind === 'sticker' ? 1 : Math.min(1.3, Math.max(0.45, (file.height ?? 3) / (file.width ?? 4)));
  return (
    <PictureTile
      file={file}
      label={CAPTIONED_KINDS.includes(kind) ? t(kind) : `${t(kind)}, ${text}`}
      size={{ width, height: Math.round(width * shape) }}
      isSticker={kind === 'sticker'}
      onOpen={() => open(0)}
      onMenu={onMenu}
    />
  );
}

/** Pictures have no frame. They get a bubble only for the words that go with them, and fill it from edge to edge. */
function PictureBubble(props: Props) {
  const { content, status } = props;
  const bubbleWidth = useBubbleWidth();
  const isSticker = content.kind === 'sticker';
  const width = isSticker ? STICKER_SIDE : bubbleWidth;
  const hasCaption = CAPTIONED_KINDS.includes(content.kind) && content.text !== '';
  const hasHeading = Boolean(content.replyTo ?? content.forwarded ?? props.authorId);
  const parts = (
    <View style={styles.clip(width)}>
      {hasHeading && (
        <View style={styles.quote}>
          <BubbleQuote replyTo={content.replyTo} />
        </View>
      )}
      <Pictures {...props} width={width} />
      <View style={hasCaption ? styles.caption : styles.time(status !== undefined, isSticker)}>
        <BubbleLines {...props} />
      </View>
    </View>
  );
  if (!hasCaption && !hasHeading && status !== 'failed') return parts;
  return (
    <BubbleFrame tight status={status}>
      {parts}
    </BubbleFrame>
  );
}

export function MediaBubble(props: Props) {
  const { content, messageKey, status, onMenu } = props;
  const width = useBubbleWidth();
  if (content.kind !== 'voice' && content.kind !== 'file') return <PictureBubble {...props} />;
  return (
    <BubbleFrame tight status={status}>
      <View style={styles.inset(width)}>
        <BubbleQuote replyTo={content.replyTo} />
        {content.kind === 'file' ? (
          <DocumentRow key={content.file.key} file={content.file} onMenu={onMenu} />
        ) : (
          <VoiceNote file={content.file} messageKey={messageKey} isOwn={status !== undefined} onMenu={onMenu} />
        )}
        <View style={styles.lines}>
          <BubbleLines {...props} />
        </View>
      </View>
    </BubbleFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  clip: (width: number) => ({ width, overflow: 'hidden', borderRadius: theme.radius.md }),
  inset: (width: number) => ({ width, gap: theme.space.xs, padding: theme.space.xs }),
  quote: { padding: theme.space.xs },
  lines: { paddingHorizontal: theme.space.sm, paddingBottom: 2 },
  caption: { paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
  // The time lies over the picture's corner. A sticker is too small for that, so its time goes under it.
  time: (isOwn: boolean, isSticker: boolean) => ({
    ...(isSticker ? { alignSelf: isOwn ? 'flex-end' : 'flex-start' } : { position: 'absolute', right: 6, bottom: 6 }),
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    pointerEvents: 'none',
    borderRadius: theme.radius.pill,
    backgroundColor: isOwn ? theme.colors.own : theme.colors.card,
  }),
}));
