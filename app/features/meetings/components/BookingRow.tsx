import type { Booking } from '@eme/protocol/features/meetings/api';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { askToConfirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { runAction, showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { meetingDay } from '../days';
import { useMeetingTexts } from '../texts';

/** Its times are in this device's zone, whatever the page's is. */
export function BookingRow({ booking }: { booking: Booking }) {
  const t = useMeetingTexts();
  const { time } = useDates();
  const { meetings } = useSession();
  const { guestName: name, guestEmail, start, end } = booking;
  const when = `${meetingDay(start)}, ${time(Date.parse(start))}–${time(Date.parse(end))}`;

  async function cancel() {
    const question = { title: t('cancelQuestion'), message: t('cancelWarning', { name, when }), danger: true };
    if (!(await askToConfirm({ ...question, action: t('cancelMeeting'), refusal: t('keepMeeting') }))) return;
    await runAction(
      () => meetings.cancel(booking.id),
      () => showToast({ text: t('cancelled') }),
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Txt size="small" weight="semibold" color="goldText">
          {when}
        </Txt>
        <Txt weight="semibold" numberOfLines={2} style={styles.line}>
          {name}
        </Txt>
        <Txt selectable size="small" color="quiet" style={styles.line}>
          {guestEmail}
        </Txt>
      </View>
      <View style={styles.actions}>
        <IconButton icon={CalendarX} color="quiet" label={t('cancelMeetingWith', { name })} onPress={cancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.md,
  },
  // Wide enough for the date. With less room, the buttons move under the texts.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: theme.type.small.fontSize * 13, gap: 2 },
  line: { textAlign: 'left' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
}));
