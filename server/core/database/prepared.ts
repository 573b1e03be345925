import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import { isSqlite, type Database } from './database';
import { nameStatement } from './postgres';

/** Stands for a parameter whose value is taken from the input of each run. */
export type Slot<Input> = <Value>(pick: (input: Input) => Value) => Expression<Value>;

class Blank<Input> {
  constructor(readonly pick: (input: Input) => unknown) {}
}

/**
 * For the few statements that run for every message: Kysely builds the SQL once, and the database plans it once.
 * `commits` marks one that writes outside a transaction, so that a lost answer counts as a commit in doubt.
 */
export function prepare<Input, Row>(build: (db: Database, slot: Slot<Input>) => Compilable<Row>, commits = false) {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Database) {
    const query = build(db, (pick) => sql.val(new Blank(pick)) as Expression<never>).compile();
    if (!isSqlite(db)) nameStatement(query.sql, commits);
    byDialect.set(isSqlite(db), query);
    return query;
  }

  return async (db: Database, input: Input): Promise<Row[]> => {
    const { sql, query, queryId, parameters: slots } = byDialect.get(isSqlite(db)) ?? compile(db);
    const parameters = slots.map((slot) => (slot instanceof Blank ? (slot as Blank<Input>).pick(input) : slot));
    return (await db.executeQuery<Row>({ sql, query, queryId, parameters })).rows;
  };
}

/** Rows of the input as a table called `batch`, in SQL that is the same however many there are. */
export function batchOf<Row>(db: Database, slot: Slot<Row[]>, columns: { [Name in keyof Row]: 'text' | 'bigint' }) {
  const names = Object.keys(columns) as (keyof Row & string)[];
  if (isSqlite(db)) {
    const json = slot((rows) => JSON.stringify(rows.map((row) => names.map((name) => row[name]))));
    const fields = names.map((name, index) => sql`value ->> ${sql.lit(index)} as ${sql.id(name)}`);
    return sql<Row>`(select ${sql.join(fields)} from json_each(${json}))`.as('batch');
  }
  const arrays = names.map((name) => sql`${slot((rows) => rows.map((row) => row[name]))}::${sql.raw(columns[name])}[]`);
  const heading = sql.join(names.map((name) => sql.id(name)));
  return sql<Row>`(select * from unnest(${sql.join(arrays)}) as given(${heading}))`.as('batch');
}
