import { HOUR, SECOND } from '@eme/protocol/core/time';
import {
  cancelBookingEndpoint,
  getBookingPageEndpoint,
  guestMailEndpoint,
  listBookingsEndpoint,
  saveBookingPageEndpoint,
  searchZonesEndpoint,
} from '@eme/protocol/features/meetings/api';
import {
  bookSlotEndpoint,
  cancelAsGuestEndpoint,
  listSlotsEndpoint,
  readAsGuestEndpoint,
} from '@eme/protocol/features/meetings/guest-api';
import type { Context, ServerFeature } from '../../core/context';
import type { Router } from '../../core/http/router';
import { publicUrlOf } from '../../core/own-url';
import { mailSettingsOf } from '../mail/settings';
import { freeSlots } from './availability';
import { Bookings } from './bookings';
import { serveGuestPages } from './guest-pages';
import { pageAtSlug, pageOfOwner, savePage } from './pages';
import { bookingFrom, bookingOfGuest, isoOf, listBookings } from './queries';
import { remindOwners } from './reminders';
import { meetingsMigrations } from './tables';
import { searchZones } from './zones';

function serveOwners(context: Context, router: Router, bookings: Bookings) {
  router.on(getBookingPageEndpoint, async (_input, { userId }) => {
    const { ownerName, ownerHandle, ...page } = await pageOfOwner(context.db, userId);
    return page;
  });
  router.on(saveBookingPageEndpoint, (page, { userId }) => savePage(context, userId, page));
  router.on(guestMailEndpoint, () => ({ mailsGuests: mailSettingsOf(context).SMTP_RELAY_URL !== undefined }));
  router.on(listBookingsEndpoint, ({ after }, { userId }) => listBookings(context, userId, after));
  router.on(cancelBookingEndpoint, async ({ id }, { userId }) =>
    bookingFrom(await bookings.cancel({ id, ownerId: userId }, 'owner')),
  );
  router.on(searchZonesEndpoint, ({ q }) => ({ items: searchZones(q) }));
}

function serveGuests({ db, now, limits }: Context, router: Router, bookings: Bookings) {
  router.on(listSlotsEndpoint, async ({ slug, from, to }, _caller, { request }) => {
    await limits.spend('visit', request.ip);
    const slots = await freeSlots(db, await pageAtSlug(db, slug), now(), from, to);
    return { slots: slots.map(({ start, end }) => ({ start: isoOf(start), end: isoOf(end) })) };
  });
  router.on(bookSlotEndpoint, async (input, _caller, { request }) => {
    await limits.spend('booking', request.ip);
    return bookings.book(request.ip, input);
  });
  router.on(readAsGuestEndpoint, async ({ secret }, _caller, { request }) => {
    await limits.spend('visit', request.ip);
    return bookings.showToGuest(await bookingOfGuest(db, secret), secret);
  });
  router.on(cancelAsGuestEndpoint, async ({ secret }, _caller, { request }) => {
    await limits.spend('booking', request.ip);
    return bookings.showToGuest(await bookings.cancel(await bookingOfGuest(db, secret), 'guest'), secret);
  });
}

export const meetingsFeature: ServerFeature = {
  migrations: meetingsMigrations,
  register(context, { router }) {
    const bookings = new Bookings(context, () => publicUrlOf(context.settings, router.app.server));
    serveOwners(context, router, bookings);
    serveGuests(context, router, bookings);
    serveGuestPages(context, router.app);
    context.hooks.accountDeleted.add((userId) => bookings.eraseAllOf(userId));
    context.jobs.every(30 * SECOND, 'remind of bookings', () => remindOwners(context));
    context.jobs.every(HOUR, 'bookings', () => bookings.sweep());
  },
};
