import { Refusal } from '@eme/protocol/core/errors';
import type { PasswordChange } from '@eme/protocol/features/account/credentials';
import { FRESH_SIGN_IN_MS } from '@eme/protocol/features/trust/waits';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { announceSignIns, endSessions, type Caller } from '../../core/sessions';
import { accountWith } from './service';
import { ticketsOf } from './tickets';

const wrongPassword = () => new Refusal('wrong_password', { fields: { password: 'wrong_password' } });

/** Asks someone who is signed in to prove it again. Gives the hash that matched, or null if the account has no password. */
export async function confirmPassword({ db, limits }: Context, userId: string, password = '') {
  const passwordHash = (await accountWith(db, 'id', userId))?.passwordHash;
  if (!passwordHash) return null;
  await limits.spend('signin', userId);
  if (!(await verify(passwordHash, password))) throw wrongPassword();
  await limits.refund('signin', userId);
  return passwordHash;
}

/** For what a stolen token must not be enough for: the password, or with none, a sign-in that has just been made. */
export async function confirmOwner(context: Context, userId: string, sessionId: string | undefined, password?: string) {
  if (await confirmPassword(context, userId, password)) return;
  const fresh = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId ?? '')
    .where('createdAt', '>', context.now() - FRESH_SIGN_IN_MS)
    .executeTakeFirst();
  if (!fresh) throw new Refusal('sign_in_again');
}

const settingPassword = ({ now }: Context, { db }: Work, userId: string, passwordHash: string) =>
  db.updateTable('users').set({ passwordHash, passwordChangedAt: now() }).where('id', '=', userId).returning('id');

/** Ends whatever the old password, or an old link, had opened. */
async function shutOthersOut(context: Context, work: Work, userId: string, keptSessionId = '') {
  await ticketsOf(context, work.db).revoke('reset', userId);
  const others = work.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId);
  for (const { id } of await others.execute()) await endSessions(context, work, 'id', id);
  work.afterCommit(() => announceSignIns(context, userId));
}

export async function changePassword(context: Context, { userId, sessionId }: Caller, change: PasswordChange) {
  const oldHash = await confirmPassword(context, userId, change.password);
  // A first password comes by a reset link, so that a borrowed session cannot give itself one.
  if (!oldHash) throw new Refusal('forbidden');
  const newHash = await hash(change.newPassword);
  await transact(context.db, async (work) => {
    const changed = await settingPassword(context, work, userId, newHash)
      .where('passwordHash', '=', oldHash)
      .executeTakeFirst();
    if (!changed) throw wrongPassword();
    await shutOthersOut(context, work, userId, sessionId);
  });
}

export async function redeemResetLink(context: Context, address: string, code: string, newPassword: string) {
  await context.limits.spend('link', address);
  const passwordHash = await hash(newPassword);
  await transact(context.db, async (work) => {
    const ticket = await ticketsOf(context, work.db).take('reset', code);
    if (!ticket) throw new Refusal('link_expired');
    const { userId } = ticket;
    await settingPassword(context, work, userId, passwordHash).execute();
    await shutOthersOut(context, work, userId);
  });
}
