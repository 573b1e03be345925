import { createHash, createHmac } from 'node:crypto';
import { DEVICE_IDLE_LIMIT_MS } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { ACCESS_TOKEN_LIFETIME_MS, type SessionTokens } from '@eme/protocol/core/session';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from './context';
import type { Database, Work } from './database/database';
import type { Tables } from './database/tables';
import { newId, newToken } from './random';

export interface Caller {
  sessionId: string;
  userId: string;
  deviceId: string | null;
  identityKey: string | null;
}

export interface DeviceCaller extends Caller {
  deviceId: string;
  identityKey: string;
}

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A refresh token is a part that lasts as long as its session, a dot, and a part that rotates. */
const lastingPartOf = (refreshToken: string) => refreshToken.split('.')[0] as string;

function tokensFrom(salt: string, seed: string, now: number) {
  const derive = (purpose: string) => createHmac('sha256', salt).update(`${purpose} ${seed}`).digest('base64url');
  const [accessToken, refreshToken] = [derive('access'), `${lastingPartOf(seed)}.${derive('refresh')}`];
  return {
    tokens: { accessToken, refreshToken },
    stored: {
      accessHash: hashOf(accessToken),
      refreshHash: hashOf(refreshToken),
      accessExpiresAt: now + ACCESS_TOKEN_LIFETIME_MS,
    },
  };
}

export async function startSession({ db, now }: Context, userId: string): Promise<SessionTokens> {
  const salt = newToken();
  const lastingPart = newToken();
  const { tokens, stored } = tokensFrom(salt, `${lastingPart}.${newToken()}`, now());
  const sessionId = newId();
  await db
    .insertInto('sessions')
    .values({ id: sessionId, userId, salt, lastingHash: hashOf(lastingPart), ...stored })
    .execute();
  return { ...tokens, sessionId };
}

/** A repeat gets the same tokens, so a request that arrives late cannot undo the one that was answered. */
export async function refreshSession({ db, now }: Context, refreshToken: string): Promise<SessionTokens> {
  const presented = hashOf(refreshToken);
  const matches = (row: ExpressionBuilder<Tables, 'sessions'>) =>
    row.or([
      row('refreshHash', 'in', [presented, hashOf(lastingPartOf(refreshToken))]),
      row('previousRefreshHash', '=', presented),
    ]);
  const session = await db.selectFrom('sessions').select(['id', 'salt']).where(matches).executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
  const { tokens, stored } = tokensFrom(session.salt, refreshToken, now());
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ ...stored, previousRefreshHash: presented })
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
    .select(['sessions.id as sessionId', 'sessions.userId', 'deviceId', 'identityKey', 'previousRefreshHash'])
    .where('accessHash', '=', accessHash)
    .where('accessExpiresAt', '>', now())
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
  const { previousRefreshHash, ...caller } = session;
  if (previousRefreshHash) {
    await db.updateTable('sessions').set({ previousRefreshHash: null }).where('accessHash', '=', accessHash).execute();
  }
  return caller;
}

export function requireDevice(caller: Caller): DeviceCaller {
  if (!caller.deviceId) throw new Refusal('device_required');
  return caller as DeviceCaller;
}

export async function endSessions(context: Context, work: Work, column: 'id' | 'deviceId' | 'userId', value: string) {
  const ended = await work.db.deleteFrom('sessions').where(column, '=', value).returning('deviceId').execute();
  work.afterCommit(() => ended.forEach(({ deviceId }) => deviceId && context.fanOut.signOut(deviceId)));
}

/** After a restore, devices hold refresh tokens that the backup never saw. Each session's next refresh takes any of its own. */
export async function forgiveRotations(db: Database) {
  await db
    .updateTable('sessions')
    .set((row) => ({ refreshHash: row.ref('lastingHash'), previousRefreshHash: null, accessExpiresAt: 0 }))
    .where('deviceId', 'is not', null)
    .execute();
}

export async function sweepSessions({ db, now }: Context) {
  await db
    .deleteFrom('sessions')
    .where('deviceId', 'is', null)
    .where('accessExpiresAt', '<', now() - DEVICE_IDLE_LIMIT_MS)
    .execute();
}
