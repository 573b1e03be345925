import { coverageEndpoint } from '@eme/protocol/features/blurbs/api';
import { BLURB_PADDING_BYTES } from '@eme/protocol/features/blurbs/content';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { retryOnConflict } from '../../core/sealed-state';
import { defineSetting } from '../../core/setting-keys';
import { ifStillAllowed } from '../../core/sync/restore';
import type { DeviceTrust } from './device-trust';
import type { StateRow, StateTable, StateValue } from './state-table';
import type { StateTables } from './state-tables';

export type Version<Content> = Pick<StateValue<Content>, 'id' | 'content' | 'expiresAt'> & {
  readerIds: string[];
  mediaIds?: string[];
};

/** A value and its readers; `erase`; or nothing, when there turns out to be nothing to do. */
export type Publication<Content> = Version<Content> | 'erase' | undefined;

/**
 * The slots that were last erased, each with its revision. To a device that was away, an erased value looks
 * like one that the server has lost, and it would put that back.
 */
const ERASED_KEY = defineSetting('blurbs/erased', z.array(z.tuple([z.string(), z.number()])), { narrower: 'set' });
const ERASURES_KEPT = 8;

const isOrphan = (row?: StateRow<unknown>) => row?.isFromRemovedDevice && !row.value && !row.gone;

export type PublisherNeeds = Pick<Core, 'api' | 'deviceId' | 'logs' | 'settings' | 'states' | 'store' | 'userId'>;

/** Writes the user's own blurbs or mood, and keeps each in the hands of exactly its audience. */
export class Publisher<Content> {
  /** By slot: those in the audience with no device that could be given it. */
  readonly unreachedIds = createStore<Record<string, string[] | undefined>>(() => ({}));
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: PublisherNeeds,
    private readonly trust: DeviceTrust,
    private readonly tables: StateTables,
    private readonly table: StateTable<Content>,
  ) {}

  /**
   * `prepare` is asked again, with fresh state, whenever another device wrote the slot or the private
   * settings first. So no wrap is ever stored that was worked out from stale lists.
   */
  publish(slot: string, prepare: (live: StateValue<Content> | undefined) => Publication<Content>) {
    return this.inTurn(async () => {
      const { settings, logs, userId } = this.core;
      let onServer: number | undefined;
      return retryOnConflict({
        write: async () => {
          await settings.flush();
          await this.write(slot, prepare(this.table.currentOf(userId, slot)), onServer);
        },
        alsoOn: ['not_a_friend'],
        catchUp: async (claimed) => {
          await Promise.all([settings.catchUp(), logs.catchUp([userId]), this.tables.catchUp()]);
          // Only the refusal tells of a value that this device was not given, or of an older one that a restore brought back.
          const { replaces } = this.table.basisOf(slot);
          onServer = replaces === 0 || (claimed ?? replaces) < replaces ? claimed : undefined;
        },
      });
    });
  }

  /**
   * After a restore, writes again what the server has lost: the erasures, and the values that this device
   * wrote. Another device's value is left to that device, which knows better whether it still holds.
   */
  async reinstate(restoredTo: number, prepare: (live: StateValue<Content>) => Promise<Publication<Content>>) {
    const { settings, states, userId, deviceId } = this.core;
    // Erasures go first, to make room.
    const rows = [...this.table.rowsOf(userId)].sort((a, b) => Number(Boolean(a.value)) - Number(Boolean(b.value)));
    if (rows.length === 0) return;
    const revisions = new Map<string, number>();
    await states.catchUp([this.table.className], [], (updates) => {
      for (const { ownerId, slot, revision } of updates) if (ownerId === userId) revisions.set(slot, revision);
      return Promise.resolve();
    });
    for (const row of rows) {
      const [live, onServer] = [this.table.liveIn(row), revisions.get(row.slot) ?? 0];
      if (onServer >= row.revision) continue;
      const erasedAt = settings.get(ERASED_KEY)?.find(([slot]) => slot === row.slot)?.[1] ?? 0;
      const isLost = live?.senderDeviceId === deviceId && row.revision > Math.max(restoredTo, erasedAt);
      const writeAgain = async () =>
        this.write(row.slot, isLost ? await prepare(live) : !live && onServer > 0 ? 'erase' : undefined, onServer);
      await ifStillAllowed(this.inTurn(writeAgain));
    }
  }

  /** The server takes this device's wrap for a sign that the user still has the value, and so it would leave it with their friends. */
  async endOrphans() {
    const { userId } = this.core;
    for (const { slot } of this.table.rowsOf(userId).filter(isOrphan))
      await this.publish(slot, () => (isOrphan(this.table.rowOf(userId, slot)) ? 'erase' : undefined));
  }

  /** Whether it was sealed by a removed device, someone has it who should not, or a device that should have it can now be given it. */
  async isMisplaced(slot: string, readerIds: string[]): Promise<boolean> {
    const { api, userId } = this.core;
    const live = this.table.currentOf(userId, slot);
    if (live && this.trust.isRemoved(live.senderDeviceId)) return true;
    const coverage = await api.call(coverageEndpoint, { slot });
    const audience = new Set([userId, ...readerIds]);
    if (coverage.readerIds.some((id) => !audience.has(id))) return true;
    if (await this.trust.wouldReachAny(coverage.without.filter((device) => audience.has(device.userId)))) return true;

    const [addressed, skipped] = [new Set(coverage.readerIds), new Set(coverage.unreachedIds)];
    this.unreachedIds.setState({ [slot]: readerIds.filter((id) => !addressed.has(id) || skipped.has(id)) });
    return false;
  }

  private async write(slot: string, publication: Publication<Content>, onServer?: number) {
    if (!publication) return;
    const { states, settings, store, userId } = this.core;
    const basis = this.table.basisOf(slot);
    const replaces = onServer ?? basis.replaces;
    if (publication === 'erase') {
      await states.erase(slot, replaces);
      const revision = Math.max(replaces, basis.after ?? 0) + 1;
      return store.transact((tx) => {
        const others = settings.get(ERASED_KEY, tx)?.filter(([other]) => other !== slot) ?? [];
        settings.edit(tx, ERASED_KEY, [[slot, revision], ...others.slice(0, ERASURES_KEPT - 1)]);
        return this.table.markGone(tx, { ownerId: userId, slot, revision });
      });
    }
    this.trust.requireListed();
    const { readerIds, mediaIds, ...value } = publication;
    const sealed = await states.write({
      ...basis,
      ...value,
      slot,
      replaces,
      mediaIds,
      settingsRevision: settings.revision,
      userIds: [userId, ...readerIds],
      padToBytes: BLURB_PADDING_BYTES,
    });
    await store.transact((tx) => this.table.record(tx, sealed.revision, { ...value, slot }));
    this.unreachedIds.setState({ [slot]: sealed.unreachedIds });
  }
}
