import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '@eme/protocol/core/errors';
import { searchWordsOf } from '@eme/protocol/core/search';
import { mailChangedEvent, type MailChange, type MailSearch } from '@eme/protocol/features/mail/api';
import {
  boxOf,
  MAILS_PER_PAGE,
  ORIGINAL,
  placeAfter,
  positionOf,
  type MailSummary,
} from '@eme/protocol/features/mail/model';
import contentDisposition from 'content-disposition';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import type { Exchange } from '../../core/http/router';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { pageOf } from '../../core/paging';
import { releaseStorage } from '../../core/quota';
import { inSlices } from '../../core/slices';
import { requireCategory } from './categories';
import { bodyOf, openPart, releaseContents } from './contents';
import { originalOf, type Heading } from './mime';

const MAILS_SEARCHED_AT_ONCE = 2000;

const withQueue = (mails: SelectQueryBuilder<Tables, 'mails', object>) =>
  mails
    .selectAll()
    .select((row) =>
      row
        .selectFrom('mailQueue')
        .select('senderId')
        .whereRef('mailQueue.contentId', '=', 'mails.contentId')
        .as('queuedBy'),
    );

function summaryOf({
  id,
  ownerId,
  folder,
  categoryId,
  receivedAt,
  threadId,
  ...row
}: Tables['mails'] & { queuedBy: string | null }): MailSummary {
  const waitsForRelay = row.outgoing === 1 && row.queuedBy === ownerId;
  const flags = { read: row.read === 1, suspect: row.suspect === 1, outgoing: row.outgoing === 1, waitsForRelay };
  return { id, ownerId, folder, categoryId, receivedAt, threadId, ...flags, ...(JSON.parse(row.heading) as Heading) };
}

export const findMail = (db: Database, ownerId: string, id: string) =>
  withQueue(db.selectFrom('mails')).where('ownerId', '=', ownerId).where('id', '=', id).executeTakeFirst();

async function requireMail(db: Database, ownerId: string, id: string) {
  const mail = await findMail(db, ownerId, id);
  if (!mail) throw new Refusal('not_found');
  return mail;
}

/** The newest first, from just past a position in a list. */
function newestOf(db: Database, ownerId: string, cursor?: string) {
  const mails = db
    .selectFrom('mails')
    .where('ownerId', '=', ownerId)
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc');
  return cursor ? mails.where(isPlaced('<', cursor)) : mails;
}

function isPlaced(comparison: '<' | '>=', cursor: string) {
  const [receivedAt, id = ''] = cursor.split('-');
  return sql<boolean>`("receivedAt", id) ${sql.raw(comparison)} (${Number(receivedAt)}, ${id})`;
}

const summariesOf = async (mails: ReturnType<typeof newestOf>, limit: number) =>
  (await withQueue(mails).limit(limit).execute()).map(summaryOf);

export async function listMail(db: Database, ownerId: string, box: string, cursor?: string) {
  const inBox = newestOf(db, ownerId, cursor).where('box', '=', box);
  return pageOf(await summariesOf(inBox, MAILS_PER_PAGE), MAILS_PER_PAGE, positionOf);
}

/** No index finds a word, so a large mailbox is read a stretch at a time, and others get their turn in between. */
export async function searchMail(db: Database, ownerId: string, { query = '', threadId, cursor }: MailSearch) {
  const found: MailSummary[] = [];
  do {
    let mails = newestOf(db, ownerId, cursor);
    if (threadId) mails = mails.where('threadId', '=', threadId);
    const last = await mails
      .select(['receivedAt', 'id'])
      .limit(1)
      .offset(MAILS_SEARCHED_AT_ONCE - 1)
      .executeTakeFirst();
    cursor = last && positionOf(last);
    if (cursor) mails = mails.where(isPlaced('>=', cursor));
    for (const word of searchWordsOf(query))
      mails = mails.where(sql<boolean>`searched like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
    found.push(...(await summariesOf(mails, MAILS_PER_PAGE - found.length)));
    await nextTurn();
  } while (cursor && found.length < MAILS_PER_PAGE);
  return pageOf(found, MAILS_PER_PAGE, positionOf);
}

export async function lookUpMail(db: Database, ownerId: string, ids: string[]) {
  if (ids.length === 0) return [];
  // The rows are selected by id alone, so that the database cannot choose to walk the owner's whole mailbox.
  const rows = await withQueue(db.selectFrom('mails')).where('id', 'in', ids).execute();
  return rows.filter((row) => row.ownerId === ownerId).map(summaryOf);
}

export async function getMail(db: Database, ownerId: string, id: string) {
  const mail = await requireMail(db, ownerId, id);
  const { references, ...body } = await bodyOf(db, mail.contentId);
  return { ...summaryOf(mail), ...body };
}

export async function findAttachment(db: Database, ownerId: string, id: string, attachmentId: string) {
  const { contentId: storedIn, bytes } = await requireMail(db, ownerId, id);
  const attachment =
    attachmentId === ORIGINAL
      ? originalOf(bytes)
      : (await bodyOf(db, storedIn)).attachments.find((each) => each.id === attachmentId);
  if (!attachment) throw new Refusal('not_found');
  return { storedIn, attachment };
}

/** An attachment is never served as the type that the sender claims, so that no browser runs it as a page of ours. */
export async function sendAttachment(context: Context, ownerId: string, id: string, part: string, { reply }: Exchange) {
  const { storedIn, attachment } = await findAttachment(context.db, ownerId, id, part);
  const bytes = await openPart(context, storedIn, attachment.id);
  return reply
    .type('application/octet-stream')
    .header(
      'content-disposition',
      contentDisposition(attachment.filename, { fallback: attachment.filename.replace(/[^ -~]/g, '_') }),
    )
    .header('content-length', attachment.bytes)
    .send(bytes);
}

export function changeMail(context: Context, ownerId: string, change: MailChange) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    const mail = await requireMail(work.db, ownerId, change.id);
    if (change.categoryId) await requireCategory(work.db, ownerId, change.categoryId);
    const place = placeAfter(mail, change);
    if (place.folder === 'sent' && !mail.outgoing) throw new Refusal('invalid', { fields: { folder: 'not_sent' } });
    const trashedAt = place.folder === 'trash' ? (mail.trashedAt ?? context.now()) : null;
    const changed = { ...place, box: boxOf(place), trashedAt, read: Number(change.read ?? mail.read) };
    await work.db.updateTable('mails').set(changed).where('id', '=', mail.id).execute();
    await appendEvent(context, work, ownerId, mailChangedEvent, { ids: [mail.id] });
    return summaryOf({ ...mail, ...changed });
  });
}

/** The owner's log must be locked, and the mails must be the owner's. */
export async function eraseMails(context: Context, work: Work, ownerId: string, ids: string[]) {
  const erased = await work.db.deleteFrom('mails').where('id', 'in', ids).returning(['contentId', 'bytes']).execute();
  await releaseStorage(
    work,
    ownerId,
    erased.reduce((sum, { bytes }) => sum + bytes, 0),
    'mail',
  );
  await releaseContents(
    context,
    work,
    erased.map(({ contentId }) => contentId),
  );
  await appendEvent(context, work, ownerId, mailChangedEvent, { ids });
}

export function eraseMail(context: Context, ownerId: string, id: string) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    await requireMail(work.db, ownerId, id);
    await eraseMails(context, work, ownerId, [id]);
    return {};
  });
}

export async function emptyTrash(context: Context, ownerId: string) {
  await inSlices(context, async (work, limit) => {
    await lockLogs(work, [ownerId]);
    const trash = work.db.selectFrom('mails').select('id').where('ownerId', '=', ownerId).where('box', '=', 'trash');
    const ids = (await trash.limit(limit).execute()).map(({ id }) => id);
    if (ids.length > 0) await eraseMails(context, work, ownerId, ids);
    return ids.length === limit;
  });
  return {};
}
