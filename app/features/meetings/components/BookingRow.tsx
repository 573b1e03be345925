import type { Booking } from '@eme/protocol/features/meetings/api';
import { REMINDER_MS } from '@eme/protocol/features/meetings/limits';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { runAction, showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { joinCall } from '@/features/calls';
import { meetingDay } from '../days';
import { useMeetingTexts } from '../texts';

/** Its times are in this device's zone, whatever the page's is. */
export function BookingRow({ booking, mailsGuests }: { booking: Booking; mailsGuests?: boolean }) {
  const t = useMeetingTexts();
  const { time } = useDates();
  const session = useSession();
  const { guestName: name, guestEmail, start, end } = booking;
  const isWaiting = useStore(session.notices.table.rows, () => session.meetings.isGuestWaiting(booking.id));
  // Join always works, and stands out once the meeting is near.
  const isDue = useNow() >= Date.parse(start) - REMINDER_MS || isWaiting;
  const when = `${meetingDay(start)}, ${time(Date.parse(start))}–${time(Date.parse(end))}`;

  async function cancel() {
    const message = t('cancelWarning', { name, when }) + (mailsGuests === false ? ` ${t('tellThem')}` : '');
    const question = { title: t('cancelQuestion'), message, danger: true };
    if (!(await askToConfirm({ ...question, action: t('cancelMeeting'), refusal: t('keepMeeting') }))) return;
    await runAction(
      () => session.meetings.cancel(booking.id),
      () => showToast({ text: t('cancelled') }),
    );
  }

  return (
    <View role="listitem" style={styles.row}>
      <Txt size="small" weight="semibold" color="goldText">
        {when}
      </Txt>
      <Txt weight="semibold" style={styles.line}>
        {isWaiting ? t('waiting', { name }) : name}
      </Txt>
      <Txt selectable size="small" color="quiet" style={styles.line}>
        {guestEmail}
      </Txt>
      <View style={styles.actions}>
        <Button
          grow
          look={isDue ? 'gold' : 'outline'}
          icon={Video}
          label={t('join')}
          onPress={() => joinCall(session, { room: { bookingId: booking.id }, kind: 'video' })}
        />
        <Button grow look="quiet" label={t('cancelMeeting')} onPress={cancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 2, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
  line: { textAlign: 'left' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, marginTop: theme.space.sm },
}));
