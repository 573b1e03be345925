import { toOneLine } from '@eme/protocol/core/text';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { mailChangedEvent } from '@eme/protocol/features/mail/api';
import { createTransport, type NodemailerError } from 'nodemailer';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { openPart, releaseContents, type StoredMail } from './contents';
import { dkimOptionsOf } from './dkim';
import { relayOptionsOf } from './relay-options';
import { needsUtf8, offersUtf8 } from './relay-utf8';
import { queueServiceMail } from './service-mail';
import { mailSettingsOf } from './settings';

export const RELAY_JOB = 'relay mail';
const GIVE_UP_DAYS = 3;
/** While one server tries a mail, others leave it alone. If that server dies, it is due again after this. */
const LEASE_MS = 15 * MINUTE;

type Queued = Tables['mailQueue'];

interface Failure {
  recipient: string;
  reason: string;
  isFinal: boolean;
}

const delayAfter = (attempts: number) => Math.min(MINUTE * 2 ** attempts, 2 * HOUR);

export async function queueForRelay(
  context: Context,
  work: Work,
  mail: StoredMail,
  senderId: string | null,
  to: string[],
) {
  const { from: sender, subject } = mail.heading;
  const times = { attempts: 0, dueAt: context.now(), createdAt: context.now() };
  await work.db
    .insertInto('mailQueue')
    .values({ contentId: mail.contentId, senderId, sender, subject, recipients: JSON.stringify(to), ...times })
    .execute();
  work.afterCommit(() => context.jobs.runSoon(RELAY_JOB));
}

const LOGIN_CODES = [530, 534, 535, 538];
const RELAYING_DENIED = /relay(ing| access)? (is )?(denied|not (permitted|allowed))/i;

/** The relay does not accept us. That is the operator's to mend, and says nothing of this mail. */
const isOperatorsFault = ({ code, response = '', responseCode = 0 }: NodemailerError) =>
  code === 'EAUTH' || LOGIN_CODES.includes(responseCode) || RELAYING_DENIED.test(response.slice(0, 500));

function failureOf(recipient: string, error: NodemailerError): Failure {
  const { code, response, responseCode = 0 } = error;
  // Such errors name the relay and its settings, which are not the sender's to know.
  if (!response || isOperatorsFault(error))
    return { recipient, reason: 'The outgoing mail server could not be reached.', isFinal: false };
  const isFinal = responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE');
  return { recipient, reason: toOneLine(response).slice(0, 500), isFinal };
}

function logRefusedLogin({ log }: Context, errors: NodemailerError[] = []) {
  const refusal = errors.find(isOperatorsFault);
  if (refusal)
    log.error(
      { reply: refusal.responseCode },
      'The relay does not accept this server, so mail is held. Check the user and password in SMTP_RELAY_URL',
    );
}

async function hand(context: Context, { contentId, sender, recipients }: Queued): Promise<Failure[]> {
  const to = JSON.parse(recipients) as string[];
  const failuresOf = (errors: NodemailerError[] = []) => errors.map((error) => failureOf(error.recipient ?? '', error));
  let raw;
  try {
    const url = mailSettingsOf(context).SMTP_RELAY_URL;
    if (!url) throw new Error('SMTP_RELAY_URL is no longer set');
    const options = relayOptionsOf(url, context.settings.MAIL_DOMAIN);
    // The address is in the header too, so the mail cannot go to the others either.
    const unusual = to.find(needsUtf8);
    if (unusual && !(await offersUtf8(options))) {
      const reason = `The outgoing mail server cannot send mail with the address ${unusual}, which has letters beyond A to Z.`;
      return to.map((recipient) => ({ recipient, reason, isFinal: true }));
    }
    const transport = createTransport({ ...options, dkim: await dkimOptionsOf(context) });
    raw = await openPart(context, contentId);
    const envelope = { from: sender, to: to.map((address) => ({ name: '', address })) };
    const { rejectedErrors } = await transport.sendMail({ envelope, raw });
    logRefusedLogin(context, rejectedErrors);
    return failuresOf(rejectedErrors);
  } catch (caught) {
    const error = caught as NodemailerError;
    // The relay's own words may name a recipient, so they stay out of the log.
    const detail = error.response && error.code !== 'EAUTH' ? error.responseCode : error.message;
    context.log.warn({ code: error.code, detail }, 'The relay did not take a mail');
    logRefusedLogin(context, [error, ...(error.rejectedErrors ?? [])]);
    const refused = failuresOf(error.rejectedErrors);
    const rest =
      refused.length === to.length ? [] : to.filter((each) => !refused.some(({ recipient }) => recipient === each));
    return [...refused, ...rest.map((recipient) => failureOf(recipient, error))];
  } finally {
    raw?.destroy();
  }
}

async function returnToSender(
  context: Context,
  work: Work,
  { sender, subject, contentId }: Queued,
  failures: Failure[],
) {
  const reasons = failures.map(
    ({ recipient, reason, isFinal }) =>
      `${recipient}\n${isFinal ? '' : `We tried for ${GIVE_UP_DAYS} days. `}${reason}`,
  );
  const sent = await work.db
    .selectFrom('mails')
    .select('messageId')
    .where('contentId', '=', contentId)
    .executeTakeFirst();
  await queueServiceMail(context, work, {
    from: 'mailer-daemon',
    fromName: 'Mail delivery',
    to: sender,
    subject: `Not delivered: ${subject}`,
    text: [`Your mail "${subject}" could not be delivered to:`, ...reasons].join('\n\n'),
    inReplyTo: sent?.messageId ?? undefined,
  });
}

/** The sender's devices look the mail up again, and see that it no longer waits. */
async function announceRelayed(context: Context, work: Work, senderId: string, contentId: string) {
  await lockLogs(work, [senderId]);
  const copies = work.db.selectFrom('mails').select('id').where('contentId', '=', contentId);
  const ids = (await copies.where('ownerId', '=', senderId).execute()).map(({ id }) => id);
  if (ids.length > 0) await appendEvent(context, work, senderId, mailChangedEvent, { ids });
}

function settle(context: Context, queued: Queued, failures: Failure[]) {
  const { contentId, attempts, createdAt, senderId } = queued;
  const isTooOld = context.now() - createdAt >= GIVE_UP_DAYS * DAY;
  const lost = failures.filter(({ isFinal }) => isFinal || isTooOld);
  const waiting = failures.filter((failure) => !lost.includes(failure)).map(({ recipient }) => recipient);
  return transact(context.db, async (work) => {
    if (waiting.length === 0 && senderId) await announceRelayed(context, work, senderId, contentId);
    if (lost.length > 0 && senderId) await returnToSender(context, work, queued, lost);
    if (waiting.length > 0) {
      const next = { recipients: JSON.stringify(waiting), dueAt: context.now() + delayAfter(attempts) };
      await work.db.updateTable('mailQueue').set(next).where('contentId', '=', contentId).execute();
    } else {
      await work.db.deleteFrom('mailQueue').where('contentId', '=', contentId).execute();
      await releaseContents(context, work, [contentId]);
    }
  });
}

export async function relayDueMail(context: Context) {
  const { db, now } = context;
  for (;;) {
    context.jobs.throwIfStopping();
    const due = await db
      .selectFrom('mailQueue')
      .selectAll()
      .where('dueAt', '<=', now())
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return;
    const leased = await db
      .updateTable('mailQueue')
      .set({ attempts: due.attempts + 1, dueAt: now() + LEASE_MS })
      .where('contentId', '=', due.contentId)
      .where('attempts', '=', due.attempts)
      .returning('contentId')
      .executeTakeFirst();
    if (leased) await settle(context, due, await hand(context, due));
  }
}
