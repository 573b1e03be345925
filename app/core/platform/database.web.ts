import { Signal } from '@eme/client/core/concurrency';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

type Store<Mode extends IDBTransactionMode> = IDBPObjectStore<unknown, [string], string, Mode>;

/** The browser has erased the site's storage while this page was using it. */
export const storageErased = new Signal();
let isErased = false;

/** An open fails while the browser is still erasing. */
const REOPEN_DELAY_MS = 1000;

const isFull = (error: unknown) => (error as Error | null)?.name === 'QuotaExceededError';

/** One IndexedDB database with one object store. Browsers close connections at will, so it is opened again when need be. */
class Database {
  private opening?: Promise<IDBPDatabase>;
  private hasExisted = false;

  constructor(
    private readonly name: string,
    private readonly storeName: string,
  ) {}

  read<Value>(get: (store: Store<'readonly'>) => Promise<Value>) {
    return this.use(async (db) => {
      const tx = db.transaction(this.storeName);
      return (await Promise.all([get(tx.store), tx.done]))[0];
    });
  }

  /** All of the requests commit, or none. They must be safe to make twice. */
  write(change: (store: Store<'readwrite'>) => Promise<unknown>[], durability?: IDBTransactionDurability) {
    return this.use(async (db) => {
      const tx = db.transaction(this.storeName, 'readwrite', { durability });
      const done = Promise.allSettled([tx.done]);
      let requests;
      try {
        requests = change(tx.store);
      } catch (error) {
        // The requests that were already made would otherwise commit without the rest.
        tx.abort();
        throw isFull(error) ? new Refusal('device_full') : error;
      }
      const outcomes = [...(await Promise.allSettled(requests)), ...(await done)];
      const errors = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason as Error] : []));
      if (errors.some(isFull)) throw new Refusal('device_full');
      if (errors[0]) throw errors[0];
    });
  }

  /** The second try has a new connection, and the third comes after any erasing has ended. */
  private async use<Value>(work: (db: IDBPDatabase) => Promise<Value>, triesLeft = 3): Promise<Value> {
    const opening = this.open();
    try {
      return await work(await opening);
    } catch (error) {
      if (isRefusal(error) || triesLeft === 1) throw error;
      if (this.opening === opening) this.close();
      if (triesLeft === 2) await new Promise((resolve) => setTimeout(resolve, REOPEN_DELAY_MS));
      return this.use(work, triesLeft - 1);
    }
  }

  private open() {
    return (this.opening ??= openDB(this.name, 1, {
      upgrade: (db, _from, _to, tx) => {
        // The open fails with it, and that is where it is handled.
        tx.done.catch(() => undefined);
        db.createObjectStore(this.storeName);
        isErased ||= this.hasExisted;
      },
      blocking: () => this.reopen(),
      terminated: () => this.reopen(),
    }).then((db) => {
      this.hasExisted = true;
      if (!isErased) return db;
      // What is in memory must not be written into the empty database, where it would pass for the whole.
      db.close();
      storageErased.emit();
      throw new Refusal('device_failed');
    }));
  }

  /** Opening it again finds out whether it was erased. If that fails, the next use tries again. */
  private reopen() {
    this.close();
    setTimeout(() => void this.open().catch(() => undefined), REOPEN_DELAY_MS);
  }

  private close() {
    this.opening?.then((db) => db.close()).catch(() => undefined);
    this.opening = undefined;
  }
}

const databases = new Map<string, Database>();

export function databaseNamed(name: string, storeName: string) {
  const database = databases.get(name) ?? new Database(name, storeName);
  databases.set(name, database);
  return database;
}
