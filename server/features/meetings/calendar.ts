import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { StoredBooking } from './tables';

/** A calendar that holds the booking already takes this as an update, so a cancelled one is struck out. */
export function calendarFileOf(booking: StoredBooking, now: number, withName: string, link?: string) {
  const isCancelled = booking.state === 'cancelled';
  const event = {
    id: booking.id,
    sequence: isCancelled ? 1 : 0,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(now),
    start: new Date(booking.startsAt),
    end: new Date(booking.endsAt),
    summary: `Meeting with ${withName}`,
    ...(link && { url: link, location: link, description: `Join or cancel: ${link}` }),
  };
  const prodId = { company: 'Encrypted Messaging Email', product: 'Meetings' };
  return `${new ICalCalendar({ prodId, events: [event] }).toString()}\r\n`;
}
