import { BLURB_SLOT, coverageEndpoint, MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { BLURB_PADDING_BYTES } from '@eme/protocol/features/blurbs/content';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { retryOnConflict } from '../../core/sealed-state';
import type { StoredValue } from '../../core/store/stored-value';
import { ifStillAllowed } from '../../core/sync/restore';
import type { StateValue, StateTable } from './state-table';
import type { StateTables } from './state-tables';

/** A value and its readers; `erase`; or nothing, when there turns out to be nothing to do. */
export type Publication<Content> =
  (Pick<StateValue<Content>, 'id' | 'content' | 'expiresAt'> & { readerIds: string[] }) | 'erase' | undefined;

/** Writes one of the user's own slots, the blurb or the mood, and keeps it in the hands of exactly its audience. */
export class Publisher<Content> {
  /** Those in the audience with no device that could be given it. */
  readonly unreachedIds: StoredValue<string[]>;
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: Core,
    private readonly tables: StateTables,
    private readonly stateTable: StateTable<Content>,
    private readonly slot: typeof BLURB_SLOT | typeof MOOD_SLOT,
  ) {
    this.unreachedIds = core.store.value<string[]>(`${slot}-unreached`, []);
  }

  /**
   * `prepare` is asked again, with fresh state, whenever another device wrote the slot or the private
   * settings first. So no wrap is ever stored that was worked out from stale lists.
   */
  publish(prepare: (live: StateValue<Content> | undefined) => Publication<Content>) {
    return this.inTurn(async () => {
      const { settings, logs, userId } = this.core;
      let onServer: number | undefined;
      return retryOnConflict({
        write: async () => {
          await settings.flush();
          await this.write(prepare(this.stateTable.currentOf(userId)), onServer);
        },
        alsoOn: ['not_a_friend'],
        catchUp: async (claimed) => {
          await Promise.all([settings.catchUp(), logs.catchUp([userId]), this.tables.catchUp()]);
          // Only the refusal tells of a value that this device was not given, or of an older one that a restore brought back.
          const { replaces } = this.stateTable.basisOf();
          onServer = replaces === 0 || (claimed ?? replaces) < replaces ? claimed : undefined;
        },
      });
    });
  }

  /**
   * After a restore, writes again what the server has lost: the erasure, or the value if this device
   * wrote it. Another device's value is left to that device, which knows better whether it still holds.
   */
  async reinstate(restoredTo: number, prepare: (live: StateValue<Content> | undefined) => Publication<Content>) {
    const { states, userId, deviceId } = this.core;
    const [row, live] = [this.stateTable.rowOf(userId), this.stateTable.currentOf(userId)];
    if (!row) return;
    let onServer = 0;
    await states.catchUp([this.slot], [], (updates) => {
      onServer = updates.find(({ ownerId }) => ownerId === userId)?.revision ?? onServer;
      return Promise.resolve();
    });
    if (onServer >= row.revision) return;
    const isLost = live?.senderDeviceId === deviceId && row.revision > restoredTo;
    const wanted = isLost ? prepare(live) : !live && onServer > 0 ? 'erase' : undefined;
    await ifStillAllowed(this.inTurn(() => this.write(wanted, onServer)));
  }

  /** Whether someone has it who should not, or a device that should have it can now be given it. */
  async isMisplaced(readerIds: string[]): Promise<boolean> {
    const { api, deviceLists, sealer, store, userId } = this.core;
    const coverage = await api.call(coverageEndpoint, { slot: this.slot });
    const audience = new Set([userId, ...readerIds]);
    if (coverage.readerIds.some((id) => !audience.has(id))) return true;

    const without = coverage.without.filter((device) => audience.has(device.userId));
    await deviceLists.refresh(without.map((device) => device.userId));
    if (without.some((device) => sealer.reachableDevicesOf(device.userId).includes(device.deviceId))) return true;

    const unreachedIds = readerIds.filter((id) => sealer.reachableDevicesOf(id).length === 0);
    await store.transact((tx) => this.unreachedIds.set(tx, unreachedIds));
    return false;
  }

  private async write(prepare: Publication<Content>, onServer?: number) {
    if (!prepare) return;
    const { states, settings, store, userId } = this.core;
    const { slot, stateTable } = this;
    const basis = stateTable.basisOf();
    const replaces = onServer ?? basis.replaces;
    if (prepare === 'erase') {
      await states.erase(slot, replaces);
      return store.transact((tx) => stateTable.markGone(tx, { ownerId: userId, slot, revision: replaces + 1 }));
    }
    const { readerIds, ...note } = prepare;
    const settingsRevision = settings.access === 'approved' ? settings.revision : undefined;
    const userIds = [userId, ...readerIds];
    const sealed = await states.write({
      ...basis,
      ...note,
      slot,
      replaces,
      settingsRevision,
      userIds,
      padToBytes: BLURB_PADDING_BYTES,
    });
    await store.transact((tx) => {
      stateTable.record(tx, slot, sealed.revision, note);
      this.unreachedIds.set(tx, sealed.unreachedIds);
    });
  }
}
