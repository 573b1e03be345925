import { bookingSoonEvent } from '@eme/protocol/features/meetings/api';
import { REMINDER_MS } from '@eme/protocol/features/meetings/limits';
import type { Context } from '../../core/context';
import { appendEvent } from '../../core/logs/append';
import { inSlices } from '../../core/slices';

/** Each booking is reminded of once. One that began while the server was down still is, for a short while. */
export function remindOwners(context: Context) {
  const now = context.now();
  return inSlices(context, async (work) => {
    const due = await work.db
      .selectFrom('bookings')
      .select(['id', 'ownerId', 'state'])
      .where('remindedAt', 'is', null)
      .where('startsAt', '>', now - REMINDER_MS)
      .where('startsAt', '<=', now + REMINDER_MS)
      .limit(1)
      .executeTakeFirst();
    if (!due) return false;
    const { id, ownerId, state } = due;
    if (state === 'confirmed') await appendEvent(context, work, ownerId, bookingSoonEvent, { bookingId: id });
    await work.db.updateTable('bookings').set({ remindedAt: now, networkHash: null }).where('id', '=', id).execute();
    return true;
  });
}
