import { groupBy } from '@eme/protocol/core/collections';
import type { ServerEvent } from '@eme/protocol/core/contract';
import { LOGS_PER_READ, readLogsEndpoint, type LogEntry } from '@eme/protocol/core/logs';
import type { z } from 'zod';
import { coalesce, createQueue, Signal } from '../concurrency';
import type { Api } from '../net/api';
import type { LocalStore } from '../store/local-store';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';

export interface EntryHandler<Data> {
  /** Fetches what `apply` will need. It may use the network, which `apply` must not. */
  prepare?: (entries: LogEntry<Data>[]) => Promise<void>;
  /** Commits together with the cursor, so it takes effect exactly once. */
  apply: (tx: Transaction, entry: LogEntry<Data>) => void | Promise<void>;
}

interface Stretch {
  logId: string;
  entries: LogEntry[];
  reached: number;
}

/** Applies each log's entries in order and once, whether they come live or by catching up. */
export class LogReader {
  readonly cursors: Table<number>;
  /** After a commit: the entries that it applied. */
  readonly applied = new Signal<[LogEntry[]]>();
  private readonly handlers = new Map<string, { schema: z.ZodType; handler: EntryHandler<never> }>();
  private readonly unparsedHandlers: EntryHandler<unknown>[] = [];
  private readonly live: LogEntry[] = [];
  private readonly behind = new Set<string>();
  private readonly inTurn = createQueue();

  constructor(
    readonly userId: string,
    private readonly api: Api,
    private readonly store: LocalStore,
  ) {
    this.cursors = store.table('cursors', 16);
  }

  on<Data extends z.ZodType>(event: ServerEvent<Data>, handler: EntryHandler<z.output<Data>>) {
    this.handlers.set(event.type, { schema: event.data, handler });
  }

  /** For an entry of an unknown type or shape. It is kept aside, and the log goes on. */
  onUnparsed(handler: EntryHandler<unknown>) {
    this.unparsedHandlers.push(handler);
  }

  /** Resolves once the entry is applied, along with any that were missing before it. */
  async take(entries: LogEntry[]) {
    this.live.push(...entries);
    await this.applyLive();
    const missed = entries.filter(({ logId, seq }) => this.cursorOf(logId) < seq);
    if (missed.length > 0) await this.catchUp(missed.map(({ logId }) => logId));
  }

  /** Resolves once these logs are read as far as they went when it was called. */
  catchUp(logIds: string[]): Promise<void> {
    for (const logId of logIds) this.behind.add(logId);
    return this.readBehind();
  }

  cursorOf(logId: string) {
    return this.cursors.get(logId) ?? 0;
  }

  private readonly applyLive = coalesce(() =>
    this.inTurn(async () => {
      const stretches = [...groupBy(this.live.splice(0), (entry) => entry.logId)].map(([logId, arrived]) => {
        let reached = this.cursorOf(logId);
        const entries = arrived.sort((a, b) => a.seq - b.seq).filter(({ seq }) => seq === reached + 1 && ++reached);
        return { logId, entries, reached };
      });
      await this.apply(stretches);
    }),
  );

  /** A page at a time, so that live entries of other logs get their turns in between. */
  private readonly readBehind = coalesce(async () => {
    while (this.behind.size > 0) {
      // The account's own log first: it says how to treat what is in the others.
      const logIds = this.behind.has(this.userId) ? [this.userId] : [...this.behind].slice(0, LOGS_PER_READ);
      for (const logId of logIds) this.behind.delete(logId);
      try {
        const cursors = logIds.map((logId) => ({ logId, after: this.cursorOf(logId) }));
        const { logs } = await this.api.call(readLogsEndpoint, { cursors });
        await this.inTurn(() => this.apply(logs));
        for (const { logId, more } of logs) if (more) this.behind.add(logId);
      } catch (error) {
        for (const logId of logIds) this.behind.add(logId);
        throw error;
      }
    }
  });

  private async apply(stretches: Stretch[]) {
    const advancing = stretches.filter(({ logId, reached }) => reached > this.cursorOf(logId));
    if (advancing.length === 0) return;
    const fresh = advancing
      .sort((a, b) => Number(b.logId === this.userId) - Number(a.logId === this.userId))
      .flatMap(({ logId, entries }) =>
        entries.filter((entry) => entry.logId === logId && entry.seq > this.cursorOf(logId)),
      );
    const steps = fresh.flatMap((entry) => this.stepsFor(entry));
    for (const [handler, own] of groupBy(steps, (step) => step.handler)) {
      await handler.prepare?.(own.map(({ entry }) => entry));
    }
    await this.store.transact(async (tx) => {
      for (const { handler, entry } of steps) await handler.apply(tx, entry);
      for (const { logId, reached } of advancing) this.cursors.put(tx, logId, reached);
    });
    this.applied.emit(fresh);
  }

  private stepsFor(entry: LogEntry): { handler: EntryHandler<unknown>; entry: LogEntry }[] {
    const known = this.handlers.get(entry.type);
    const parsed = known?.schema.safeParse(entry.data);
    if (known && parsed?.success) {
      return [{ handler: known.handler as EntryHandler<unknown>, entry: { ...entry, data: parsed.data } }];
    }
    return [keepAside, ...this.unparsedHandlers].map((handler) => ({ handler, entry }));
  }
}

const keepAside: EntryHandler<unknown> = {
  apply: (tx, entry) => tx.set(`aside/${entry.logId}/${entry.seq}`, entry),
};
