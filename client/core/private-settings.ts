import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { SETTINGS_SLOT, settingsUpdatedEvent, type StateUpdate } from '@eme/protocol/core/sealed-state';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { coalesce, createQueue } from './concurrency';
import type { Sealer } from './keys/sealer';
import type { Lifetime } from './lifetime';
import type { SealedState } from './sealed-state';
import type { LocalStore } from './store/local-store';
import type { StoredValue } from './store/stored-value';
import type { Rows, Table } from './store/table';
import type { Transaction } from './store/transaction';
import type { Sync } from './sync/sync';

const settingsSchema = z.record(z.string(), z.json());
export type SettingValue = z.infer<typeof settingsSchema>[string];

/** `unknown` until the server has been asked. An `unapproved` device has no settings, which is not the same as empty ones. */
export type SettingsAccess = 'unknown' | 'approved' | 'unapproved';

interface Standing {
  access: SettingsAccess;
  revision: number;
}

const MAX_CONFLICTS = 5;

export const approvalKeyOf = (deviceId: string) => `device/${deviceId}`;

interface SettingsParts {
  userId: string;
  deviceId: string;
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
    this.standing = store.value<Standing>('settings-standing', { access: 'unknown', revision: 0 });
    this.confirmed = store.table('settings', 8);
    this.edits = store.table('settings-edits');
    for (const table of [this.confirmed, this.edits])
      table.rows.subscribe(() => this.values.setState(this.merged(), true));

    sealer.addGate(
      ({ deviceId }, { header, content }) =>
        header.class === SETTINGS_SLOT && !(approvalKeyOf(deviceId) in (content as object)),
    );
    sync.beforeLogs(() => this.catchUp());
    sync.onEvent(settingsUpdatedEvent, async (update) => {
      await this.inTurn(() => this.receive(update));
      await this.flush();
    });
  }

  get access(): SettingsAccess {
    return this.standing.get().access;
  }

  get(key: string): SettingValue | undefined {
    return this.values.getState().get(key);
  }

  /** Takes effect here at once, and reaches the other devices when it can. Null removes a key. */
  edit(tx: Transaction, changes: Record<string, SettingValue>) {
    for (const [key, value] of Object.entries(changes)) {
      const current = this.edits.get(key, tx) ?? { value: this.confirmed.get(key, tx) };
      // A removal is always sent: another device may have set the key unknown to this one.
      if (value === null || current.value !== value) this.edits.put(tx, key, { value });
    }
    tx.afterCommit(() => {
      if (this.parts.sync.phase.getState() !== 'idle') this.parts.lifetime.background(this.flush());
    });
  }

  /** Gets what the other devices wrote, and sends what this one did. */
  async catchUp() {
    await this.inTurn(() => this.fetch());
    await this.flush();
  }

  readonly flush = coalesce(() =>
    this.inTurn(async () => {
      for (let conflicts = 0; this.hasSomethingToWrite(); conflicts++) {
        try {
          return await this.write();
        } catch (error) {
          if (!isRefusal(error, 'revision_conflict') || conflicts === MAX_CONFLICTS) throw error;
          await this.fetch();
        }
      }
    }),
  );

  /** A device that finds no settings at all is the account's first, and creates them. */
  private hasSomethingToWrite() {
    return this.access === 'unknown' || (this.access === 'approved' && this.edits.entries().size > 0);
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
    const { userId, deviceId, states, store } = this.parts;
    const sent = this.edits.entries();
    const content = { ...Object.fromEntries(this.merged()), [approvalKeyOf(deviceId)]: true };
    const replaces = this.standing.get().revision;
    try {
      const { revision } = await states.write({ slot: SETTINGS_SLOT, replaces, content, userIds: [userId] });
      await store.transact((tx) => {
        this.confirm(tx, revision, content);
        for (const [key, edit] of sent) if (this.edits.get(key, tx) === edit) this.edits.remove(tx, key);
      });
    } catch (error) {
      if (!isRefusal(error, 'revision_conflict') || replaces > 0) throw error;
      // Settings exist. They are ours only if an earlier try got through and its reply was lost.
      await this.fetch();
      if (this.access !== 'unknown') throw new Refusal('revision_conflict');
      await store.transact((tx) => this.standing.set(tx, { access: 'unapproved', revision: 0 }));
    }
  }

  private fetch() {
    const { revision } = this.standing.get();
    const held = revision > 0 ? [{ ownerId: this.parts.userId, slot: SETTINGS_SLOT, revision }] : [];
    return this.parts.states.catchUp([SETTINGS_SLOT], held, async (updates) => {
      for (const update of updates) await this.receive(update);
    });
  }

  private receive(update: StateUpdate) {
    const { userId, states, store } = this.parts;
    return store.transact(async (tx) => {
      const { access, revision } = this.standing.get(tx);
      if (update.ownerId !== userId || update.slot !== SETTINGS_SLOT || update.revision <= revision) return;
      const opened = await states.open(update, settingsSchema, tx);
      const isTrusted = (deviceId: string) => access !== 'approved' || this.confirmed.get(approvalKeyOf(deviceId), tx);
      if (opened?.ok && isTrusted(opened.senderDeviceId)) this.confirm(tx, update.revision, opened.content);
      else this.standing.set(tx, { access: 'unapproved', revision });
    });
  }

  private confirm(tx: Transaction, revision: number, content: Record<string, SettingValue>) {
    for (const key of this.confirmed.entries(tx).keys())
      if (!Object.hasOwn(content, key)) this.confirmed.remove(tx, key);
    for (const [key, value] of Object.entries(content)) {
      if (JSON.stringify(this.confirmed.get(key, tx)) !== JSON.stringify(value)) this.confirmed.put(tx, key, value);
    }
    this.standing.set(tx, { access: 'approved', revision });
  }
}
