import { fromBase64 } from '@eme/protocol/core/bytes';
import {
  deviceIdOf,
  isDayKeyOf,
  isSignedBy,
  MAX_SIGNED_IN_DEVICES,
  possessionStatement,
  type registerDeviceEndpoint,
} from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { kemKeyIdOf } from '@eme/protocol/core/kem';
import type { z } from 'zod';
import type { Context } from '../context';
import { transact, type Work } from '../database/database';
import { groupCommits } from '../database/group-commit';
import { lockLogs, startDeviceAtHeads } from '../logs/append';
import { announceSignIns, endSessions, type Caller } from '../sessions';
import { troubleOf } from '../trouble';
import { eraseCapsulesFor, keepKemKey } from './capsules';
import { clearAfter } from './clearing';
import { withCurrentKeyReplaced } from './day-keys';
import { wakeDevice, wakeIfAllDormant } from './dormancy';
import { deviceListOf, listOwnDevices } from './queries';

type Registration = z.infer<typeof registerDeviceEndpoint.input>;

export async function registerDevice(context: Context, caller: Caller, registration: Registration) {
  const { dayKey, kemKey, proof, oldestHeld } = registration;
  const deviceId = deviceIdOf(dayKey.identityKey);
  if (caller.deviceId && caller.deviceId !== deviceId) throw new Refusal('forbidden');
  const checks = await Promise.all([
    isDayKeyOf(crypto.subtle, caller.userId, dayKey),
    isSignedBy(crypto.subtle, dayKey.identityKey, proof, possessionStatement(caller.sessionId)),
  ]);
  if (checks.includes(false) || dayKey.kemKeyId !== (kemKey && kemKeyIdOf(fromBase64(kemKey))))
    throw new Refusal('bad_signature');

  const now = context.now();
  await transact(context.db, async (work) => {
    await lockLogs(work, [caller.userId]);
    const known = await work.db.selectFrom('devices').selectAll().where('id', '=', deviceId).executeTakeFirst();
    if (known && (known.retiredAt || known.userId !== caller.userId)) throw new Refusal('device_retired');
    if (!known) await addDevice(context, work, caller.userId, registration);
    else if (dayKey.counter > known.counter) {
      const replacement = { kemKeyId: null, ...dayKey, replacedKeys: withCurrentKeyReplaced(known, oldestHeld, now) };
      await work.db.updateTable('devices').set(replacement).where('id', '=', deviceId).execute();
    }
    if (dayKey.counter > (known?.counter ?? -1)) {
      if (kemKey) await keepKemKey(work, deviceId, kemKey);
      await eraseCapsulesFor(context, work, deviceId, Math.min(oldestHeld, dayKey.counter));
    }
    if (known?.status === 'dormant') await wakeDevice(context, work, known);
    if (caller.deviceId) return;
    await endSessions(context, work, 'deviceId', deviceId);
    await work.db.updateTable('sessions').set({ deviceId }).where('id', '=', caller.sessionId).execute();
    work.afterCommit(() => announceSignIns(context, caller.userId));
  });
  return { deviceId, now };
}

async function addDevice(context: Context, work: Work, userId: string, registration: Registration) {
  const { dayKey, name } = registration;
  const devices = await listOwnDevices(work.db, userId);
  const longestWaiting = devices.find(({ status }) => status === 'waiting');
  if (devices.length >= MAX_SIGNED_IN_DEVICES && longestWaiting)
    await retireDevice(context, work, userId, longestWaiting.id);
  const now = context.now();
  const times = { createdAt: now, lastSeen: now, syncedUntil: now };
  const id = deviceIdOf(dayKey.identityKey);
  // A restore can lose a device's row, and another device can have put its entry back.
  const list = await deviceListOf(work.db, userId);
  if (list?.removedIds.includes(id)) throw new Refusal('device_retired');
  const status = list?.devices[id] ? 'listed' : 'waiting';
  await work.db
    .insertInto('devices')
    .values({ id, userId, name, status, ...dayKey, replacedKeys: '[]', ...times })
    .execute();
  await startDeviceAtHeads(work, userId, id);
  await context.hooks.devicesChanged.run(work, userId);
}

/** The row stays, so that the same identity key can never come back. */
export async function retireDevice(
  context: Context,
  work: Work,
  userId: string,
  deviceId: string,
  retiredFor: 'removed' | 'started-over' = 'removed',
) {
  const retired = await work.db
    .updateTable('devices')
    .set({ retiredAt: context.now(), retiredFor })
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .where('retiredAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!retired) return;
  await clearAfter(context, work, userId, deviceId);
  await endSessions(context, work, 'deviceId', deviceId);
  await wakeIfAllDormant(work, userId);
  await context.hooks.devicesChanged.run(work, userId);
}

/** Every device reports as it connects, so a crowd shares commits. A full disk must not keep them all offline. */
export function createSeenPath({ db, now }: Context) {
  const commit = groupCommits(db, async (work, reports: { deviceId: string; until: number }[]) => {
    for (const { deviceId, until } of reports) {
      const times = { lastSeen: now(), syncedUntil: Math.min(until, now()) };
      await work.db.updateTable('devices').set(times).where('id', '=', deviceId).execute();
    }
    return reports.map(() => undefined);
  });
  return (deviceId: string, until: number) =>
    commit({ deviceId, until }).catch((error: unknown) => {
      if (troubleOf(error) !== 'server_full') throw error;
    });
}
