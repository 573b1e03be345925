import { chunk } from '@eme/protocol/core/collections';
import type { Roster } from '@eme/protocol/core/devices';
import { ROWS_PER_STATEMENT, type Database } from '../database/database';

export const currentDevices = (db: Database) => db.selectFrom('devices').where('retiredAt', 'is', null);

/** Someone with no device is listed too, with none. */
export async function rosterOf(db: Database, userIds: string[]): Promise<Roster> {
  const roster: Roster = Object.fromEntries(userIds.map((userId) => [userId, []]));
  for (const some of chunk(userIds, ROWS_PER_STATEMENT)) {
    const devices = await currentDevices(db)
      .select(['userId', 'identityKey', 'publicKey', 'counter', 'signature'])
      .where('userId', 'in', some)
      .orderBy('createdAt')
      .execute();
    for (const { userId, ...dayKey } of devices) roster[userId]?.push(dayKey);
  }
  return roster;
}

export const listOwnDevices = (db: Database, userId: string) =>
  currentDevices(db)
    .select(['id', 'name', 'createdAt', 'lastSeen'])
    .where('userId', '=', userId)
    .orderBy('lastSeen')
    .execute();
