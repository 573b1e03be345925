import type { Skip, Wrap } from '@eme/protocol/core/envelope/format';
import { LOGS_PER_PAGE, type LogEntry } from '@eme/protocol/core/logs';
import type { Database } from '../database/database';
import { pageOf } from '../paging';
import type { DeviceCaller } from '../sessions';
import type { StoredEntry } from './append';

// One reply is small enough for a device to apply without freezing.
const ENTRIES_PER_REPLY = 500;
const BYTES_PER_REPLY = 4 * 1024 * 1024;

const readableLogs = (db: Database, { userId, deviceId }: DeviceCaller) =>
  db
    .selectFrom('logReaders as readers')
    .innerJoin('logs', 'logs.id', 'readers.logId')
    .leftJoin('deviceStarts as starts', (join) =>
      join.onRef('starts.logId', '=', 'readers.logId').on('deviceId', '=', deviceId),
    )
    .select((row) => ['readers.logId', 'afterSeq', 'startSeq', row.fn.coalesce('untilSeq', 'head').as('head')])
    .where('userId', '=', userId);

export async function listLogs(db: Database, caller: DeviceCaller, after = '') {
  const rows = await readableLogs(db, caller)
    .where('readers.logId', '>', after)
    .orderBy('readers.logId')
    .limit(LOGS_PER_PAGE)
    .execute();
  const logs = rows.map(({ logId, head, afterSeq, startSeq }) => ({
    logId,
    head,
    earlier: (startSeq ?? 0) > afterSeq,
  }));
  return pageOf(logs, LOGS_PER_PAGE, (log) => log.logId);
}

function entryFor(deviceId: string, { type, logId, seq, at, data, wraps }: StoredEntry): LogEntry[] {
  if (wraps === null) return [{ type, logId, seq, at, data: JSON.parse(data) }];
  const wrap = (JSON.parse(wraps) as (Wrap | Skip)[]).find((candidate) => candidate.deviceId === deviceId);
  return wrap ? [{ type, logId, seq, at, data: { ...(JSON.parse(data) as object), wrap } }] : [];
}

/** A log that the caller may not read is left out, exactly like one that does not exist. */
export async function readLogs(db: Database, caller: DeviceCaller, cursors: { logId: string; after: number }[]) {
  const afterOf = new Map(cursors.map(({ logId, after }) => [logId, after]));
  if (afterOf.size === 0) return [];
  const readable = await readableLogs(db, caller)
    .where('readers.logId', 'in', [...afterOf.keys()])
    .execute();

  const room = { entries: ENTRIES_PER_REPLY, bytes: BYTES_PER_REPLY };
  const logs = [];
  for (const { logId, head, afterSeq, startSeq } of readable) {
    const after = Math.max(afterOf.get(logId) ?? 0, afterSeq, startSeq ?? 0);
    const unread = db.selectFrom('entries').where('logId', '=', logId).where('seq', '>', after).orderBy('seq');
    const sizes = await unread
      .select(['seq', 'bytes'])
      .where('seq', '<=', head)
      .limit(room.entries + 1)
      .execute();
    const fitting = sizes.filter(({ bytes }) => {
      if (room.entries <= 0 || room.bytes <= 0) return false;
      room.entries -= 1;
      room.bytes -= bytes;
      return true;
    });
    const more = fitting.length < sizes.length;
    const reached = more ? (fitting.at(-1)?.seq ?? after) : head;
    const rows = fitting.length > 0 ? await unread.selectAll().where('seq', '<=', reached).execute() : [];
    logs.push({ logId, entries: rows.flatMap((row) => entryFor(caller.deviceId, row)), reached, more });
  }
  return logs;
}
