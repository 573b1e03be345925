import { isRefusal, parseOrRefuse } from '@eme/protocol/core/errors';
import { nextRevision, SETTINGS_SLOT, settingsUpdatedEvent, type StateUpdate } from '@eme/protocol/core/sealed-state';
import { createStore } from 'zustand/vanilla';
import { approvalKeyOf, Approvals, type ApprovalParts } from './approvals';
import type { ServerClock } from './clock';
import { coalesce, createQueue } from './concurrency';
import type { Lifetime } from './lifetime';
import { retryOnConflict, type SealedState } from './sealed-state';
import type { SettingFamily, SettingKey } from './setting-keys';
import {
  copyFrom,
  isSameCopy,
  mergeCopies,
  sealedSettingsSchema,
  type SettingRecord,
  type SettingsCopy,
  type SettingValue,
} from './settings-copy';
import type { StoredValue } from './store/stored-value';
import type { Rows, Table } from './store/table';
import type { Transaction } from './store/transaction';
import type { Sync } from './sync/sync';

interface Progress {
  /** The highest revision accepted. */
  revision: number;
  /** What the server says that it holds. When that is not `revision`, this device writes its own copy again. */
  onServer: number;
  /** This device knows something that the server's copy lacks. */
  isUnsent: boolean;
  /** All of the copy but its records, with any field that a later version has added. */
  fields: Pick<SettingsCopy, 'format' | 'baseline'>;
}

interface SettingsParts extends ApprovalParts {
  clock: ServerClock;
  sync: Sync;
  states: SealedState;
  lifetime: Lifetime;
}

/**
 * Typed keys and their values, sealed to the user's own devices. Copies merge key by key, so changes
 * from two devices both hold, and an older copy undoes nothing.
 */
export class PrivateSettings {
  /** Subscribe to this to hear of changes, and read a value with `get`. */
  readonly values = createStore<Rows<SettingValue>>(() => new Map());
  readonly approvals: Approvals;
  private readonly records: Table<SettingRecord>;
  private readonly progress: StoredValue<Progress>;
  private readonly parsed = new WeakMap<SettingRecord, unknown>();
  private readonly inTurn = createQueue();

  constructor(private readonly parts: SettingsParts) {
    const { store, sync } = parts;
    this.approvals = new Approvals(parts);
    this.records = store.table('settings-records', 8);
    this.progress = store.value<Progress>('settings-progress', {
      revision: 0,
      onServer: 0,
      isUnsent: false,
      fields: { format: 2, baseline: 0 },
    });
    this.records.rows.subscribe((records) => {
      const present = [...records].flatMap(([name, { value }]) => (value === null ? [] : [[name, value] as const]));
      this.values.setState(new Map(present), true);
    });

    sync.beforeLogs(({ since }) => this.catchUp({ afresh: since === 0 }));
    sync.onEvent(settingsUpdatedEvent, async (update) => {
      await this.inTurn(() => this.receive(update));
      await this.flush();
    });
  }

  get access() {
    return this.approvals.access;
  }

  get standing() {
    return this.approvals.standing;
  }

  isApproved(deviceId: string) {
    return this.get(approvalKeyOf(deviceId)) === true;
  }

  /** The user has seen the same code here and on that device. */
  async trustDevice(deviceId: string) {
    await this.parts.store.transact((tx) => this.approvals.noteCompared(tx, deviceId));
    await this.catchUp({ afresh: true });
  }

  /** The newest revision that this device has read or written. */
  get revision() {
    return this.progress.get().revision;
  }

  /** A value that only a later version understands reads as missing, and is kept. It keeps its identity until it changes. */
  get<Value>({ name, schema }: SettingKey<Value>, tx?: Transaction): Value | undefined {
    const record = this.records.get(name, tx);
    if (!record || record.value === null) return undefined;
    if (!this.parsed.has(record)) this.parsed.set(record, schema.safeParse(record.value).data);
    return this.parsed.get(record) as Value | undefined;
  }

  /** The subjects that have a value in this family. */
  idsOf<Value>(family: SettingFamily<Value>, tx?: Transaction): string[] {
    return [...this.records.entries(tx).keys()]
      .flatMap((name) => (name.startsWith(family.prefix) ? name.slice(family.prefix.length) : []))
      .filter((id) => this.get(family(id), tx) !== undefined);
  }

  /** Takes effect here at once, and reaches the other devices when it can. Null removes the key. */
  edit<Value>(tx: Transaction, key: SettingKey<Value>, change: NoInfer<Value> | null) {
    const { clock, sync, lifetime } = this.parts;
    const value = (change === null ? null : parseOrRefuse(key.schema, change)) as SettingValue;
    const before = this.records.get(key.name, tx);
    // A removal is always recorded: another device may have set the key unknown to this one.
    if (value !== null && JSON.stringify(before?.value) === JSON.stringify(value)) return;
    const counter = nextRevision(before?.counter ?? this.progress.get(tx).fields.baseline, clock.now());
    const isNarrow = (value === null) === (key.narrower === 'removed');
    this.records.put(tx, key.name, isNarrow ? { counter, value, isNarrow } : { counter, value });
    this.patch(tx, { isUnsent: true });
    tx.afterCommit(() => {
      if (sync.phase.getState() !== 'idle') lifetime.background(this.flush());
    });
  }

  /** `edit`, in a transaction of its own. */
  set<Value>(key: SettingKey<Value>, value: NoInfer<Value> | null) {
    return this.parts.store.transact((tx) => this.edit(tx, key, value));
  }

  /** Gets what the other devices wrote, and sends what this one did. */
  async catchUp({ afresh = false } = {}) {
    await this.inTurn(() => this.fetch(afresh));
    await this.flush();
  }

  /** Seals the settings again though nothing in them has changed, since their readers have. */
  async reseal() {
    await this.parts.store.transact((tx) => this.patch(tx, { isUnsent: true }));
    await this.flush();
  }

  /** Makes this the only approved device. The server allows it once no device that can read the old settings is left. */
  startOver() {
    return this.inTurn(() => this.writeIf(() => true));
  }

  readonly flush = coalesce(() =>
    this.inTurn(async () => {
      try {
        await this.writeIf(() => this.hasSomethingToWrite());
      } catch (error) {
        if (!isRefusal(error, 'device_unapproved')) throw error;
        await this.parts.store.transact((tx) => this.approvals.noteUnapproved(tx));
      }
    }),
  );

  /** A device that finds no settings at all is the account's first, and creates them. */
  private hasSomethingToWrite() {
    const { revision, onServer, isUnsent } = this.progress.get();
    return this.access === 'unknown' || (this.access === 'approved' && (isUnsent || onServer !== revision));
  }

  private writeIf(isNeeded: () => boolean) {
    return retryOnConflict({
      write: async () => (isNeeded() ? this.write() : undefined),
      catchUp: (claimed) => this.fetch(true, claimed),
    });
  }

  private async write() {
    const { userId, states, store } = this.parts;
    const content = this.approvals.withThisDevice(this.ownCopy());
    const { onServer: replaces, revision: after } = this.progress.get();
    const { revision } = await states.write({ slot: SETTINGS_SLOT, replaces, after, content, userIds: [userId] });
    await store.transact((tx) => this.accept(tx, revision, content));
  }

  /** `afresh` assumes nothing of what the server holds. `claimed` is its revision, if it turns out not to be for this device. */
  private async fetch(afresh: boolean, claimed?: number) {
    const { userId: ownerId, states, store } = this.parts;
    const { onServer } = this.progress.get();
    const updates: StateUpdate[] = [];
    const held = onServer > 0 && !afresh ? [{ ownerId, slot: SETTINGS_SLOT, revision: onServer }] : [];
    await states.catchUp([SETTINGS_SLOT], held, (page) => Promise.resolve(void updates.push(...page)));
    for (const update of updates) await this.receive(update);
    if (afresh && updates.length === 0) await store.transact((tx) => this.noteUnreadable(tx, claimed ?? 0));
  }

  private receive(update: StateUpdate) {
    const { userId, states, store } = this.parts;
    return store.transact(async (tx) => {
      if (update.ownerId !== userId || update.slot !== SETTINGS_SLOT) return;
      // An older copy may hold what this device never saw, but it gives no device its access back.
      const isWanted = update.revision > this.progress.get(tx).revision || this.access === 'approved';
      const opened = isWanted ? await states.open(update, sealedSettingsSchema, tx) : null;
      if (opened?.ok) {
        const offered = copyFrom(opened.content, update.revision);
        if (await this.approvals.mayWrite(tx, opened.senderDeviceId, this.ownCopy(tx), offered))
          return this.accept(tx, update.revision, offered);
      }
      this.noteUnreadable(tx, update.delivery ? update.revision : 0);
    });
  }

  /** Nothing that this device holds is given up on the server's word. */
  private noteUnreadable(tx: Transaction, onServer: number) {
    if (onServer > 0 && this.access === 'unknown') this.approvals.noteUnapproved(tx);
    this.patch(tx, { onServer });
  }

  /** Merges in the copy that the server now holds. */
  private accept(tx: Transaction, onServer: number, offered: SettingsCopy) {
    const own = this.ownCopy(tx);
    const merged = mergeCopies(own, offered);
    const { records, ...fields } = merged;
    for (const name of Object.keys(own.records)) if (!records[name]) this.records.remove(tx, name);
    for (const [name, record] of Object.entries(records))
      if (own.records[name] !== record) this.records.put(tx, name, record);
    const revision = Math.max(this.progress.get(tx).revision, onServer);
    this.progress.set(tx, { revision, onServer, fields, isUnsent: !isSameCopy(merged, offered) });
    this.approvals.noteApproved(tx);
  }

  private ownCopy(tx?: Transaction): SettingsCopy {
    return { ...this.progress.get(tx).fields, records: Object.fromEntries(this.records.entries(tx)) };
  }

  private patch(tx: Transaction, change: Partial<Progress>) {
    this.progress.set(tx, { ...this.progress.get(tx), ...change });
  }
}
