import { pack } from '@eme/protocol/core/bytes';
import type { ServerEvent } from '@eme/protocol/core/contract';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Routing } from '@eme/protocol/core/envelope/header';
import { WRAP_BYTES, type Skip, type Wrap } from '@eme/protocol/core/envelope/wraps';
import type { Context } from '../context';
import type { Work } from '../database/database';
import { requireCapsules } from '../devices/capsules';
import { currentDevices } from '../devices/queries';
import { spendOnEnvelope, wrapsByDevice } from '../envelopes';
import { insertEntries, lockLogs, type StoredEntry } from './append';
import { storeWraps } from './stored-wraps';

/** An envelope's row, before it has its place in the log. */
export type SealedEntry = Omit<StoredEntry, 'seq'> & { body: Uint8Array; wraps: Uint8Array };

const BLANK_WRAP = new Uint8Array(WRAP_BYTES);

/** The row for an envelope with these of its wraps, and each device's own part of it. */
export function sealedEntryOf(
  { type, logId, at }: Pick<StoredEntry, 'type' | 'logId' | 'at'>,
  { header, body }: Envelope<Routing>,
  kept: [deviceId: string, Wrap | Skip][],
) {
  const { id: messageId, senderId, expiresAt } = header;
  const { stored: wraps, parts } = storeWraps(kept);
  const bytes = body.length + WRAP_BYTES;
  const entry: SealedEntry = { logId, at, type, senderId, messageId, bytes, data: '{}', body, wraps, expiresAt };
  return { entry, parts };
}
export type Sealed = ReturnType<typeof sealedEntryOf>;

/** Passes a committed entry on to the devices that are connected. */
export function deliver({ fanOut }: Context, { entry, parts }: Sealed, seq: number, exceptDeviceId?: string) {
  const { type, logId, at, body } = entry;
  // The wrap comes last, so the rest is packed once for all the devices.
  const shared = pack({ type, logId, seq, at, data: { body, wrap: BLANK_WRAP } }).subarray(0, -WRAP_BYTES);
  for (const { deviceId, wrap } of parts)
    if (deviceId !== exceptDeviceId) fanOut.toDevice(deviceId, Buffer.concat([shared, wrap]));
}

/**
 * Appends an envelope for those devices of the log's readers that it names. Unlike a message, it need not
 * name them all. A repeat stores nothing.
 */
export async function appendEnvelope(
  context: Context,
  work: Work,
  logId: string,
  { type }: ServerEvent,
  envelope: Envelope,
) {
  const { db } = work;
  const { id: messageId, senderId } = envelope.header;
  const seq = ((await lockLogs(work, [logId])).get(logId) ?? 0) + 1;
  const earlier = db.selectFrom('entries').select('seq').where('messageId', '=', messageId);
  if (await earlier.where('senderId', '=', senderId).where('logId', '=', logId).executeTakeFirst()) return;
  await spendOnEnvelope(context, envelope);

  const readerIds = db
    .selectFrom('logReaders')
    .select('userId')
    .where('logId', '=', logId)
    .where('untilSeq', 'is', null);
  const devices = await currentDevices(db).select(['id', 'counter']).where('userId', 'in', readerIds).execute();
  await requireCapsules(db, envelope, devices);
  const readers = new Set(devices.map(({ id }) => id));
  const kept = [...wrapsByDevice(envelope)].filter(([deviceId]) => readers.has(deviceId));
  const sealed = sealedEntryOf({ type, logId, at: context.now() }, envelope, kept);
  await insertEntries(work, [{ ...sealed.entry, seq }]);
  work.afterCommit(() => deliver(context, sealed, seq));
}
