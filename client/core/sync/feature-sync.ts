import { chunk } from '@eme/protocol/core/collections';
import type { ServerEvent } from '@eme/protocol/core/contract';
import { Refusal } from '@eme/protocol/core/errors';
import type { LogEntry } from '@eme/protocol/core/logs';
import type { z } from 'zod';
import type { Lifetime } from '../lifetime';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { CatchUp } from './catch-up';
import { EntryHandlers, entryIdOf, prepareAll, type EntryHandler } from './entry-handlers';
import type { LogReader } from './log-reader';

/** One transaction applies this many at most, so that the screen does not freeze. */
const ENTRIES_PER_STEP = 500;

/** `since` is when the feature last caught up. It is 0 on a new device, and after the server was restored. */
export type FeatureFetch = (run: { since: number }) => Promise<void>;

interface FeatureSyncParts {
  store: LocalStore;
  logs: LogReader;
  lifetime: Lifetime;
  isConnected: () => boolean;
}

/**
 * Keeps one feature in step with routes of its own. Its log entries wait in a table until it has fetched what they
 * need, so the log goes on while those routes fail.
 */
export class FeatureSync {
  private readonly catchUp: CatchUp;
  private readonly handlers = new EntryHandlers();
  private readonly waiting: Table<LogEntry>;
  private readonly since: StoredValue<number>;
  /** The sync for which `fetch` has still to succeed. */
  private owed?: { startedAt: number };

  constructor(
    private readonly parts: FeatureSyncParts,
    name: string,
    private readonly fetch: FeatureFetch,
  ) {
    this.waiting = parts.store.table(`waiting-entries.${name}`, 4);
    this.since = parts.store.value(`caught-up.${name}`, 0);
    this.catchUp = new CatchUp(parts.lifetime, parts.isConnected, async () => {
      await this.fetchIfOwed();
      await this.applyWaiting();
    });
  }

  get problem() {
    return this.catchUp.problem;
  }

  /** Like `logs.on`, for entries of the account's own log that only this feature needs. */
  on<Data extends z.ZodType>(event: ServerEvent<Data>, handler: EntryHandler<z.output<Data>>) {
    this.handlers.add(event, handler);
    this.parts.logs.on(event, {
      apply: (tx, entry) => {
        this.waiting.put(tx, entryIdOf(entry), entry);
        tx.afterCommit(() => void this.catchUp.run());
      },
    });
  }

  /** Tries again now, without waiting out the backoff. */
  readonly retry = () => this.catchUp.run();

  /** Call it after changing something on the server. It resolves once this device shows the change. */
  async refresh() {
    const { logs } = this.parts;
    await logs.catchUp([logs.userId]);
    await this.catchUp.run();
    const problem = this.problem.getState();
    if (problem) throw new Refusal(problem.code, problem);
  }

  /** `Sync` calls this as each sync begins, so that entries wait for the fetch that they follow. */
  expectFetch(startedAt: number) {
    this.owed = { startedAt };
  }

  /** `Sync` calls this when the server's history has changed, so that everything is fetched afresh. */
  startOver(tx: Transaction) {
    this.owed = undefined;
    this.since.set(tx, 0);
  }

  private async fetchIfOwed() {
    const { owed } = this;
    if (!owed) return;
    await this.fetch({ since: this.since.get() });
    await this.parts.store.transact((tx) => {
      if (this.owed !== owed) return;
      this.since.set(tx, owed.startedAt);
      this.owed = undefined;
    });
  }

  private async applyWaiting() {
    const inOrder = this.waiting.all().sort((a, b) => a.seq - b.seq);
    for (const entries of chunk(inOrder, ENTRIES_PER_STEP)) {
      const handlings = entries.flatMap((entry) => this.handlers.find(entry) ?? []);
      const apply = await prepareAll(handlings);
      await this.parts.store.transact(async (tx) => {
        await apply(tx);
        for (const { entry } of handlings) this.waiting.remove(tx, entryIdOf(entry));
      });
    }
  }
}
