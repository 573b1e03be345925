import { deviceIdOf, isSignedBy } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { ACCESS_TOKEN_LIFETIME_MS } from '@eme/protocol/core/session';
import type { DevicesOverview, SignIn } from '@eme/protocol/features/trust/api';
import { signOutReasonStatement, type SignOutReason } from '@eme/protocol/features/trust/waits';
import { accountExists } from '../../core/accounts';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { currentDevices, listOwnDevices } from '../../core/devices/queries';
import { retireDevice } from '../../core/devices/service';
import { lockLogs } from '../../core/logs/append';
import { announceSignIns, endSessions, requireListed, type DeviceCaller } from '../../core/sessions';
import { listApprovals } from './approvals';
import { isPhraseNew } from './phrases';
import { listWaits } from './waits';

/** The newest ones. A password change ends them all, however many there are. */
const SIGN_INS_SHOWN = 100;

async function listSignIns({ db, fanOut, now }: Context, userId: string): Promise<SignIn[]> {
  const devices = await listOwnDevices(db, userId);
  const connected = await fanOut.connectedAmong(devices.map(({ id }) => id));
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'createdAt', 'accessExpiresAt'])
    .where('userId', '=', userId)
    .where('deviceId', 'is', null)
    .orderBy('accessExpiresAt', 'desc')
    .limit(SIGN_INS_SHOWN)
    .execute();
  return [
    ...devices.map((device) => (connected.has(device.id) ? { ...device, lastSeen: now() } : device)),
    ...sessions.map(({ accessExpiresAt, ...session }) => ({
      ...session,
      name: null,
      status: 'no-device' as const,
      lastSeen: accessExpiresAt - ACCESS_TOKEN_LIFETIME_MS,
    })),
  ];
}

export async function overviewOf(context: Context, userId: string): Promise<DevicesOverview> {
  const { db } = context;
  const user = await db.selectFrom('users').select('passwordChangedAt').where('id', '=', userId).executeTakeFirst();
  return {
    items: await listSignIns(context, userId),
    approvals: await listApprovals(db, userId),
    waits: await listWaits(db, userId),
    isPhraseNew: await isPhraseNew(context, db, userId),
    passwordChangedAt: user?.passwordChangedAt ?? 0,
  };
}

export async function renameDevice(context: Context, caller: DeviceCaller, id: string, name: string) {
  const { userId } = caller;
  await requireListed(context.db, caller);
  const renamed = await context.db
    .updateTable('devices')
    .set({ name })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!renamed) throw new Refusal('not_found');
  announceSignIns(context, userId);
}

/** Ending one that has already ended is no error. */
export async function endSignIn(context: Context, caller: DeviceCaller, id: string) {
  const { userId } = caller;
  await requireListed(context.db, caller);
  await transact(context.db, async (work) => {
    const { db } = work;
    await lockLogs(work, [userId]);
    const device = await currentDevices(db)
      .select('status')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (device && device.status !== 'waiting') throw new Refusal('forbidden');
    if (device) return retireDevice(context, work, userId, id);
    const own = db.selectFrom('sessions').select('id').where('userId', '=', userId).where('deviceId', 'is', null);
    if (await own.where('id', '=', id).executeTakeFirst()) await endSessions(context, work, 'id', id);
  });
}

export async function signOutReasonOf(
  { db, limits }: Context,
  address: string,
  { userId, identityKey, signature }: { userId: string; identityKey: string; signature: string },
): Promise<SignOutReason> {
  await limits.spend('link', address);
  if (!(await isSignedBy(crypto.subtle, identityKey, signature, signOutReasonStatement(userId))))
    throw new Refusal('bad_signature');
  if (!(await accountExists(db, userId))) return { reason: 'account-deleted', waits: [] };
  const device = await db
    .selectFrom('devices')
    .select(['status', 'retiredAt', 'retiredFor'])
    .where('id', '=', deviceIdOf(identityKey))
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (device?.retiredAt) return { reason: device.retiredFor ?? 'removed', waits: [] };
  return { reason: 'ended', waits: device && device.status !== 'waiting' ? await listWaits(db, userId) : [] };
}
