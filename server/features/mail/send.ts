import { Readable } from 'node:stream';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { hashedId } from '@eme/protocol/core/ids';
import { DAY } from '@eme/protocol/core/time';
import { withoutRepeats } from '@eme/protocol/features/mail/address';
import { addressesOfPicture, MAX_ATTACHMENT_BYTES, MAX_RECIPIENTS, ORIGINAL } from '@eme/protocol/features/mail/model';
import type { AttachmentSource, SendMailInput } from '@eme/protocol/features/mail/send';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { hasRoom, reserveStorage } from '../../core/quota';
import { newId } from '../../core/random';
import { getPerson } from '../people/directory';
import { composeMail } from './compose';
import { bodyOf, openPart, releaseContents, withStoredMail } from './contents';
import { deliver, fileMail, isLocal, ownerOf } from './delivery';
import { findAttachment, findMail } from './mailbox';
import { plainTextOf } from './mime';
import { queueForRelay } from './relay';
import { mailSettingsOf } from './settings';
import { dropUploads } from './uploads';

/** Each refusal names the address in its `detail`. */
async function route(context: Context, addresses: string[]) {
  if (addresses.length > MAX_RECIPIENTS) throw new Refusal('invalid', { fields: { to: 'too_many_recipients' } });
  const outsiders = addresses.filter((address) => !isLocal(context, address));
  if (outsiders.length > 0 && !mailSettingsOf(context).SMTP_RELAY_URL)
    throw new Refusal('no_relay', { detail: outsiders[0] });
  const ownerIds = [];
  for (const address of addresses.filter((each) => !outsiders.includes(each))) {
    const owner = await ownerOf(context, context.db, address);
    if (!owner) throw new Refusal('no_such_mailbox', { detail: address });
    if (!hasRoom(context, owner)) throw new Refusal('mailbox_full', { detail: address });
    ownerIds.push(owner.id);
  }
  return { outsiders, ownerIds };
}

async function checkDailyCap(context: Context, db: Database, ownerId: string, outsiders: number) {
  if (outsiders === 0) return;
  const { sent } = await db
    .selectFrom('mailSends')
    .select((row) => row.fn.sum('outsiders').as('sent'))
    .where('ownerId', '=', ownerId)
    .where('at', '>', context.now() - DAY)
    .executeTakeFirstOrThrow();
  if (Number(sent) + outsiders > mailSettingsOf(context).MAIL_DAILY_RECIPIENTS) throw new Refusal('daily_mail_cap');
}

async function findSource({ db }: Context, ownerId: string, source: AttachmentSource) {
  if ('mailId' in source) return findAttachment(db, ownerId, source.mailId, source.attachmentId);
  const uploads = db.selectFrom('mailUploads').selectAll().where('ownerId', '=', ownerId);
  const upload = await uploads.where('id', '=', source.uploadId).executeTakeFirst();
  if (!upload) throw new Refusal('not_found');
  return { storedIn: upload.id, attachment: { ...upload, id: ORIGINAL, contentId: undefined } };
}

async function attachmentsOf(context: Context, ownerId: string, { attachments, html }: SendMailInput) {
  const found = await Promise.all(attachments.map((source) => findSource(context, ownerId, source))).catch(
    (error: unknown) => {
      throw isRefusal(error, 'not_found') ? new Refusal('attachment_gone') : error;
    },
  );
  if (found.reduce((sum, { attachment }) => sum + attachment.bytes, 0) > MAX_ATTACHMENT_BYTES)
    throw new Refusal('attachments_too_large');
  // Each is opened only when the composer comes to it.
  async function* bytesOf(storedIn: string, part: string) {
    yield* await openPart(context, storedIn, part);
  }
  return found.map(({ storedIn, attachment: { id, filename, mime, contentId } }) => {
    const cid =
      contentId && addressesOfPicture(contentId).some((address) => html.includes(address)) ? contentId : undefined;
    return {
      filename,
      cid,
      // A multipart or message type would have its bytes read as parts of this mail.
      contentType: /^(multipart|message)\//.test(mime) ? 'application/octet-stream' : mime,
      contentTransferEncoding: 'base64',
      content: Readable.from(bytesOf(storedIn, id), { objectMode: false }),
    };
  });
}

async function parentOf({ db }: Context, ownerId: string, replyToId: string | undefined) {
  const parent = replyToId && (await findMail(db, ownerId, replyToId));
  if (!parent) return undefined;
  const { references } = await bodyOf(db, parent.contentId);
  const { messageId, sender } = parent;
  return { sender, inReplyTo: messageId ?? undefined, references: messageId ? [...references, messageId] : references };
}

async function rememberAnswered({ db }: Work, ownerId: string, addresses: string[]) {
  await db
    .insertInto('mailAnswered')
    .values(withoutRepeats(addresses).map((address) => ({ ownerId, address: address.toLowerCase() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function sendMail(context: Context, ownerId: string, input: SendMailInput) {
  const id = hashedId('sent mail', ownerId, input.requestId ?? newId());
  const wasSent = (db: Database) => db.selectFrom('mailSends').select('id').where('id', '=', id).executeTakeFirst();
  if (await wasSent(context.db)) return { id };

  const to = withoutRepeats(input.to);
  const everyone = withoutRepeats([...to, ...input.cc]);
  const { outsiders, ownerIds } = await route(context, everyone);
  await checkDailyCap(context, context.db, ownerId, outsiders.length);
  const attachments = await attachmentsOf(context, ownerId, input);
  await context.limits.spend('mail', ownerId);
  const me = await getPerson(context, context.db, ownerId);
  const parent = await parentOf(context, ownerId, input.replyToId);
  const raw = composeMail(context, {
    from: { name: me.displayName, address: me.mailAddress },
    to,
    cc: everyone.slice(to.length),
    subject: input.subject,
    html: input.html,
    text: await plainTextOf(input.html),
    inReplyTo: parent?.inReplyTo,
    references: parent?.references,
    attachments,
  });

  await withStoredMail(context, raw, (mail) =>
    transact(context.db, async (work) => {
      await lockLogs(work, [ownerId, ...ownerIds]);
      if (await wasSent(work.db)) return releaseContents(context, work, [mail.contentId]);
      await checkDailyCap(context, work.db, ownerId, outsiders.length);
      await work.db
        .insertInto('mailSends')
        .values({ id, ownerId, outsiders: outsiders.length, at: context.now() })
        .execute();
      const uploadIds = input.attachments.flatMap((source) => ('uploadId' in source ? source.uploadId : []));
      await dropUploads(context, work, ownerId, uploadIds);
      await reserveStorage(context, work, ownerId, mail.bytes, 'mail');
      await fileMail(context, work, mail, { id, ownerId, folder: 'sent', categoryId: null, suspect: false });
      if (parent) await rememberAnswered(work, ownerId, [parent.sender, ...to]);
      await deliver(context, work, mail, ownerIds, 'proven');
      if (outsiders.length > 0) await queueForRelay(context, work, mail, ownerId, outsiders);
    }),
  ).catch(async (error: unknown) => {
    // A repeat that ran alongside the first request may have lost its uploads to it.
    if (!(await wasSent(context.db))) throw error;
  });
  return { id };
}
