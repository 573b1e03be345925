import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import type { StateUpdate } from '@eme/protocol/core/sealed-state';
import { ARCHIVE_SLOT } from '@eme/protocol/features/archive/api';
import { archiveIndexSchema, type ArchiveIndex, type Segment } from '@eme/protocol/features/archive/format';
import isEqual from 'fast-deep-equal';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { StoredValue } from '../../core/store/stored-value';
import type { Transaction } from '../../core/store/transaction';

export interface Known {
  index: ArchiveIndex;
  /** The id under which this device got the index. A removed device comes back under another, and must get it again. */
  readerId?: string;
  /** When the first index that it got under that id was saved. */
  firstSavedAt?: number;
  /** The id under which it last asked for the index and was not given it. */
  askedAs?: string;
  /** The highest revision accepted. */
  revision: number;
  /** What the server says that it holds. When that is not `revision`, this device writes its own index again. */
  onServer: number;
  /** The segments whose entries are all in this device's timelines. */
  readIds: string[];
  lostIds: string[];
  /** The archive may lack things that the journal does not name, so all of this device's history must be offered. */
  needsScan: boolean;
}

const EMPTY_INDEX: ArchiveIndex = { segments: [], writes: {}, listedIds: [], savedAt: 0, isPartial: false };

const lacksWritesOf = (offered: ArchiveIndex, known: ArchiveIndex) =>
  Object.entries(known.writes).some(([deviceId, count]) => (offered.writes[deviceId] ?? 0) < count);

const amongIds = (ids: string[], segments: Segment[]) => segments.flatMap(({ id }) => (ids.includes(id) ? id : []));

export type IndexParts = Pick<Core, 'userId' | 'deviceId' | 'clock' | 'store' | 'states' | 'settings' | 'deviceLists'>;

/** The archive's index as this device knows it, and how much of it the device has read. */
export class KnownIndex {
  readonly stored: StoredValue<Known>;
  private readonly inTurn = createQueue();

  constructor(private readonly core: IndexParts) {
    this.stored = core.store.value<Known>('archive-index', {
      index: EMPTY_INDEX,
      revision: 0,
      onServer: 0,
      readIds: [],
      lostIds: [],
      needsScan: true,
    });
  }

  get mayRead() {
    return this.core.deviceLists.isListed && this.core.settings.access === 'approved';
  }

  /** Without it, this device must not write: it would replace history that it has never seen. */
  get isAtHand() {
    return this.mayRead && this.stored.get().readerId === this.core.deviceId;
  }

  /** Those that can still be fetched, as far as is known. */
  get segments() {
    const { index, lostIds } = this.stored.get();
    return index.segments.filter(({ id }) => !lostIds.includes(id));
  }

  get unread() {
    const readIds = new Set(this.stored.get().readIds);
    return this.segments.filter(({ id }) => !readIds.has(id));
  }

  /** The index must be written though no history has changed. An account with one device and no history needs none. */
  get isOutdated() {
    const { index, revision, onServer, lostIds } = this.stored.get();
    if (revision === 0) return this.listedIds().length > 1;
    return onServer !== revision || lostIds.length > 0 || !isEqual(index.listedIds, this.listedIds());
  }

  /** `claimed` is the server's revision after a conflict. With it, nothing is assumed of what the server holds. */
  fetch(claimed?: number) {
    return this.inTurn(async () => {
      const { userId: ownerId, states, store } = this.core;
      if (!this.mayRead) return;
      const { onServer } = this.stored.get();
      const isHeld = claimed === undefined && onServer > 0 && this.isAtHand;
      const updates: StateUpdate[] = [];
      const held = isHeld ? [{ ownerId, slot: ARCHIVE_SLOT, revision: onServer }] : [];
      await states.catchUp([ARCHIVE_SLOT], held, (page) => Promise.resolve(void updates.push(...page)));
      for (const update of updates) await this.open(update);
      if (!isHeld && updates.length === 0) await store.transact((tx) => this.noteUnreadable(tx, claimed ?? 0));
    });
  }

  async receive(update: StateUpdate) {
    await this.core.states.prepareToOpen([update]);
    await this.inTurn(() => this.open(update));
  }

  /**
   * Compare-and-set on `base`. `readIds` are those of the new segments that hold nothing unread.
   * The server erases the segments that the index no longer names.
   */
  commit(base: Known, change: Pick<ArchiveIndex, 'segments' | 'isPartial'>, readIds: string[] = []) {
    return this.inTurn(async () => {
      const { userId, deviceId, clock, states, store } = this.core;
      const { index: old, onServer: replaces, revision: after, lostIds } = base;
      if (!this.isAtHand) throw new Refusal('archive_not_here');
      // Forgetting the others' writes makes each of them offer its history again, which refills what was lost.
      const writes = { ...(lostIds.length === 0 && old.writes), [deviceId]: (old.writes[deviceId] ?? 0) + 1 };
      // Sealing the same segments again does not make an old backup new.
      const savedAt = (isEqual(change.segments, old.segments) && old.savedAt) || clock.now();
      const index = { ...old, ...change, writes, listedIds: this.listedIds(), savedAt };
      const mediaIds = index.segments.map(({ id }) => id);
      try {
        const write = { slot: ARCHIVE_SLOT, replaces, after, content: index, mediaIds, userIds: [userId] };
        const { revision } = await states.write(write);
        await store.transact((tx) => {
          const known = this.stored.get(tx);
          const allRead = amongIds([...known.readIds, ...readIds], index.segments);
          this.patch(tx, { index, revision, onServer: revision, readIds: allRead, lostIds: [] });
        });
      } catch (error) {
        // Reading every segment again finds those that the server has lost.
        if (isRefusal(error, 'media_missing')) await store.transact((tx) => this.patch(tx, { readIds: [] }));
        throw error;
      }
    });
  }

  noteRead(tx: Transaction, id: string) {
    const { index, readIds } = this.stored.get(tx);
    this.patch(tx, { readIds: amongIds([...readIds, id], index.segments) });
  }

  /** A segment that cannot be fetched has usually just been replaced. Gives whether it is truly lost. */
  async noteMissing(id: string) {
    await this.fetch();
    return this.core.store.transact((tx) => {
      const { index, lostIds } = this.stored.get(tx);
      const isLost = index.segments.some((segment) => segment.id === id);
      if (isLost) this.patch(tx, { lostIds: [...lostIds, id], needsScan: true });
      return isLost;
    });
  }

  patch(tx: Transaction, change: Partial<Known>) {
    this.stored.set(tx, { ...this.stored.get(tx), ...change });
  }

  private listedIds() {
    return Object.keys(this.core.deviceLists.own?.devices ?? {}).sort();
  }

  private open(update: StateUpdate) {
    const { userId, states, store } = this.core;
    return store.transact(async (tx) => {
      if (update.ownerId !== userId || update.slot !== ARCHIVE_SLOT || !this.mayRead) return;
      const { revision, onServer } = this.stored.get(tx);
      if (update.revision === revision && revision === onServer && this.isAtHand) return;
      const opened = await states.open(update, archiveIndexSchema, tx);
      if (opened?.ok) this.accept(tx, update.revision, opened.content);
      else this.noteUnreadable(tx, update.delivery ? update.revision : 0);
    });
  }

  /** An old copy is taken too, since its segments are the ones that the server has. What it lacks is then saved again. */
  private accept(tx: Transaction, revision: number, index: ArchiveIndex) {
    const known = this.stored.get(tx);
    this.stored.set(tx, {
      index,
      readerId: this.core.deviceId,
      firstSavedAt: known.readerId === this.core.deviceId ? known.firstSavedAt : index.savedAt,
      revision: Math.max(revision, known.revision),
      onServer: revision,
      readIds: amongIds(known.readIds, index.segments),
      lostIds: amongIds(known.lostIds, index.segments),
      needsScan: known.needsScan || lacksWritesOf(index, known.index),
    });
  }

  /** A device that another one approved waits for that one's index. The others begin an archive if they find none. */
  private noteUnreadable(tx: Transaction, onServer: number) {
    const { deviceId, deviceLists } = this.core;
    const mayBegin =
      isEqual(this.listedIds(), [deviceId]) || (onServer === 0 && (deviceLists.isFounder || deviceLists.wasRecovered));
    if (!this.isAtHand && mayBegin) {
      this.accept(tx, 0, EMPTY_INDEX);
      this.patch(tx, { revision: 0 });
    }
    this.patch(tx, { onServer, askedAs: deviceId });
  }
}
