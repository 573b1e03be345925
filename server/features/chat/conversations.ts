import { groupBy, unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import type { ConversationFacts } from '@eme/protocol/features/chat/conversations';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import { addReaders, createLog, lockLogs } from '../../core/logs/append';
import { relationsOf } from '../people/relations';

/** Conversations that the caller was never in are left out, exactly like those that do not exist. */
export async function describeConversations({ db }: Work, userId: string, ids: string[]): Promise<ConversationFacts[]> {
  if (ids.length === 0) return [];
  const mine = await db
    .selectFrom('conversations')
    .innerJoin('members', 'members.conversationId', 'conversations.id')
    .select(['id', 'type', 'title', 'createdAt', 'state', 'requestedBy'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  const left = await db
    .selectFrom('formerMembers')
    .innerJoin('conversations', 'conversations.id', 'formerMembers.conversationId')
    .select(['id', 'type', 'createdAt', 'state'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  const membersOf = groupBy(await membersIn(db, ids), (member) => member.conversationId);
  return [
    ...mine.map((conversation) => ({ ...conversation, ...rolesOf(membersOf.get(conversation.id) ?? []) })),
    ...left.map((conversation) => ({ ...conversation, ...rolesOf([]), title: null, requestedBy: null })),
  ];
}

/** The longest-standing come first. */
export const membersIn = (db: Database, conversationIds: string[]) =>
  db
    .selectFrom('members')
    .select(['conversationId', 'userId', 'role', 'state'])
    .where('conversationId', 'in', conversationIds)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();

const rolesOf = (members: { userId: string; role: string }[]) => ({
  memberIds: members.map(({ userId }) => userId),
  adminIds: members.filter(({ role }) => role === 'admin').map(({ userId }) => userId),
});

async function insertDirectConversation(work: Work, id: string, userIds: string[], now: number) {
  const member = { conversationId: id, role: 'member', state: 'active', requestedBy: null, joinedAt: now } as const;
  // A change to their devices then either comes first, or finds this conversation and restamps it.
  await lockLogs(work, userIds);
  await work.db.insertInto('conversations').values({ id, type: 'direct', createdAt: now }).execute();
  await work.db
    .insertInto('members')
    .values(userIds.map((userId) => ({ ...member, userId })))
    .execute();
  await addReaders(work, id, userIds);
}

/** `otherId` is the caller's own for a chat with oneself. */
export function createDirectConversation(context: Context, creatorId: string, id: string, otherId: string) {
  if (id !== pairIdOf(creatorId, otherId)) throw new Refusal('invalid', { fields: { id: 'mismatch' } });
  return transact(context.db, async (work) => {
    if (await createLog(work, id)) {
      // Two people need a relation first, because that is what the request limit counts.
      const relation = relationsOf(work.db, creatorId).select('mine.stance').where('mine.pairId', '=', id);
      if (otherId !== creatorId && !(await relation.executeTakeFirst()))
        throw new Refusal('forbidden', { detail: 'Open a relation first' });
      await insertDirectConversation(work, id, unique([creatorId, otherId]), context.now());
    }
    const [conversation] = await describeConversations(work, creatorId, [id]);
    if (!conversation) throw new Refusal('not_found');
    return conversation;
  });
}
