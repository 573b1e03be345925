import { MINUTE, SECOND } from '@eme/protocol/core/time';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';

/** Part of the stored format. Deadlines are kept by period, so that neither adding nor sweeping reads many of them. */
const PERIOD_MS = 10 * MINUTE;
/** Timers stand still while a device sleeps, so a long wait is taken in steps. */
const LONGEST_WAIT_MS = 15 * SECOND;

type Deadline = [expiresAt: number, chatId: string, key: string];

const periodOf = (time: number) => `${Math.floor(time / PERIOD_MS)}`;
const recordNameOf = (period: string) => `deadlines/${period}`;

/** Removes disappearing messages when their time is up, with or without a network. */
export class Expiry {
  /** The earliest deadline of each period that has any. */
  private readonly earliest: Table<number>;
  private cancelWait?: () => void;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'store' | 'lifetime'>,
    private readonly chats: Chats,
  ) {
    this.earliest = core.store.table('earliest-deadlines', 8);
    chats.timelines.onWrite(async (tx, chatId, before, after) => {
      if (after?.expiresAt !== undefined && after.expiresAt !== before?.expiresAt)
        await this.note(tx, [after.expiresAt, chatId, after.key]);
    });
    this.earliest.rows.subscribe(() => this.wait());
    core.clock.adjusted.listen(() => this.wait());
    core.lifetime.onStart(() => this.sweep());
  }

  /** Removes all that is due, a period in each write. */
  readonly sweep = coalesce(async () => {
    const { store, clock } = this.core;
    try {
      for (const [period, deadline] of this.earliest.entries())
        if (deadline <= clock.now()) await store.transact((tx) => this.sweepPeriod(tx, period));
    } finally {
      this.wait(SECOND);
    }
  });

  private wait(atLeastMs = 0) {
    const { clock, lifetime } = this.core;
    this.cancelWait?.();
    const next = this.earliest.all().reduce((a, b) => Math.min(a, b), Infinity);
    if (next === Infinity) return;
    const delayMs = Math.max(atLeastMs, Math.min(next - clock.now(), LONGEST_WAIT_MS));
    this.cancelWait = lifetime.after(delayMs, () => lifetime.background(this.sweep()));
  }

  private async note(tx: Transaction, deadline: Deadline) {
    const [expiresAt, chatId, key] = deadline;
    // One that comes too late is never stored.
    if (expiresAt <= this.core.clock.now()) return tx.beforeCommit(() => this.remove(tx, chatId, key));
    const period = periodOf(expiresAt);
    tx.set(recordNameOf(period), [...((await tx.get<Deadline[]>(recordNameOf(period))) ?? []), deadline]);
    if (expiresAt < (this.earliest.get(period, tx) ?? Infinity)) this.earliest.put(tx, period, expiresAt);
  }

  private async sweepPeriod(tx: Transaction, period: string) {
    const now = this.core.clock.now();
    const deadlines = (await tx.get<Deadline[]>(recordNameOf(period))) ?? [];
    for (const [expiresAt, chatId, key] of deadlines) if (expiresAt <= now) await this.remove(tx, chatId, key);
    const left = deadlines.filter(([expiresAt]) => expiresAt > now);
    tx.set(recordNameOf(period), left.length > 0 ? left : undefined);
    if (left.length === 0) return this.earliest.remove(tx, period);
    this.earliest.put(
      tx,
      period,
      left.reduce((least, [expiresAt]) => Math.min(least, expiresAt), Infinity),
    );
  }

  private async remove(tx: Transaction, chatId: string, key: string) {
    const found = await this.chats.timelines.find(tx, chatId, key);
    if (found) await this.chats.replace(tx, chatId, found, null);
  }
}
