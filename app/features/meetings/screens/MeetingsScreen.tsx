import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { CatchUpStrip } from '@/components/CatchUpStrip';
import { EmptyState } from '@/components/EmptyState';
import { Paragraph } from '@/components/Paragraph';
import { Screen, ScrollColumn } from '@/components/Screen';
import { useLoaded } from '@/components/use-loaded';
import { TopBar } from '@/core/frame/TopBar';
import { useSession, useStoredValue } from '@/core/session';
import { BookingRow } from '../components/BookingRow';
import { editBookingPage, HoursCard, LinkCard } from '../components/page-cards';
import { useMarkBookingsSeen, useUpcomingBookings } from '../hooks/use-bookings';
import { useMeetingTexts } from '../texts';

const ROWS_AT_A_TIME = 20;
const FILL_HEIGHT = { flexGrow: 1 };

function UpcomingCard() {
  const t = useMeetingTexts();
  const bookings = useUpcomingBookings();
  const { value: mailsGuests } = useLoaded(useSession().meetings.mailsGuests);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <CardSection title={t('upcoming')}>
      {mailsGuests === false && <Paragraph text={t('noGuestMail')} />}
      {bookings.length === 0 && <Paragraph text={t('noBookings')} />}
      <View role="list">
        {bookings.slice(0, shown).map((booking) => (
          <BookingRow key={booking.id} booking={booking} mailsGuests={mailsGuests} />
        ))}
      </View>
      {bookings.length > shown && (
        <Button look="text" label={t('showMore')} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </CardSection>
  );
}

export function MeetingsScreen() {
  const t = useMeetingTexts();
  const { meetings } = useSession();
  const page = useStoredValue(meetings.page);
  useMarkBookingsSeen();
  return (
    <Screen header={<TopBar title={t('meetings')} />}>
      <CatchUpStrip sync={meetings.sync} />
      {page ? (
        <ScrollColumn>
          <LinkCard page={page} />
          <UpcomingCard />
          <HoursCard page={page} />
        </ScrollColumn>
      ) : (
        <ScrollView contentContainerStyle={FILL_HEIGHT}>
          <EmptyState icon={CalendarDays} title={t('noPage')} hint={t('noPageHint')}>
            <Button label={t('setUp')} onPress={editBookingPage} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}
