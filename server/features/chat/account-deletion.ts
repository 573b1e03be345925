import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { applyGroupChange } from './groups';

/** A deleted account leaves its groups, and its messages leave the server. What others have received stays with them. */
export async function leaveConversations(context: Context, work: Work, userId: string) {
  const { db } = work;
  const joined = await db
    .selectFrom('conversations')
    .innerJoin('logReaders', 'logReaders.logId', 'conversations.id')
    .select('id')
    .where('userId', '=', userId)
    .union(db.selectFrom('members').select('conversationId as id').where('userId', '=', userId))
    .execute();
  const groups = await db
    .selectFrom('conversations')
    .innerJoin('members', 'members.conversationId', 'conversations.id')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', 'group')
    .execute();
  for (const { id } of groups) await applyGroupChange(context, work, userId, id, { type: 'remove', userId });

  for (const { id } of joined) {
    await lockLogs(work, [id]);
    const other = await db
      .selectFrom('logReaders')
      .select('userId')
      .where('logId', '=', id)
      .where('userId', '!=', userId)
      .limit(1)
      .executeTakeFirst();
    const entries = db.deleteFrom('entries').where('logId', '=', id);
    await (other ? entries.where('senderId', '=', userId) : entries).execute();
    if (other) continue;
    await db.deleteFrom('conversations').where('id', '=', id).execute();
    await db.deleteFrom('logs').where('id', '=', id).execute();
  }
}
