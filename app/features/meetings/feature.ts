import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { AppFeature, HomeTab } from '@/core/feature';
import { useActiveTab } from '@/core/frame/TabBar';
import { goHome } from '@/core/navigation/navigator';
import { useUnseenBookingCount } from './hooks/use-bookings';
import { BookingPageEditor } from './screens/BookingPageEditor';
import { MeetingsScreen } from './screens/MeetingsScreen';
import { useMeetingTexts } from './texts';

declare module '@/core/navigation/routes' {
  interface Routes {
    BookingPage: undefined;
  }
}

const tab: HomeTab = {
  icon: CalendarDays,
  useLabel: () => useMeetingTexts()('meetings'),
  useBadge: useUnseenBookingCount,
  Content: MeetingsScreen,
};

export function openMeetings() {
  useActiveTab.setState(tab, true);
  goHome();
}

export const meetingsFeature: AppFeature = {
  tab,
  screens: { BookingPage: BookingPageEditor },
  guestNameOf: ({ meetings }, bookingId) => meetings.bookings.get(bookingId)?.guestName,
};
