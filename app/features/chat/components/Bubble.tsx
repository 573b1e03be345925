import type { SentStatus } from '@eme/client/features/chat/model';
import { countLoneEmoji } from '@eme/protocol/core/text';
import type { MessageContent } from '@eme/protocol/features/chat/content';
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
  content: MessageContent;
  at: number;
  /** Only one's own messages have one. */
  status?: BubbleStatus;
  /** Makes the text offer the message's menu to screen readers. */
  onMenu?: () => void;
}

/** A few emoji on their own are drawn large. */
const MAX_LARGE_EMOJI = 3;

export function Bubble({ content: { text, replyTo }, at, status, onMenu }: Props) {
  const t = useChatTexts();
  const dates = useDates();
  const isOwn = status !== undefined;
  const emojiCount = text.length < 64 ? countLoneEmoji(text) : 0;
  return (
    <View style={[styles.bubble(isOwn), status === 'failed' && styles.failed]}>
      {replyTo?.type === 'message' && <MessageQuote messageKey={replyTo.key} canJump />}
      {replyTo?.type === 'blurb' && <BlurbQuote authorId={replyTo.authorId} blurbId={replyTo.blurbId} />}
      <View style={styles.lines}>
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
        <View style={styles.footer}>
          <Txt size="caption" color={isOwn ? 'onGoldQuiet' : 'quiet'}>
            {dates.time(at)}
          </Txt>
          {isOwn && <StatusMark status={status} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (isOwn: boolean) => ({
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.md,
    backgroundColor: isOwn ? theme.colors.gold : theme.colors.card,
  }),
  // The time shares the last line when there is room, and takes its own when there is not.
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: theme.space.sm },
  failed: { borderWidth: 2, borderColor: theme.colors.error },
  text: { flexShrink: 1, maxWidth: '100%' },
  footer: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 2 },
  mark: (isRead: boolean) => ({
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: isRead ? theme.colors.onGold : 'transparent',
  }),
}));
