import { classOfSlot, CLOCK_SLACK_MS, type StateUpdate, type StateVersion } from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';

export interface StateValue<Content> {
  id: string;
  ownerId: string;
  senderDeviceId: string;
  content: Content;
  expiresAt?: number;
}

/** A row with no note stays for its revision, so that a late, older update cannot bring anything back. */
export interface StateRow<Content> extends StateVersion {
  note?: StateValue<Content>;
  /** The server no longer has it for this device. Otherwise it is there, and could not be opened. */
  gone?: true;
  keepUntil?: number;
}

const keyOf = (ownerId: string, slot: string) => `${slot}/${ownerId}`;

/** The current values of one class of sealed state, everyone's that this device has been given. */
export class StateTable<Content> {
  readonly table: Table<StateRow<Content>>;
  /** After a commit, with the note that was there and the one that is now. */
  readonly changed = new Signal<
    [slot: string, before: StateValue<Content> | undefined, after: StateValue<Content> | undefined]
  >();

  constructor(
    private readonly core: Core,
    readonly className: string,
    private readonly schema: z.ZodType<Content>,
    private readonly lifetimeMs?: number,
  ) {
    this.table = core.store.table(`shelf-${className}`, 8);
  }

  rowOf(ownerId: string, slot = this.className, tx?: Transaction) {
    return this.table.get(keyOf(ownerId, slot), tx);
  }

  /** Never past its deadline, even if the sweep has not run. */
  currentOf(ownerId: string, slot = this.className): StateValue<Content> | undefined {
    const note = this.rowOf(ownerId, slot)?.note;
    return note && (note.expiresAt ?? Infinity) > this.core.clock.now() ? note : undefined;
  }

  versions(): StateVersion[] {
    return this.table.all().flatMap(({ ownerId, slot, revision, gone }) => (gone ? [] : { ownerId, slot, revision }));
  }

  /** What a write to one's own slot must say of the value before it. */
  basisOf(slot = this.className) {
    const row = this.rowOf(this.core.userId, slot);
    const isLive = row && !row.gone && (row.keepUntil ?? Infinity) > this.core.clock.now();
    return { replaces: isLive ? row.revision : 0, after: row?.revision };
  }

  async receive(tx: Transaction, update: StateUpdate) {
    const { delivery, ...version } = update;
    if (classOfSlot(version.slot) !== this.className || !this.isNews(tx, version, delivery !== null)) return;
    if (!delivery) return this.markGone(tx, version);
    const { id, expiresAt } = delivery.header;
    const now = this.core.clock.now();
    const latest = this.lifetimeMs && now + this.lifetimeMs + CLOCK_SLACK_MS;
    const opened = await this.core.states.open(update, this.schema, tx);
    if (opened?.ok === false && opened.reason === 'forged') return;
    // The server should have refused a deadline that is too far off, but is not relied on to.
    const isInTime = latest
      ? expiresAt !== undefined && expiresAt > now && expiresAt <= latest
      : expiresAt === undefined;
    const note =
      opened?.ok && isInTime
        ? { id, ownerId: version.ownerId, expiresAt, content: opened.content, senderDeviceId: opened.senderDeviceId }
        : undefined;
    this.put(tx, { ...version, note, keepUntil: latest && Math.min(expiresAt ?? 0, latest) });
  }

  /** For what this device has just written. */
  record(
    tx: Transaction,
    slot: string,
    revision: number,
    note: Pick<StateValue<Content>, 'id' | 'content' | 'expiresAt'>,
  ) {
    const { userId: ownerId, deviceId: senderDeviceId } = this.core;
    const version = { ownerId, slot, revision };
    if (this.isNews(tx, version, true))
      this.put(tx, { ...version, note: { ...note, ownerId, senderDeviceId }, keepUntil: note.expiresAt });
  }

  markGone(tx: Transaction, version: StateVersion) {
    if (!this.isNews(tx, version, false)) return;
    // By then any older value has passed its own deadline.
    const keepUntil =
      this.lifetimeMs &&
      (this.rowOf(version.ownerId, version.slot, tx)?.keepUntil ?? this.core.clock.now() + this.lifetimeMs);
    this.put(tx, { ...version, gone: true, keepUntil });
  }

  nextDeadline() {
    return this.table.all().reduce((soonest, { keepUntil = Infinity }) => Math.min(soonest, keepUntil), Infinity);
  }

  sweep(tx: Transaction) {
    const now = this.core.clock.now();
    for (const [key, { slot, note, keepUntil = Infinity }] of this.table.entries(tx)) {
      if (keepUntil > now) continue;
      this.table.remove(tx, key);
      if (note) tx.afterCommit(() => this.changed.emit(slot, note, undefined));
    }
  }

  /** A value outranks the word that its predecessor is gone, which can carry the same revision. */
  private isNews(tx: Transaction, { ownerId, slot, revision }: StateVersion, hasValue: boolean) {
    const held = this.rowOf(ownerId, slot, tx);
    return !held || revision > held.revision || (revision === held.revision && hasValue && held.gone === true);
  }

  private put(tx: Transaction, row: StateRow<Content>) {
    const before = this.rowOf(row.ownerId, row.slot, tx)?.note;
    this.table.put(tx, keyOf(row.ownerId, row.slot), row);
    if (before || row.note) tx.afterCommit(() => this.changed.emit(row.slot, before, row.note));
  }
}
