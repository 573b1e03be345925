import { LOG_RETENTION_MS } from '@eme/protocol/core/logs';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { inSlices, rowsInSlices } from '../slices';

async function slowestSyncOf(db: Database, logId: string) {
  const { slowest } = await db
    .selectFrom('logReaders')
    .innerJoin('devices', 'devices.userId', 'logReaders.userId')
    .leftJoin('deviceLists', 'deviceLists.userId', 'devices.userId')
    .select((device) => device.fn.min<number | null>('syncedUntil').as('slowest'))
    .where('logId', '=', logId)
    .where('retiredAt', 'is', null)
    .where((device) => device.or([device('status', '=', 'listed'), device('list', 'is', null)]))
    .executeTakeFirstOrThrow();
  return slowest ?? Infinity;
}

function pruneLog(context: Context, logId: string, before: number) {
  return inSlices(context, async ({ db }, limit) => {
    const first = db.selectFrom('entries').select(['seq', 'at']).where('logId', '=', logId).orderBy('seq');
    const old = (await first.limit(limit).execute()).filter(({ at }) => at < before).map(({ seq }) => seq);
    if (old.length > 0) await db.deleteFrom('entries').where('logId', '=', logId).where('seq', 'in', old).execute();
    return old.length > 0;
  });
}

/** Drops old entries once each reader's active devices have synced past them. The others catch up from the archive. */
export async function pruneLogs(context: Context) {
  const { db, now } = context;
  const logs = db
    .selectFrom('logs')
    .select((log) => [
      'id',
      log.selectFrom('entries').select('at').whereRef('logId', '=', 'logs.id').orderBy('seq').limit(1).as('oldestAt'),
    ]);
  for await (const { id, oldestAt } of rowsInSlices(context, logs, 'id')) {
    const keptFrom = now() - LOG_RETENTION_MS;
    if (oldestAt === null || oldestAt >= keptFrom) continue;
    const before = Math.min(keptFrom, await slowestSyncOf(db, id));
    if (oldestAt < before) await pruneLog(context, id, before);
  }
}
