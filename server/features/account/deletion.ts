import { deletedAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import { scrubDeleted, transact, type Database, type Work } from '../../core/database/database';
import { disownCapsules } from '../../core/devices/capsule-quota';
import { endSessions } from '../../core/sessions';
import { deleteInSlices } from '../../core/slices';
import { removeAvatarBlob } from './avatars';

export const ERASE_JOB = 'erase deleted accounts';

const deviceIdsOf = (db: Database, userId: string) =>
  db.selectFrom('devices').select('id').where('userId', '=', userId);

/**
 * Once `work` commits, the account cannot be signed in to, found or read from, and its email is free. A job erases
 * the rest. The account's log must be locked.
 */
export async function deleteAccount(context: Context, work: Work, userId: string) {
  const { db } = work;
  const now = context.now();
  await db
    .updateTable('users')
    .set({ deletedAt: now, email: userId, emailVerifiedAt: null, passwordHash: null })
    .where('id', '=', userId)
    .execute();
  await db
    .updateTable('devices')
    .set({ retiredAt: now })
    .where('userId', '=', userId)
    .where('retiredAt', 'is', null)
    .execute();
  for (const table of ['deviceLists', 'socialIdentities', 'tickets', 'searchTerms'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  await db.deleteFrom('kemKeys').where('deviceId', 'in', deviceIdsOf(db, userId)).execute();
  await endSessions(context, work, 'userId', userId);
  work.afterCommit(() => context.jobs.runSoon(ERASE_JOB));
}

/** Features erase what they hold on `accountDeleted`, and the few rows that are left go with the account's. Only the handle stays. */
async function erase(context: Context, userId: string, handle: string) {
  await context.hooks.accountDeleted.run(userId);
  for (const table of ['stateWraps', 'deviceStarts'] as const)
    await deleteInSlices(context, table, (row) => row('deviceId', 'in', deviceIdsOf(context.db, userId)));
  for (const table of ['stateWraps', 'states'] as const)
    await deleteInSlices(context, table, (row) => row('ownerId', '=', userId));
  await deleteInSlices(context, 'capsules', (row) => row('userId', '=', userId));
  await disownCapsules(context, userId);
  await deleteInSlices(context, 'entries', (row) => row('logId', '=', userId));
  await transact(context.db, async ({ db }) => {
    await db.deleteFrom('logs').where('id', '=', userId).execute();
    // Until its log went, something could still be added to it.
    await db.deleteFrom('entries').where('logId', '=', userId).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await db.insertInto('retiredHandles').values({ handle }).execute();
  });
  await scrubDeleted(context.db);
}

/** One that fails is tried again, and holds up no other. */
export async function eraseDeletedAccounts(context: Context) {
  const deleted = await deletedAccounts(context.db).select(['id', 'handle', 'avatarUrl']).execute();
  for (const { id, handle, avatarUrl } of deleted) {
    try {
      await removeAvatarBlob(context, avatarUrl);
      await erase(context, id, handle);
    } catch (error) {
      context.jobs.throwIfStopping();
      context.log.error({ err: error }, 'A deleted account could not be erased');
    }
  }
}
