import type { Context } from '../../core/context';
import { scrubDeleted, transact } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { endSessions } from '../../core/sessions';
import { removeAvatarBlob } from './avatars';

/** Features erase what they hold on `accountDeleted`, and rows that refer to the account go with it. Only the handle stays. */
export async function deleteAccount(context: Context, userId: string) {
  await transact(context.db, async (work) => {
    const { db } = work;
    if ((await lockLogs(work, [userId])).size === 0) return;
    await context.hooks.accountDeleted.run(work, userId);
    await endSessions(context, work, 'userId', userId);
    const deviceIds = db.selectFrom('devices').select('id').where('userId', '=', userId);
    await db.deleteFrom('stateWraps').where('deviceId', 'in', deviceIds).execute();
    await db.deleteFrom('entries').where('logId', '=', userId).execute();
    await db.deleteFrom('logs').where('id', '=', userId).execute();
    const { handle, avatarUrl } = await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning(['handle', 'avatarUrl'])
      .executeTakeFirstOrThrow();
    await db.insertInto('retiredHandles').values({ handle }).execute();
    // The picture is removed before the commit, so that a failure cannot leave a picture that nothing knows of.
    await removeAvatarBlob(context, avatarUrl);
  });
  await scrubDeleted(context.db);
}
