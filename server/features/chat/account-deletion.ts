import { follows, parseRevision, type SignedRevision } from '@eme/protocol/features/chat/group-revision';
import { memberGoneEvent } from '@eme/protocol/features/chat/groups';
import { repairEvent } from '@eme/protocol/features/chat/repair';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { removeMember } from './group-members';
import { headOf, storeRevision } from './group-revisions';

/** Without a leaving that the user signed for the group as it is now, the members have only the server's word. */
async function leaveGroup(context: Context, work: Work, userId: string, id: string, leaving: string | null) {
  await lockLogs(work, [id]);
  const head = await headOf(work.db, id);
  const next = leaving && parseRevision(id, JSON.parse(leaving) as SignedRevision);
  if (head && next && follows(next.revision, head))
    return void (await storeRevision(context, work, next, head.revision));
  await removeMember(context, work, id, userId);
  await appendEvent(context, work, id, memberGoneEvent, { userId });
}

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
    .select(['id', 'leaving'])
    .where('userId', '=', userId)
    .where('type', '=', 'group')
    .execute();
  for (const { id, leaving } of groups) await leaveGroup(context, work, userId, id, leaving);

  await db.deleteFrom('entries').where('senderId', '=', userId).where('type', '=', repairEvent.type).execute();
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
