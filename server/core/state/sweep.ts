import type { Context } from '../context';
import { scrubDeleted } from '../database/database';
import { lockLogs } from '../logs/append';
import { deleteSome, inSlices } from '../slices';

/** A step's limit allows for large rows, and wraps are small. */
export const WRAPS_PER_ROW = 4;

/** A value can have thousands of wraps, so they go first, a few at a time. */
export async function sweepExpiredStates(context: Context) {
  const deadline = context.now();
  await inSlices(context, async (work, limit) => {
    const expired = work.db.selectFrom('states').select(['ownerId', 'slot']).where('expiresAt', '<=', deadline);
    const place = await expired.limit(1).executeTakeFirst();
    if (!place) return false;
    await lockLogs(work, [place.ownerId]);
    // The slot may have been written again before the lock.
    if (!(await expired.where((row) => row.and(place)).executeTakeFirst())) return true;
    if (!(await deleteSome(work, 'stateWraps', (row) => row.and(place), limit * WRAPS_PER_ROW)))
      await work.db
        .deleteFrom('states')
        .where((row) => row.and(place))
        .execute();
    return true;
  });
  await scrubDeleted(context.db);
}
