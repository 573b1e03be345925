import { groupBy, unique } from '@eme/protocol/core/collections';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Skip, Wrap } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import { CHAT_EVENTS, hasTarget, isChatClass, MAX_MESSAGES_UNTIL_ACCEPTED } from '@eme/protocol/features/chat/messages';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { groupCommits } from '../../core/database/group-commit';
import { isCovered, type DeviceKeys } from '../../core/devices/day-keys';
import { rosterOf } from '../../core/devices/queries';
import { checkSender, spendOnEnvelope, wrapsByDevice } from '../../core/envelopes';
import { insertEntries, lockLogs, type StoredEntry } from '../../core/logs/append';
import { sealedEntryOf } from '../../core/logs/append-envelope';
import { requireListed, type DeviceCaller } from '../../core/sessions';
import { claimMedia } from '../media/claims';
import { hasAccepted, hasDeclined, memberships } from './membership';
import { eraseMessage, targetRefusalOf, type Deletion } from './targets';

const CHAT_TYPES = Object.values(CHAT_EVENTS).map(({ type }) => type);

interface Send {
  caller: DeviceCaller;
  envelope: Envelope & { signature?: string };
  type: string;
}

interface Committed {
  entry: Pick<StoredEntry, 'seq' | 'at'>;
  /** Missing for a repeat, which reaches nobody again. */
  fanOut?: () => void;
}

/** A row for each current device of each member; a member with no device has one row, with none. */
const seatsIn = (db: Database, conversationIds: string[]) =>
  memberships(db)
    .leftJoin('devices', (join) => join.onRef('devices.userId', '=', 'members.userId').on('retiredAt', 'is', null))
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .select(['devices.id as deviceId', 'counter', 'replacedKeys', 'devices.status', 'type', 'revisionHash'])
    .where('members.conversationId', 'in', conversationIds)
    .execute();
type Seat = Awaited<ReturnType<typeof seatsIn>>[number];

const repeatKey = (logId: string, senderId: string | null, messageId: string | null) =>
  `${logId}${senderId}${messageId}`;

async function storedBefore(db: Database, sends: Send[]) {
  const ids = sends.flatMap(({ envelope: { header } }) => (header.target ? [header.id, header.target] : header.id));
  const rows = await db
    .selectFrom('entries')
    .select(['logId', 'senderId', 'messageId', 'seq', 'at', 'type'])
    .where('messageId', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [repeatKey(row.logId, row.senderId, row.messageId), row]));
}

/** Every current device has a wrap under a key that it still holds, or a skip; and nobody else has either. */
function coversExactly(seats: Seat[], wraps: Map<string, Wrap | Skip>, now: number): boolean {
  let devices = 0;
  for (const seat of seats) {
    if (!seat.deviceId) continue;
    devices += 1;
    if (!isCovered(seat as DeviceKeys, wraps.get(seat.deviceId), now)) return false;
  }
  return devices === wraps.size;
}

async function spendRequestAllowance(db: Database, pairId: string, userId: string): Promise<boolean> {
  const spent = await db
    .updateTable('relations')
    .set((row) => ({ unanswered: row('unanswered', '+', 1) }))
    .where('pairId', '=', pairId)
    .where('userId', '=', userId)
    .where('unanswered', '<', MAX_MESSAGES_UNTIL_ACCEPTED)
    .returning('userId')
    .executeTakeFirst();
  return spent !== undefined;
}

/** A group that nobody else has accepted is a request too. `unstored` are the entries before it in this commit. */
async function isGroupRequestFull(db: Database, { caller, envelope }: Send, seats: Seat[], unstored: StoredEntry[]) {
  const others = seats.filter(({ userId }) => userId !== caller.userId);
  if (others.length === 0 || others.some(hasAccepted)) return false;
  const logId = envelope.header.scope;
  const own = db.selectFrom('entries').select('seq').where('logId', '=', logId).where('senderId', '=', caller.userId);
  const stored = await own.where('type', 'in', CHAT_TYPES).limit(MAX_MESSAGES_UNTIL_ACCEPTED).execute();
  return stored.length + unstored.filter((entry) => entry.logId === logId).length >= MAX_MESSAGES_UNTIL_ACCEPTED;
}

async function refusalOf(db: Database, send: Send, seats: Seat[], covered: boolean, unstored: StoredEntry[]) {
  const { caller, envelope } = send;
  const own = seats.find(({ deviceId }) => deviceId === caller.deviceId);
  if (!own) return new Refusal('not_found');
  // Taking a message back needs nobody's acceptance, and is no new request.
  const isDeletion = envelope.header.class === 'deletion';
  if (!hasAccepted(own) && !isDeletion) return new Refusal('forbidden', { detail: 'Accept the conversation first' });
  if (own.type === 'group' && !isDeletion && own.revisionHash !== envelope.header.addressed)
    return new Refusal('group_changed');
  if (!covered) {
    const roster = await rosterOf(db, unique(seats.map(({ userId }) => userId)));
    return new Refusal('roster_changed', { context: { roster } });
  }
  const isRequest = !isDeletion && own.stance !== null && !seats.every(hasAccepted);
  if (isRequest && !(await spendRequestAllowance(db, envelope.header.scope, caller.userId))) {
    return new Refusal('request_limit');
  }
  if (own.type === 'group' && !isDeletion && (await isGroupRequestFull(db, send, seats, unstored)))
    return new Refusal('request_limit');
  return undefined;
}

/** Five statements for the whole group, however many sends it holds. */
async function commitSends(context: Context, work: Work, sends: Send[]): Promise<(Committed | Refusal)[]> {
  const logIds = unique(sends.map(({ envelope }) => envelope.header.scope));
  const heads = await lockLogs(work, logIds);
  const seatsOf = groupBy(await seatsIn(work.db, logIds), (seat) => seat.conversationId);
  const stored = await storedBefore(work.db, sends);
  const at = context.now();
  const entries: StoredEntry[] = [];
  const deletions: Deletion[] = [];

  async function admit(send: Send): Promise<Committed | Refusal> {
    const { caller, envelope, type } = send;
    const { scope: logId, id: messageId, senderId, target: targetId, class: name } = envelope.header;
    const key = repeatKey(logId, senderId, messageId);
    const earlier = stored.get(key);
    if (earlier) return { entry: earlier };

    const seats = seatsOf.get(logId) ?? [];
    const given = wrapsByDevice(envelope);
    const target = targetId ? stored.get(repeatKey(logId, senderId, targetId)) : undefined;
    const refusal =
      targetRefusalOf(envelope.header, target, at) ??
      (await refusalOf(work.db, send, seats, coversExactly(seats, given, at), entries));
    if (refusal) return refusal;
    if (envelope.header.mediaIds?.length && !(await claimMedia(work, envelope.header, at)))
      return new Refusal('media_missing');

    // A declined sender is numbered and acknowledged like any other; only the wraps are dropped.
    const kept = seats.flatMap((seat): [string, Wrap | Skip][] =>
      seat.deviceId && !hasDeclined(seat) ? [[seat.deviceId, given.get(seat.deviceId) as Wrap | Skip]] : [],
    );
    const seq = (heads.get(logId) ?? 0) + 1;
    const { entry, deliver } = sealedEntryOf({ type, logId, seq, at }, envelope, kept);
    heads.set(logId, seq);
    stored.set(key, { logId, senderId, messageId, seq, at, type });
    entries.push({ ...entry, editOf: name === 'edit' ? targetId : undefined });
    if (name === 'deletion' && target && targetId) {
      const { identityKey } = caller;
      deletions.push({ entry, targetSeq: target.seq, targetId, senderId, identityKey, signature: envelope.signature });
      // An edit later in this batch must find the message gone.
      target.type = type;
    }
    // The sending device builds its own entry from the acknowledgement.
    return { entry, fanOut: () => deliver(context, caller.deviceId) };
  }

  const outcomes = [];
  for (const send of sends) outcomes.push(await admit(send));
  await insertEntries(work, entries);
  for (const deletion of deletions) await eraseMessage(context, work, deletion);
  return outcomes;
}

export function createSendPath(context: Context) {
  const commit = groupCommits(context.db, (work, sends: Send[]) => commitSends(context, work, sends));
  return async (envelope: Send['envelope'], caller: DeviceCaller) => {
    checkSender(envelope, caller);
    await requireListed(context.db, caller);
    const name = envelope.header.class;
    if (!isChatClass(name)) throw new Refusal('invalid', { fields: { 'header.class': 'unknown' } });
    if (hasTarget(name) !== (envelope.header.target !== undefined)) {
      throw new Refusal('invalid', { fields: { 'header.target': 'mismatch' } });
    }
    await spendOnEnvelope(context, envelope);
    const { entry, fanOut } = await commit({ caller, envelope, type: CHAT_EVENTS[name].type });
    // After the acknowledgements of this commit, which are written as their promises settle.
    if (fanOut) process.nextTick(fanOut);
    return { seq: entry.seq, at: entry.at };
  };
}
