import { randomInt } from 'node:crypto';
import { Refusal } from '@eme/protocol/core/errors';
import { linkTo } from '@eme/protocol/features/account/links';
import type { MailedLink, MailLanguage, ResetRequest } from '@eme/protocol/features/account/credentials';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { inSlices } from '../../core/slices';
import { isLocal } from '../mail/delivery';
import { canReach, queueServiceMail } from '../mail/service-mail';
import type { AccountContext } from './context';
import { linkMailOf, type MailedKind } from './mail-texts';
import { accountWith } from './service';
import { ticketsOf } from './tickets';

export const RESET_JOB = 'mail reset links';

interface Addressee {
  id: string;
  email: string;
  handle: string;
}

export async function mailLink(
  context: AccountContext,
  work: Work,
  kind: MailedKind,
  { id: userId, email, handle }: Addressee,
  language?: MailLanguage,
) {
  const code = await ticketsOf(context, work.db).issue(kind, { userId, email });
  const mail = linkMailOf(kind, handle, linkTo(context.publicUrl(), kind, code), language);
  await queueServiceMail(context, work, { to: email, ...mail });
}

/**
 * The answer depends on the address alone, never on whether it has an account. A mailbox on this server gets no
 * links, since it may be someone else's, and its owner cannot read it when locked out.
 */
async function admitMail(context: Context, email: string) {
  if (isLocal(context, email) || !(await canReach(context, email))) throw new Refusal('mail_not_set_up');
  await context.limits.spend('link_mail', email);
}

export async function askToVerify(context: AccountContext, userId: string, language?: MailLanguage) {
  const account = await accountWith(context.db, 'id', userId);
  if (!account || account.emailVerifiedAt) return;
  await admitMail(context, account.email);
  await transact(context.db, (work) => mailLink(context, work, 'verify', account, language));
}

/** The account that a link is for. The link stays good. */
export async function accountOfLink(context: Context, address: string, { kind, code }: MailedLink) {
  await context.limits.spend('link', address);
  const ticket = await ticketsOf(context, context.db).peek(kind, code);
  const account = ticket && (await accountWith(context.db, 'id', ticket.userId));
  if (!account) throw new Refusal('link_expired');
  return account;
}

/** Only notes the request. A job looks the account up, so that neither the answer nor its time tells whether there is one. */
export async function askToReset(context: Context, address: string, request: ResetRequest) {
  await context.limits.spend('link', address);
  await admitMail(context, request.email);
  await ticketsOf(context, context.db).issue('reset-request', request);
  // The job runs at no set moment, or the work would show in the time of the caller's next request.
  setTimeout(() => context.jobs.runSoon(RESET_JOB), randomInt(100, 600)).unref();
}

export function mailResetLinks(context: AccountContext) {
  return inSlices(context, async (work) => {
    const request = await ticketsOf(context, work.db).takeAny('reset-request');
    if (!request) return false;
    const account = await accountWith(work.db, 'email', request.email);
    if (account?.emailVerifiedAt) await mailLink(context, work, 'reset', account, request.language);
    return true;
  });
}
