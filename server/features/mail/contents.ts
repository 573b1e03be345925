import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '@eme/protocol/core/errors';
import { HOUR } from '@eme/protocol/core/time';
import { MAX_MAIL_BYTES, ORIGINAL } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { newId } from '../../core/random';
import { inSlicesFrom } from '../../core/slices';
import { readMail, type ReadMail, type StoredBody } from './mime';
import type { KeepFile } from './split';

export const SWEEP_JOB = 'sweep mail';
/** Whoever stores content has this long to put it to use. After a crash, the sweep finds it. */
const GRACE_MS = HOUR;
/** The lines that we add on receiving a mail do not count against its sender. */
const ROOM_FOR_TRACE = 2048;

export type StoredMail = ReadMail & { contentId: string; bytes: number; digest?: string };

const blobKeyOf = (contentId: string, part: string) => `mail/${contentId}-${part}`;

export async function openPart({ blobs }: Context, contentId: string, part = ORIGINAL): Promise<Readable> {
  const blob = await blobs.get(blobKeyOf(contentId, part));
  if (!blob) throw new Refusal('not_found');
  return blob;
}

/** A mail's size is known only at its end, and one that is too large must not reach the blob store. */
async function spool(
  { settings }: Context,
  source: Readable,
  maxBytes: number,
  use: (spooled: Readable) => Promise<void>,
) {
  // An error before the reading starts is met when it does.
  source.on('error', () => undefined);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const path = join(settings.DATA_DIR, `spool-${newId()}`);
  const file = await open(path, 'w+', 0o600);
  try {
    // The open file outlives its name, and so a crash leaves nothing behind.
    await rm(path);
    let bytes = 0;
    // Read to the end even past the limit, since a sender listens for our answer only then.
    for await (const piece of source as AsyncIterable<Buffer>)
      if ((bytes += piece.length) <= maxBytes) await file.appendFile(piece);
    if (bytes > maxBytes) throw new Refusal('too_large');
    await use(file.createReadStream({ start: 0, highWaterMark: 1024 * 1024 }));
    return bytes;
  } finally {
    await file.close();
  }
}

/** Stores the bytes and hands them to `use`. They stay only if a mail, an upload or the queue then refers to them. */
export async function withStoredBytes<Value>(
  context: Context,
  source: Readable,
  maxBytes: number,
  use: (contentId: string, bytes: number) => Promise<Value>,
): Promise<Value> {
  const { db, blobs, now } = context;
  const id = newId();
  try {
    const bytes = await spool(context, source, maxBytes, async (spooled) => {
      await db
        .insertInto('mailContents')
        .values({ id, parts: 0, sweepAt: now() + GRACE_MS })
        .execute();
      await blobs.put(blobKeyOf(id, ORIGINAL), spooled);
    });
    return await use(id, bytes);
  } catch (error) {
    await sweepContents(context, [id]);
    throw error;
  }
}

/** Stores a mail in the same way. It is also parsed, and has its attachments stored beside it. */
export function withStoredMail<Value>(context: Context, raw: Readable, use: (mail: StoredMail) => Promise<Value>) {
  return withStoredBytes(context, raw, MAX_MAIL_BYTES + ROOM_FOR_TRACE, async (contentId, bytes) => {
    const row = context.db.updateTable('mailContents').where('id', '=', contentId);
    const keepFile: KeepFile = async (index, content) => {
      // Counted first, so that the sweep finds it whatever happens next.
      await row.set({ parts: index + 1 }).execute();
      await context.blobs.put(blobKeyOf(contentId, String(index)), content);
    };
    const mail = await readMail(() => openPart(context, contentId), bytes, keepFile);
    await row.set({ body: JSON.stringify(mail.body) }).execute();
    return use({ ...mail, contentId, bytes });
  });
}

export async function bodyOf(db: Database, contentId: string): Promise<StoredBody> {
  const row = await db.selectFrom('mailContents').select('body').where('id', '=', contentId).executeTakeFirst();
  if (!row?.body) throw new Refusal('not_found');
  return JSON.parse(row.body) as StoredBody;
}

/** Says that something has stopped using these. Each goes once nothing else does. */
export async function releaseContents({ jobs }: Context, work: Work, ids: string[]) {
  if (ids.length === 0) return;
  await work.db.updateTable('mailContents').set({ sweepAt: 0 }).where('id', 'in', ids).execute();
  work.afterCommit(() => jobs.runSoon(SWEEP_JOB));
}

/** Removes those that nothing uses, and takes the others off the sweep's list. */
export async function sweepContents({ db, blobs, jobs }: Context, ids: string[]) {
  const kept = await db
    .updateTable('mailContents')
    .set({ sweepAt: null })
    .where('id', 'in', ids)
    .where((row) =>
      row.or([
        row.exists(row.selectFrom('mails').select('contentId').whereRef('contentId', '=', 'mailContents.id')),
        row.exists(row.selectFrom('mailQueue').select('contentId').whereRef('contentId', '=', 'mailContents.id')),
        row.exists(row.selectFrom('mailUploads').select('ownerId').whereRef('mailUploads.id', '=', 'mailContents.id')),
      ]),
    )
    .returning('id')
    .execute();
  const unused = ids.filter((id) => !kept.some((content) => content.id === id));
  if (unused.length === 0) return;
  for (const { id, parts } of await db
    .selectFrom('mailContents')
    .select(['id', 'parts'])
    .where('id', 'in', unused)
    .execute()) {
    const attachments = Array.from({ length: parts }, (_, index) => String(index));
    for (const part of [ORIGINAL, ...attachments]) await blobs.remove(blobKeyOf(id, part));
  }
  // A body can be megabytes, so they go one to a step.
  await inSlicesFrom({ db, jobs }, 0, async (work, index) => {
    await work.db
      .deleteFrom('mailContents')
      .where('id', '=', unused[index] as string)
      .execute();
    return index + 1 < unused.length ? index + 1 : undefined;
  });
}
