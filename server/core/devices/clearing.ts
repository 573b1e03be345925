import type { Context } from '../context';
import type { Work } from '../database/database';
import { deleteSome, inSlices } from '../slices';
import { WRAPS_PER_ROW } from '../state/sweep';
import { eraseCapsulesFor } from './capsules';

export const CLEARING_JOB = 'clear retired devices';

/** Erases what was kept for a device that has been retired. What grows with its owner's friends and chats is left to jobs. */
export async function clearAfter(context: Context, work: Work, userId: string, deviceId: string) {
  const { db } = work;
  // The wraps of an account's own values say which devices may replace them, so these cannot wait.
  await db
    .deleteFrom('stateWraps')
    .where('ownerId', '=', userId)
    .where('slot', 'in', db.selectFrom('states').select('slot').where('ownerId', '=', userId))
    .where('deviceId', '=', deviceId)
    .execute();
  await db.deleteFrom('kemKeys').where('deviceId', '=', deviceId).execute();
  await eraseCapsulesFor(context, work, deviceId);
  await db.insertInto('unclearedDevices').values({ deviceId }).execute();
  work.afterCommit(() => context.jobs.runSoon(CLEARING_JOB));
}

export function clearRetiredDevices(context: Context) {
  return inSlices(context, async (work, limit) => {
    const device = await work.db.selectFrom('unclearedDevices').select('deviceId').limit(1).executeTakeFirst();
    if (!device) return false;
    for (const table of ['stateWraps', 'deviceStarts'] as const)
      if (await deleteSome(work, table, (row) => row.and(device), limit * WRAPS_PER_ROW)) return true;
    await work.db.deleteFrom('unclearedDevices').where('deviceId', '=', device.deviceId).execute();
    return true;
  });
}
