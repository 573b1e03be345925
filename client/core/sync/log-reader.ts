import { fromBase64, pack, toBase64, unpack } from '@eme/protocol/core/bytes';
import { groupBy } from '@eme/protocol/core/collections';
import type { ServerEvent } from '@eme/protocol/core/contract';
import { LOGS_PER_READ, readLogsEndpoint, type LogEntry } from '@eme/protocol/core/logs';
import type { z } from 'zod';
import { coalesce, createQueue, Signal } from '../concurrency';
import type { Api } from '../net/api';
import type { LocalStore } from '../store/local-store';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { EntryHandlers, entryIdOf, prepareAll, type EntryHandler, type Handling } from './entry-handlers';

interface UnparsedHandler extends EntryHandler<unknown> {
  /** Undoes `apply`, just before an updated app applies the entry itself. */
  withdraw?: (tx: Transaction, entry: LogEntry) => void | Promise<void>;
}

/** Consecutive entries of one log, and the cursor that they bring it to. */
interface LogPage {
  logId: string;
  entries: LogEntry[];
  reached: number;
}

/** Applies each log's entries in order and once, whether they come live or by catching up. */
export class LogReader {
  readonly cursors: Table<number>;
  /** After a commit: the entries that it applied. */
  readonly applied = new Signal<[LogEntry[]]>();
  /** Entries whose type or shape this version does not know, exactly as they came, packed and in base64. */
  readonly unparsed: Table<string>;
  private readonly handlers = new EntryHandlers();
  private readonly unparsedHandlers: UnparsedHandler[] = [];
  private readonly live: LogEntry[] = [];
  private readonly behind = new Set<string>();
  private readonly inTurn = createQueue();

  constructor(
    readonly userId: string,
    private readonly api: Api,
    private readonly store: LocalStore,
  ) {
    this.cursors = store.table('cursors', 16);
    this.unparsed = store.table('unparsed-entries', 8);
  }

  on<Data extends z.ZodType>(event: ServerEvent<Data>, handler: EntryHandler<z.output<Data>>) {
    this.handlers.add(event, handler);
  }

  /** For an entry of an unknown type or shape. It is kept for a later version, and the log goes on. */
  onUnparsed(handler: UnparsedHandler) {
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

  /** Applies the entries that an earlier version kept without understanding them, and that this one knows. */
  readKept() {
    return this.inTurn(async () => {
      const kept = this.unparsed.all().map((packed) => unpack(fromBase64(packed)) as LogEntry);
      const inOrder = kept.sort((a, b) => this.ownLogFirst(a, b) || a.seq - b.seq);
      const handlings = inOrder.flatMap((entry) => this.handlers.find(entry) ?? []);
      if (handlings.length === 0) return;
      const apply = await prepareAll(handlings);
      await this.store.transact(async (tx) => {
        for (const { entry } of handlings) {
          this.unparsed.remove(tx, entryIdOf(entry));
          for (const handler of this.unparsedHandlers) await handler.withdraw?.(tx, entry);
        }
        await apply(tx);
      });
    });
  }

  /** After a restore, says whether the server still has an entry that this device has read. */
  async isOnServer(logId: string, seq: number) {
    const { logs } = await this.api.call(readLogsEndpoint, { cursors: [{ logId, after: seq - 1 }] });
    return logs[0]?.entries[0]?.seq === seq;
  }

  cursorOf(logId: string) {
    return this.cursors.get(logId) ?? 0;
  }

  private readonly applyLive = coalesce(() =>
    this.inTurn(async () => {
      const pages = [...groupBy(this.live.splice(0), (entry) => entry.logId)].map(([logId, arrived]) => {
        let reached = this.cursorOf(logId);
        const entries = arrived.sort((a, b) => a.seq - b.seq).filter(({ seq }) => seq === reached + 1 && ++reached);
        return { logId, entries, reached };
      });
      await this.apply(pages);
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

  private async apply(pages: LogPage[]) {
    const advancing = pages.filter(({ logId, reached }) => reached > this.cursorOf(logId));
    if (advancing.length === 0) return;
    const fresh = advancing
      .sort((a, b) => this.ownLogFirst(a, b))
      .flatMap(({ logId, entries }) =>
        entries.filter((entry) => entry.logId === logId && entry.seq > this.cursorOf(logId)),
      );
    const apply = await prepareAll(fresh.flatMap((entry) => this.handlingsOf(entry)));
    await this.store.transact(async (tx) => {
      await apply(tx);
      for (const { logId, reached } of advancing) this.cursors.put(tx, logId, reached);
    });
    this.applied.emit(fresh);
  }

  private ownLogFirst(a: { logId: string }, b: { logId: string }) {
    return Number(b.logId === this.userId) - Number(a.logId === this.userId);
  }

  private handlingsOf(entry: LogEntry): Handling[] {
    const known = this.handlers.find(entry);
    return known ? [known] : [this.keep, ...this.unparsedHandlers].map((handler) => ({ handler, entry }));
  }

  private readonly keep: EntryHandler<unknown> = {
    apply: (tx, entry) => this.unparsed.put(tx, entryIdOf(entry), toBase64(pack(entry))),
  };
}
