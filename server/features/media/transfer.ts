import { Refusal } from '@eme/protocol/core/errors';
import { MAX_UPLOAD_BYTES, UNCLAIMED_UPLOAD_MS } from '@eme/protocol/features/media/api';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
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

export async function sendDownload({ db, blobs, now }: Context, userId: string, id: string, { reply }: Exchange) {
  const media = await db
    .selectFrom('media')
    .leftJoin('members', (join) =>
      join.onRef('members.conversationId', '=', 'media.conversationId').on('members.userId', '=', userId),
    )
    .select(['ownerId', 'bytes', 'sweepAt', 'members.state'])
    .where('id', '=', id)
    .executeTakeFirst();
  const isAllowed =
    media && (media.ownerId === userId ? (media.sweepAt ?? Infinity) > now() : media.state === 'active');
  const blob = isAllowed && (await blobs.get(blobKeyOf(id)));
  if (!blob) throw new Refusal('not_found');
  return reply.type('application/octet-stream').header('content-length', media.bytes).send(blob);
}
