import type { MailSummary } from '@eme/protocol/features/mail/model';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { showOverCurrent, showOverHome, useIsOpen } from '@/core/navigation/navigator';
import { useMailTexts } from '../texts';
import { senderOf, subjectOf } from '../wording';
import { useWritingTexts } from '../writing-texts';

export function SenderAvatar({ name, suspect }: { name: string; suspect: boolean }) {
  return <Avatar name={name} size={44} icon={suspect ? TriangleAlert : undefined} />;
}

interface Props {
  mail: MailSummary;
  /** Opens the mail over the screen that it is listed on. */
  keepsScreen?: boolean;
  /** Given only while the user is selecting. */
  isSelected?: boolean;
  onSelect?: (id: string) => void;
}

export function MailRow({ mail, keepsScreen, isSelected, onSelect }: Props) {
  const t = useMailTexts();
  const { id, read, suspect, outgoing, to, snippet, hasAttachments } = mail;
  const name = outgoing ? t('toLine', { names: to.join(', ') }) : senderOf(mail);
  const time = useDates().brief(mail.receivedAt);
  const isOpen = useIsOpen(`mail/${id}`);
  const open = () => (keepsScreen ? showOverCurrent : showOverHome)(`mail/${id}`, 'MailDetail', { mailId: id });
  const waiting = useWritingTexts()('notDeliveredYet');
  const facts = [
    mail.waitsForRelay && waiting,
    !read && t('unread'),
    suspect && t('unverified'),
    hasAttachments && t('hasAttachments'),
  ];
  return (
    <Touchable
      aria-label={[name, subjectOf(mail), ...facts, snippet, time].filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={isSelected === undefined ? open : () => onSelect?.(id)}
      onLongPress={onSelect && (() => onSelect(id))}
      aria-current={isOpen || undefined}
      style={[styles.row, (isSelected ?? isOpen) && styles.open]}
    >
      {isSelected === undefined ? (
        <SenderAvatar name={outgoing ? (to[0] ?? '') : name} suspect={suspect} />
      ) : (
        <View style={styles.tick}>
          <Icon of={isSelected ? CircleCheck : Circle} size={26} color={isSelected ? 'goldText' : 'quiet'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Txt weight={read ? 'regular' : 'bold'} numberOfLines={1} style={styles.fill}>
            {name}
          </Txt>
          {hasAttachments && <Icon of={Paperclip} size={14} color="quiet" />}
          <Txt size="caption" weight={read ? 'regular' : 'semibold'} color={read ? 'quiet' : 'goldText'}>
            {time}
          </Txt>
        </View>
        <View style={styles.line}>
          <Txt size="small" weight={read ? 'regular' : 'semibold'} numberOfLines={1} style={styles.fill}>
            {subjectOf(mail)}
          </Txt>
          {!read && <View style={styles.dot} />}
        </View>
        <Txt size="small" color={mail.waitsForRelay ? 'goldText' : 'quiet'} numberOfLines={1} style={styles.left}>
          {mail.waitsForRelay ? waiting : snippet}
        </Txt>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  open: { backgroundColor: theme.colors.goldWash },
  row: {
    flexDirection: 'row',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  tick: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1, textAlign: 'left' },
  left: { textAlign: 'left' },
  dot: { width: 10, height: 10, borderRadius: theme.radius.pill, backgroundColor: theme.colors.gold },
}));
