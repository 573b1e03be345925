import { Readable } from 'node:stream';
import { Refusal } from '@eme/protocol/core/errors';
import {
  MAX_UPLOAD_BYTES,
  UNCLAIMED_UPLOAD_MS,
  UPLOAD_PART_BYTES,
  type UploadPurpose,
} from '@eme/protocol/core/encrypted-file';
import type { Selectable } from 'kysely';
import { isNotDeleted } from '../../core/accounts';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { currentDevices } from '../../core/devices/queries';
import type { Exchange } from '../../core/http/router';
import { releaseStorage, reserveStorage } from '../../core/quota';
import { newId } from '../../core/random';
import { blobKeyOf, removeMediaWhere } from './claims';

interface PartPlace {
  id: string;
  offset: number;
}

function lengthOf({ request }: Exchange) {
  const bytes = Number(request.headers['content-length']);
  if (request.mediaType !== 'application/octet-stream' || !(bytes > 0))
    throw new Refusal('invalid', { detail: 'Send the bytes as application/octet-stream, with their length' });
  return bytes;
}

const stateOf = (id: string, receivedBytes: number) => ({ id, objectKey: blobKeyOf(id), receivedBytes });

export async function receiveUpload(
  context: Context,
  ownerId: string,
  { totalBytes, purpose }: { totalBytes?: number; purpose?: UploadPurpose },
  exchange: Exchange,
) {
  const bytes = lengthOf(exchange);
  const missingBytes = (totalBytes ?? bytes) - bytes;
  if (missingBytes < 0) throw new Refusal('invalid', { detail: 'The part is longer than the whole' });
  if (bytes + missingBytes > MAX_UPLOAD_BYTES) throw new Refusal('too_large');
  const id = newId();
  await transact(context.db, async (work) => {
    // A file that will not fit is refused at once, but one that is given up costs only what was sent.
    await reserveStorage(context, work, ownerId, bytes + missingBytes, purpose);
    if (missingBytes > 0) await releaseStorage(work, ownerId, missingBytes, purpose);
    const createdAt = context.now();
    const sweepAt = createdAt + UNCLAIMED_UPLOAD_MS;
    await work.db
      .insertInto('media')
      .values({ id, ownerId, bytes, missingBytes, purpose, createdAt, sweepAt })
      .execute();
  });
  try {
    await context.blobs.put(blobKeyOf(id), exchange.request.raw);
  } catch (error) {
    await removeMediaWhere(context, 'id', '=', id);
    throw refusalIfReset(error);
  }
  return stateOf(id, bytes);
}

/** Node frees a request's pieces soon only if nothing keeps them. So they are copied, into buffers that are used again. */
const spareBuffers: Buffer[] = [];
const MAX_SPARE_BUFFERS = 8;

export async function receivePart(context: Context, ownerId: string, place: PartPlace, exchange: Exchange) {
  if (lengthOf(exchange) > UPLOAD_PART_BYTES) throw new Refusal('too_large');
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafeSlow(UPLOAD_PART_BYTES);
  let length = 0;
  try {
    // It is read whole before anything is stored, so that a request which was given up cannot overwrite its repeat.
    for await (const piece of exchange.request.raw as AsyncIterable<Buffer>) length += piece.copy(buffer, length);
  } catch (error) {
    throw refusalIfReset(error);
  }
  // After a failure the blob store may still be reading it, so it is then not used again.
  const state = await storePart(context, ownerId, place, buffer.subarray(0, length));
  if (spareBuffers.length < MAX_SPARE_BUFFERS) spareBuffers.push(buffer);
  return state;
}

async function storePart(context: Context, ownerId: string, { id, offset }: PartPlace, part: Buffer) {
  const { db, blobs, now } = context;
  const { length } = part;
  const finding = db.selectFrom('media').selectAll().where('id', '=', id).where('ownerId', '=', ownerId);
  const media = await finding.where('sweepAt', '>', now()).executeTakeFirst();
  if (!media) throw new Refusal('not_found');
  if (offset !== media.bytes) return stateOf(id, media.bytes);
  if (length !== Math.min(UPLOAD_PART_BYTES, media.missingBytes))
    throw new Refusal('invalid', { detail: `Every part but the last is ${UPLOAD_PART_BYTES} bytes` });
  await blobs.put(blobKeyOf(id, media.parts), part);
  await transact(db, async (work) => {
    const counted = await work.db
      .updateTable('media')
      .set({
        bytes: offset + length,
        missingBytes: media.missingBytes - length,
        parts: media.parts + 1,
        sweepAt: now() + UNCLAIMED_UPLOAD_MS,
      })
      .where('id', '=', id)
      .where('bytes', '=', offset)
      .where('sweepAt', '>', now())
      .executeTakeFirst();
    if (counted.numUpdatedRows > 0) await reserveStorage(context, work, ownerId, length, media.purpose);
  });
  const stored = await finding.executeTakeFirst();
  if (stored) return stateOf(id, stored.bytes);
  // It was swept while the part was being stored.
  await blobs.remove(blobKeyOf(id, media.parts));
  throw new Refusal('not_found');
}

/** The sender went away, which is no fault of ours. */
const refusalIfReset = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ECONNRESET' ? new Refusal('invalid') : (error as Error);

/** Someone who has left a group still holds the messages of their time in it, and may not have fetched their files. */
async function wasSentBeforeLeaving(db: Database, userId: string, conversationId: string, seq: number) {
  const former = await db
    .selectFrom('formerMembers')
    .innerJoin('logReaders', (join) =>
      join.onRef('logId', '=', 'conversationId').onRef('logReaders.userId', '=', 'formerMembers.userId'),
    )
    .select('state')
    .where('formerMembers.userId', '=', userId)
    .where('conversationId', '=', conversationId)
    .where('afterSeq', '<', seq)
    .where('untilSeq', '>=', seq)
    .executeTakeFirst();
  return former?.state === 'active';
}

async function mayRead(
  { db }: Context,
  userId: string,
  { ownerId, conversationId, seq, slot }: Selectable<Tables['media']>,
) {
  if (ownerId === userId) return true;
  if (conversationId) {
    const member = db.selectFrom('members').select('state').where('conversationId', '=', conversationId);
    if ((await member.where('userId', '=', userId).executeTakeFirst())?.state === 'active') return true;
    return seq !== null && wasSentBeforeLeaving(db, userId, conversationId, seq);
  }
  if (!slot) return false;
  const wrap = await db
    .selectFrom('stateWraps')
    .select('deviceId')
    .where('ownerId', '=', ownerId)
    .where('slot', '=', slot)
    .where('opens', '=', 1)
    .where('deviceId', 'in', currentDevices(db).select('id').where('userId', '=', userId))
    .executeTakeFirst();
  return wrap !== undefined;
}

async function* allParts({ blobs }: Context, { id, parts }: Selectable<Tables['media']>, first: Readable) {
  yield* first;
  for (let index = 1; index < parts; index++) {
    const part = await blobs.get(blobKeyOf(id, index));
    if (!part) throw new Refusal('not_found');
    yield* part;
  }
}

export async function sendDownload(context: Context, userId: string, id: string, { reply }: Exchange) {
  const kept = context.db.selectFrom('media').selectAll().where(isNotDeleted('ownerId'));
  const media = await kept.where('id', '=', id).executeTakeFirst();
  const isThere = media?.missingBytes === 0 && (media.sweepAt ?? Infinity) > context.now();
  const first = isThere && (await mayRead(context, userId, media)) && (await context.blobs.get(blobKeyOf(id)));
  if (!first) throw new Refusal('not_found');
  const content = Readable.from(allParts(context, media, first), { objectMode: false }).on('close', () =>
    first.destroy(),
  );
  return reply.type('application/octet-stream').header('content-length', media.bytes).send(content);
}
