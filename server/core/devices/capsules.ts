import { fromBase64 } from '@eme/protocol/core/bytes';
import { capsuleSourceOf, type addCapsulesEndpoint, type CapsuleName } from '@eme/protocol/core/capsules';
import { chunk, unique } from '@eme/protocol/core/collections';
import { phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { deviceIdOf, weekOf } from '@eme/protocol/core/devices';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import { RECOVERY_COUNTER } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import { CAPSULE_BYTES, kemKeyIdOf } from '@eme/protocol/core/kem';
import type { z } from 'zod';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT, transact, type Database, type Work } from '../database/database';
import { reserveStorage } from '../quota';
import { requireListed, type DeviceCaller } from '../sessions';
import { deleteSome, inSlices } from '../slices';
import { currentDevices, deviceListOf } from './queries';

// A capsule belongs to the account that it was made for, and is kept until its reader has destroyed the key.

export async function keepKemKey({ db }: Work, deviceId: string, kemKey: string) {
  const publicKey = fromBase64(kemKey);
  const key = { id: kemKeyIdOf(publicKey), publicKey };
  await db
    .insertInto('kemKeys')
    .values({ deviceId, ...key })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(key))
    .execute();
}

export async function lookUpKemKeys(db: Database, ids: string[]) {
  if (ids.length === 0) return [];
  // Anyone can publish a copy of another's key.
  const rows = await db.selectFrom('kemKeys').select('publicKey').distinct().where('id', 'in', ids).execute();
  return rows.map(({ publicKey }) => publicKey);
}

export const CAPSULES_JOB = 'erase spent capsules';

/** With no `oldestHeld`, all of the device's go. There is one from each device that has written to it, so a job does it. */
export async function eraseCapsulesFor(
  { jobs }: Context,
  work: Work,
  deviceId: string,
  oldestHeld = Number.MAX_SAFE_INTEGER,
) {
  const beforeWeek = weekOf(oldestHeld);
  const spent = work.db
    .selectFrom('capsules')
    .select('week')
    .where('toId', '=', deviceId)
    .where('week', '<', beforeWeek);
  const latest = await spent.orderBy('week', 'desc').limit(1).executeTakeFirst();
  if (!latest) return;
  await work.db
    .insertInto('spentCapsules')
    .values({ deviceId, lastWeek: latest.week })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  work.afterCommit(() => jobs.runSoon(CAPSULES_JOB));
}

export function eraseSpentCapsules(context: Context) {
  return inSlices(context, async (work, limit) => {
    const spent = await work.db.selectFrom('spentCapsules').selectAll().limit(1).executeTakeFirst();
    if (!spent) return false;
    const { deviceId, lastWeek } = spent;
    if (!(await deleteSome(work, 'capsules', (row) => row('toId', '=', deviceId).and('week', '<=', lastWeek), limit)))
      await work.db
        .deleteFrom('spentCapsules')
        .where((row) => row.and(spent))
        .execute();
    return true;
  });
}

/** One for a key that nobody has is dropped, since nothing would ever erase it. */
export async function addCapsules(
  context: Context,
  caller: DeviceCaller,
  { capsuleSet, capsules }: z.infer<typeof addCapsulesEndpoint.input>,
) {
  const { db, limits } = context;
  await requireListed(db, caller);
  await limits.spendMany('sent_kb', Math.ceil((capsules.length * CAPSULE_BYTES) / 1024), caller.userId);
  const toIds = unique(capsules.map(({ toId }) => toId));
  const devices = await currentDevices(db).select(['id', 'userId', 'counter']).where('id', 'in', toIds).execute();
  const phraseIds = devices.length < toIds.length ? phraseIdsOf(await deviceListOf(db, caller.userId)) : [];
  const phrases = phraseIds.map((id) => ({ id, userId: caller.userId, counter: RECOVERY_COUNTER }));
  const readers = new Map([...devices, ...phrases].map((reader) => [reader.id, reader]));
  const source = capsuleSourceOf(caller.deviceId, capsuleSet);
  const origin = { source, senderId: caller.userId, createdAt: context.now() };
  const rows = capsules.flatMap((capsule) => {
    const reader = readers.get(capsule.toId);
    // A device can seal to its own next key before it has published it.
    const isHeld = reader && capsule.week <= weekOf(reader.counter) + Number(reader.id === caller.deviceId);
    return isHeld ? { ...capsule, ...origin, userId: reader.userId } : [];
  });
  if (rows.length === 0) return;
  await transact(db, async (work) => {
    const added = await work.db
      .insertInto('capsules')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning('toId')
      .execute();
    await reserveStorage(context, work, caller.userId, added.length * CAPSULE_BYTES, 'capsules');
  });
}

export async function lookUpCapsules(db: Database, userId: string, names: CapsuleName[]) {
  const rows = await db
    .selectFrom('capsules')
    .select(['source', 'toId', 'week', 'capsule'])
    .where('source', 'in', unique(names.map(({ source }) => source)))
    .where('toId', 'in', unique(names.map(({ toId }) => toId)))
    .where('userId', '=', userId)
    .execute();
  const keyOf = ({ source, toId, week }: CapsuleName) => `${source}${toId}${week}`;
  const found = new Map(rows.map((row) => [keyOf(row), row.capsule]));
  return names.map((name) => found.get(keyOf(name)) ?? null);
}

/**
 * For envelopes that come by HTTP, whose sender may not have heard yet that a restore lost its capsules. On a socket it
 * has, since the greeting says so. No capsule is kept for a key that its reader has not published, so none is asked for.
 */
export async function requireCapsules(
  db: Database,
  { header, wraps }: Envelope,
  readers: { id: string; counter: number }[],
) {
  const source = capsuleSourceOf(deviceIdOf(header.senderKey.identityKey), header.capsuleSet ?? '');
  const newestWeeks = new Map(readers.map(({ id, counter }) => [id, weekOf(counter)]));
  const needed = wraps.filter(({ deviceId, counter }) => weekOf(counter) <= (newestWeeks.get(deviceId) ?? -1));
  for (const some of chunk(needed, ROWS_PER_STATEMENT)) {
    const toIds = some.map(({ deviceId }) => deviceId);
    const inSet = db.selectFrom('capsules').select(['toId', 'week']).where('source', '=', source);
    const held = new Set((await inSet.where('toId', 'in', toIds).execute()).map(({ toId, week }) => `${toId}${week}`));
    if (some.some(({ deviceId, counter }) => !held.has(`${deviceId}${weekOf(counter)}`)))
      throw new Refusal('capsule_missing');
  }
}
