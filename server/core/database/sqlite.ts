import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  type TransactionSettings,
} from 'kysely';
import { StartupError } from '../settings';

export const SQLITE_FILE = 'server.sqlite';

/** The operator's commands write too. Taking the lock first makes a transaction wait for them, rather than fail. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** A transaction holds the whole database, so a query's row locks are left out. */
class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

const sqliteDialectOn = (database: Sqlite.Database): Dialect =>
  Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver({ database }),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
  });

export function readOnlySqliteIn(directory: string) {
  const path = join(directory, SQLITE_FILE);
  try {
    const sqlite = new Sqlite(path, { readonly: true });
    if (sqlite.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    return sqliteDialectOn(sqlite);
  } catch (error) {
    throw new StartupError(`${path} cannot be read: ${(error as Error).message}.`);
  }
}

export function sqliteDialectIn(directory: string) {
  try {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    const sqlite = new Sqlite(join(directory, SQLITE_FILE));
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    // 64 MB between checkpoints, so that a busy chat's index page is copied back once rather than each time.
    sqlite.pragma('wal_autocheckpoint = 16000');
    sqlite.pragma('foreign_keys = ON');
    // What is deleted for everyone, or has expired, must not linger in free pages.
    sqlite.pragma('secure_delete = ON');
    return sqliteDialectOn(sqlite);
  } catch (error) {
    throw new StartupError(`DATA_DIR ${directory} cannot be used: ${(error as Error).message}.`);
  }
}
