import { groupBy } from '@eme/protocol/core/collections';
import type { ErrorCode, Problem } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import type { ServerClock } from './clock';
import { Signal } from './concurrency';
import type { Lifetime } from './lifetime';
import { problemFrom } from './result';
import type { LocalStore } from './store/local-store';
import type { Table } from './store/table';
import type { Transaction } from './store/transaction';
import type { Sync } from './sync/sync';

export const MAX_SEND_ATTEMPTS = 5;

/** These say nothing about the item, so they use up no attempts. */
const PASSING_CODES: ErrorCode[] = ['unreachable', 'timeout', 'unauthorized', 'unavailable', 'device_full'];
/** Someone else, or time, will lift these. The item waits, and says why. */
const WAITING_CODES: ErrorCode[] = [
  'rate_limited',
  'no_reader',
  'group_withheld',
  'identity_changed',
  'device_unapproved',
  'archive_not_here',
  'request_limit',
  'server_full',
];
/** Trying again unchanged cannot help. */
const FINAL_CODES: ErrorCode[] = [
  'invalid',
  'too_large',
  'group_full',
  'storage_full',
  'mail_storage_full',
  'file_gone',
];
const WAITING_RETRY_MS = MINUTE;

export const isTemporary = (code: ErrorCode) => PASSING_CODES.includes(code) || WAITING_CODES.includes(code);

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  /** Items of one queue go first in, first out; queues do not wait for each other. */
  queue: string;
  /** Content, not an envelope: it is sealed when it is sent, for whoever is there then. */
  payload: Payload;
  order: number;
  queuedAt: number;
  attempts: number;
  state: 'sending' | 'waiting' | 'failed';
  reason?: ErrorCode;
}

const inOrder = <Item extends OutboxItem>(items: Item[]) => items.sort((a, b) => a.order - b.order);

/** What is still to be sent. It survives restarts, so a sender must be safe to run twice for one item. */
export class Outbox {
  readonly items: Table<OutboxItem>;
  /** An item was taken out unsent. */
  readonly discarded = new Signal<[OutboxItem]>();
  private readonly senders = new Map<string, (item: OutboxItem) => Promise<void>>();
  private readonly untiringKinds = new Set<string>();
  private readonly running = new Set<string>();
  /** Queues between tries, each with the way to cancel its timer. */
  private readonly resting = new Map<string, () => void>();
  private wakeCount = 0;
  private lastOrder?: number;

  constructor(
    private readonly store: LocalStore,
    private readonly sync: Sync,
    private readonly clock: ServerClock,
    private readonly lifetime: Lifetime,
  ) {
    this.items = store.table('outbox', 8);
    this.items.rows.subscribe(() => this.pump());
    sync.phase.subscribe((_phase, previous) => previous === 'idle' && this.wake());
  }

  /**
   * Says how one kind of item is sent, and gives the way to queue one. A kind that no screen offers
   * to retry is `untiring`: it never fails, so its sender must itself give up on what cannot succeed.
   */
  define<Payload>(kind: string, send: (item: OutboxItem<Payload>) => Promise<void>, { untiring = false } = {}) {
    if (untiring) this.untiringKinds.add(kind);
    this.senders.set(kind, send as (item: OutboxItem) => Promise<void>);
    return (tx: Transaction, item: Pick<OutboxItem<Payload>, 'id' | 'queue' | 'payload'>) => {
      this.lastOrder = (this.lastOrder ?? Math.max(0, ...this.items.all().map(({ order }) => order))) + 1;
      const queuedAt = this.clock.now();
      this.items.put(tx, item.id, { ...item, kind, order: this.lastOrder, queuedAt, attempts: 0, state: 'sending' });
    };
  }

  queued<Payload>(queue: string, tx?: Transaction) {
    return inOrder(this.items.all(tx).filter((item) => item.queue === queue)) as OutboxItem<Payload>[];
  }

  retry(tx: Transaction, id: string) {
    this.items.patch(tx, id, { attempts: 0, state: 'sending', reason: undefined });
    tx.afterCommit(() => this.wake());
  }

  remove(tx: Transaction, id: string) {
    const item = this.items.get(id, tx);
    if (!item) return;
    this.items.remove(tx, id);
    tx.afterCommit(() => this.discarded.emit(item));
    if (this.resting.has(item.queue)) tx.afterCommit(() => this.wake());
  }

  /** For a queue where only the latest item matters. */
  clear(tx: Transaction, queue: string) {
    for (const { id } of this.queued(queue, tx)) this.remove(tx, id);
  }

  /** Tries again now, because something has changed that items may have been waiting for. */
  wake() {
    this.wakeCount += 1;
    for (const cancel of this.resting.values()) cancel();
    this.resting.clear();
    this.pump();
  }

  private pump() {
    if (this.sync.phase.getState() === 'idle' || this.lifetime.ended) return;
    // An item of a kind that a later version queued stays where it is, for that version to send.
    const sendable = this.items.all().filter(({ kind }) => this.senders.has(kind));
    for (const [queue, items] of groupBy(sendable, (item) => item.queue)) {
      if (this.running.has(queue) || this.resting.has(queue)) continue;
      const [head] = inOrder(items);
      if (head && head.state !== 'failed') this.lifetime.background(this.send(head));
    }
  }

  private async send(item: OutboxItem) {
    const wakeCount = this.wakeCount;
    let restMs = 0;
    this.running.add(item.queue);
    try {
      await this.senders.get(item.kind)?.(item);
      // A sender may hand its item on, by giving it another kind or queue.
      const now = this.items.get(item.id);
      if (now?.kind === item.kind && now.queue === item.queue)
        await this.store.transact((tx) => this.items.remove(tx, item.id));
    } catch (error) {
      this.lifetime.report(error);
      const setback = this.setbackFor(item, problemFrom(error));
      // What it would wait for may have happened while it was being tried.
      restMs = wakeCount === this.wakeCount ? setback.restMs : Math.min(setback.restMs, this.lifetime.backoff(0));
      if (setback.change) await this.store.transact((tx) => this.items.patch(tx, item.id, setback.change ?? {}));
    } finally {
      this.running.delete(item.queue);
      if (restMs > 0) this.rest(item.queue, restMs);
      this.pump();
    }
  }

  private setbackFor(
    item: OutboxItem,
    { code, retryAfterMs }: Problem,
  ): { restMs: number; change?: Partial<OutboxItem> } {
    if (PASSING_CODES.includes(code)) return { restMs: this.lifetime.backoff(1) };
    if (WAITING_CODES.includes(code)) {
      return { restMs: retryAfterMs ?? WAITING_RETRY_MS, change: { state: 'waiting', reason: code } };
    }
    const attempts = FINAL_CODES.includes(code) ? MAX_SEND_ATTEMPTS : item.attempts + 1;
    const state = attempts < MAX_SEND_ATTEMPTS || this.untiringKinds.has(item.kind) ? 'sending' : 'failed';
    return { restMs: this.lifetime.backoff(item.attempts), change: { attempts, state, reason: code } };
  }

  private rest(queue: string, restMs: number) {
    const resume = () => {
      this.resting.delete(queue);
      this.pump();
    };
    this.resting.set(queue, this.lifetime.after(restMs, resume));
  }
}
