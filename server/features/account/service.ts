import { Refusal } from '@eme/protocol/core/errors';
import type { SignedIn, SignInInput, SignUpInput } from '@eme/protocol/features/account/api';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { retireDevice } from '../../core/devices/service';
import { addReaders, createLog } from '../../core/logs/append';
import { newId } from '../../core/random';
import { endSessions, startSession, type Caller } from '../../core/sessions';
import { getPerson } from '../people/directory';

const signedIn = async (context: Context, userId: string): Promise<SignedIn> => ({
  ...(await startSession(context, userId)),
  user: await getPerson(context, context.db, userId),
});

export async function signUp(context: Context, address: string, { password, ...fields }: SignUpInput) {
  await context.limits.spend('signup', address);
  // The library's defaults are Argon2id with 19 MiB and two passes.
  const passwordHash = await hash(password);
  const [id, now] = [newId(), context.now()];
  await transact(context.db, async (work) => {
    const created = await work.db
      .insertInto('users')
      .values({ id, ...fields, passwordHash, createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      const sameEmail = await work.db.selectFrom('users').select('id').where('email', '=', fields.email).execute();
      const field = sameEmail.length > 0 ? 'email' : 'handle';
      throw new Refusal(`${field}_taken`, { fields: { [field]: `${field}_taken` } });
    }
    await createLog(work, id);
    await addReaders(work, id, [id]);
    await context.hooks.profileChanged.run(work, id);
  });
  return signedIn(context, id);
}

export async function signIn(context: Context, address: string, { email, password }: SignInInput) {
  const { limits, db } = context;
  const attempt = `${address} ${email}`;
  // Spent first and given back on success, so that guesses made side by side all count.
  await limits.spend('signin', attempt);
  await limits.spend('guess', address);
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown email costs the same time as a wrong password.
  const matches = user ? await verify(user.passwordHash, password) : await hash(password).then(() => false);
  if (!user || !matches) throw new Refusal('wrong_credentials');
  await limits.refund('signin', attempt);
  await limits.refund('guess', address);
  return signedIn(context, user.id);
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
