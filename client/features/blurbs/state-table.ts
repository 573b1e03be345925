import { groupBy } from '@eme/protocol/core/collections';
import { classOfSlot, CLOCK_SLACK_MS, type StateUpdate, type StateVersion } from '@eme/protocol/core/sealed-state';
import type { StateCopy } from '@eme/protocol/features/blurbs/content';
import type { z } from 'zod';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Rows, Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';

export interface StateValue<Content> {
  id: string;
  ownerId: string;
  slot: string;
  senderDeviceId: string;
  content: Content;
  expiresAt?: number;
}

/** A row with no value stays for its revision, so that a late, older update cannot bring anything back. */
export interface StateRow<Content> extends StateVersion {
  value?: StateValue<Content>;
  /** The server no longer has it for this device. Otherwise it is there, and could not be opened. */
  gone?: true;
  /** It was not taken because the device that sealed it had been removed by the time that it arrived. */
  isFromRemovedDevice?: true;
  /** When every value that the slot has had is past its deadline. */
  keepUntil?: number;
}

export interface StateClass<Content> {
  name: string;
  schema: z.ZodType<Content>;
  /** Part of the stored format. */
  records: number;
  maxLifetimeMs: number;
  isDeadlineOptional?: boolean;
  /** Runs inside the transaction that changes a slot's value. */
  onChange?: (tx: Transaction, before?: StateValue<Content>, after?: StateValue<Content>) => Promise<void>;
}

export type StateTableNeeds = Pick<Core, 'clock' | 'deviceId' | 'states' | 'store' | 'userId'>;

const keyOf = (ownerId: string, slot: string) => `${slot}/${ownerId}`;

/** The current values of one class of sealed state, everyone's that this device has been given. */
export class StateTable<Content> {
  readonly table: Table<StateRow<Content>>;
  /** After a commit, with the value that was there and the one that is now. A copy from another device is no news. */
  readonly changed = new Signal<[before: StateValue<Content> | undefined, after: StateValue<Content> | undefined]>();
  private readonly byOwner = new WeakMap<Rows<StateRow<Content>>, Map<string, StateRow<Content>[]>>();

  constructor(
    private readonly core: StateTableNeeds,
    private readonly stateClass: StateClass<Content>,
  ) {
    this.table = core.store.table(`shelf-${stateClass.name}`, stateClass.records);
  }

  get className() {
    return this.stateClass.name;
  }

  rowOf(ownerId: string, slot: string, tx?: Transaction) {
    return this.table.get(keyOf(ownerId, slot), tx);
  }

  rowsOf(ownerId: string) {
    const rows = this.table.entries();
    const byOwner = this.byOwner.get(rows) ?? groupBy(rows.values(), (row) => row.ownerId);
    this.byOwner.set(rows, byOwner);
    return byOwner.get(ownerId) ?? [];
  }

  currentOf(ownerId: string, slot: string) {
    return this.liveIn(this.rowOf(ownerId, slot));
  }

  allOf(ownerId: string) {
    return this.rowsOf(ownerId).flatMap((row) => this.liveIn(row) ?? []);
  }

  /** Never past its deadline, even if the sweep has not run. */
  liveIn(row?: StateRow<Content>) {
    return row?.value && (row.value.expiresAt ?? Infinity) > this.core.clock.now() ? row.value : undefined;
  }

  versions(): StateVersion[] {
    return this.table.all().flatMap(({ ownerId, slot, revision, gone }) => (gone ? [] : { ownerId, slot, revision }));
  }

  /** What a write to one's own slot must say of the value before it. */
  basisOf(slot: string) {
    const row = this.rowOf(this.core.userId, slot);
    const isLive = row && !row.gone && (row.value?.expiresAt ?? row.keepUntil ?? Infinity) > this.core.clock.now();
    return { replaces: isLive ? row.revision : 0, after: row?.revision };
  }

  async receive(tx: Transaction, update: StateUpdate) {
    const { delivery, ...version } = update;
    if (classOfSlot(version.slot) !== this.className || !this.isNews(tx, version, delivery !== null)) return;
    if (!delivery) return this.markGone(tx, version);
    const { id, expiresAt } = delivery.header;
    const opened = await this.core.states.open(update, this.stateClass.schema, tx);
    if (opened?.ok === false && opened.reason === 'forged') return;
    const { ownerId, slot } = version;
    const value =
      opened?.ok && this.isInTime(expiresAt)
        ? { id, ownerId, slot, expiresAt, content: opened.content, senderDeviceId: opened.senderDeviceId }
        : undefined;
    const isFromRemovedDevice = (opened?.ok === false && opened.reason === 'removed_device') || undefined;
    await this.put(tx, { ...version, value, isFromRemovedDevice }, expiresAt);
  }

  /** Takes a copy only of the very version that the server has, so a copy brings back nothing that has ended. */
  async fill(tx: Transaction, { revision, content, ...copy }: StateCopy) {
    const row = this.rowOf(copy.ownerId, copy.slot, tx);
    if (row?.revision !== revision || row.value || row.gone || !this.isInTime(copy.expiresAt)) return;
    const parsed = this.stateClass.schema.safeParse(content);
    if (!parsed.success) return;
    const value = { ...copy, content: parsed.data };
    this.table.put(tx, keyOf(row.ownerId, row.slot), { ...row, value });
    await this.stateClass.onChange?.(tx, undefined, value);
  }

  /** For what this device has just written. */
  async record(tx: Transaction, revision: number, written: Omit<StateValue<Content>, 'ownerId' | 'senderDeviceId'>) {
    const { userId: ownerId, deviceId: senderDeviceId } = this.core;
    const version = { ownerId, slot: written.slot, revision };
    if (this.isNews(tx, version, true))
      await this.put(tx, { ...version, value: { ...written, ownerId, senderDeviceId } }, written.expiresAt);
  }

  async markGone(tx: Transaction, version: StateVersion) {
    if (!this.isNews(tx, version, false)) return;
    const isKnown = this.rowOf(version.ownerId, version.slot, tx) !== undefined;
    await this.put(tx, { ...version, gone: true }, isKnown ? 0 : Infinity);
  }

  nextDeadline() {
    return this.table
      .all()
      .reduce((soonest, row) => Math.min(soonest, row.value?.expiresAt ?? row.keepUntil ?? Infinity), Infinity);
  }

  async sweep(tx: Transaction) {
    const now = this.core.clock.now();
    for (const [key, { value, ...row }] of this.table.entries(tx)) {
      if ((value?.expiresAt ?? Infinity) <= now) await this.put(tx, { ...row, gone: true }, 0);
      if ((row.keepUntil ?? Infinity) <= now) this.table.remove(tx, key);
    }
  }

  private get latestDeadline() {
    return this.core.clock.now() + this.stateClass.maxLifetimeMs + CLOCK_SLACK_MS;
  }

  /** The server should have refused a deadline that is too far off, but is not relied on to. */
  private isInTime(expiresAt?: number) {
    if (expiresAt === undefined) return this.stateClass.isDeadlineOptional === true;
    return expiresAt > this.core.clock.now() && expiresAt <= this.latestDeadline;
  }

  /** A value outranks the word that its predecessor is gone, which can carry the same revision. */
  private isNews(tx: Transaction, { ownerId, slot, revision }: StateVersion, hasValue: boolean) {
    const held = this.rowOf(ownerId, slot, tx);
    return !held || revision > held.revision || (revision === held.revision && hasValue && held.gone === true);
  }

  private async put(tx: Transaction, row: StateRow<Content>, deadline = 0) {
    const held = this.rowOf(row.ownerId, row.slot, tx);
    const keepUntil = this.stateClass.isDeadlineOptional
      ? undefined
      : Math.max(held?.keepUntil ?? 0, Math.min(deadline, this.latestDeadline));
    this.table.put(tx, keyOf(row.ownerId, row.slot), { ...row, keepUntil });
    if (!held?.value && !row.value) return;
    await this.stateClass.onChange?.(tx, held?.value, row.value);
    tx.afterCommit(() => this.changed.emit(held?.value, row.value));
  }
}
