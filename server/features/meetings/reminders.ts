import { bookingSoonEvent } from '@eme/protocol/features/meetings/api';
import { REMINDER_MS } from '@eme/protocol/features/meetings/limits';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { appendEvent } from '../../core/logs/append';

/** Each booking is reminded of once. One that began while the server was down still is, for a short while. */
export function remindOwners(context: Context) {
  const now = context.now();
  return transact(context.db, async (work) => {
    const due = await work.db
      .updateTable('bookings')
      .set({ remindedAt: now, networkHash: null })
      .where('startsAt', '>', now - REMINDER_MS)
      .where('startsAt', '<=', now + REMINDER_MS)
      .where('remindedAt', 'is', null)
      .returning(['id', 'ownerId', 'state'])
      .execute();
    for (const { id, ownerId, state } of due)
      if (state === 'confirmed') await appendEvent(context, work, ownerId, bookingSoonEvent, { bookingId: id });
  });
}
