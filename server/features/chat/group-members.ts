import { Refusal } from '@eme/protocol/core/errors';
import { membershipChangedEvent, type ConversationState } from '@eme/protocol/features/chat/conversations';
import { isShutOut } from '@eme/protocol/features/people/api';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import { addReaders, appendEvent, lockLogs } from '../../core/logs/append';
import { relationsOf } from '../people/relations';

// The table of members follows a group's revisions. It decides whom the server serves, and no device relies on it.

/**
 * Contacts join at once, and so does someone who has asked to. Strangers get a request. Whoever has shut
 * the inviter out gets nothing, and seems to be waiting.
 */
async function firstStatesOf(db: Database, conversationId: string, inviterId: string, userIds: string[]) {
  const states = new Map<string, ConversationState>(userIds.map((userId) => [userId, 'request']));
  const relations = await relationsOf(db, inviterId)
    .select(['mine.otherId', 'theirs.stance as theirs'])
    .where('mine.otherId', 'in', userIds)
    .execute();
  for (const { otherId, theirs } of relations) {
    if (theirs === 'open') states.set(otherId, 'active');
    else if (isShutOut(theirs)) states.set(otherId, 'declined');
  }
  const asked = await db
    .deleteFrom('joinRequests')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .returning('userId')
    .execute();
  for (const { userId } of [...asked, { userId: inviterId }]) if (states.has(userId)) states.set(userId, 'active');
  return states;
}

/** Gives whether any of them was sent a request. */
export async function addMembers(
  context: Context,
  work: Work,
  conversationId: string,
  requestedBy: string,
  userIds: string[],
) {
  if (userIds.length === 0) return false;
  const { db } = work;
  // A change to their devices then either comes first, or finds this group and restamps it.
  await lockLogs(work, userIds);
  const states = [...(await firstStatesOf(db, conversationId, requestedBy, userIds))];
  const joining = { conversationId, requestedBy, role: 'member' as const, joinedAt: context.now() };
  await db
    .insertInto('members')
    .values(states.map(([userId, state]) => ({ ...joining, userId, state })))
    .execute();
  await db
    .deleteFrom('formerMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .execute();
  const invited = states.filter(([, state]) => state !== 'declined');
  const invitedIds = invited.map(([userId]) => userId);
  if (invited.length > 0) await addReaders(work, conversationId, invitedIds);
  for (const [userId, state] of invited)
    await appendEvent(context, work, userId, membershipChangedEvent, { conversationId, state, requestedBy });
  return states.some(([, state]) => state !== 'active');
}

/** An invitation that is still open ends as a declined one does. */
export async function removeMember(context: Context, work: Work, conversationId: string, userId: string) {
  const removed = await work.db
    .deleteFrom('members')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .returning(['state', 'requestedBy'])
    .executeTakeFirstOrThrow();
  const state = removed.state === 'active' ? 'active' : 'declined';
  await work.db.insertInto('formerMembers').values({ conversationId, userId, state }).execute();
  if (removed.state === 'request')
    await appendEvent(context, work, userId, membershipChangedEvent, { ...removed, conversationId, state });
}

/** Someone who has used a group's link needs no invitation when an admin adds them. */
export async function noteJoinRequest({ db }: Work, conversationId: string, userId: string) {
  await db
    .insertInto('joinRequests')
    .columns(['conversationId', 'userId'])
    .expression(
      db
        .selectFrom('conversations')
        .select((row) => ['id', row.val(userId).as('userId')])
        .where('id', '=', conversationId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function acceptInvitation(context: Context, userId: string, conversationId: string) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [conversationId, userId]);
    const member = await work.db
      .selectFrom('members')
      .select(['state', 'requestedBy'])
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!member) throw new Refusal('not_found');
    if (member.state !== 'request') return {};
    const state = 'active';
    await work.db
      .updateTable('members')
      .set({ state })
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .execute();
    await appendEvent(context, work, userId, membershipChangedEvent, { ...member, conversationId, state });
    return {};
  });
}
