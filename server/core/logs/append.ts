import type { ServerEvent } from '@eme/protocol/core/contract';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Work } from '../database/database';
import type { Tables } from '../database/tables';
import { SEQUENCE_FLOOR } from './epoch';

export type StoredEntry = Tables['entries'];

/** False if it was there already. */
export async function createLog({ db }: Work, id: string): Promise<boolean> {
  const created = await db
    .insertInto('logs')
    .values({ id, head: SEQUENCE_FLOOR })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return created !== undefined;
}

/** Readers get what is appended from now on. One who had left keeps their starting point. */
export async function addReaders(work: Work, logId: string, userIds: string[]) {
  const afterSeq = (await lockLogs(work, [logId])).get(logId) ?? 0;
  await work.db
    .insertInto('logReaders')
    .values(userIds.map((userId) => ({ userId, logId, afterSeq })))
    .onConflict((conflict) => conflict.columns(['userId', 'logId']).doUpdateSet({ untilSeq: null }))
    .execute();
}

/** The reader can still fetch what was appended until now. */
export async function closeReader(work: Work, logId: string, userId: string) {
  const untilSeq = (await lockLogs(work, [logId])).get(logId) ?? 0;
  await work.db
    .updateTable('logReaders')
    .set({ untilSeq })
    .where('userId', '=', userId)
    .where('logId', '=', logId)
    .where('untilSeq', 'is', null)
    .execute();
}

/** Spares a new device from paging through entries that it cannot open. */
export async function startDeviceAtHeads({ db }: Work, userId: string, deviceId: string) {
  const heads = db
    .selectFrom('logReaders')
    .innerJoin('logs', 'logs.id', 'logReaders.logId')
    .select((row) => [row.val(deviceId).as('deviceId'), 'logId', 'head'])
    .where('userId', '=', userId)
    // A send that is under way elsewhere then either counts as earlier, or waits and meets this device.
    .orderBy('logs.id')
    .forNoKeyUpdate('logs');
  await db.insertInto('deviceStarts').columns(['deviceId', 'logId', 'startSeq']).expression(heads).execute();
}

/**
 * Holds these logs until the commit, and gives the head of each that exists. A log's row is also
 * the lock for what it describes: a conversation's members, or an account's devices and relations.
 */
export const lockLogs = async (work: Work, ids: string[]) => (await lockStampedLogs(work, ids)).heads;

export async function lockStampedLogs({ db }: Work, ids: string[]) {
  const rows = await db
    .selectFrom('logs')
    .select(['id', 'head', 'stamp', SEQUENCE_FLOOR.as('floor')])
    .where('id', 'in', ids)
    // Servers that lock in one order cannot deadlock.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const low = rows.filter(({ head, floor }) => head < floor);
  if (low[0]) {
    const lowIds = low.map(({ id }) => id);
    await db.updateTable('logs').set({ head: low[0].floor }).where('id', 'in', lowIds).execute();
  }
  return {
    heads: new Map(rows.map(({ id, head, floor }) => [id, Math.max(head, floor)])),
    stamps: new Map(rows.map(({ id, stamp }) => [id, stamp])),
  };
}

/** Takes entries of locked logs, in order, in two statements however many there are. */
export async function insertEntries({ db }: Work, entries: StoredEntry[]) {
  if (entries.length === 0) return;
  const heads = new Map(entries.map(({ logId, seq }) => [logId, { id: logId, head: seq }]));
  await db.insertInto('entries').values(entries).execute();
  await db
    .insertInto('logs')
    .values([...heads.values()])
    .onConflict((conflict) => conflict.column('id').doUpdateSet((row) => ({ head: row.ref('excluded.head') })))
    .execute();
}

/** Appends an event that every reader of the log may see, and tells those who are connected. */
export async function appendEvent<Data extends z.ZodType>(
  context: Context,
  work: Work,
  logId: string,
  event: ServerEvent<Data>,
  data: z.input<Data>,
) {
  const seq = ((await lockLogs(work, [logId])).get(logId) ?? 0) + 1;
  const json = JSON.stringify(data);
  const unsealed = { senderId: null, messageId: null, body: null, wraps: null };
  const entry = { logId, seq, at: context.now(), type: event.type, bytes: json.length, data: json, ...unsealed };
  await insertEntries(work, [entry]);
  const readers = await work.db
    .selectFrom('logReaders')
    .select('userId')
    .where('logId', '=', logId)
    .where('untilSeq', 'is', null)
    .execute();
  const frame = JSON.stringify({ type: event.type, logId, seq, at: entry.at, data });
  work.afterCommit(() => readers.forEach(({ userId }) => context.fanOut.toUser(userId, frame)));
}
