import { isRefusal } from '@eme/protocol/core/errors';
import { SETTINGS_SLOT, settingsUpdatedEvent, type StateUpdate } from '@eme/protocol/core/sealed-state';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { approvalKeyOf, devicesMarked, isVouchedFor } from './approvals';
import { coalesce, createQueue } from './concurrency';
import type { OwnKeys } from './keys/own-keys';
import type { Sealer } from './keys/sealer';
import type { Lifetime } from './lifetime';
import type { Platform } from './platform';
import { revisionIn, type SealedState } from './sealed-state';
import type { LocalStore } from './store/local-store';
import type { StoredValue } from './store/stored-value';
import type { Rows, Table } from './store/table';
import type { Transaction } from './store/transaction';
import type { Sync } from './sync/sync';

const settingsSchema = z.record(z.string(), z.json());
type Settings = z.infer<typeof settingsSchema>;
export type SettingValue = Settings[string];

/** `unknown` until the server has been asked. An `unapproved` device has no settings, which is not the same as empty ones. */
export type SettingsAccess = 'unknown' | 'approved' | 'unapproved';

interface Standing {
  access: SettingsAccess;
  /** The identity that the access belongs to. A removed device comes back under a new one. */
  deviceId?: string;
  /** The highest revision accepted. */
  revision: number;
  /** What the server says that it holds. When that is not `revision`, an approved device writes its own again. */
  onServer: number;
  /** Devices whose code the user has compared on this one, so that it may take settings from them. */
  comparedIds: string[];
}

const MAX_CONFLICTS = 8;

interface SettingsParts {
  userId: string;
  keys: OwnKeys;
  platform: Platform;
  store: LocalStore;
  sync: Sync;
  sealer: Sealer;
  states: SealedState;
  lifetime: Lifetime;
}

/**
 * Flat keys and values, sealed to the user's approved devices. An edit names only its own keys and
 * is applied again after a conflict, so edits from two devices both hold.
 */
export class PrivateSettings {
  /** What the server has, with this device's unsent edits on top. */
  readonly values = createStore<Rows<SettingValue>>(() => new Map());
  readonly standing: StoredValue<Standing>;
  private readonly confirmed: Table<SettingValue>;
  /** A null value removes its key. */
  private readonly edits: Table<{ value: SettingValue }>;
  private readonly inTurn = createQueue();

  constructor(private readonly parts: SettingsParts) {
    const { store, sync, sealer } = parts;
    this.standing = store.value<Standing>('settings-standing', {
      access: 'unknown',
      revision: 0,
      onServer: 0,
      comparedIds: [],
    });
    this.confirmed = store.table('settings', 8);
    this.edits = store.table('settings-edits');
    for (const table of [this.confirmed, this.edits])
      table.rows.subscribe(() => this.values.setState(this.merged(), true));

    sealer.addGate(
      ({ deviceId }, { header, content }) =>
        header.class === SETTINGS_SLOT && !(content as Settings)[approvalKeyOf(deviceId)],
    );
    sync.beforeLogs(({ since }) => this.catchUp({ afresh: since === 0 }));
    sync.onEvent(settingsUpdatedEvent, async (update) => {
      await this.inTurn(() => this.receive(update));
      await this.flush();
    });
  }

  get access(): SettingsAccess {
    const { access, deviceId } = this.standing.get();
    return access === 'approved' && deviceId !== this.parts.keys.deviceId ? 'unapproved' : access;
  }

  get(key: string): SettingValue | undefined {
    return this.values.getState().get(key);
  }

  /** The rest of each key that starts with `prefix`. */
  keysUnder(prefix: string): string[] {
    return [...this.values.getState().keys()].flatMap((key) =>
      key.startsWith(prefix) ? key.slice(prefix.length) : [],
    );
  }

  isApproved(deviceId: string) {
    return this.get(approvalKeyOf(deviceId)) === true;
  }

  /** Takes effect here at once, and reaches the other devices when it can. Null removes a key. */
  edit(tx: Transaction, changes: Settings) {
    for (const [key, value] of Object.entries(changes)) {
      const current = this.edits.get(key, tx) ?? { value: this.confirmed.get(key, tx) };
      // A removal is always sent: another device may have set the key unknown to this one.
      if (value === null || current.value !== value) this.edits.put(tx, key, { value });
    }
    tx.afterCommit(() => {
      if (this.parts.sync.phase.getState() !== 'idle') this.parts.lifetime.background(this.flush());
    });
  }

  /** `edit`, in a transaction of its own. */
  change(changes: Settings) {
    return this.parts.store.transact((tx) => this.edit(tx, changes));
  }

  /** Gets what the other devices wrote, and sends what this one did. */
  async catchUp({ afresh = false } = {}) {
    await this.inTurn(() => this.fetch(afresh));
    await this.flush();
  }

  /** The user has seen the same code here and on that device. */
  async trustDevice(deviceId: string) {
    await this.parts.store.transact((tx) =>
      this.patch(tx, { comparedIds: [...this.standing.get(tx).comparedIds, deviceId] }),
    );
    await this.catchUp({ afresh: true });
  }

  /** Makes this the only approved device. The server allows it once no device that can read the old settings is left. */
  startOver() {
    return this.inTurn(() =>
      this.write().catch(async (error: unknown) => {
        if (!isRefusal(error, 'revision_conflict')) throw error;
        await this.fetch(true, revisionIn(error));
        await this.write();
      }),
    );
  }

  readonly flush = coalesce(() =>
    this.inTurn(async () => {
      for (let conflicts = 0; this.hasSomethingToWrite(); conflicts++) {
        try {
          return await this.write();
        } catch (error) {
          if (isRefusal(error, 'device_unapproved'))
            return this.parts.store.transact((tx) => this.patch(tx, { access: 'unapproved' }));
          if (!isRefusal(error, 'revision_conflict') || conflicts === MAX_CONFLICTS) throw error;
          await this.fetch(true, revisionIn(error));
        }
      }
    }),
  );

  /** A device that finds no settings at all is the account's first, and creates them. */
  private hasSomethingToWrite() {
    const { revision, onServer } = this.standing.get();
    return (
      this.access === 'unknown' ||
      (this.access === 'approved' && (this.edits.entries().size > 0 || onServer !== revision))
    );
  }

  private merged(): Map<string, SettingValue> {
    const merged = new Map(this.confirmed.entries());
    for (const [key, { value }] of this.edits.entries()) {
      if (value === null) merged.delete(key);
      else merged.set(key, value);
    }
    return merged;
  }

  private async write() {
    const { userId, keys, states, store } = this.parts;
    const sent = this.edits.entries();
    const content = { ...Object.fromEntries(this.merged()), [approvalKeyOf(keys.deviceId)]: true };
    const { onServer: replaces, revision: after } = this.standing.get();
    const { revision } = await states.write({ slot: SETTINGS_SLOT, replaces, after, content, userIds: [userId] });
    await store.transact((tx) => {
      this.confirm(tx, revision, content);
      for (const [key, edit] of sent) if (this.edits.get(key, tx) === edit) this.edits.remove(tx, key);
    });
  }

  /** `afresh` assumes nothing of what the server holds. `claimed` is its revision, if it turns out not to be for this device. */
  private async fetch(afresh: boolean, claimed?: number) {
    const { userId: ownerId, states, store } = this.parts;
    const { onServer } = this.standing.get();
    const updates: StateUpdate[] = [];
    const held = onServer > 0 && !afresh ? [{ ownerId, slot: SETTINGS_SLOT, revision: onServer }] : [];
    await states.catchUp([SETTINGS_SLOT], held, (page) => Promise.resolve(void updates.push(...page)));
    for (const update of updates) await this.receive(update);
    if (afresh && updates.length === 0) await store.transact((tx) => this.noteUnreadable(tx, claimed ?? 0));
  }

  private receive(update: StateUpdate) {
    const { userId, keys, platform, states, store } = this.parts;
    return store.transact(async (tx) => {
      if (update.ownerId !== userId || update.slot !== SETTINGS_SLOT) return;
      const { revision, comparedIds } = this.standing.get(tx);
      const opened = update.revision > revision ? await states.open(update, settingsSchema, tx) : null;
      const known = this.confirmed.entries(tx);
      const trustedIds = [keys.deviceId, ...comparedIds, ...devicesMarked(true, known)];
      const lineage = { subtle: platform.subtle, userId, trustedIds, removedIds: devicesMarked(false, known) };
      if (opened?.ok && (await isVouchedFor(opened.senderDeviceId, { ...lineage, offered: opened.content }))) {
        this.confirm(tx, update.revision, opened.content);
      } else this.noteUnreadable(tx, update.delivery ? update.revision : 0);
    });
  }

  /** Nothing that this device holds is given up on the server's word. */
  private noteUnreadable(tx: Transaction, onServer: number) {
    const isLatecomer = onServer > 0 && this.standing.get(tx).access === 'unknown';
    this.patch(tx, isLatecomer ? { onServer, access: 'unapproved' } : { onServer });
  }

  private confirm(tx: Transaction, revision: number, content: Settings) {
    for (const key of this.confirmed.entries(tx).keys())
      if (!Object.hasOwn(content, key)) this.confirmed.remove(tx, key);
    for (const [key, value] of Object.entries(content)) {
      if (JSON.stringify(this.confirmed.get(key, tx)) !== JSON.stringify(value)) this.confirmed.put(tx, key, value);
    }
    this.patch(tx, {
      access: 'approved',
      deviceId: this.parts.keys.deviceId,
      revision,
      onServer: revision,
      comparedIds: [],
    });
  }

  private patch(tx: Transaction, change: Partial<Standing>) {
    this.standing.set(tx, { ...this.standing.get(tx), ...change });
  }
}
