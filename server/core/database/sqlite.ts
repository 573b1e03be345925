import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { StartupError } from '../settings';

export const SQLITE_FILE = 'server.sqlite';

class LockingDriver extends SqliteDriver {
  private lastInLine = Promise.resolve();
  private leave?: () => void;

  /** Kysely's own lock wakes every waiter at each release, which is quadratic in a crowd. This wakes the next. */
  override async acquireConnection() {
    const ahead = this.lastInLine;
    let leave: (() => void) | undefined;
    this.lastInLine = new Promise((resolve) => (leave = resolve));
    await ahead;
    this.leave = leave;
    return super.acquireConnection();
  }

  override async releaseConnection() {
    await super.releaseConnection();
    this.leave?.();
  }

  /** The operator's commands write too. Taking the lock first makes a transaction wait for them, rather than fail. */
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

/** SQLite can undo a change to its tables, though Kysely does not count on it. So an upgrade that is cut off leaves no half. */
class AdapterWithWholeMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely prepares a statement each time that it runs one. The size is in characters of SQL. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 400_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  // A pragma does its work as it is prepared.
  const prepare = (sql: string) => (sql.startsWith('pragma') ? sqlite.prepare(sql) : statements.memo(sql));
  return {
    prepare,
    close: () => sqlite.close(),
    // SQLite rolls back by itself on a full disk. Unless Kysely sees that, its own failed rollback hides the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

const sqliteDialectOn = (database: SqliteDatabase): Dialect =>
  Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AdapterWithWholeMigrations(),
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
    // A statement of many rows keeps a journal of its own, which would otherwise spill into a file.
    sqlite.pragma('temp_store = MEMORY');
    sqlite.pragma('foreign_keys = ON');
    // What is deleted for everyone, or has expired, must not linger in free pages.
    sqlite.pragma('secure_delete = ON');
    return sqliteDialectOn(withStatementCache(sqlite));
  } catch (error) {
    throw new StartupError(`DATA_DIR ${directory} cannot be used: ${(error as Error).message}.`);
  }
}
