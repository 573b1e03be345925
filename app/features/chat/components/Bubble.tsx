import type { SentStatus } from '@eme/client/features/chat/model';
import type { PendingContent, PendingMedia } from '@eme/client/features/media/media';
import { countLoneEmoji } from '@eme/protocol/core/text';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { LinkedText } from '@/components/LinkedText';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { useDates } from '@/core/i18n/use-dates';
import { BlurbQuote } from '@/features/blurbs/components/BlurbQuote';
import { MediaPicture, usePictureSize, VideoPoster } from '@/features/media/components/MediaPicture';
import { VoiceNote } from '@/features/media/components/VoiceNote';
import { SHOWS_TEXT } from '@/features/media/texts';
import { useOpenChat } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';
import { MessageQuote } from './MessageQuote';

export type BubbleStatus = SentStatus | 'sending' | 'waiting' | 'failed';

const STATUS_ICONS = {
  sending: Clock,
  waiting: Clock,
  failed: CircleAlert,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
};

function StatusMark({ status }: { status: BubbleStatus }) {
  const t = useChatTexts();
  const isRead = status === 'read';
  return (
    <View role="img" accessible aria-label={t(status)} style={styles.mark(isRead)}>
      <Icon of={STATUS_ICONS[status]} size={14} color={isRead ? 'goldBright' : 'onGoldQuiet'} />
    </View>
  );
}

interface Props {
  content: PendingContent;
  /** Missing until it is sent. */
  messageKey?: string;
  at: number;
  /** Only one's own messages have one. */
  status?: BubbleStatus;
  /** Makes the text offer the message's menu to screen readers. */
  onMenu?: () => void;
}

/** A few emoji on their own are drawn large. */
const MAX_LARGE_EMOJI = 3;

function Quote({ replyTo }: Pick<PendingContent, 'replyTo'>) {
  if (replyTo?.type === 'message') return <MessageQuote messageKey={replyTo.key} canJump />;
  return replyTo && <BlurbQuote authorId={replyTo.authorId} blurbId={replyTo.blurbId} />;
}

function Lines({ content: { kind, text }, at, status, onMenu }: Props) {
  const t = useChatTexts();
  const dates = useDates();
  const isOwn = status !== undefined;
  const emojiCount = text.length < 64 ? countLoneEmoji(text) : 0;
  return (
    <View style={styles.lines}>
      {SHOWS_TEXT.includes(kind) && text !== '' && (
        <Txt
          size={emojiCount > 0 && emojiCount <= MAX_LARGE_EMOJI ? 'display' : 'body'}
          color={isOwn ? 'onGold' : 'text'}
          direction={directionOf(text)}
          accessibilityActions={onMenu && [{ name: 'menu', label: t('messageActions') }]}
          onAccessibilityAction={onMenu}
          style={styles.text}
        >
          <LinkedText text={text} />
        </Txt>
      )}
      <View style={styles.footer}>
        <Txt size="caption" color={isOwn ? 'onGoldQuiet' : 'quiet'}>
          {dates.time(at)}
        </Txt>
        {isOwn && <StatusMark status={status} />}
      </View>
    </View>
  );
}

function MediaBubble(props: Props & { content: PendingMedia }) {
  const { content, messageKey, status, onMenu } = props;
  const { state } = useOpenChat();
  const { kind, file } = content;
  const isOwn = status !== undefined;
  const { width } = usePictureSize(kind, file);
  const picture = { ...content, onMenu, onOpen: () => state.setState({ viewing: { content, messageKey } }) };
  const isBare = kind === 'sticker' && !content.replyTo;
  return (
    <View style={[!isBare && styles.frame(isOwn), status === 'failed' && styles.failed]}>
      <View style={[styles.parts, kind !== 'voice' && { width }]}>
        <Quote replyTo={content.replyTo} />
        {kind === 'voice' && <VoiceNote key={file.key} file={file} isOwn={isOwn} onMenu={onMenu} />}
        {kind === 'video' && <VideoPoster {...picture} />}
        {kind !== 'voice' && kind !== 'video' && <MediaPicture {...picture} />}
        <View style={isBare ? styles.tag(isOwn) : styles.caption}>
          <Lines {...props} />
        </View>
      </View>
    </View>
  );
}

export function Bubble(props: Props) {
  const { content, status } = props;
  if (content.kind !== 'text') return <MediaBubble {...props} content={content} />;
  return (
    <View style={[styles.frame(status !== undefined), styles.padded, status === 'failed' && styles.failed]}>
      <Quote replyTo={content.replyTo} />
      <Lines {...props} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isOwn: boolean) => ({
    padding: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: isOwn ? theme.colors.gold : theme.colors.card,
  }),
  padded: { gap: theme.space.xs, paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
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
  // The time shares the last line when there is room, and takes its own when there is not.
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: theme.space.sm },
  failed: { borderWidth: 2, borderColor: theme.colors.error },
  text: { flexShrink: 1, maxWidth: '100%' },
  footer: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  mark: (isRead: boolean) => ({
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: isRead ? theme.colors.onGold : 'transparent',
  }),
}));
