import { countLoneEmoji } from '@eme/protocol/core/text';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { LinkedText } from '@/components/LinkedText';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { useDates } from '@/core/i18n/use-dates';
import { Slot } from '@/core/Slot';
import { useMessageKinds, type AnyContent, type BubbleProps, type BubbleStatus } from '../message-kinds';
import { useChatTexts } from '../texts';
import { MessageQuote } from './MessageQuote';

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

/** A few emoji on their own are drawn large. */
const MAX_LARGE_EMOJI = 3;

export function BubbleQuote({ replyTo }: Pick<AnyContent, 'replyTo'>) {
  if (replyTo?.type === 'message') return <MessageQuote messageKey={replyTo.key} canJump />;
  return replyTo && <Slot name="BlurbQuote" authorId={replyTo.authorId} blurbId={replyTo.blurbId} />;
}

/** A message's text, if its kind shows one, with the time and the status. */
export function BubbleLines({ content, at, status, onMenu }: BubbleProps) {
  const { text } = content;
  const showsText = useMessageKinds().viewOf(content)?.showsText;
  const t = useChatTexts();
  const dates = useDates();
  const isOwn = status !== undefined;
  const emojiCount = text.length < 64 ? countLoneEmoji(text) : 0;
  return (
    <View style={styles.lines}>
      {showsText && text !== '' && (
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

/** The bubble's shape and colour. `tight` leaves no edge, so that a picture can fill it. */
export function BubbleFrame({
  status,
  tight,
  children,
}: {
  status?: BubbleStatus;
  tight?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={[styles.frame(status !== undefined), !tight && styles.padded, status === 'failed' && styles.failed]}>
      {children}
    </View>
  );
}

export function TextBubble(props: BubbleProps) {
  return (
    <BubbleFrame status={props.status}>
      <BubbleQuote replyTo={props.content.replyTo} />
      <BubbleLines {...props} />
    </BubbleFrame>
  );
}

function UnknownBubble(props: BubbleProps) {
  return (
    <BubbleFrame status={props.status}>
      <Txt size="small" color={props.status ? 'onGoldQuiet' : 'quiet'} style={styles.unknown}>
        {useChatTexts()('unknownKind')}
      </Txt>
      <BubbleLines {...props} />
    </BubbleFrame>
  );
}

/** Draws a message as the feature that owns its kind has registered. */
export function Bubble(props: BubbleProps) {
  const KindBubble = useMessageKinds().viewOf(props.content)?.Bubble ?? UnknownBubble;
  return <KindBubble {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: (isOwn: boolean) => ({
    borderRadius: theme.radius.md,
    backgroundColor: isOwn ? theme.colors.gold : theme.colors.card,
  }),
  padded: { gap: theme.space.xs, paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
  unknown: { fontStyle: 'italic' },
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
