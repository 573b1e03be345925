import { Refusal } from '@eme/protocol/core/errors';
import type { AccountDetails, EmailChange } from '@eme/protocol/features/account/credentials';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { requireListed, type DeviceCaller } from '../../core/sessions';
import { isLocal } from '../mail/delivery';
import { mailSettingsOf } from '../mail/settings';
import { accountOfLink } from './mailed-links';
import { confirmOwner, confirmPassword } from './passwords';
import { accountWith, taken } from './service';
import { ticketsOf } from './tickets';

export function resetStateOf(context: Context, account: { email: string; emailVerifiedAt: number | null }) {
  if (!mailSettingsOf(context).SMTP_RELAY_URL) return 'no-relay';
  if (isLocal(context, account.email)) return 'local';
  return account.emailVerifiedAt ? 'ready' : 'unverified';
}

export async function detailsOf(context: Context, userId: string): Promise<AccountDetails> {
  const account = await accountWith(context.db, 'id', userId);
  if (!account) throw new Refusal('unauthorized');
  return {
    email: account.email,
    emailVerified: account.emailVerifiedAt !== null,
    reset: resetStateOf(context, account),
    hasPassword: account.passwordHash !== null,
    findableByEmail: account.emailHiddenAt === null,
  };
}

/** A link counts only for the account that it was made for, and only while that has the address it went to. */
export function verifyEmail(context: Context, userId: string, code: string) {
  return transact(context.db, async ({ db }) => {
    const ticket = await ticketsOf(context, db).take('verify', code);
    if (ticket?.userId !== userId || ticket.email !== (await accountWith(db, 'id', userId))?.email)
      throw new Refusal('link_expired');
    const owner = db.updateTable('users').where('id', '=', userId).where('email', '=', ticket.email);
    await owner.set({ emailVerifiedAt: context.now() }).execute();
  });
}

export async function verifyEmailByPassword(context: Context, address: string, code: string, password: string) {
  const { id } = await accountOfLink(context, address, { kind: 'verify', code });
  if (!(await confirmPassword(context, id, password))) throw new Refusal('sign_in_again');
  await verifyEmail(context, id, code);
}

/** It takes a listed device, so that a stolen password cannot also take away the means to reset it. */
export async function changeEmail(context: Context, caller: DeviceCaller, { email, password }: EmailChange) {
  const { userId, sessionId } = caller;
  await requireListed(context.db, caller);
  if (isLocal(context, email)) throw new Refusal('invalid', { fields: { email: 'email_local' } });
  await confirmOwner(context, userId, sessionId, password);
  await context.limits.spend('link_mail', userId);
  await transact(context.db, async ({ db }) => {
    const holder = await accountWith(db, 'email', email);
    if (holder?.id === userId) return;
    if (holder) throw taken('email');
    await db.updateTable('users').set({ email, emailVerifiedAt: null }).where('id', '=', userId).execute();
    for (const kind of ['reset', 'verify'] as const) await ticketsOf(context, db).revoke(kind, userId);
  });
}

export async function setFindable({ db, now }: Context, userId: string, findableByEmail: boolean) {
  const emailHiddenAt = findableByEmail ? null : now();
  await db.updateTable('users').set({ emailHiddenAt }).where('id', '=', userId).execute();
}
