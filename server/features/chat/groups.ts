import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import {
  groupChangedEvent,
  MAX_GROUP_MEMBERS,
  membershipChangedEvent,
  type GroupChange,
} from '@eme/protocol/features/chat/conversations';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { addReaders, appendEvent, closeReader, lockLogs } from '../../core/logs/append';
import { invitationStates, membersIn, rolesOf } from './conversations';

type Member = Awaited<ReturnType<typeof membersIn>>[number];

const setRole = ({ db }: Work, { conversationId, userId }: Member, isAdmin: boolean) =>
  db
    .updateTable('members')
    .set({ role: isAdmin ? 'admin' : 'member' })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();

async function addMembers(
  context: Context,
  work: Work,
  { conversationId, userId: requestedBy }: Member,
  userIds: string[],
) {
  const states = await invitationStates(context, work, requestedBy, userIds);
  const joining = { conversationId, requestedBy, role: 'member' as const, joinedAt: context.now() };
  await work.db
    .insertInto('members')
    .values([...states].map(([userId, state]) => ({ ...joining, userId, state })))
    .execute();
  await work.db
    .deleteFrom('formerMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .execute();
  const invited = [...states].filter(([, state]) => state !== 'declined');
  if (invited.length > 0)
    await addReaders(
      work,
      conversationId,
      invited.map(([userId]) => userId),
    );
  for (const [userId, state] of invited)
    await appendEvent(context, work, userId, membershipChangedEvent, { conversationId, state, requestedBy });
}

async function removeMember(
  work: Work,
  leaving: Member,
  members: Member[],
  last: { title: string | null; asOf: number },
) {
  const { conversationId, userId, state } = leaving;
  await work.db
    .deleteFrom('members')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
  await work.db
    .insertInto('formerMembers')
    .values({ conversationId, userId, state, ...last })
    .execute();
  // A group is never left without an admin: the longest-standing member who has accepted takes over.
  const rest = members.filter((member) => member !== leaving);
  const successor =
    rest.find((member) => member.state === 'active') ?? rest.find((member) => member.state === 'request') ?? rest[0];
  const hasAdmin = rest.some((member) => member.role === 'admin' && member.state === 'active');
  if (successor && !hasAdmin) await setRole(work, successor, true);
}

/** Asking for what already holds changes nothing, so a repeated request is harmless. */
export async function applyGroupChange(context: Context, work: Work, byId: string, id: string, asked: GroupChange) {
  const { db } = work;
  const head = (await lockLogs(work, [id])).get(id) ?? 0;
  const group = await db
    .selectFrom('conversations')
    .select('title')
    .where('id', '=', id)
    .where('type', '=', 'group')
    .executeTakeFirst();
  const members = await membersIn(db, [id]);
  const find = (userId: string) => members.find((member) => member.userId === userId);
  const actor = find(byId);
  if (!group || !actor) throw new Refusal('not_found');
  const isLeaving = asked.type === 'remove' && asked.userId === byId;
  if (!isLeaving && (actor.role !== 'admin' || actor.state !== 'active')) throw new Refusal('admins_only');

  let change = asked;
  let { title } = group;
  if (change.type === 'rename') {
    if (change.title === title) return {};
    title = change.title;
    await db.updateTable('conversations').set({ title }).where('id', '=', id).execute();
  } else if (change.type === 'add') {
    change = { type: 'add', userIds: unique(change.userIds).filter((userId) => !find(userId)) };
    if (change.userIds.length === 0) return {};
    if (members.length + change.userIds.length > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
    await addMembers(context, work, actor, change.userIds);
  } else {
    const subject = find(change.userId);
    if (!subject || (change.type === 'role' && change.isAdmin === (subject.role === 'admin'))) return {};
    if (change.type === 'remove') await removeMember(work, subject, members, { title, asOf: head + 1 });
    else if (
      change.isAdmin ||
      members.some((other) => other !== subject && other.role === 'admin' && other.state === 'active')
    ) {
      await setRole(work, subject, change.isAdmin);
    } else throw new Refusal('last_admin');
  }

  await appendEvent(context, work, id, groupChangedEvent, {
    byId,
    change,
    title,
    ...rolesOf(await membersIn(db, [id])),
  });
  // After the entry, so that they learn of it.
  if (change.type === 'remove') await closeReader(work, id, change.userId);
  return {};
}

export const changeGroup = (context: Context, byId: string, id: string, asked: GroupChange) =>
  transact(context.db, (work) => applyGroupChange(context, work, byId, id, asked));
