import { chunk } from '@eme/protocol/core/collections';
import { entriesInOrder, type DeviceList } from '@eme/protocol/core/device-list/list';
import type { Roster } from '@eme/protocol/core/devices';
import { ROWS_PER_STATEMENT, type Database } from '../database/database';

export const currentDevices = (db: Database) => db.selectFrom('devices').where('retiredAt', 'is', null);

export async function deviceListOf(db: Database, userId: string) {
  const row = await db.selectFrom('deviceLists').select('list').where('userId', '=', userId).executeTakeFirst();
  return row && (JSON.parse(row.list) as DeviceList);
}

/** Someone with no device is in it too, with none. */
export async function rosterOf(db: Database, userIds: string[]): Promise<Roster> {
  const roster: Roster = Object.fromEntries(userIds.map((userId) => [userId, { devices: [], entries: [] }]));
  for (const some of chunk(userIds, ROWS_PER_STATEMENT)) {
    const devices = await currentDevices(db)
      .select(['userId', 'identityKey', 'publicKey', 'counter', 'kemKeyId', 'signature', 'status'])
      .where('userId', 'in', some)
      .orderBy('createdAt')
      .execute();
    for (const { userId, kemKeyId, ...device } of devices)
      roster[userId]?.devices.push({ ...device, kemKeyId: kemKeyId ?? undefined });
    for (const { userId, list } of await db.selectFrom('deviceLists').selectAll().where('userId', 'in', some).execute())
      roster[userId]?.entries.push(...entriesInOrder(JSON.parse(list) as DeviceList));
  }
  return roster;
}

export const listOwnDevices = (db: Database, userId: string) =>
  currentDevices(db)
    .select(['id', 'name', 'status', 'createdAt', 'lastSeen'])
    .where('userId', '=', userId)
    .orderBy('lastSeen')
    .execute();
