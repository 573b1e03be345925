import { deviceIdOf } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import {
  authorityOf,
  canStart,
  follows,
  hasValidSignature,
  isUpgrade,
  memberIn,
  parseRevision,
  successorIn,
  type ParsedRevision,
  type Revision,
  type SignedRevision,
} from '@eme/protocol/features/chat/group-revision';
import {
  GROUP_PROFILE_CLASS,
  groupProfileEvent,
  groupRevisedEvent,
  REVISIONS_PER_GROUP_PAGE,
  type addRevisionEndpoint,
} from '@eme/protocol/features/chat/groups';
import type { z } from 'zod';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import { scrubDeleted, transact, type Database, type Work } from '../../core/database/database';
import { deviceListOf } from '../../core/devices/queries';
import { checkSender } from '../../core/envelopes';
import { appendEvent, closeReader, createLog, lockLogs } from '../../core/logs/append';
import { appendEnvelope } from '../../core/logs/append-envelope';
import type { DeviceCaller } from '../../core/sessions';
import { membersIn } from './conversations';
import { addMembers, removeMember } from './group-members';

// The server checks revisions so that an honest one holds only good chains. Devices check them again.

type MemberRow = Awaited<ReturnType<typeof membersIn>>[number];

export async function headOf(db: Database, id: string) {
  const revisions = db.selectFrom('groupRevisions').select(['json', 'signature']).where('conversationId', '=', id);
  const signed = await revisions.orderBy('n', 'desc').limit(1).executeTakeFirst();
  return signed && parseRevision(id, signed);
}

async function existingAmong(db: Database, userIds: string[]) {
  const users = userIds.length > 0 ? await currentAccounts(db).select('id').where('id', 'in', userIds).execute() : [];
  return userIds.filter((userId) => users.some(({ id }) => id === userId));
}

/** A restored server is given back revisions whose signers may since have lost that device, or were lost themselves. */
async function isSignersDevice({ epoch }: Context, db: Database, { signer }: Revision, caller: DeviceCaller) {
  const isOwn = signer.identityKey === caller.identityKey && signer.userId === caller.userId;
  if (!isOwn && !epoch.restoredTo) return false;
  const list = await deviceListOf(db, signer.userId);
  if (list?.identity !== signer.identity) return !isOwn;
  const deviceId = deviceIdOf(signer.identityKey);
  return deviceId in list.devices || (!isOwn && list.removedIds.includes(deviceId));
}

async function successorOf(db: Database, head: Revision, rows: MemberRow[]) {
  const present = [];
  for (const member of head.members.filter(({ userId }) => rows.some((row) => row.userId === userId))) {
    if (!member.identity || member.identity === (await deviceListOf(db, member.userId))?.identity) present.push(member);
  }
  return successorIn(present);
}

async function checkNext(db: Database, head: ParsedRevision, next: Revision, rows: MemberRow[]) {
  if (!follows(next, head)) throw new Refusal('revision_conflict');
  const authority = authorityOf(head.revision, next);
  const isAllowed =
    authority === 'succession'
      ? (await successorOf(db, head.revision, rows))?.userId === next.signer.userId
      : authority;
  if (!isAllowed) throw new Refusal('admins_only');
  if (authority === 'admin' && !next.members.some(({ isAdmin }) => isAdmin)) throw new Refusal('last_admin');
}

/** The first revision of a group from version 0.1.0 must say what the table says. */
function checkUpgrade(first: Revision, rows: MemberRow[]) {
  const agrees = rows.every(({ userId, role }) => memberIn(first, userId)?.isAdmin === (role === 'admin'));
  if (!isUpgrade(first) || !canStart(first) || !agrees || rows.length !== first.members.length)
    throw new Refusal('revision_conflict');
}

/** Stores a revision that has been checked, and brings the table of members into line. Gives whether it sent requests. */
export async function storeRevision(context: Context, work: Work, next: ParsedRevision, before?: Revision) {
  const { db } = work;
  const { signed, revision, hash } = next;
  const { groupId: id, n, members, signer } = revision;
  const rows = await membersIn(db, [id]);
  const isNew = (userId: string) => !rows.some((row) => row.userId === userId) && !(before && memberIn(before, userId));
  const addedIds = await existingAmong(db, members.map(({ userId }) => userId).filter(isNew));
  const removedIds = rows.map(({ userId }) => userId).filter((userId) => !memberIn(revision, userId));

  const sentRequests = await addMembers(context, work, id, signer.userId, addedIds);
  for (const userId of removedIds) await removeMember(context, work, id, userId);
  await appendEvent(context, work, id, groupRevisedEvent, signed);
  // Their reading ends after the entry, so that they learn of it.
  for (const userId of removedIds) await closeReader(work, id, userId);
  const seq = (await lockLogs(work, [id])).get(id) ?? 0;
  await db
    .insertInto('groupRevisions')
    .values({ conversationId: id, n, seq, ...signed })
    .execute();
  await db.updateTable('conversations').set({ revisionHash: hash, title: null }).where('id', '=', id).execute();
  return sentRequests;
}

export async function addRevision(
  context: Context,
  caller: DeviceCaller,
  { id, revision: signed, profile }: z.infer<typeof addRevisionEndpoint.input>,
) {
  const next = parseRevision(id, signed);
  if (!next) throw new Refusal('invalid', { fields: { revision: 'malformed' } });
  const { revision } = next;
  if (profile) checkSender(profile, caller);
  if (profile && (profile.header.class !== GROUP_PROFILE_CLASS || profile.header.scope !== id))
    throw new Refusal('invalid', { fields: { profile: 'mismatch' } });
  if (!(await hasValidSignature(crypto.subtle, next))) throw new Refusal('bad_signature');
  const isOwn = revision.signer.identityKey === caller.identityKey;

  await transact(context.db, async (work) => {
    const { db } = work;
    const isCreated = revision.n === 1 && revision.seed && canStart(revision) && (await createLog(work, id));
    if (isCreated)
      await db.insertInto('conversations').values({ id, type: 'group', createdAt: context.now() }).execute();
    await lockLogs(work, [id]);
    const group = await db.selectFrom('conversations').select('type').where('id', '=', id).executeTakeFirst();
    const rows = await membersIn(db, [id]);
    const isInvolved =
      rows.some(({ userId }) => userId === caller.userId) ||
      ((isCreated || !isOwn) && memberIn(revision, caller.userId));
    if (group?.type !== 'group' || !isInvolved) throw new Refusal('not_found');
    const stored = db.selectFrom('groupRevisions').select('json').where('conversationId', '=', id);
    if ((await stored.where('n', '=', revision.n).executeTakeFirst())?.json === signed.json) return;

    const head = await headOf(db, id);
    if (head) await checkNext(db, head, revision, rows);
    else if (!isCreated) checkUpgrade(revision, rows);
    if (!(await isSignersDevice(context, db, revision, caller))) throw new Refusal('bad_signature');
    const sentRequests = await storeRevision(context, work, next, head?.revision);
    if (sentRequests && isOwn) await context.limits.spend('request', caller.userId);
    if (profile) await appendEnvelope(context, work, id, groupProfileEvent, profile);
  });
  if (isUpgrade(revision)) await scrubDeleted(context.db);
  return {};
}

/** A group that the caller was never in is left out, exactly like one that does not exist. */
export async function lookUpRevisions({ db }: Work, userId: string, groups: { id: string; after: number }[]) {
  const items = [];
  for (const { id, after } of groups) {
    const readers = db.selectFrom('logReaders').select(['afterSeq', 'untilSeq']).where('userId', '=', userId);
    const reader = await readers.where('logId', '=', id).executeTakeFirst();
    if (!reader) continue;
    const revisions = await db
      .selectFrom('groupRevisions')
      .select(['json', 'signature'])
      .where('conversationId', '=', id)
      .where('n', '>', after)
      .where('seq', '>', reader.afterSeq)
      .where('seq', '<=', reader.untilSeq ?? Number.MAX_SAFE_INTEGER)
      .orderBy('n')
      .limit(REVISIONS_PER_GROUP_PAGE)
      .execute();
    const last = revisions.at(-1);
    const memberIds = (last && parseRevision(id, last))?.revision.members.map((member) => member.userId) ?? [];
    const existing = await existingAmong(db, memberIds);
    items.push({ id, revisions, goneIds: memberIds.filter((memberId) => !existing.includes(memberId)) });
  }
  return { items };
}

export async function holdLeaving(db: Database, caller: DeviceCaller, id: string, signed: SignedRevision) {
  const [head, next] = [await headOf(db, id), parseRevision(id, signed)];
  if (!head || !memberIn(head.revision, caller.userId)) throw new Refusal('not_found');
  const { userId, identityKey } = next?.revision.signer ?? {};
  const isOwn = next && userId === caller.userId && identityKey === caller.identityKey;
  const isListed = caller.deviceId in ((await deviceListOf(db, caller.userId))?.devices ?? {});
  if (!isOwn || !isListed || !(await hasValidSignature(crypto.subtle, next))) throw new Refusal('bad_signature');
  if (!follows(next.revision, head)) throw new Refusal('revision_conflict');
  if (authorityOf(head.revision, next.revision) !== 'leaving') throw new Refusal('invalid');
  await db
    .updateTable('members')
    .set({ leaving: JSON.stringify(signed) })
    .where('conversationId', '=', id)
    .where('userId', '=', caller.userId)
    .execute();
  return {};
}
