import { bookingPathOf } from '@eme/protocol/features/meetings/limits';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { canReach, queueServiceMail } from '../mail/service-mail';
import { calendarFileOf, methodOf, ownerAddressOf } from './calendar';
import type { OwnedPage } from './pages';
import type { StoredBooking } from './tables';

function whenText({ startsAt, endsAt }: StoredBooking, timeZone: string) {
  const day = new Date(startsAt).toLocaleDateString('en-GB', { dateStyle: 'full', timeZone });
  const clock = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone });
  return `${day}, ${clock.format(startsAt)}–${clock.format(endsAt)} (${timeZone.replaceAll('_', ' ')})`;
}

/** The mails about one booking, each with its calendar file. They leave once `work` commits, where they can. */
export function mailsAbout(context: Context, work: Work, page: OwnedPage, booking: StoredBooking) {
  const { ownerName } = page;
  const { guestName, guestEmail } = booking;
  const ownerAddress = ownerAddressOf(context, page);
  const isCancelled = booking.state === 'cancelled';

  const compose = (withName: string, timeZone: string, last: string, link?: string) => ({
    subject: `${isCancelled ? 'Cancelled' : 'Confirmed'}: meeting with ${withName}`,
    text: [`Your meeting with ${withName} is ${booking.state}.`, whenText(booking, timeZone), last].join('\n\n'),
    attachments: [
      {
        filename: 'meeting.ics',
        contentType: `text/calendar; charset=utf-8; method=${methodOf(booking)}`,
        content: calendarFileOf(context, page, booking, withName, link),
      },
    ],
  });

  /** Anyone can type any address, so these hold none of the guest's words. */
  async function toGuest(last: string, link?: string) {
    const mail = compose(ownerName, booking.guestTimezone, last, link);
    await queueServiceMail(context, work, { ...mail, to: guestEmail, replyTo: ownerAddress });
  }

  async function toOwner(last: string) {
    const mail = compose(guestName, page.timezone, last);
    await queueServiceMail(context, work, { ...mail, to: ownerAddress, replyTo: guestEmail, isRecord: true });
  }

  return {
    async booked(link: string) {
      // Only this is limited. A cancellation follows a confirmation, so it can always be sent.
      if (await canReach(context, guestEmail, work.db)) await context.limits.spend('invite', page.ownerId);
      await toGuest(`Join the call or cancel with this private link:\n${link}`, link);
      await toOwner(`They gave the address ${guestEmail}. Join or cancel under Meetings in the app.`);
    },
    cancelledByGuest: () => toOwner('The time is free again.'),
    cancelledByOwner: (publicUrl: string) => toGuest(`Book another time:\n${publicUrl}${bookingPathOf(page.slug)}`),
    ownerLeft: () => toGuest('Their booking page has closed.'),
  };
}
