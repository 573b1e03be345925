import { randomBytes } from 'node:crypto';
import { Refusal } from '@eme/protocol/core/errors';
import { DAY } from '@eme/protocol/core/time';
import { bookingChangedEvent, hasEnded } from '@eme/protocol/features/meetings/api';
import type { bookSlotEndpoint, GuestBooking } from '@eme/protocol/features/meetings/guest-api';
import { GUEST_SECRET_BYTES, guestPathOf } from '@eme/protocol/features/meetings/limits';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { networkOf } from '../../core/network';
import { newId } from '../../core/random';
import { deleteInSlices, inSlices } from '../../core/slices';
import { requireFreeSlot } from './availability';
import { calendarFileOf } from './calendar';
import { mailsAbout } from './booking-mails';
import { createGuestLimit } from './guest-limits';
import { pageAtSlug, pageOfDeleted, pageOfOwner } from './pages';
import { bookingFrom, bookingOfOwner, findBySecret, hashOfSecret } from './queries';
import type { StoredBooking } from './tables';

/** A guest's name and address are kept this long after the meeting. */
const KEPT_MS = 30 * DAY;

type BookingRequest = z.output<typeof bookSlotEndpoint.input>;

export class Bookings {
  private readonly requireRoomForGuest;

  constructor(
    private readonly context: Context,
    private readonly publicUrl: () => string,
  ) {
    this.requireRoomForGuest = createGuestLimit(context);
  }

  async book(address: string, { slug, start, end, secret: chosen, ...guest }: BookingRequest): Promise<GuestBooking> {
    const { context } = this;
    const secret = chosen ?? randomBytes(GUEST_SECRET_BYTES).toString('hex');
    const { ownerId } = await pageAtSlug(context.db, slug);
    const booked = await transact(context.db, async (work) => {
      // The lock settles every race, also between slots of different lengths and between servers.
      await lockLogs(work, [ownerId]);
      const earlier = await findBySecret(work.db, secret);
      if (earlier?.ownerId === ownerId && earlier.startsAt === start) return earlier;
      if (earlier) throw new Refusal('invalid', { fields: { secret: 'secret_used' } });

      const page = await pageOfOwner(work.db, ownerId);
      const slot = await requireFreeSlot(work.db, page, context.now(), start, end);
      const booking: StoredBooking = {
        ...guest,
        id: newId(),
        ownerId,
        guestTimezone: guest.guestTimezone ?? page.timezone,
        startsAt: slot.start,
        endsAt: slot.end,
        callRoomId: newId(),
        state: 'confirmed',
        secretHash: hashOfSecret(secret),
        networkHash: hashOfSecret(`${ownerId} ${networkOf(address)}`),
        remindedAt: null,
      };
      await this.requireRoomForGuest(work, booking);
      await work.db.insertInto('bookings').values(booking).execute();
      await appendEvent(context, work, ownerId, bookingChangedEvent, { booking: bookingFrom(booking), by: 'guest' });
      await mailsAbout(context, work, page, booking).booked(this.linkOf(secret));
      return booking;
    });
    return this.showToGuest(booked, secret);
  }

  /** Cancelling twice is the same as cancelling once. */
  cancel({ ownerId, id }: Pick<StoredBooking, 'ownerId' | 'id'>, by: 'owner' | 'guest') {
    const { context } = this;
    return transact(context.db, async (work) => {
      await lockLogs(work, [ownerId]);
      const before = await bookingOfOwner(work.db, ownerId, id);
      if (before.state === 'cancelled') return before;
      if (hasEnded(bookingFrom(before), context.now())) throw new Refusal('meeting_over');
      const booking: StoredBooking = { ...before, state: 'cancelled' };
      await work.db.updateTable('bookings').set({ state: booking.state }).where('id', '=', id).execute();
      await appendEvent(context, work, ownerId, bookingChangedEvent, { booking: bookingFrom(booking), by });
      const mails = mailsAbout(context, work, await pageOfOwner(work.db, ownerId), booking);
      await (by === 'guest' ? mails.cancelledByGuest() : mails.cancelledByOwner(this.publicUrl()));
      return booking;
    });
  }

  async showToGuest(booking: StoredBooking, secret: string): Promise<GuestBooking> {
    const { db, now } = this.context;
    const { ownerId, ...shown } = bookingFrom(booking);
    const page = await pageOfOwner(db, ownerId);
    const { ownerName, slug } = page;
    const link = this.linkOf(secret);
    const calendar = calendarFileOf(this.context, page, booking, ownerName, link);
    return { ...shown, ownerName, slug, link, calendar, hasEnded: hasEnded(shown, now()) };
  }

  /** A deleted account's guests must not be left waiting. */
  eraseAllOf(ownerId: string) {
    const { context } = this;
    return inSlices(context, async (work) => {
      const { db } = work;
      const first = db.selectFrom('bookings').select('id').where('ownerId', '=', ownerId).orderBy('startsAt').limit(1);
      const booking = await db.deleteFrom('bookings').where('id', '=', first).returningAll().executeTakeFirst();
      if (booking?.state === 'confirmed' && booking.startsAt > context.now())
        await mailsAbout(context, work, await pageOfDeleted(db, ownerId), {
          ...booking,
          state: 'cancelled',
        }).ownerLeft();
      return booking !== undefined;
    });
  }

  sweep() {
    const before = this.context.now() - KEPT_MS;
    // The index is of starts.
    return deleteInSlices(this.context, 'bookings', (row) => row('startsAt', '<', before).and('endsAt', '<', before));
  }

  private linkOf(secret: string) {
    return this.publicUrl() + guestPathOf(secret);
  }
}
