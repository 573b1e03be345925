import { unique } from '@eme/protocol/core/collections';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Routing } from '@eme/protocol/core/envelope/header';
import { Refusal } from '@eme/protocol/core/errors';
import { CHAT_EVENTS, hasTarget, isChatClass, MAX_MESSAGES_UNTIL_ACCEPTED } from '@eme/protocol/features/chat/messages';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { groupCommits } from '../../core/database/group-commit';
import { rosterOf } from '../../core/devices/queries';
import { checkSender, spendOnEnvelope } from '../../core/envelopes';
import { insertEntries, lockStampedLogs, type StoredEntry } from '../../core/logs/append';
import { deliver, sealedEntryOf, type Sealed } from '../../core/logs/append-envelope';
import { createStampedAppend } from '../../core/logs/append-stamped';
import { requireListed, type DeviceCaller } from '../../core/sessions';
import { claimMedia } from '../media/claims';
import { admissionOf } from './admission';
import type { Seating, Seatings } from './seats';
import { eraseMessage, targetRefusalOf, type Deletion } from './targets';

const CHAT_TYPES = Object.values(CHAT_EVENTS).map(({ type }) => type);

interface Send {
  caller: DeviceCaller;
  envelope: Envelope<Routing> & { signature?: string };
  type: string;
}

interface Committed {
  seq: number;
  at: number;
  /** Missing for a repeat, which reaches nobody again. */
  sealed?: Sealed;
}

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

/** `unstored` are the entries before it in this commit. */
async function hasRoomInGroupRequest(db: Database, logId: string, userId: string, unstored: StoredEntry[]) {
  const own = db.selectFrom('entries').select('seq').where('logId', '=', logId).where('senderId', '=', userId);
  const stored = await own.where('type', 'in', CHAT_TYPES).limit(MAX_MESSAGES_UNTIL_ACCEPTED).execute();
  return stored.length + unstored.filter((entry) => entry.logId === logId).length < MAX_MESSAGES_UNTIL_ACCEPTED;
}

/** Gives the wraps to keep, having spent the allowance of a request and claimed the uploads. */
async function admit(
  work: Work,
  { envelope, caller }: Send,
  seating: Seating | undefined,
  { seq, at }: Pick<StoredEntry, 'seq' | 'at'>,
  unstored: StoredEntry[],
  takesMessageBack: boolean,
) {
  const { db } = work;
  const { header } = envelope;
  const admission = admissionOf(seating, envelope, caller, at, takesMessageBack);
  if (admission.objection === 'forbidden') return new Refusal('forbidden', { detail: 'Accept the conversation first' });
  if (admission.objection === 'roster_changed') {
    const roster = await rosterOf(db, [...(seating as Seating).seatsOfUser.keys()]);
    return new Refusal('roster_changed', { context: { roster } });
  }
  if (admission.objection) return new Refusal(admission.objection);
  if (admission.request === 'direct' && !(await spendRequestAllowance(db, header.scope, caller.userId)))
    return new Refusal('request_limit');
  if (admission.request === 'group' && !(await hasRoomInGroupRequest(db, header.scope, caller.userId, unstored)))
    return new Refusal('request_limit');
  if (header.mediaIds?.length && !(await claimMedia(work, header, seq, at))) return new Refusal('media_missing');
  return admission.kept;
}

/** Settles any send, with its log locked. */
async function commitSends(context: Context, seatings: Seatings, work: Work, sends: Send[]) {
  const { heads, stamps } = await lockStampedLogs(work, unique(sends.map(({ envelope }) => envelope.header.scope)));
  const seatingOf = await seatings.matching(work.db, stamps);
  const stored = await storedBefore(work.db, sends);
  const at = context.now();
  const entries: StoredEntry[] = [];
  const deletions: Deletion[] = [];

  async function settle(send: Send): Promise<Committed | Refusal> {
    const { caller, envelope, type } = send;
    const { scope: logId, id: messageId, senderId, target: targetId, class: name } = envelope.header;
    const key = repeatKey(logId, senderId, messageId);
    const earlier = stored.get(key);
    if (earlier) return earlier;

    const target = targetId ? stored.get(repeatKey(logId, senderId, targetId)) : undefined;
    const takesMessageBack = name === 'deletion' && target !== undefined;
    const seq = (heads.get(logId) ?? 0) + 1;
    const kept =
      targetRefusalOf(envelope.header, target, at) ??
      (await admit(work, send, seatingOf.get(logId), { seq, at }, entries, takesMessageBack));
    if (kept instanceof Refusal) return kept;

    const sealed = sealedEntryOf({ type, logId, at }, envelope, kept);
    const entry = { ...sealed.entry, seq, editOf: name === 'edit' ? targetId : undefined };
    heads.set(logId, seq);
    stored.set(key, { logId, senderId, messageId, seq, at, type });
    entries.push(entry);
    if (name === 'deletion' && targetId) {
      const { identityKey } = caller;
      deletions.push({ entry, targetSeq: target?.seq, targetId, senderId, identityKey, signature: envelope.signature });
      // An edit later in this batch must find the message gone.
      if (target) target.type = type;
    }
    return { seq, at, sealed };
  }

  const outcomes = [];
  for (const send of sends) outcomes.push(await settle(send));
  await insertEntries(work, entries);
  for (const deletion of deletions) await eraseMessage(context, work, deletion);
  return outcomes;
}

export function createSendPath(context: Context, seatings: Seatings) {
  const commitLocked = groupCommits(context.db, (work, sends: Send[]) => commitSends(context, seatings, work, sends));
  const appendStamped = createStampedAppend(context.db);

  /** Most sends write nothing but their entry, and pass on the seats that are known. This never refuses one. */
  async function commitStamped({ envelope, caller, type }: Send): Promise<Committed | undefined> {
    const { scope: logId, target, mediaIds } = envelope.header;
    const seating = seatings.lastKnown(logId);
    if (!seating || target || mediaIds?.length) return undefined;
    const at = context.now();
    const admission = admissionOf(seating, envelope, caller, at);
    if (admission.objection || admission.request) return undefined;
    const sealed = sealedEntryOf({ type, logId, at }, envelope, admission.kept);
    const seq = await appendStamped({ entry: sealed.entry, stamp: seating.stamp });
    return seq ? { seq, at, sealed } : undefined;
  }

  return async (envelope: Send['envelope'], caller: DeviceCaller) => {
    checkSender(envelope, caller);
    await requireListed(context.db, caller);
    const name = envelope.header.class;
    if (!isChatClass(name)) throw new Refusal('invalid', { fields: { 'header.class': 'unknown' } });
    if (hasTarget(name) !== (envelope.header.target !== undefined)) {
      throw new Refusal('invalid', { fields: { 'header.target': 'mismatch' } });
    }
    await spendOnEnvelope(context, envelope);
    const send = { caller, envelope, type: CHAT_EVENTS[name].type };
    const { seq, at, sealed } = (await commitStamped(send)) ?? (await commitLocked(send));
    // After this commit's acknowledgements. The sending device builds its own entry from its acknowledgement.
    if (sealed) process.nextTick(deliver, context, sealed, seq, caller.deviceId);
    return { seq, at };
  };
}
