import { countLoneEmoji } from '@eme/protocol/core/text';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Forward from 'lucide-react-native/icons/forward';
import Timer from 'lucide-react-native/icons/timer';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { useDates } from '@/core/i18n/use-dates';
import { Slot } from '@/core/Slot';
import { personColorOf } from '@/core/theme/person-color';
import { useNameOf } from '@/features/people';
import { useMessageKinds, type AnyContent, type BubbleProps, type BubbleStatus } from '../message-kinds';
import { useMessageTexts } from '../message-texts';
import { useChatTexts } from '../texts';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';

const STATUS_ICONS = {
  sending: Clock,
  waiting: Clock,
  failed: CircleAlert,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
};

/** The message that is being drawn, and the frame around it if it has one. They spare each kind from passing these on. */
const MessageContext = createContext<BubbleProps | undefined>(undefined);
const FrameContext = createContext<{ isOwn: boolean; tight?: boolean } | undefined>(undefined);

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

function AuthorName({ userId }: { userId: string }) {
  return (
    <Txt size="small" weight="semibold" color={personColorOf(userId)} numberOfLines={1} style={styles.name}>
      {useNameOf(userId)}
    </Txt>
  );
}

function Origin() {
  const t = useMessageTexts();
  const { authorId, content } = use(MessageContext) ?? {};
  const frame = use(FrameContext);
  const color = frame?.isOwn ? 'onGoldQuiet' : 'quiet';
  if (!authorId && !content?.forwarded) return null;
  return (
    <View style={frame?.tight && styles.inset}>
      {authorId && <AuthorName userId={authorId} />}
      {content?.forwarded && (
        <View style={styles.marks}>
          <Icon of={Forward} size={14} color={color} />
          <Txt size="caption" color={color} style={styles.italic}>
            {t('forwarded')}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** What comes first in every bubble: who wrote it, that it was forwarded, and what it answers. */
export function BubbleQuote({ replyTo }: Pick<AnyContent, 'replyTo'>) {
  return (
    <>
      <Origin />
      {replyTo?.type === 'message' && <MessageQuote messageKey={replyTo.key} canJump />}
      {replyTo?.type === 'blurb' && <Slot name="BlurbQuote" authorId={replyTo.authorId} blurbId={replyTo.blurbId} />}
    </>
  );
}

/** The time, with the marks that go beside it. */
function Stamp({ at, status, isEdited, expiresAt }: BubbleProps) {
  const t = useMessageTexts();
  const time = useDates().time(at);
  const color = status ? 'onGoldQuiet' : 'quiet';
  return (
    <View style={[styles.marks, styles.stamp]}>
      {expiresAt !== undefined && (
        <View role="img" accessible aria-label={t('disappearing')}>
          <Icon of={Timer} size={12} color={color} />
        </View>
      )}
      <Txt size="caption" color={color}>
        {isEdited ? `${t('edited')} ${time}` : time}
      </Txt>
      {status && <StatusMark status={status} />}
    </View>
  );
}

/** A message's text, if its kind shows one, with the time and the status. */
export function BubbleLines(props: BubbleProps) {
  const { content, status, onMenu } = props;
  const { text } = content;
  const showsText = useMessageKinds().viewOf(content)?.showsText;
  const t = useChatTexts();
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
          <MessageText text={text} mentions={content.mentions} />
        </Txt>
      )}
      <Stamp {...props} />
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
      <FrameContext value={{ isOwn: status !== undefined, tight }}>{children}</FrameContext>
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
      <BubbleQuote />
      <Txt size="small" color={props.status ? 'onGoldQuiet' : 'quiet'} style={styles.italic}>
        {useChatTexts()('unknownKind')}
      </Txt>
      <BubbleLines {...props} />
    </BubbleFrame>
  );
}

/** Draws a message as the feature that owns its kind has registered. */
export function Bubble(props: BubbleProps) {
  const KindBubble = useMessageKinds().viewOf(props.content)?.Bubble ?? UnknownBubble;
  return (
    <MessageContext value={props}>
      <KindBubble {...props} />
    </MessageContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isOwn: boolean) => ({
    borderRadius: theme.radius.md,
    backgroundColor: isOwn ? theme.colors.own : theme.colors.card,
  }),
  padded: { gap: theme.space.xs, paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
  name: { textAlign: 'left' },
  inset: { paddingHorizontal: theme.space.sm },
  italic: { fontStyle: 'italic' },
  // The time shares the last line when there is room, and takes its own when there is not.
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: theme.space.sm },
  failed: { borderWidth: 2, borderColor: theme.colors.error },
  text: { flexShrink: 1, maxWidth: '100%' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  stamp: { marginLeft: 'auto' },
  mark: (isRead: boolean) => ({
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: isRead ? theme.colors.onGold : 'transparent',
  }),
}));
