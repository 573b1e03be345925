/** Writes that are stored together or not at all. Stored values are never changed in place. */
export class Transaction {
  readonly writes = new Map<string, unknown>();
  /** Last steps that may still write. They run in the order added, and may add more. */
  readonly finishers: (() => void | Promise<void>)[] = [];
  /** Tables turn their changed rows into records here, once nothing else will write. */
  readonly flushers: (() => () => void)[] = [];
  readonly effects: (() => void)[] = [];
  private readonly reads = new Map<string, unknown>();

  constructor(private readonly readCommitted: (names: string[]) => Promise<unknown[]>) {}

  async get<Value>(name: string): Promise<Value | undefined> {
    if (this.writes.has(name)) return this.writes.get(name) as Value | undefined;
    if (!this.reads.has(name)) await this.prefetch([name]);
    return this.reads.get(name) as Value | undefined;
  }

  /** Reads many records in one trip to storage, so that `get` has them at hand. */
  async prefetch(names: string[]) {
    const missing = names.filter((name) => !this.reads.has(name));
    const values = await this.readCommitted(missing);
    missing.forEach((name, index) => this.reads.set(name, values[index]));
  }

  set(name: string, value: unknown) {
    this.writes.set(name, value);
  }

  remove(name: string) {
    this.writes.set(name, undefined);
  }

  beforeCommit(finish: () => void | Promise<void>) {
    this.finishers.push(finish);
  }

  /** Runs once the writes are stored and the tables show them. */
  afterCommit(effect: () => void) {
    this.effects.push(effect);
  }
}
