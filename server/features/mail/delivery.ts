import { hashedId, timedId } from '@eme/protocol/core/ids';
import { foldForSearch } from '@eme/protocol/core/search';
import { DAY } from '@eme/protocol/core/time';
import { handleIn } from '@eme/protocol/features/mail/address';
import { mailArrivedEvent } from '@eme/protocol/features/mail/api';
import { boxOf, searchedTextOf, SERVICE_HANDLES, type Folder } from '@eme/protocol/features/mail/model';
import { randomBytes } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { chargeStorage } from '../../core/quota';
import { isBlockedSender } from './blocking';
import { releaseContents, type StoredMail } from './contents';
import { mailSettingsOf } from './settings';
import { placeFor } from './sorting';

/** Nothing proves the sender of a `suspect` mail. We wrote a `service` mail ourselves, and a `record` is one that is filed as read. */
export type Origin = 'proven' | 'suspect' | 'service' | 'record';

/** Mail to these, bounces included, goes to the account that the operator names. */
const ROLE_HANDLES = ['postmaster', 'abuse', ...SERVICE_HANDLES];

/** Longer than mail servers go on trying. */
const RETRIED_WITHIN_MS = 7 * DAY;

const withAsciiDomain = (address: string) => address.replace(/[^@]*$/, (domain) => domainToASCII(domain));

export const isLocal = ({ settings }: Context, address: string) =>
  handleIn(settings.MAIL_DOMAIN, withAsciiDomain(address)) !== undefined;

/** The account that a local address belongs to. */
export async function ownerOf(context: Context, db: Database, address: string) {
  let handle = handleIn(context.settings.MAIL_DOMAIN, withAsciiDomain(address));
  if (handle && ROLE_HANDLES.includes(handle)) handle = mailSettingsOf(context).MAIL_POSTMASTER;
  if (!handle) return undefined;
  return currentAccounts(db).select(['id', 'mailBytes']).where('handle', '=', handle).executeTakeFirst();
}

/** Finds the thread by the ids that mails give each other, and never by subject. */
async function threadFor(db: Database, ownerId: string, { body, messageId, contentId }: StoredMail) {
  const parent =
    body.references.length > 0 &&
    (await db
      .selectFrom('mails')
      .select('threadId')
      .where('ownerId', '=', ownerId)
      .where('messageId', 'in', body.references)
      .executeTakeFirst());
  // The thread's id is made from the first mail's id, so that a reply which overtakes its parent still ends up beside it.
  return parent ? parent.threadId : hashedId('thread', ownerId, body.references[0] ?? messageId ?? contentId);
}

interface Filing {
  id: string;
  ownerId: string;
  folder: Folder;
  categoryId: string | null;
  suspect: boolean;
  read?: boolean;
}

export async function fileMail(context: Context, work: Work, mail: StoredMail, filing: Filing) {
  const outgoing = Number(filing.folder === 'sent');
  await work.db
    .insertInto('mails')
    .values({
      ...filing,
      box: boxOf(filing),
      contentId: mail.contentId,
      sender: mail.heading.from.toLowerCase(),
      messageId: mail.messageId,
      digest: mail.digest,
      threadId: await threadFor(work.db, filing.ownerId, mail),
      receivedAt: context.now(),
      suspect: Number(filing.suspect),
      read: Number(filing.read ?? outgoing),
      outgoing,
      bytes: mail.bytes,
      heading: JSON.stringify(mail.heading),
      searched: foldForSearch(searchedTextOf({ ...mail.heading, outgoing: outgoing === 1 })),
    })
    .execute();
  await appendEvent(context, work, filing.ownerId, mailArrivedEvent, { id: filing.id });
}

/** A sender that missed our answer hands the mail over again. Without a Message-ID, two alike may both be meant. */
async function isRepeat({ now }: Context, db: Database, ownerId: string, { messageId, digest }: StoredMail) {
  if (!messageId || !digest) return false;
  const earlier = await db
    .selectFrom('mails')
    .select('id')
    .where((row) => row.and({ ownerId, messageId, digest }))
    .where('receivedAt', '>', now() - RETRIED_WITHIN_MS)
    .executeTakeFirst();
  return earlier !== undefined;
}

/** Sorts a mail into each of these inboxes. Room is checked beforehand, so one full box cannot fail the others. */
export async function deliver(context: Context, work: Work, mail: StoredMail, ownerIds: string[], origin: Origin) {
  if (ownerIds.length === 0) return;
  const sender = mail.heading.from.toLowerCase();
  const suspect = origin === 'suspect';
  const isOurs = origin === 'service' || origin === 'record';
  for (const ownerId of (await lockLogs(work, ownerIds)).keys()) {
    const isBlocked = !isOurs && (await isBlockedSender(context, work.db, ownerId, sender));
    if (isBlocked || (await isRepeat(context, work.db, ownerId, mail))) {
      // It is dropped without a word, so that a blocked sender cannot tell.
      await releaseContents(context, work, [mail.contentId]);
      continue;
    }
    await chargeStorage(work, ownerId, mail.bytes);
    await fileMail(context, work, mail, {
      id: timedId(context.now(), randomBytes),
      ownerId,
      ...(await placeFor(context, work.db, ownerId, sender, suspect)),
      suspect,
      read: origin === 'record',
    });
  }
}
