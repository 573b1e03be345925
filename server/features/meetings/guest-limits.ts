import { Refusal } from '@eme/protocol/core/errors';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { readEnvironment } from '../../core/settings';
import type { StoredBooking } from './tables';

const COUNT_HINT = 'must be a whole number above 0';
const countSchema = z.coerce.number(COUNT_HINT).int(COUNT_HINT).positive(COUNT_HINT);
const schema = z.object({ BOOKINGS_PER_EMAIL: countSchema.default(3), BOOKINGS_PER_ADDRESS: countSchema.default(10) });

/** Gives the check that keeps one guest from booking every slot of a page. Call it with the owner's log locked. */
export function createGuestLimit({ environment, now }: Context) {
  const { BOOKINGS_PER_EMAIL, BOOKINGS_PER_ADDRESS } = readEnvironment(schema, environment);
  return async ({ db }: Work, { ownerId, guestEmail, networkHash }: StoredBooking) => {
    const held = await db
      .selectFrom('bookings')
      .select((row) => [
        row.fn.countAll<number>().filterWhere('guestEmail', '=', guestEmail).as('byEmail'),
        row.fn.countAll<number>().filterWhere('networkHash', '=', networkHash).as('byAddress'),
      ])
      .where('ownerId', '=', ownerId)
      .where('startsAt', '>', now())
      .where('state', '=', 'confirmed')
      .executeTakeFirstOrThrow();
    if (held.byEmail >= BOOKINGS_PER_EMAIL || held.byAddress >= BOOKINGS_PER_ADDRESS)
      throw new Refusal('too_many_bookings');
  };
}
