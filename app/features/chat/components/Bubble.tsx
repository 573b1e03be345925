import type { SentStatus } from '@eme/client/features/chat/model';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useChatTexts } from '../texts';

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
  text: string;
  at: number;
  /** Only one's own messages have one. */
  status?: BubbleStatus;
}

export function Bubble({ text, at, status }: Props) {
  const dates = useDates();
  const isOwn = status !== undefined;
  return (
    <View style={[styles.bubble(isOwn), status === 'failed' && styles.failed]}>
      <Txt color={isOwn ? 'onGold' : 'text'} style={styles.text}>
        {text}
      </Txt>
      <View style={styles.footer}>
        <Txt size="caption" color={isOwn ? 'onGoldQuiet' : 'quiet'}>
          {dates.time(at)}
        </Txt>
        {isOwn && <StatusMark status={status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (isOwn: boolean) => ({
    maxWidth: '80%',
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    // The time shares the last line when there is room, and takes its own when there is not.
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.md,
    backgroundColor: isOwn ? theme.colors.gold : theme.colors.card,
  }),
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
