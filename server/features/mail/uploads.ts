import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { MAX_ATTACHMENT_BYTES } from '@eme/protocol/features/mail/model';
import { uploadFactsSchema } from '@eme/protocol/features/mail/send';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import type { Exchange } from '../../core/http/router';
import { releaseStorage, reserveStorage } from '../../core/quota';
import { releaseContents, withStoredBytes } from './contents';
import { tidyFilename, tidyMime } from './mime';

export async function receiveAttachment(context: Context, ownerId: string, { request }: Exchange) {
  const { filename, mime } = parseOrRefuse(uploadFactsSchema, request.query);
  if (request.mediaType !== 'application/octet-stream')
    throw new Refusal('invalid', { detail: 'Send the bytes as application/octet-stream' });
  if (Number(request.headers['content-length']) > MAX_ATTACHMENT_BYTES) throw new Refusal('attachments_too_large');
  const facts = { ownerId, filename: tidyFilename(filename), mime: tidyMime(mime), createdAt: context.now() };
  return withStoredBytes(context, request.raw, MAX_ATTACHMENT_BYTES, (id, bytes) =>
    transact(context.db, async (work) => {
      await reserveStorage(context, work, ownerId, bytes, 'mail');
      await work.db
        .insertInto('mailUploads')
        .values({ id, bytes, ...facts })
        .execute();
      return { id };
    }),
  ).catch((error: unknown) => {
    if (isRefusal(error, 'too_large')) throw new Refusal('attachments_too_large');
    // A sender who went away is no fault of ours.
    throw request.raw.errored ? new Refusal('invalid') : error;
  });
}

export async function dropUploads(context: Context, work: Work, ownerId: string, ids: string[]) {
  if (ids.length === 0) return;
  const dropped = await work.db
    .deleteFrom('mailUploads')
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .returning(['id', 'bytes'])
    .execute();
  await releaseStorage(
    work,
    ownerId,
    dropped.reduce((sum, { bytes }) => sum + bytes, 0),
    'mail',
  );
  await releaseContents(
    context,
    work,
    dropped.map(({ id }) => id),
  );
}
