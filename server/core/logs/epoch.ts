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

/** No log gives out a sequence number at or below this. A new log starts here, and an older one moves up to it. */
export const SEQUENCE_FLOOR = sql<number>`coalesce((select cast(value as bigint) from meta where name = 'firstHead'), 0)`;

async function setMeta(db: Database, values: Record<string, string | number>) {
  await db
    .insertInto('meta')
    .values(Object.entries(values).map(([name, value]) => ({ name, value: `${value}` })))
    .onConflict((conflict) => conflict.column('name').doUpdateSet((row) => ({ value: row.ref('excluded.value') })))
    .execute();
}

/**
 * A server cannot know at its start whether its data is an older copy, whose sequence numbers devices have already
 * passed. So every log always goes on from the time in milliseconds, and no number is given out twice.
 */
export async function raiseSequenceFloor(db: Database, now: number) {
  const anyLog = await db.selectFrom('logs').select(SEQUENCE_FLOOR.as('floor')).limit(1).executeTakeFirst();
  if (anyLog && anyLog.floor < now) await setMeta(db, { firstHead: now });
}

export const beginEpoch = (db: Database, restoredTo: number) => setMeta(db, { epoch: newId(), restoredTo });
