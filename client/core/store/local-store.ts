import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { createQueue } from '../concurrency';
import type { Platform } from '../platform';
import { EncryptedRecords } from './encrypted-records';
import { migrateStore } from './migrations';
import { StoredValue } from './stored-value';
import { Table } from './table';
import { Transaction } from './transaction';

/** Enough for the newest page and index of the chats that are in use. */
const CACHED_RECORDS = 256;

const keyNameOf = (accountKey: string) => `store-key.${accountKey}`;

/** One account's data on this device. Transactions run one at a time, so never wait for the network inside one. */
export class LocalStore {
  private readonly tables: Pick<Table<unknown>, 'recordNames' | 'load'>[] = [];
  private readonly cache = new Map<string, unknown>();
  private readonly inTurn = createQueue();
  private closed = false;

  private constructor(private readonly records: EncryptedRecords) {}

  static async open(platform: Platform, accountKey: string): Promise<LocalStore> {
    const backing = platform.openStore(accountKey);
    let secret = await platform.secrets.get(keyNameOf(accountKey));
    if (!secret) {
      // Records without their key are what an interrupted erase leaves.
      await backing.clear();
      secret = toBase64(platform.random(32));
      await platform.secrets.set(keyNameOf(accountKey), secret);
    }
    const key = await platform.subtle.importKey('raw', fromBase64(secret), { name: 'AES-GCM' }, false, [
      'encrypt',
      'decrypt',
    ]);
    const store = new LocalStore(new EncryptedRecords(platform, backing, key));
    await store.transact(migrateStore);
    return store;
  }

  static async erase(platform: Platform, accountKey: string) {
    await platform.secrets.remove(keyNameOf(accountKey));
    await platform.openStore(accountKey).clear();
  }

  /** Declare tables while the session is put together; `loadTables` then fills them all at once. */
  table<Row>(name: string, records = 1): Table<Row> {
    const table = new Table<Row>(name, records);
    this.tables.push(table);
    return table;
  }

  value<Value>(name: string, initial: Value): StoredValue<Value> {
    return new StoredValue(this.table<Value>(name), initial);
  }

  async loadTables() {
    const records = await this.records.read(this.tables.flatMap((table) => table.recordNames));
    for (const table of this.tables) table.load(records.splice(0, table.recordNames.length));
  }

  transact<Value>(work: (tx: Transaction) => Value | Promise<Value>): Promise<Value> {
    return this.inTurn(async () => {
      if (this.closed) throw new Error('The store is closed');
      const tx = new Transaction((names) => this.read(names));
      const value = await work(tx);
      for (const finish of tx.finishers) await finish();
      const publishers = tx.flushers.map((flush) => flush());
      if (tx.writes.size > 0) await this.records.write(tx.writes);
      for (const [name, written] of tx.writes) this.remember(name, written);
      for (const effect of [...publishers, ...tx.effects]) effect();
      return value;
    });
  }

  /** Lets the transactions that are already waiting finish. */
  close() {
    return this.inTurn(() => Promise.resolve(void (this.closed = true)));
  }

  private async read(names: string[]): Promise<unknown[]> {
    const found = new Map(names.filter((name) => this.cache.has(name)).map((name) => [name, this.cache.get(name)]));
    const missing = names.filter((name) => !found.has(name));
    (await this.records.read(missing)).forEach((value, index) => found.set(missing[index] as string, value));
    for (const [name, value] of found) this.remember(name, value);
    return names.map((name) => found.get(name));
  }

  private remember(name: string, value: unknown) {
    this.cache.delete(name);
    this.cache.set(name, value);
    if (this.cache.size > CACHED_RECORDS) this.cache.delete(this.cache.keys().next().value as string);
  }
}
