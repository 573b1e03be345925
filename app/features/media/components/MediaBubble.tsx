import type { PendingMedia } from '@eme/client/features/media/media';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BubbleFrame, BubbleLines, BubbleQuote, type BubbleProps } from '@/features/chat';
import { MediaPicture, usePictureSize, VideoPoster } from './MediaPicture';
import { openViewer } from './OpenViewer';
import { VoiceNote } from './VoiceNote';

export function MediaBubble(props: BubbleProps<PendingMedia>) {
  const { content, messageKey, status, onMenu } = props;
  const { kind, file } = content;
  const isOwn = status !== undefined;
  const { width } = usePictureSize(kind, file);
  const picture = { ...content, onMenu, onOpen: () => openViewer({ content, messageKey }) };
  const isBare = kind === 'sticker' && !content.replyTo && status !== 'failed';
  const parts = (
    <View style={[styles.parts, kind !== 'voice' && { width }]}>
      <BubbleQuote replyTo={content.replyTo} />
      {kind === 'voice' && <VoiceNote key={file.key} file={file} isOwn={isOwn} onMenu={onMenu} />}
      {kind === 'video' && <VideoPoster {...picture} />}
      {kind !== 'voice' && kind !== 'video' && <MediaPicture {...picture} />}
      <View style={isBare ? styles.tag(isOwn) : styles.caption}>
        <BubbleLines {...props} />
      </View>
    </View>
  );
  return isBare ? (
    parts
  ) : (
    <BubbleFrame tight status={status}>
      {parts}
    </BubbleFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  parts: { gap: theme.space.xs },
  caption: { paddingHorizontal: theme.space.sm, paddingBottom: 2 },
  // A sticker has no bubble, so its time gets one.
  tag: (isOwn: boolean) => ({
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    borderRadius: theme.radius.pill,
    backgroundColor: isOwn ? theme.colors.gold : theme.colors.card,
  }),
}));
