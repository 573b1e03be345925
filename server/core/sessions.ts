import { createHash, createHmac } from 'node:crypto';
import { devicesChangedEvent, isSignedBy } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { ACCESS_TOKEN_LIFETIME_MS, refreshStatement, type SessionTokens } from '@eme/protocol/core/session';
import { DAY } from '@eme/protocol/core/time';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from './context';
import type { Database, Work } from './database/database';
import type { Tables } from './database/tables';
import { newId, newToken } from './random';
import { deleteInSlices } from './slices';

export interface Caller {
  sessionId: string;
  userId: string;
  deviceId: string | null;
  identityKey: string | null;
  /** Its device was on the account's list when it was last looked at. Ask `requireListed`. */
  isListed?: boolean;
}

export interface DeviceCaller extends Caller {
  deviceId: string;
  identityKey: string;
}

/** A sign-in with no device ends after this long unused. A device's never does. */
const IDLE_SESSION_MS = 180 * DAY;

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A refresh token has three parts with dots between: one that lasts as long as its session, a count, and a proof. */
const lastingPartOf = (refreshToken: string) => refreshToken.split('.')[0] as string;
const countOf = (refreshToken: string) => Number(/^[^.]+\.(\d{1,12})\./.exec(refreshToken)?.[1] ?? 0);

const derive = (salt: string, text: string) => createHmac('sha256', salt).update(text).digest('base64url');

const refreshTokenAt = (salt: string, lastingPart: string, count: number) =>
  `${lastingPart}.${count}.${derive(salt, `refresh ${lastingPart} ${count}`)}`;

function tokensFrom(salt: string, seed: string, now: number) {
  const refreshCount = countOf(seed) + 1;
  const accessToken = derive(salt, `access ${seed}`);
  const refreshToken = refreshTokenAt(salt, lastingPartOf(seed), refreshCount);
  return {
    tokens: { accessToken, refreshToken },
    stored: {
      accessHash: hashOf(accessToken),
      refreshHash: hashOf(refreshToken),
      refreshCount,
      accessExpiresAt: now + ACCESS_TOKEN_LIFETIME_MS,
    },
  };
}

/** Tells the account's devices to look at who is signed in. */
export const announceSignIns = ({ fanOut }: Context, userId: string) =>
  fanOut.tell([userId], devicesChangedEvent, { userId });

export async function startSession(context: Context, userId: string): Promise<SessionTokens> {
  const { db, now } = context;
  const salt = newToken();
  const lastingPart = newToken();
  const { tokens, stored } = tokensFrom(salt, `${lastingPart}.${newToken()}`, now());
  const sessionId = newId();
  await db
    .insertInto('sessions')
    .values({ id: sessionId, userId, salt, lastingHash: hashOf(lastingPart), createdAt: now(), ...stored })
    .execute();
  announceSignIns(context, userId);
  return { ...tokens, sessionId };
}

/** A token that was ended after the backup works again after a restore, so there the device's key must vouch for it. */
async function isProvenByDevice(db: Database, deviceId: string | null, refreshToken: string, proof?: string) {
  const device = await db
    .selectFrom('devices')
    .leftJoin('deviceLists', 'deviceLists.userId', 'devices.userId')
    .select('identityKey')
    .where('id', '=', deviceId)
    .where((row) => row.or([row('status', '!=', 'waiting'), row('list', 'is', null)]))
    .executeTakeFirst();
  return device && proof && isSignedBy(crypto.subtle, device.identityKey, proof, refreshStatement(refreshToken));
}

/** A repeat gets the same tokens, so a request that arrives late cannot undo the one that was answered. */
export async function refreshSession(
  { db, now }: Context,
  refreshToken: string,
  proof?: string,
): Promise<SessionTokens> {
  const presented = hashOf(refreshToken);
  const [lastingPart, count] = [lastingPartOf(refreshToken), countOf(refreshToken)];
  const lastingHash = hashOf(lastingPart);
  const ofSession = db.selectFrom('sessions').selectAll().where('lastingHash', '=', lastingHash);
  const session = await ofSession.executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
  const isGenuine = presented === hashOf(refreshTokenAt(session.salt, lastingPart, count));
  const matches = (row: ExpressionBuilder<Tables, 'sessions'>) =>
    row.or([
      row('refreshHash', 'in', [presented, lastingHash]),
      row('previousRefreshHash', '=', presented),
      // A genuine token from further on than the database remembers shows that an older copy was put back.
      ...(isGenuine ? [row('refreshCount', '<', count)] : []),
    ]);
  const isAfterRestore = session.refreshHash === lastingHash || count > session.refreshCount;
  if (isAfterRestore && !(await isProvenByDevice(db, session.deviceId, refreshToken, proof)))
    throw new Refusal('unauthorized');
  const { tokens, stored } = tokensFrom(session.salt, refreshToken, now());
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ ...stored, previousRefreshHash: presented })
    .where('id', '=', session.id)
    .where(matches)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new Refusal('unauthorized');
  return { ...tokens, sessionId: session.id };
}

export async function authenticate({ db, now }: Context, accessToken: string): Promise<Caller> {
  const accessHash = hashOf(accessToken);
  const session = await db
    .selectFrom('sessions')
    .leftJoin('devices', 'devices.id', 'sessions.deviceId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'deviceId', 'identityKey', 'status', 'previousRefreshHash'])
    .where('accessHash', '=', accessHash)
    .where('accessExpiresAt', '>', now())
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
  const { previousRefreshHash, status, ...caller } = session;
  if (previousRefreshHash) {
    await db.updateTable('sessions').set({ previousRefreshHash: null }).where('accessHash', '=', accessHash).execute();
  }
  return { ...caller, isListed: status !== null && status !== 'waiting' };
}

export function requireDevice(caller: Caller): DeviceCaller {
  if (!caller.deviceId) throw new Refusal('device_required');
  return caller as DeviceCaller;
}

/** A socket keeps its caller, and its device may have been listed since it opened. */
export async function requireListed(db: Database, caller: Caller) {
  caller.isListed ||=
    (await db
      .selectFrom('devices')
      .select('id')
      .where('id', '=', caller.deviceId)
      .where('status', '!=', 'waiting')
      .executeTakeFirst()) !== undefined;
  if (!caller.isListed) throw new Refusal('device_unapproved');
}

export async function endSessions(context: Context, work: Work, column: 'id' | 'deviceId' | 'userId', value: string) {
  const ended = await work.db
    .deleteFrom('sessions')
    .where(column, '=', value)
    .returning(['userId', 'deviceId'])
    .execute();
  work.afterCommit(() => {
    for (const { userId, deviceId } of ended) {
      if (deviceId) context.fanOut.signOut(deviceId);
      else announceSignIns(context, userId);
    }
  });
}

/** A token that release 0.1.0 gave out has no count to prove it newer than a backup, so the next refresh takes any. */
export async function forgiveRotations(db: Database) {
  await db.deleteFrom('sessions').where('deviceId', 'is', null).execute();
  await db
    .updateTable('sessions')
    .set((row) => ({ refreshHash: row.ref('lastingHash'), previousRefreshHash: null, accessExpiresAt: 0 }))
    .where('deviceId', 'is not', null)
    .execute();
}

export const sweepSessions = (context: Context) =>
  deleteInSlices(context, 'sessions', (row) =>
    row('deviceId', 'is', null).and('accessExpiresAt', '<', context.now() - IDLE_SESSION_MS),
  );
