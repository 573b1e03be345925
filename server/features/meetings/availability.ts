import { Refusal } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import {
  BOOKING_HORIZON_MS,
  MAX_DURATION_MIN,
  MAX_SLOT_RANGE_MS,
  MIN_NOTICE_MS,
} from '@eme/protocol/features/meetings/limits';
import type { Database } from '../../core/database/database';
import type { OwnedPage } from './pages';
import { slotsOf, withoutTaken, type Span } from './slots';

/** No booking is longer, which bounds the part of the index that a search for overlaps reads. */
export const LONGEST_BOOKING_MS = MAX_DURATION_MIN * MINUTE;

async function onlyFree(db: Database, ownerId: string, slots: Span[]) {
  const [first, last] = [slots[0], slots.at(-1)];
  if (!first || !last) return [];
  const taken = await db
    .selectFrom('bookings')
    .select(['startsAt as start', 'endsAt as end'])
    .where('ownerId', '=', ownerId)
    .where('startsAt', '>', first.start - LONGEST_BOOKING_MS)
    .where('startsAt', '<', last.end)
    .where('state', '=', 'confirmed')
    .orderBy('startsAt')
    .execute();
  return withoutTaken(slots, taken);
}

export function freeSlots(db: Database, page: OwnedPage, now: number, from = now, to = from + MAX_SLOT_RANGE_MS) {
  if (to < from) throw new Refusal('invalid', { fields: { to: 'range_reversed' } });
  if (to - from > MAX_SLOT_RANGE_MS) throw new Refusal('invalid', { fields: { to: 'range_too_long' } });
  const range = { start: Math.max(from, now + MIN_NOTICE_MS), end: Math.min(to, now + BOOKING_HORIZON_MS) };
  return onlyFree(db, page.ownerId, slotsOf(page, range));
}

export async function firstFreeSlot(db: Database, page: OwnedPage, now: number) {
  for (let from = now; from < now + BOOKING_HORIZON_MS; from += MAX_SLOT_RANGE_MS) {
    const [first] = await freeSlots(db, page, now, from);
    if (first) return first;
  }
}

/** The answer holds for as long as the owner's log is locked. */
export async function requireFreeSlot(db: Database, page: OwnedPage, now: number, start: number, end?: number) {
  if (start < now + MIN_NOTICE_MS) throw new Refusal('slot_too_soon');
  const [slot] = start < now + BOOKING_HORIZON_MS ? slotsOf(page, { start, end: start + 1 }) : [];
  // This is checked before the bookings are read, so that asking for odd times tells nothing about them.
  if (!slot || slot.end !== (end ?? slot.end)) throw new Refusal('slot_not_offered');
  if ((await onlyFree(db, page.ownerId, [slot])).length === 0) throw new Refusal('slot_taken');
  return slot;
}
