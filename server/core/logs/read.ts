import { LOGS_PER_PAGE, type LogEntry } from '@eme/protocol/core/logs';
import { isNotDeleted } from '../accounts';
import type { Database } from '../database/database';
import { pageOf } from '../paging';
import type { DeviceCaller } from '../sessions';
import type { StoredEntry } from './append';
import { placeOfWrap, selectWrap, wrapBytesFor } from './stored-wraps';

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

type EntryRow = Pick<StoredEntry, 'type' | 'logId' | 'seq' | 'at' | 'data' | 'body'> & { wrap: Uint8Array | null };

function entryFrom({ data, body, wrap, ...place }: EntryRow): LogEntry[] {
  if (!body) return [{ ...place, data: JSON.parse(data) }];
  if (!wrap) return [];
  return [{ ...place, data: { ...(JSON.parse(data) as object), body, wrap: wrap.subarray(0, wrapBytesFor(body)) } }];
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
    const firstPlace = unread
      .select(placeOfWrap(db, caller.deviceId).as('place'))
      .where('seq', '<=', reached)
      .where('body', 'is not', null)
      .limit(1);
    const wrap = selectWrap(db, caller.deviceId, firstPlace).as('wrap');
    const whole = unread.select(['type', 'logId', 'seq', 'at', 'data', 'body', wrap]);
    const reachable = whole.where('seq', '<=', reached).where(isNotDeleted('senderId'));
    const rows = fitting.length > 0 ? await reachable.execute() : [];
    logs.push({ logId, entries: rows.flatMap(entryFrom), reached, more });
  }
  return logs;
}
