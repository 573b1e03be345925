import { follows, parseRevision, type SignedRevision } from '@eme/protocol/features/chat/group-revision';
import { memberGoneEvent } from '@eme/protocol/features/chat/groups';
import { repairEvent } from '@eme/protocol/features/chat/repair';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { isSentBy } from '../../core/logs/by-sender';
import { deleteInSlices, deleteSome, inSlicesFrom } from '../../core/slices';
import { membersIn } from './conversations';
import { removeMember } from './group-members';
import { headOf, storeRevision } from './group-revisions';

/** Without a leaving that the user signed for the group as it is now, the members have only the server's word. */
async function leaveGroup(context: Context, work: Work, userId: string, id: string, leaving: string | null) {
  await lockLogs(work, [id]);
  // An admin may have removed them before the lock.
  if (!(await membersIn(work.db, [id])).some((member) => member.userId === userId)) return;
  const head = await headOf(work.db, id);
  const next = leaving && parseRevision(id, JSON.parse(leaving) as SignedRevision);
  if (head && next && follows(next.revision, head))
    return void (await storeRevision(context, work, next, head.revision));
  await removeMember(context, work, id, userId);
  await appendEvent(context, work, id, memberGoneEvent, { userId });
}

async function leaveNextGroup(context: Context, work: Work, userId: string, after: string) {
  const membership = await work.db
    .selectFrom('members')
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .select(['id', 'type', 'leaving'])
    .where('userId', '=', userId)
    .where('conversationId', '>', after)
    .orderBy('conversationId')
    .limit(1)
    .executeTakeFirst();
  if (membership?.type === 'group') await leaveGroup(context, work, userId, membership.id, membership.leaving);
  return membership?.id;
}

async function eraseSomeOfConversation(work: Work, id: string, limit: number) {
  if (await deleteSome(work, 'entries', (row) => row('logId', '=', id), limit)) return;
  for (const table of ['groupRevisions', 'calls'] as const)
    if (await deleteSome(work, table, (row) => row('conversationId', '=', id), limit)) return;
  await work.db.deleteFrom('conversations').where('id', '=', id).execute();
  await work.db.deleteFrom('logs').where('id', '=', id).execute();
}

/** Works on the first conversation that the user is still a reader of, and gives the place in it to go on from. */
async function eraseSomeMessages(work: Work, userId: string, afterSeq: number, limit: number) {
  const { db } = work;
  const readers = db.selectFrom('logReaders').select('logId').limit(1);
  const own = readers.where('userId', '=', userId).where('logId', '!=', userId).orderBy('logId');
  const logId = (await own.executeTakeFirst())?.logId;
  if (!logId) return undefined;
  if (!(await readers.where('logId', '=', logId).where('userId', '!=', userId).executeTakeFirst()))
    return eraseSomeOfConversation(work, logId, limit).then(() => 0);

  const next = db.selectFrom('entries').select(['seq', 'senderId']).where('logId', '=', logId).orderBy('seq');
  const entries = await next.where('seq', '>', afterSeq).limit(limit).execute();
  const sent = entries.filter(({ senderId }) => senderId === userId).map(({ seq }) => seq);
  if (sent.length > 0) await db.deleteFrom('entries').where('logId', '=', logId).where('seq', 'in', sent).execute();
  if (entries.length === limit) return entries.at(-1)?.seq;
  await db.deleteFrom('logReaders').where('logId', '=', logId).where('userId', '=', userId).execute();
  for (const table of ['members', 'formerMembers'] as const)
    await db.deleteFrom(table).where('conversationId', '=', logId).where('userId', '=', userId).execute();
  return 0;
}

/** A deleted account leaves its groups, and its messages leave the server. What others have received stays with them. */
export async function leaveConversations(context: Context, userId: string) {
  await inSlicesFrom(context, '', (work, after) => leaveNextGroup(context, work, userId, after));
  await inSlicesFrom(context, 0, (work, afterSeq, limit) => eraseSomeMessages(work, userId, afterSeq, limit));
  await deleteInSlices(context, 'entries', isSentBy(userId, repairEvent));
}
