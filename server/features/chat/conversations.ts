import { groupBy, unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import {
  groupIdOf,
  membershipChangedEvent,
  MAX_GROUP_MEMBERS,
  type ConversationFacts,
  type ConversationState,
  type createConversationEndpoint,
} from '@eme/protocol/features/chat/conversations';
import { isShutOut } from '@eme/protocol/features/people/api';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import { addReaders, appendEvent, closeReader, createLog, lockLogs } from '../../core/logs/append';
import { relationsOf } from '../people/relations';

type Creation = z.infer<typeof createConversationEndpoint.input>;

/** Conversations that the caller was never in are left out, exactly like those that do not exist. */
export async function describeConversations({ db }: Work, userId: string, ids: string[]): Promise<ConversationFacts[]> {
  if (ids.length === 0) return [];
  const mine = await db
    .selectFrom('conversations')
    .innerJoin('members', 'members.conversationId', 'conversations.id')
    .innerJoin('logs', 'logs.id', 'conversations.id')
    .select(['conversations.id', 'type', 'title', 'createdAt', 'state', 'requestedBy', 'head as asOf'])
    .where('userId', '=', userId)
    .where('conversations.id', 'in', ids)
    .execute();
  const left = await db
    .selectFrom('formerMembers')
    .innerJoin('conversations', 'conversations.id', 'formerMembers.conversationId')
    .select(['id', 'type', 'formerMembers.title', 'createdAt', 'state', 'asOf'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  const membersOf = groupBy(await membersIn(db, ids), (member) => member.conversationId);
  return [
    ...mine.map((conversation) => ({ ...conversation, ...rolesOf(membersOf.get(conversation.id) ?? []) })),
    ...left.map((conversation) => ({ ...conversation, ...rolesOf([]), requestedBy: null })),
  ];
}

/** Longest-standing first. */
export const membersIn = (db: Database, conversationIds: string[]) =>
  db
    .selectFrom('members')
    .select(['conversationId', 'userId', 'role', 'state'])
    .where('conversationId', 'in', conversationIds)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();

export const rolesOf = (members: { userId: string; role: string }[]) => ({
  memberIds: members.map(({ userId }) => userId),
  adminIds: members.filter(({ role }) => role === 'admin').map(({ userId }) => userId),
});

async function describeConversation(work: Work, userId: string, id: string) {
  const [conversation] = await describeConversations(work, userId, [id]);
  if (!conversation) throw new Refusal('not_found');
  return conversation;
}

/** Contacts join at once; strangers get a request; whoever shut the inviter out gets nothing, and seems to be waiting. */
export async function invitationStates(context: Context, { db }: Work, inviterId: string, userIds: string[]) {
  const known = await db.selectFrom('users').select('id').where('id', 'in', userIds).execute();
  if (known.length < userIds.length) throw new Refusal('not_found');
  const relations = await relationsOf(db, inviterId)
    .select(['mine.otherId', 'theirs.stance as theirs'])
    .where('mine.otherId', 'in', userIds)
    .execute();
  const states = new Map<string, ConversationState>(userIds.map((userId) => [userId, 'request']));
  for (const { otherId, theirs } of relations) {
    if (theirs === 'open') states.set(otherId, 'active');
    else if (isShutOut(theirs)) states.set(otherId, 'declined');
  }
  if ([...states.values()].some((state) => state !== 'active')) await context.limits.spend('request', inviterId);
  return states;
}

async function insertConversation(context: Context, work: Work, creatorId: string, creation: Creation) {
  const { id, type, otherIds } = creation;
  const { db } = work;
  const isGroup = type === 'group';
  // A direct conversation exists only between two with a relation, which is what the request limit counts.
  if (
    !isGroup &&
    !(await relationsOf(db, creatorId).select('mine.stance').where('mine.pairId', '=', id).executeTakeFirst())
  ) {
    throw new Refusal('forbidden', { detail: 'Open a relation first' });
  }
  const states = isGroup ? await invitationStates(context, work, creatorId, otherIds) : undefined;
  const now = context.now();
  const members = [creatorId, ...otherIds].map((userId) => ({
    conversationId: id,
    userId,
    role: isGroup && userId === creatorId ? ('admin' as const) : ('member' as const),
    state: states?.get(userId) ?? 'active',
    requestedBy: states?.has(userId) ? creatorId : null,
    joinedAt: now,
  }));
  await db
    .insertInto('conversations')
    .values({ id, type, title: isGroup ? creation.title : null, createdAt: now })
    .execute();
  await db.insertInto('members').values(members).execute();
  const readerIds = members.filter(({ state }) => state !== 'declined').map(({ userId }) => userId);
  await addReaders(work, id, readerIds);
}

export function createConversation(context: Context, creatorId: string, creation: Creation) {
  const { id, type } = creation;
  const otherIds = unique(creation.otherIds).filter((userId) => userId !== creatorId);
  if (otherIds.length + 1 > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
  const [otherId] = otherIds;
  if (!otherId) throw new Refusal('invalid', { fields: { otherIds: 'required' } });
  const isDirect = type === 'direct';
  const idFits = isDirect
    ? otherIds.length === 1 && id === pairIdOf(creatorId, otherId)
    : id === groupIdOf(creatorId, creation.seed ?? '');
  if (!idFits) throw new Refusal('invalid', { fields: { id: 'mismatch' } });

  return transact(context.db, async (work) => {
    if (await createLog(work, id)) await insertConversation(context, work, creatorId, { ...creation, otherIds });
    return describeConversation(work, creatorId, id);
  });
}

export function answerInvitation(context: Context, userId: string, id: string, accept: boolean) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [id, userId]);
    const state = accept ? 'active' : 'declined';
    const answered = await work.db
      .updateTable('members')
      .set({ state })
      .where('conversationId', '=', id)
      .where('userId', '=', userId)
      .where('state', '=', 'request')
      .returning('requestedBy')
      .executeTakeFirst();
    if (answered)
      await appendEvent(context, work, userId, membershipChangedEvent, { conversationId: id, state, ...answered });
    if (answered && !accept) await closeReader(work, id, userId);
    return describeConversation(work, userId, id);
  });
}
