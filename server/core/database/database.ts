import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, sql, SqliteDialect, type Migration } from 'kysely';
import { StartupError } from '../settings';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** One transaction, and what must wait until it has committed. */
export interface Work {
  db: Database;
  afterCommit: (effect: () => void) => void;
}

/** Rows in one statement, so that its parameters stay under each database's limit. */
export const ROWS_PER_STATEMENT = 1000;

function openSqlite(directory: string) {
  try {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    const sqlite = new Sqlite(join(directory, 'server.sqlite'));
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    // 64 MB between checkpoints, so that a busy chat's index page is copied back once rather than each time.
    sqlite.pragma('wal_autocheckpoint = 16000');
    sqlite.pragma('foreign_keys = ON');
    // What is deleted for everyone, or has expired, must not linger in free pages.
    sqlite.pragma('secure_delete = ON');
    return sqlite;
  } catch (error) {
    throw new StartupError(`DATA_DIR ${directory} cannot be used: ${(error as Error).message}.`);
  }
}

export async function openDatabase(directory: string, migrations: Record<string, Migration>): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: openSqlite(directory) }) });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    // Each feature numbers its own migrations.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw new StartupError(`The database in ${directory} could not be migrated: ${(error as Error).message}.`);
}

/** Inside `run`, use only `work.db`: SQLite has one connection, so any other query would wait for ever. */
export async function transact<Value>(db: Database, run: (work: Work) => Promise<Value>): Promise<Value> {
  const effects: (() => void)[] = [];
  const value = await db
    .transaction()
    .execute((trx) => run({ db: trx, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return value;
}

/** Deleted rows are zeroed in the database, but stay in the write-ahead log until it is emptied. */
export async function scrubDeleted(db: Database) {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
