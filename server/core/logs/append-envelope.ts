import type { ServerEvent } from '@eme/protocol/core/contract';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Context } from '../context';
import type { Work } from '../database/database';
import { currentDevices } from '../devices/queries';
import { bodyJsonOf, deliveryJsonOf, spendOnEnvelope, wrapsByDevice } from '../envelopes';
import { entryFrameOf, insertEntries, lockLogs } from './append';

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
  const { id: messageId, senderId, expiresAt } = envelope.header;
  const seq = ((await lockLogs(work, [logId])).get(logId) ?? 0) + 1;
  const earlier = db.selectFrom('entries').select('seq').where('messageId', '=', messageId);
  if (await earlier.where('senderId', '=', senderId).where('logId', '=', logId).executeTakeFirst()) return;
  await spendOnEnvelope(context, envelope);

  const readerIds = db
    .selectFrom('logReaders')
    .select('userId')
    .where('logId', '=', logId)
    .where('untilSeq', 'is', null);
  const devices = await currentDevices(db).select('id').where('userId', 'in', readerIds).execute();
  const given = wrapsByDevice(envelope);
  const kept = devices.flatMap(({ id }) => (given.has(id) ? { to: id, json: JSON.stringify(given.get(id)) } : []));
  const data = bodyJsonOf(envelope);
  const wraps = `[${kept.map(({ json }) => json).join()}]`;
  const bytes = data.length + wraps.length;
  const entry = { logId, seq, at: context.now(), type, senderId, messageId, bytes, data, wraps, expiresAt };
  await insertEntries(work, [entry]);
  work.afterCommit(() => {
    for (const { to, json } of kept) context.fanOut.toDevice(to, entryFrameOf(entry, deliveryJsonOf(data, json)));
  });
}
