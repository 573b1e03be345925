import { LOG_RETENTION_MS } from '@eme/protocol/core/logs';
import type { Context } from '../context';

const LOGS_PER_STEP = 200;

/** Drops old entries once each reader's active devices have synced past them. The others catch up from the archive. */
export async function pruneLogs({ db, now }: Context) {
  for (let after = ''; ;) {
    const logs = await db
      .selectFrom('logs')
      .select((log) => [
        'id',
        log
          .selectFrom('logReaders')
          .innerJoin('devices', 'devices.userId', 'logReaders.userId')
          .leftJoin('deviceLists', 'deviceLists.userId', 'devices.userId')
          .select((device) => device.fn.min('syncedUntil').as('slowest'))
          .whereRef('logId', '=', 'logs.id')
          .where('retiredAt', 'is', null)
          .where((device) => device.or([device('status', '=', 'listed'), device('list', 'is', null)]))
          .as('syncedUntil'),
        log.selectFrom('entries').select('at').whereRef('logId', '=', 'logs.id').orderBy('seq').limit(1).as('oldestAt'),
      ])
      .where('id', '>', after)
      .orderBy('id')
      .limit(LOGS_PER_STEP)
      .execute();
    for (const { id, syncedUntil, oldestAt } of logs) {
      const before = Math.min(now() - LOG_RETENTION_MS, syncedUntil ?? Infinity);
      if (oldestAt === null || oldestAt >= before) continue;
      await db.deleteFrom('entries').where('logId', '=', id).where('at', '<', before).execute();
    }
    if (logs.length < LOGS_PER_STEP) return;
    after = logs.at(-1)?.id as string;
    // SQLite answers without yielding, so give waiting sends their turn.
    await new Promise(setImmediate);
  }
}
