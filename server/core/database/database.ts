import { Kysely, Migrator, SqliteAdapter, type Migration } from 'kysely';
import { StartupError, type ServerSettings } from '../settings';
import { describeTrouble } from '../trouble';
import { postgresDialect } from './postgres';
import { checkpoint, sqliteDialectIn } from './sqlite';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Migrations = Record<string, Migration>;

/** One transaction, and what must wait until it has committed. */
export interface Work {
  db: Database;
  afterCommit: (effect: () => void) => void;
}

/** Rows in one statement, so that its parameters stay under each database's limit. */
export const ROWS_PER_STATEMENT = 1000;

type Location = Pick<ServerSettings, 'DATA_DIR'> & Partial<Pick<ServerSettings, 'DATABASE_URL'>>;

const POSTGRES_CONNECTIONS = 10;

export function connectDatabase({ DATA_DIR, DATABASE_URL: url }: Location, onCommitInDoubt?: () => void): Database {
  return new Kysely<Tables>({
    dialect: url
      ? postgresDialect({ url, connections: POSTGRES_CONNECTIONS, onCommitInDoubt })
      : sqliteDialectIn(DATA_DIR),
  });
}

export const isSqlite = (db: Database) => db.getExecutor().adapter instanceof SqliteAdapter;

export async function migrate(db: Database, migrations: Migrations) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    // Each feature numbers its own migrations.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (!error) return;
  if ((error as Error).message.includes('previously executed migration'))
    throw new StartupError('The database is from a newer version. Install that version, or restore a backup.');
  const setting = isSqlite(db) ? 'DATA_DIR' : 'DATABASE_URL';
  throw new StartupError(`${setting} cannot be used. ${describeTrouble(error as Error)}.`);
}

const DEADLOCK = '40P01';

export const isRepeatedKey = (error: unknown) =>
  ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes((error as { code?: string }).code ?? '');

/**
 * Inside `run`, use only `work.db`: SQLite has one connection, so any other query would wait for ever.
 * When PostgreSQL breaks a deadlock by undoing this transaction, `run` is called again.
 */
export async function transact<Value>(db: Database, run: (work: Work) => Promise<Value>): Promise<Value> {
  for (let triesLeft = 4; ; triesLeft--) {
    const effects: (() => void)[] = [];
    try {
      const value = await db
        .transaction()
        .execute((trx) => run({ db: trx, afterCommit: (effect) => effects.push(effect) }));
      for (const effect of effects) effect();
      return value;
    } catch (error) {
      if (triesLeft === 0 || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}

/** SQLite zeroes deleted rows in the database, but they stay in its write-ahead log until that is emptied. */
export async function scrubDeleted(db: Database) {
  if (isSqlite(db)) await checkpoint(db, 'truncate');
}
