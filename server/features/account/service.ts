import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import type { SignedIn, SignInInput, SignUpInput } from '@eme/protocol/features/account/api';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { retireDevice } from '../../core/devices/service';
import { addReaders, createLog } from '../../core/logs/append';
import { newId } from '../../core/random';
import { endSessions, startSession, type Caller } from '../../core/sessions';
import { getPerson } from '../people/directory';
import type { AccountContext } from './context';
import { isSuspended } from './suspension';
import { ticketsOf } from './tickets';

export const accountWith = (db: Database, column: 'id' | 'email' | 'handle', value: string) =>
  currentAccounts(db)
    .select(['id', 'email', 'handle', 'emailVerifiedAt', 'emailHiddenAt', 'passwordHash'])
    .where(column, '=', value)
    .executeTakeFirst();

/** `passwordHash` is the one that was checked, if any was. */
export async function openSession(context: Context, userId: string, passwordHash?: string | null): Promise<SignedIn> {
  const { db } = context;
  const tokens = await startSession(context, userId);
  // The account is checked once the session exists, so that a reset or a suspension at this very moment cannot miss it.
  const isStale = passwordHash && passwordHash !== (await accountWith(db, 'id', userId))?.passwordHash;
  if (isStale || (await isSuspended(db, userId))) {
    await db.deleteFrom('sessions').where('id', '=', tokens.sessionId).execute();
    throw new Refusal(isStale ? 'wrong_credentials' : 'account_suspended');
  }
  return { ...tokens, user: await getPerson(context, db, userId) };
}

type NewAccount = Omit<SignUpInput, 'password'> & { passwordHash?: string; emailVerifiedAt?: number };

export const taken = (field: 'email' | 'handle') =>
  new Refusal(`${field}_taken`, { fields: { [field]: `${field}_taken` } });

export async function createAccount(context: AccountContext, work: Work, { invitation, ...fields }: NewAccount) {
  const { db } = work;
  if (context.needsInvitation && !(await ticketsOf(context, db).take('invite', invitation ?? ''))) {
    throw new Refusal('invitation_needed', { fields: { invitation: invitation ? 'invitation_used' : 'required' } });
  }
  const [id, now] = [newId(), context.now()];
  const created = await db
    .insertInto('users')
    .values({ id, ...fields, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw taken((await accountWith(db, 'email', fields.email)) ? 'email' : 'handle');
  // This check follows the insert, which waits for a deletion of the same handle to commit.
  if (await db.selectFrom('retiredHandles').selectAll().where('handle', '=', fields.handle).executeTakeFirst())
    throw taken('handle');
  await createLog(work, id);
  await addReaders(work, id, [id]);
  await context.hooks.profileChanged.run(work, id);
  return id;
}

export async function signUp(context: AccountContext, address: string, { password, ...fields }: SignUpInput) {
  await context.limits.spend('signup', address);
  // The library's defaults are Argon2id with 19 MiB and two passes.
  const passwordHash = await hash(password);
  const id = await transact(context.db, (work) => createAccount(context, work, { ...fields, passwordHash }));
  return openSession(context, id);
}

/** An address that is past its guesses gets one hash at a time, however many accounts it tries. */
const oneAtATime = pLimit(1);
const MAX_LATE_GUESSES_WAITING = 100;

async function accountMatching(db: Database, { email, password }: SignInInput) {
  const user = await accountWith(db, 'email', email);
  // An unknown email, or an account with no password, costs the same time as a wrong password.
  const matches = await (user?.passwordHash ? verify(user.passwordHash, password) : hash(password).then(() => false));
  if (!user || !matches) throw new Refusal('wrong_credentials');
  return user;
}

export async function signIn(context: Context, address: string, credentials: SignInInput) {
  const { limits, db } = context;
  const { email } = credentials;
  // An attempt is spent first and given back on success, so that guesses made side by side all count.
  await limits.spend('signin', address, email);
  const isLate = await limits.spend('guess', address).then(
    () => false,
    async (error: unknown) => {
      if (!isRefusal(error, 'rate_limited') || oneAtATime.pendingCount >= MAX_LATE_GUESSES_WAITING) throw error;
      await limits.spend('late_guess', email);
      return true;
    },
  );
  const user = await (isLate ? oneAtATime(accountMatching, db, credentials) : accountMatching(db, credentials));
  await limits.refund('signin', address, email);
  await limits.refund('guess', address);
  if (isLate) await limits.refund('late_guess', email);
  return openSession(context, user.id, user.passwordHash);
}

export function signOut(context: Context, { sessionId, userId, deviceId }: Caller, retire: boolean) {
  return transact(context.db, async (work) => {
    if (retire && deviceId) await retireDevice(context, work, userId, deviceId);
    await endSessions(context, work, 'id', sessionId);
  });
}

type ProfileChange = Partial<Pick<Tables['users'], 'displayName' | 'avatarUrl'>>;

export function editProfile(context: Context, userId: string, change: ProfileChange) {
  return transact(context.db, async (work) => {
    await work.db
      .updateTable('users')
      .set({ ...change, updatedAt: context.now() })
      .where('id', '=', userId)
      .execute();
    await context.hooks.profileChanged.run(work, userId);
    return getPerson(context, work.db, userId);
  });
}
