import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Kysely,
  type SelectModifierNode,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { packagePath } from '../package-path';
import { StartupError } from '../settings';

type AnyDatabase = Pick<Kysely<never>, 'getExecutor'>;

export const SQLITE_FILE = 'server.sqlite';

class LockingDriver extends SqliteDriver {
  private lastInLine = Promise.resolve();
  private leave?: () => void;

  constructor(
    database: SqliteDatabase,
    private readonly writer?: Piscina,
  ) {
    super({ database });
  }

  /** The last connection to close folds the write-ahead log into the database. */
  override async destroy() {
    await this.writer?.close();
    await super.destroy();
  }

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

const sqliteDialectOn = (database: SqliteDatabase, writer?: Piscina): Dialect =>
  Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AdapterWithWholeMigrations(),
    createDriver: () => new LockingDriver(database, writer),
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

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // A statement of many rows keeps a journal of its own, which would otherwise spill into a file.
  'temp_store = MEMORY',
  'foreign_keys = ON',
  // What is deleted for everyone, or has expired, must not linger in free pages.
  'secure_delete = ON',
];

/**
 * The write-ahead log is copied back once it has this many pages, so that a busy chat's index page is copied once rather
 * than each time. The writer's limit is the lower, so that under load the copying falls to its thread.
 */
const CHECKPOINT_PAGES = { writer: 4000, server: 8000 };

/** The writer is a thread that commits messages, so that the server serves its sockets while they reach the disk. */
class AdapterWithWriter extends AdapterWithWholeMigrations {
  constructor(readonly writer: Piscina) {
    super();
  }
}

export function sqliteDialectIn(directory: string): Dialect {
  const path = join(directory, SQLITE_FILE);
  try {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    const sqlite = new Sqlite(path);
    for (const pragma of [...PRAGMAS, `wal_autocheckpoint = ${CHECKPOINT_PAGES.server}`]) sqlite.pragma(pragma);
    const writer = new Piscina({
      filename: pathToFileURL(packagePath('server/core/database/sqlite-writer.mjs')).href,
      workerData: { path, pragmas: [...PRAGMAS, `wal_autocheckpoint = ${CHECKPOINT_PAGES.writer}`] },
      execArgv: [],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: Infinity,
      recordTiming: false,
    });
    const dialect = sqliteDialectOn(withStatementCache(sqlite), writer);
    return Object.assign(dialect, { createAdapter: () => new AdapterWithWriter(writer) });
  } catch (error) {
    throw new StartupError(`DATA_DIR ${directory} cannot be used: ${(error as Error).message}.`);
  }
}

/** It takes the server's own connection meanwhile, which would otherwise block the thread waiting for the writer's lock. */
async function askWriter<Value>(db: AnyDatabase, task: 'commit' | 'checkpoint', input?: unknown) {
  const executor = db.getExecutor();
  const { writer } = executor.adapter as AdapterWithWriter;
  const { value, failure } = await executor.provideConnection(
    () => writer.run({ task, input }) as Promise<{ value: Value; failure?: { message: string; code: string } }>,
  );
  if (failure) throw Object.assign(new Error(failure.message), failure);
  return value;
}

/** Runs these in one transaction on the writer's thread, and gives the rows of each. */
export const commitOnWriter = (db: AnyDatabase, queries: CompiledQuery[]) =>
  askWriter<unknown[][]>(
    db,
    'commit',
    queries.map(({ sql, parameters }) => ({ sql, parameters })),
  );

/** Copies the write-ahead log into the database, on the writer's thread. `truncate` also empties its file. */
export const checkpoint = (db: AnyDatabase, mode: 'passive' | 'truncate') =>
  askWriter<undefined>(db, 'checkpoint', mode);
