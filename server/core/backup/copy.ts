import { chunk } from '@eme/protocol/core/collections';
import { DEFAULT_MIGRATION_TABLE, sql, type Kysely } from 'kysely';
import type { BlobStore } from '../blobs/store';
import type { Database, Migrations } from '../database/database';
import { StartupError } from '../settings';

/** Few, because a row can hold megabytes. */
const ROWS_AT_A_TIME = 200;
const BLOBS_AT_A_TIME = 8;

type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

/** The migrations that made this database. A copy is given the same, so that their tables match. */
export async function migrationsOf(db: Database, known: Migrations): Promise<Migrations> {
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  if (rows.some(({ name }) => !known[name])) throw new StartupError('That data is from a newer version. Install it.');
  return Object.fromEntries(Object.entries(known).filter(([name]) => rows.some((row) => row.name === name)));
}

/** A backup's tables, each after those that it refers to. */
export async function tablesInOrder(backup: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select name, keys."table" as parent from sqlite_schema left join pragma_foreign_key_list(name) as keys
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'`.execute(backup);
  const withParents = (name: string): string[] => [
    ...rows.flatMap((row) => (row.name === name && row.parent && row.parent !== name ? withParents(row.parent) : [])),
    name,
  ];
  return [...new Set(rows.flatMap(({ name }) => withParents(name)))];
}

export async function copyTables(tables: string[], from: Database, to: Database) {
  const [source, target] = [from, to] as unknown as [AnyDatabase, AnyDatabase];
  for (const table of tables) {
    const rows: Record<string, unknown>[] = [];
    const flush = () => rows.length > 0 && target.insertInto(table).values(rows.splice(0)).execute();
    for await (const row of source.selectFrom(table).selectAll().stream(ROWS_AT_A_TIME)) {
      if (rows.push(row) === ROWS_AT_A_TIME) await flush();
    }
    await flush();
  }
}

/** Leaves out those in `copied`, and adds the rest to it. */
export async function copyBlobs(from: BlobStore, to: BlobStore, copied = new Set<string>()) {
  const missing = [];
  for await (const blob of from.list()) if (!copied.has(blob.key)) missing.push(blob);
  for (const some of chunk(missing, BLOBS_AT_A_TIME)) {
    await Promise.all(
      some.map(async ({ key }) => {
        const content = await from.get(key);
        if (!content) return;
        await to.put(key, content).finally(() => content.destroy());
        copied.add(key);
      }),
    );
  }
  return copied;
}
