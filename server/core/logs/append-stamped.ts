import { sql } from 'kysely';
import { isRepeatedKey, isSqlite, type Database } from '../database/database';
import { overlappingCommits } from '../database/group-commit';
import { batchOf, prepare, type Slot } from '../database/prepared';
import { commitOnWriter } from '../database/sqlite';
import type { SealedEntry } from './append-envelope';
import { SEQUENCE_FLOOR } from './epoch';

interface Append {
  entry: SealedEntry;
  stamp: number;
}

interface Move {
  logId: string;
  stamp: number;
  count: number;
}

/** `place` counts from 1 among the batch's entries of one log. The body and then the wraps lie at `start` in `bytes`. */
interface Batch {
  moves: Move[];
  rows: { entry: SealedEntry; move: Move; place: number; start: number }[];
  bytes: Buffer;
}

const movesIn = (db: Database, slot: Slot<Batch>) =>
  batchOf(db, slot, ({ moves }) => moves, {
    logId: ['text', (move) => move.logId],
    stamp: ['bigint', (move) => move.stamp],
    count: ['integer', (move) => move.count],
  });

const moveHeads = (db: Database, slot: Slot<Batch>) =>
  db
    .updateTable('logs')
    .from(movesIn(db, slot))
    .set({ head: sql`${sql.raw(isSqlite(db) ? 'max' : 'greatest')}(head, ${SEQUENCE_FLOOR}) + batch.count` })
    .whereRef('logs.id', '=', 'batch.logId')
    .whereRef('logs.stamp', '=', 'batch.stamp')
    .returning(['id', 'head']);

/** `heads` is a table of logs whose heads have already been moved. */
function insertRows(db: Database, slot: Slot<Batch>, heads: 'logs' | 'moved') {
  const rows = batchOf(db, slot, (batch) => batch.rows, {
    logId: ['text', ({ entry }) => entry.logId],
    stamp: ['bigint', ({ move }) => move.stamp],
    behind: ['integer', ({ move, place }) => move.count - place],
    at: ['bigint', ({ entry }) => entry.at],
    type: ['text', ({ entry }) => entry.type],
    senderId: ['text', ({ entry }) => entry.senderId],
    messageId: ['text', ({ entry }) => entry.messageId],
    expiresAt: ['bigint', ({ entry }) => entry.expiresAt ?? null],
    bytes: ['integer', ({ entry }) => entry.bytes],
    start: ['integer', ({ start }) => start],
    bodyBytes: ['integer', ({ entry }) => entry.body.length],
    wrapBytes: ['integer', ({ entry }) => entry.wraps.length],
  });
  const bytes = sql`cast(${slot((batch) => batch.bytes)} as ${sql.raw(isSqlite(db) ? 'blob' : 'bytea')})`;
  const copied = ['logId', 'at', 'type', 'senderId', 'messageId', 'expiresAt', 'bytes'] as const;
  return db
    .insertInto('entries')
    .columns([...copied, 'seq', 'data', 'body', 'wraps'])
    .expression(
      sql`select ${sql.join(copied.map((name) => sql.ref(name)))}, head - behind, '{}',
            substr(packed, start + 1, "bodyBytes"), substr(packed, start + 1 + "bodyBytes", "wrapBytes")
          from ${rows} join ${sql.table(heads)} as log on id = "logId" and log.stamp = batch.stamp
          cross join (select ${bytes} as packed) as whole`,
    );
}

const moveOnSqlite = prepare(moveHeads);
const insertOnSqlite = prepare((db, slot: Slot<Batch>) => insertRows(db, slot, 'logs'));

async function storeOnSqlite(db: Database, batch: Batch) {
  const [moved] = await commitOnWriter(db, [moveOnSqlite.filled(db, batch), insertOnSqlite.filled(db, batch)]);
  return moved as { id: string; head: number }[];
}

/** One statement, and so one round trip. It passes over a log that is locked, so it neither waits nor deadlocks. */
const storeOnPostgres = prepare(
  (db, slot: Slot<Batch>) => {
    const ids = slot(({ moves }) => moves.map(({ logId }) => logId));
    const isFree = sql<boolean>`id = any(array(select id from logs where id = any(${ids}) for no key update skip locked))`;
    return db
      .with('moved', () => moveHeads(db, slot).where(isFree).returning('logs.stamp'))
      .with('inserted', () => insertRows(db, slot, 'moved'))
      .selectFrom('moved')
      .select(['id', 'head']);
  },
  { commits: true },
);

async function appendAll(db: Database, appends: Append[]) {
  const moves = new Map<string, Move>();
  const parts: Uint8Array[] = [];
  let length = 0;
  const rows = appends.map(({ entry, stamp }) => {
    const move = moves.get(entry.logId) ?? { logId: entry.logId, stamp, count: 0 };
    if (move.stamp !== stamp) return undefined;
    moves.set(entry.logId, move);
    const start = length;
    parts.push(entry.body, entry.wraps);
    length += entry.body.length + entry.wraps.length;
    return { entry, move, place: (move.count += 1), start };
  });
  const batch = { moves: [...moves.values()], rows: rows.filter((row) => !!row), bytes: Buffer.concat(parts, length) };
  const moved = await (isSqlite(db) ? storeOnSqlite : storeOnPostgres)(db, batch).catch((error: unknown) => {
    if (isRepeatedKey(error)) return [];
    throw error;
  });
  const heads = new Map(moved.map(({ id, head }) => [id, head]));
  return rows.map((row) => {
    const head = row && heads.get(row.move.logId);
    return head && head - row.move.count + row.place;
  });
}

/**
 * Appends an entry, and gives its sequence number, if its log still has the stamp that it was checked under. It holds no
 * lock between round trips. It stores nothing and gives undefined if the stamp has changed, the log is locked, or the
 * batch holds a repeat.
 */
export const createStampedAppend = (db: Database) => overlappingCommits((appends: Append[]) => appendAll(db, appends));
