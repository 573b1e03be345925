import { entryHashOf, MAX_DEVICES, type ListEntry } from '@eme/protocol/core/device-list/entry';
import { extendList, phraseIdsOf, type DeviceList } from '@eme/protocol/core/device-list/list';
import type { extendListEndpoint } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { SETTINGS_SLOT } from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import type { Context } from '../context';
import { transact, type Work } from '../database/database';
import { lockLogs } from '../logs/append';
import type { DeviceCaller } from '../sessions';
import { currentDevices, deviceListOf } from './queries';
import { retireDevice } from './service';

// The server checks entries so that an honest one holds only good lists. Devices do not rely on that.

/** A first list comes from the account's first device, or from one that could read the settings before there were lists. */
async function mayStartList({ db }: Work, list: DeviceList, { deviceId, userId }: DeviceCaller) {
  const settings = await db
    .selectFrom('states')
    .leftJoin('stateWraps', (join) =>
      join
        .onRef('stateWraps.ownerId', '=', 'states.ownerId')
        .onRef('stateWraps.slot', '=', 'states.slot')
        .on('deviceId', '=', deviceId),
    )
    .select('opens')
    .where('states.ownerId', '=', userId)
    .where('states.slot', '=', SETTINGS_SLOT)
    .executeTakeFirst();
  return deviceId in list.devices && (!settings || settings.opens === 1);
}

/** Stores the list, and brings the account's devices into line with it. */
export async function storeList(context: Context, work: Work, userId: string, list: DeviceList) {
  const { db } = work;
  const row = { userId, list: JSON.stringify(list) };
  await db
    .insertInto('deviceLists')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  for (const { id, status } of await currentDevices(db)
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .execute()) {
    const isListed = id in list.devices;
    if (list.removedIds.includes(id)) await retireDevice(context, work, userId, id);
    else if (isListed === (status === 'waiting'))
      await db
        .updateTable('devices')
        .set({ status: isListed ? 'listed' : 'waiting' })
        .where('id', '=', id)
        .execute();
  }
  await context.hooks.devicesChanged.run(work, userId);
}

/** The old phrase, the new one, and one more for a change of mind. */
const MAX_PHRASES = 3;

function checkSize(list: DeviceList) {
  const phrases = phraseIdsOf(list).length;
  if (phrases > MAX_PHRASES || Object.keys(list.devices).length - phrases > MAX_DEVICES)
    throw new Refusal('too_many_devices');
}

const conflictWith = ({ entries }: DeviceList) =>
  new Refusal('revision_conflict', { context: { revision: Object.keys(entries).length } });

export interface ListExtension {
  userId: string;
  before: DeviceList;
  after: DeviceList;
  entries: ListEntry[];
  wereLost: boolean;
}

export function addListEntries(
  context: Context,
  caller: DeviceCaller,
  request: z.infer<typeof extendListEndpoint.input>,
) {
  const { userId, entries, wereLost } = request;
  return transact(context.db, async (work) => {
    if ((await lockLogs(work, [userId])).size === 0) throw new Refusal('not_found');
    const before = await deviceListOf(work.db, userId);
    const added = entries.filter((entry) => !before?.entries[entryHashOf(entry)]);
    if (added.length === 0) return;
    if (before && added.some(({ n }) => n === 0)) throw conflictWith(before);
    const after = await extendList(crypto.subtle, userId, before, entries);
    if (!after || after === before) throw new Refusal('bad_signature');

    if (!before && (userId !== caller.userId || !(await mayStartList(work, after, caller))))
      throw new Refusal('device_unapproved');
    if (before && !wereLost && after.heads.length > before.heads.length) throw conflictWith(before);
    checkSize(after);
    if (before) await context.hooks.listExtending.run(work, { userId, before, after, entries: added, wereLost });
    for (const id of phraseIdsOf(before))
      if (after.removedIds.includes(id)) await work.db.deleteFrom('capsules').where('toId', '=', id).execute();
    await storeList(context, work, userId, after);
  });
}
