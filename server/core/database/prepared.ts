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
export function prepare<Input, Row>(
  build: (db: Database, slot: Slot<Input>) => Compilable<Row>,
  { commits = false } = {},
) {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Database) {
    const query = build(db, (pick) => sql.val(new Blank(pick)) as Expression<never>).compile();
    if (!isSqlite(db)) nameStatement(query.sql, commits);
    byDialect.set(isSqlite(db), query);
    return query;
  }

  function filled(db: Database, input: Input): CompiledQuery<Row> {
    const { sql, query, queryId, parameters: slots } = byDialect.get(isSqlite(db)) ?? compile(db);
    const parameters = slots.map((slot) => (slot instanceof Blank ? (slot as Blank<Input>).pick(input) : slot));
    return { sql, query, queryId, parameters };
  }

  const run = async (db: Database, input: Input) => (await db.executeQuery(filled(db, input))).rows;
  return Object.assign(run, { filled });
}

type Column<Item, Value = unknown> = readonly [type: 'text' | 'integer' | 'bigint', pick: (item: Item) => Value];
type RowOf<Columns> = { [Name in keyof Columns]: Columns[Name] extends Column<never, infer Value> ? Value : never };

/** Items of the input as a table called `batch`, in SQL that is the same however many there are. */
export function batchOf<Input, Item, Columns extends Record<string, Column<Item>>>(
  db: Database,
  slot: Slot<Input>,
  itemsIn: (input: Input) => Item[],
  columns: Columns & Record<string, Column<Item>>,
) {
  const [names, fields] = [Object.keys(columns).map((name) => sql.id(name)), Object.values<Column<Item>>(columns)];
  if (isSqlite(db)) {
    const json = slot((input) => JSON.stringify(itemsIn(input).map((item) => fields.map(([, pick]) => pick(item)))));
    const selections = names.map((name, index) => sql`value ->> ${sql.lit(index)} as ${name}`);
    return sql<RowOf<Columns>>`(select ${sql.join(selections)} from jsonb_each(${json}))`.as('batch');
  }
  const arrays = fields.map(([type, pick]) => sql`${slot((input) => itemsIn(input).map(pick))}::${sql.raw(type)}[]`);
  return sql<RowOf<Columns>>`(select * from unnest(${sql.join(arrays)}) as given(${sql.join(names)}))`.as('batch');
}
