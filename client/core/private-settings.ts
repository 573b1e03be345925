import { isRefusal, parseOrRefuse } from '@eme/protocol/core/errors';
import { nextRevision, SETTINGS_SLOT, settingsUpdatedEvent, type StateUpdate } from '@eme/protocol/core/sealed-state';
import { createStore } from 'zustand/vanilla';
import type { ServerClock } from './clock';
import { coalesce, createQueue } from './concurrency';
import type { DeviceLists } from './keys/device-lists';
import type { Identities } from './keys/identities';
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
import type { LocalStore } from './store/local-store';
import type { StoredValue } from './store/stored-value';
import type { Rows, Table } from './store/table';
import type { Transaction } from './store/transaction';
import type { Sync } from './sync/sync';

/**
 * A device is `approved` once it is on the account's list and has the settings. Until then it reads and
 * writes nothing sealed, since it would not know whom the user trusts. It is `unknown` until the server has been asked.
 */
export type SettingsAccess = 'unknown' | 'approved' | 'unapproved';

interface Progress {
  /** The highest revision accepted. */
  revision: number;
  /** What the server says that it holds. When that is not `revision`, this device writes its own copy again. */
  onServer: number;
  /** This device knows something that the server's copy lacks. */
  isUnsent: boolean;
  /** The heads of the device list that the server's copy was sealed under. When they have moved, it is sealed again. */
  heads?: string[];
  /** All of the copy but its records, with any field that a later version has added. */
  fields: Pick<SettingsCopy, 'format' | 'baseline'>;
}

interface SettingsParts {
  userId: string;
  deviceId: string;
  store: LocalStore;
  deviceLists: DeviceLists;
  identities: Identities;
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
  /** Subscribe to its rows to hear when `access` changes. A removed device comes back under a new id. */
  readonly approval: StoredValue<{ access: SettingsAccess; deviceId?: string }>;
  private readonly records: Table<SettingRecord>;
  private readonly progress: StoredValue<Progress>;
  private readonly parsed = new WeakMap<SettingRecord, unknown>();
  private readonly inTurn = createQueue();

  constructor(private readonly parts: SettingsParts) {
    const { store, sync } = parts;
    this.approval = store.value<{ access: SettingsAccess }>('settings-standing', { access: 'unknown' });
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

    sync.beforeLogs(async ({ since, restoredTo }) => {
      if (restoredTo !== null) await parts.identities.putBackRemovals();
      await this.catchUp({ afresh: since === 0, isConnecting: true });
    });
    sync.onEvent(settingsUpdatedEvent, async (update) => {
      await parts.states.prepareToOpen([update]);
      await this.inTurn(() => this.receive(update));
      await this.flush();
    });
  }

  get access() {
    return this.accessIn();
  }

  accessIn(tx?: Transaction): SettingsAccess {
    const { access, deviceId } = this.approval.get(tx);
    return access === 'approved' && deviceId !== this.parts.deviceId ? 'unapproved' : access;
  }

  /** The server's copy is sealed to every device and phrase that is on the list now. */
  get isSealedToAll() {
    const { revision, onServer, heads } = this.progress.get();
    return onServer === revision && heads?.join() === this.parts.deviceLists.own?.heads.join();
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
  async catchUp({ afresh = false, isConnecting = false } = {}) {
    const { deviceLists, store } = this.parts;
    if (deviceLists.isListed) {
      await this.inTurn(() => this.fetch(afresh || this.access !== 'approved'));
      await this.flush().catch((error: unknown) => {
        // A full disk must not keep this device from reading. The changes stay unsent, and go with the next flush.
        if (!isConnecting || !isRefusal(error, 'server_full') || this.access !== 'approved') throw error;
      });
    }
    const isWaiting = !deviceLists.isListed || this.access !== 'approved';
    if (isWaiting && this.approval.get().access !== 'unapproved')
      await store.transact((tx) => this.approval.set(tx, { access: 'unapproved' }));
  }

  /** For a recovered device whose server has no settings at all. */
  create() {
    return this.inTurn(() => this.writeIf(() => this.access !== 'approved'));
  }

  readonly flush = coalesce(() =>
    this.inTurn(async () => {
      try {
        await this.writeIf(() => this.hasSomethingToWrite());
      } catch (error) {
        // The server's copy is not sealed to this device yet. The changes wait until a device that can read it has done that.
        if (!isRefusal(error, 'device_unapproved')) throw error;
      }
    }),
  );

  /** The device that began the account's list also creates its settings. */
  private hasSomethingToWrite() {
    if (this.access !== 'approved') return this.parts.deviceLists.isFounder;
    return this.progress.get().isUnsent || !this.isSealedToAll;
  }

  private writeIf(isNeeded: () => boolean) {
    return retryOnConflict({
      write: async () => (isNeeded() ? this.write() : undefined),
      catchUp: (claimed) => this.fetch(true, claimed),
    });
  }

  private async write() {
    const { userId, states, store } = this.parts;
    const content = this.ownCopy();
    const { onServer: replaces, revision: after } = this.progress.get();
    const { revision, envelope } = await states.write({
      slot: SETTINGS_SLOT,
      replaces,
      after,
      content,
      userIds: [userId],
    });
    await store.transact((tx) => this.accept(tx, revision, content, envelope.header.heads));
  }

  /** `afresh` assumes nothing of what the server holds. `claimed` is its revision, if it turns out not to be for this device. */
  private async fetch(afresh: boolean, claimed?: number) {
    const { userId: ownerId, states, store } = this.parts;
    const { onServer } = this.progress.get();
    const updates: StateUpdate[] = [];
    const held = onServer > 0 && !afresh ? [{ ownerId, slot: SETTINGS_SLOT, revision: onServer }] : [];
    await states.catchUp([SETTINGS_SLOT], held, (page) => Promise.resolve(void updates.push(...page)));
    for (const update of updates) await this.receive(update);
    if (afresh && updates.length === 0) await store.transact((tx) => this.patch(tx, { onServer: claimed ?? 0 }));
  }

  private receive(update: StateUpdate) {
    const { userId, states, store } = this.parts;
    return store.transact(async (tx) => {
      if (update.ownerId !== userId || update.slot !== SETTINGS_SLOT) return;
      // An older copy is merged too, since it may hold what this device never saw.
      const opened = this.parts.deviceLists.isListed ? await states.open(update, sealedSettingsSchema, tx) : null;
      const heads = update.delivery?.header.heads;
      if (opened?.ok) return this.accept(tx, update.revision, copyFrom(opened.content, update.revision), heads);
      // Nothing that this device holds is given up on the server's word.
      this.patch(tx, { onServer: update.delivery ? update.revision : 0 });
    });
  }

  /** Merges in the copy that the server now holds. */
  private async accept(tx: Transaction, onServer: number, offered: SettingsCopy, heads?: string[]) {
    const own = this.ownCopy(tx);
    const merged = mergeCopies(own, offered);
    const { records, ...fields } = merged;
    for (const name of Object.keys(own.records)) if (!records[name]) this.records.remove(tx, name);
    const changed = Object.entries(records).filter(([name, record]) => own.records[name] !== record);
    for (const [name, record] of changed) this.records.put(tx, name, record);
    const revision = Math.max(this.progress.get(tx).revision, onServer);
    this.progress.set(tx, { revision, onServer, heads, fields, isUnsent: !isSameCopy(merged, offered) });
    const changedNames = changed.map(([name]) => name);
    if (this.accessIn(tx) === 'approved') return this.parts.identities.reviewMerged(tx, changedNames);
    this.approval.set(tx, { access: 'approved', deviceId: this.parts.deviceId });
    await this.parts.identities.reviewAll(tx);
  }

  private ownCopy(tx?: Transaction): SettingsCopy {
    return { ...this.progress.get(tx).fields, records: Object.fromEntries(this.records.entries(tx)) };
  }

  private patch(tx: Transaction, change: Partial<Progress>) {
    this.progress.set(tx, { ...this.progress.get(tx), ...change });
  }
}
