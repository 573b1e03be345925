import { pack } from '@eme/protocol/core/bytes';
import type { ServerEvent } from '@eme/protocol/core/contract';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Skip, Wrap } from '@eme/protocol/core/envelope/wraps';
import type { Context } from '../context';
import type { Work } from '../database/database';
import { requireCapsules } from '../devices/capsules';
import { currentDevices } from '../devices/queries';
import { spendOnEnvelope, wrapsByDevice } from '../envelopes';
import { insertEntries, lockLogs, type StoredEntry } from './append';
import { storeWraps } from './stored-wraps';

/** The row for an envelope with these of its wraps, and the way to pass it on once that is committed. */
export function sealedEntryOf(
  { type, logId, seq, at }: Pick<StoredEntry, 'type' | 'logId' | 'seq' | 'at'>,
  { header, body }: Envelope,
  kept: [deviceId: string, Wrap | Skip][],
) {
  const { id: messageId, senderId, expiresAt } = header;
  const { stored: wraps, parts } = storeWraps(kept);
  const bytes = body.length + wraps.length;
  const entry: StoredEntry = { logId, seq, at, type, senderId, messageId, bytes, data: '{}', body, wraps, expiresAt };
  function deliver({ fanOut }: Context, exceptDeviceId?: string) {
    for (const { deviceId, wrap } of parts)
      if (deviceId !== exceptDeviceId) fanOut.toDevice(deviceId, pack({ type, logId, seq, at, data: { body, wrap } }));
  }
  return { entry, deliver };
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
  const { entry, deliver } = sealedEntryOf({ type, logId, seq, at: context.now() }, envelope, kept);
  await insertEntries(work, [entry]);
  work.afterCommit(() => deliver(context));
}
