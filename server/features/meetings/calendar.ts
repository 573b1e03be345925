import { ICalAttendeeStatus, ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../core/context';
import type { OwnedPage } from './pages';
import type { StoredBooking } from './tables';

export const ownerAddressOf = ({ settings }: Context, page: OwnedPage) => `${page.ownerHandle}@${settings.MAIL_DOMAIN}`;

export const methodOf = ({ state }: StoredBooking) =>
  state === 'cancelled' ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;

/** An iTIP message (RFC 5546), so a calendar that holds the booking removes it when it is cancelled. */
export function calendarFileOf(
  context: Context,
  page: OwnedPage,
  booking: StoredBooking,
  withName: string,
  link?: string,
) {
  const isCancelled = booking.state === 'cancelled';
  const event = {
    id: booking.id,
    sequence: isCancelled ? 1 : 0,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(context.now()),
    start: new Date(booking.startsAt),
    end: new Date(booking.endsAt),
    summary: `Meeting with ${withName}`,
    organizer: { name: page.ownerName, email: ownerAddressOf(context, page) },
    attendees: [{ email: booking.guestEmail, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
    ...(link && { url: link, location: link, description: `Join or cancel: ${link}` }),
  };
  const prodId = { company: 'Encrypted Messaging Email', product: 'Meetings' };
  return `${new ICalCalendar({ prodId, method: methodOf(booking), events: [event] }).toString()}\r\n`;
}
