import { sql } from 'kysely';
import type { Database } from '../database/database';
import { newId } from '../random';

/** Names this history of the data. A restore begins a new one, and says from when its backup was. */
export interface Epoch {
  epoch: string;
  restoredTo?: number;
}

export async function loadEpoch(db: Database): Promise<Epoch> {
  await db
    .insertInto('meta')
    .values({ name: 'epoch', value: newId() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const meta = new Map((await db.selectFrom('meta').selectAll().execute()).map(({ name, value }) => [name, value]));
  return { epoch: meta.get('epoch') as string, restoredTo: Number(meta.get('restoredTo')) || undefined };
}

/** Where a new log starts. */
export const FIRST_HEAD = sql<number>`coalesce((select cast(value as bigint) from meta where name = 'firstHead'), 0)`;

/**
 * Devices hold sequence numbers that the backup never reached, as cursors and as read positions. So
 * that none is given out again, every log goes on from the time in milliseconds, which no log can outrun.
 */
export async function beginEpoch(db: Database, restoredTo: number, now: number) {
  const meta = { epoch: newId(), restoredTo, firstHead: now };
  await db.deleteFrom('meta').where('name', 'in', Object.keys(meta)).execute();
  await db
    .insertInto('meta')
    .values(Object.entries(meta).map(([name, value]) => ({ name, value: `${value}` })))
    .execute();
  await db.updateTable('logs').set({ head: now }).where('head', '<', now).execute();
}
