import { createStore } from 'zustand/vanilla';
import type { Transaction } from './transaction';

export type Rows<Row> = ReadonlyMap<string, Row>;

/**
 * Rows that are all kept in memory. They are stored in a fixed number of records, so that start-up
 * reads few, and a change rewrites a small one. The number is part of the stored format.
 */
export class Table<Row> {
  /** The committed rows. A row keeps its identity until it changes, so screens can select one. */
  readonly rows = createStore<Rows<Row>>(() => new Map());
  readonly recordNames: string[];
  private readonly drafts = new WeakMap<Transaction, Map<string, Row | undefined>>();

  constructor(name: string, records: number) {
    this.recordNames = Array.from({ length: records }, (_, index) => `${name}/${index}`);
  }

  load(records: unknown[]) {
    this.rows.setState(new Map(records.flatMap((record) => (record ?? []) as [string, Row][])), true);
  }

  /** With `tx`, its own writes are seen. */
  get(id: string, tx?: Transaction): Row | undefined {
    const draft = tx && this.drafts.get(tx);
    return draft?.has(id) ? draft.get(id) : this.rows.getState().get(id);
  }

  entries(tx?: Transaction): Rows<Row> {
    const draft = tx && this.drafts.get(tx);
    if (!draft) return this.rows.getState();
    const merged = new Map(this.rows.getState());
    for (const [id, row] of draft) {
      if (row === undefined) merged.delete(id);
      else merged.set(id, row);
    }
    return merged;
  }

  all(tx?: Transaction): Row[] {
    return [...this.entries(tx).values()];
  }

  put(tx: Transaction, id: string, row: Row) {
    this.draftIn(tx).set(id, row);
  }

  /** Does nothing if there is no such row. */
  patch(tx: Transaction, id: string, change: Partial<Row>) {
    const row = this.get(id, tx);
    if (row !== undefined) this.put(tx, id, { ...row, ...change });
  }

  remove(tx: Transaction, id: string) {
    if (this.get(id, tx) !== undefined) this.draftIn(tx).set(id, undefined);
  }

  private draftIn(tx: Transaction) {
    const existing = this.drafts.get(tx);
    if (existing) return existing;
    const draft = new Map<string, Row | undefined>();
    this.drafts.set(tx, draft);
    tx.flushers.push(() => {
      const merged = this.entries(tx);
      const changed = new Map([...draft.keys()].map((id) => [this.recordNameOf(id), [] as [string, Row][]]));
      for (const entry of merged) changed.get(this.recordNameOf(entry[0]))?.push(entry);
      for (const [name, entries] of changed) tx.set(name, entries.length > 0 ? entries : undefined);
      return () => this.rows.setState(merged, true);
    });
    return draft;
  }

  /** Ids end in random characters, so the last few spread the rows evenly. */
  private recordNameOf(id: string): string {
    let hash = 0;
    for (let index = Math.max(0, id.length - 4); index < id.length; index++) hash = hash * 31 + id.charCodeAt(index);
    return this.recordNames[hash % this.recordNames.length] as string;
  }
}
