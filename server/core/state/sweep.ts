import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { scrubDeleted, transact } from '../database/database';

/** A value can have thousands of wraps, and SQLite deletes on the server's one thread. */
const BATCH_MS = 5;

/** Erases in short batches, and lets other requests in between them. */
export async function sweepExpiredStates({ db, now }: Context) {
  const deadline = now();
  const expired = await db
    .selectFrom('states')
    .select(['ownerId', 'slot'])
    .where('expiresAt', '<=', deadline)
    .execute();
  do {
    if (expired.length > 0) {
      const erased = await transact(db, async (work) => {
        const until = performance.now() + BATCH_MS;
        let count = 0;
        for (const { ownerId, slot } of expired) {
          // The slot may have been written again since it was listed.
          await work.db
            .deleteFrom('states')
            .where('ownerId', '=', ownerId)
            .where('slot', '=', slot)
            .where('expiresAt', '<=', deadline)
            .execute();
          count += 1;
          if (performance.now() >= until) break;
        }
        return count;
      });
      expired.splice(0, erased);
      await setImmediate();
    }
    await scrubDeleted(db);
    await setImmediate();
  } while (expired.length > 0);
}
