import { Refusal } from '@eme/protocol/core/errors';
import { MAX_UPLOAD_BYTES, UNCLAIMED_UPLOAD_MS } from '@eme/protocol/core/encrypted-file';
import type { Selectable } from 'kysely';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { currentDevices } from '../../core/devices/queries';
import type { Exchange } from '../../core/http/router';
import { reserveStorage } from '../../core/quota';
import { newId } from '../../core/random';
import { blobKeyOf, removeMedia } from './claims';

export async function receiveUpload(context: Context, ownerId: string, { request }: Exchange) {
  const bytes = Number(request.headers['content-length']);
  if (request.mediaType !== 'application/octet-stream' || !(bytes > 0))
    throw new Refusal('invalid', { detail: 'Send the bytes as application/octet-stream, with their length' });
  if (bytes > MAX_UPLOAD_BYTES) throw new Refusal('too_large');
  const id = newId();
  await transact(context.db, async (work) => {
    await reserveStorage(context, work, ownerId, bytes);
    const createdAt = context.now();
    const sweepAt = createdAt + UNCLAIMED_UPLOAD_MS;
    await work.db.insertInto('media').values({ id, ownerId, bytes, createdAt, sweepAt }).execute();
  });
  try {
    await context.blobs.put(blobKeyOf(id), request.raw, bytes);
  } catch (error) {
    await removeMedia(context, id);
    throw isReset(error) ? new Refusal('invalid') : error;
  }
  return { id, objectKey: blobKeyOf(id) };
}

/** The sender went away, which is no fault of ours. */
const isReset = (error: unknown) => (error as NodeJS.ErrnoException).code === 'ECONNRESET';

async function mayRead(
  { db }: Context,
  userId: string,
  { ownerId, conversationId, slot }: Selectable<Tables['media']>,
) {
  if (ownerId === userId) return true;
  if (conversationId) {
    const member = db.selectFrom('members').select('state').where('conversationId', '=', conversationId);
    return (await member.where('userId', '=', userId).executeTakeFirst())?.state === 'active';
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

export async function sendDownload(context: Context, userId: string, id: string, { reply }: Exchange) {
  const media = await context.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
  const isAllowed = media && (media.sweepAt ?? Infinity) > context.now() && (await mayRead(context, userId, media));
  const blob = isAllowed && (await context.blobs.get(blobKeyOf(id)));
  if (!blob) throw new Refusal('not_found');
  return reply.type('application/octet-stream').header('content-length', media.bytes).send(blob);
}
