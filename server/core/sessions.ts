import { createHash } from 'node:crypto';
import { DEVICE_IDLE_LIMIT_MS } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { ACCESS_TOKEN_LIFETIME_MS, type SessionTokens } from '@eme/protocol/core/session';
import type { Context } from './context';
import type { Work } from './database/database';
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

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

function issueTokens(now: number) {
  const [accessToken, refreshToken] = [newToken(), newToken()];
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
  const { tokens, stored } = issueTokens(now());
  const sessionId = newId();
  await db
    .insertInto('sessions')
    .values({ id: sessionId, userId, ...stored })
    .execute();
  return { ...tokens, sessionId };
}

export async function refreshSession({ db, now }: Context, refreshToken: string): Promise<SessionTokens> {
  const { tokens, stored } = issueTokens(now());
  const presented = hashOf(refreshToken);
  const session = await db
    .updateTable('sessions')
    .set({ ...stored, previousRefreshHash: presented })
    .where((row) => row.or([row('refreshHash', '=', presented), row('previousRefreshHash', '=', presented)]))
    .returning('id')
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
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

export async function sweepSessions({ db, now }: Context) {
  await db
    .deleteFrom('sessions')
    .where('deviceId', 'is', null)
    .where('accessExpiresAt', '<', now() - DEVICE_IDLE_LIMIT_MS)
    .execute();
}
