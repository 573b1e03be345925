import { createHash } from 'node:crypto';
import { Refusal } from '@eme/protocol/core/errors';
import { MEETING_OVERRUN_MS } from '@eme/protocol/features/calls/call';
import type { Booking } from '@eme/protocol/features/meetings/api';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { pageOf } from '../../core/paging';
import { LONGEST_BOOKING_MS } from './availability';
import type { StoredBooking } from './tables';

const BOOKINGS_PER_PAGE = 500;

export const isoOf = (instant: number) => new Date(instant).toISOString();
export const hashOfSecret = (secret: string) => createHash('sha256').update(secret).digest('base64url');

export function bookingFrom({
  startsAt,
  endsAt,
  guestTimezone,
  secretHash,
  networkHash,
  remindedAt,
  ...shown
}: StoredBooking): Booking {
  return { ...shown, start: isoOf(startsAt), end: isoOf(endsAt) };
}

function found(booking: StoredBooking | undefined) {
  if (!booking) throw new Refusal('not_found');
  return booking;
}

export const findBySecret = (db: Database, secret: string) =>
  db.selectFrom('bookings').selectAll().where('secretHash', '=', hashOfSecret(secret)).executeTakeFirst();

/** The booking that a private link's secret belongs to, even if it is cancelled or over. */
export const bookingOfGuest = async (db: Database, secret: string) => found(await findBySecret(db, secret));

/** Another account's booking looks like one that does not exist. */
export const bookingOfOwner = async (db: Database, ownerId: string, id: string) =>
  found(
    await db.selectFrom('bookings').selectAll().where('id', '=', id).where('ownerId', '=', ownerId).executeTakeFirst(),
  );

export async function listBookings({ db, now }: Context, ownerId: string, after = '0-') {
  const [afterStart, afterId = ''] = after.split('-');
  const earliestEnd = now() - MEETING_OVERRUN_MS;
  const rows = await db
    .selectFrom('bookings')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('startsAt', '>=', earliestEnd - LONGEST_BOOKING_MS)
    .where('endsAt', '>=', earliestEnd)
    .where((row) => row(row.refTuple('startsAt', 'id'), '>', row.tuple(Number(afterStart), afterId)))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(BOOKINGS_PER_PAGE)
    .execute();
  return pageOf(rows.map(bookingFrom), BOOKINGS_PER_PAGE, ({ start, id }) => `${Date.parse(start)}-${id}`);
}
