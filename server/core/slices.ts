import { setTimeout as sleep } from 'node:timers/promises';
import {
  expressionBuilder,
  sql,
  type Expression,
  type ExpressionBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Context } from './context';
import { isSqlite, transact, type Database, type Work } from './database/database';
import { checkpoint } from './database/sqlite';
import type { Tables } from './database/tables';

// Work that grows with the data is cut into slices here, so that a message never waits long behind it.
// A server can stop between any two slices, so each must leave the data fit to be used and to go on from.

type Needs = Pick<Context, 'db' | 'jobs'>;
type Condition<Table extends keyof Tables> = (row: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>;

/** Its commit comes on top, and takes a few times as long. */
const SLICE_MS = 3;
const PAUSE_MS = 2;
const ROWS_PER_PAGE = 200;

/**
 * SQLite has one writer, so its steps are small, and share a commit until the slice is over. PostgreSQL lets others
 * write meanwhile. There each step commits alone, since steps together would lock logs in no fixed order.
 */
const paceOf = (db: Database) => (isSqlite(db) ? { limit: 25, sliceMs: SLICE_MS } : { limit: 200, sliceMs: 0 });

/**
 * A request needs several turns of the event loop, so each pause is a time and not one turn. Between them, what the
 * slice wrote is copied out of SQLite's write-ahead log. Left to pile up, it would be copied in one long hold.
 */
async function giveWay({ db, jobs }: Needs) {
  await sleep(PAUSE_MS);
  jobs.throwIfStopping();
  if (!isSqlite(db)) return;
  await checkpoint(db, 'passive');
  await sleep(PAUSE_MS);
}

/**
 * Takes steps from `start` until one gives undefined. A step touches about `limit` rows, and gives where the next goes
 * on. It can be undone and taken again, so it keeps nothing of its own between calls.
 */
export async function inSlicesFrom<Place>(
  context: Needs,
  start: Place,
  step: (work: Work, from: Place, limit: number) => Promise<Place | undefined>,
) {
  const { limit, sliceMs } = paceOf(context.db);
  for (let committed = start; ; await giveWay(context)) {
    const reached = await transact(context.db, async (work) => {
      const until = performance.now() + sliceMs;
      let place = await step(work, committed, limit);
      while (place !== undefined && performance.now() < until) place = await step(work, place, limit);
      return place;
    });
    if (reached === undefined) return sleep(1);
    committed = reached;
  }
}

/** For a step that removes what it works on. It says whether more may be left. */
export const inSlices = (context: Needs, step: (work: Work, limit: number) => Promise<boolean>) =>
  inSlicesFrom(context, true, async (work, _from, limit) => (await step(work, limit)) || undefined);

/** Narrows a condition to `limit` of the rows that meet it. An index must serve it. */
export function someOf<Table extends keyof Tables>(db: Database, table: Table, where: Condition<Table>, limit: number) {
  const some = sql`from ${sql.table(table)} where ${where(expressionBuilder())} limit ${limit}`;
  return isSqlite(db)
    ? sql<boolean>`rowid in (select rowid ${some})`
    : sql<boolean>`ctid = any(array(select ctid ${some}))`;
}

/** Deletes up to `limit` rows, and says whether more may be left. */
export async function deleteSome<Table extends keyof Tables>(
  { db }: Work,
  table: Table,
  where: Condition<Table>,
  limit: number,
) {
  const chosen = someOf(db, table, where, limit);
  const { numAffectedRows } = await sql`delete from ${sql.table(table)} where ${chosen}`.execute(db);
  return Number(numAffectedRows) === limit;
}

export const deleteInSlices = <Table extends keyof Tables>(context: Needs, table: Table, where: Condition<Table>) =>
  inSlices(context, (work, limit) => deleteSome(work, table, where, limit));

/** For work that needs the blob store, and so cannot be in a transaction. It must remove each batch from what the query finds. */
export async function* batchesInSlices<From, Table extends keyof From, Row>(
  context: Needs,
  query: SelectQueryBuilder<From, Table, Row>,
) {
  const batch = query.limit(paceOf(context.db).limit);
  for (let rows = await batch.execute(); rows.length > 0; rows = await batch.execute()) {
    yield rows;
    await giveWay(context);
  }
}

/** For work that looks at many rows and changes few. An index must give them in the order of `key`. */
export async function* rowsInSlices<From, Table extends keyof From, Row>(
  context: Needs,
  query: SelectQueryBuilder<From, Table, Row>,
  key: keyof Row & string,
) {
  const page = query.orderBy(sql.ref(key)).limit(ROWS_PER_PAGE);
  let [rows, until]: [Row[], number] = [[], performance.now() + SLICE_MS];
  do {
    const last = rows.at(-1);
    rows = await (last ? page.where(sql<boolean>`${sql.ref(key)} > ${last[key]}`) : page).execute();
    for (const row of rows) {
      yield row;
      if (performance.now() < until) continue;
      await giveWay(context);
      until = performance.now() + SLICE_MS;
    }
  } while (rows.length === ROWS_PER_PAGE);
}
