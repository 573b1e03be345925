import { Refusal } from '@eme/protocol/core/errors';
import { MINUTE, SECOND } from '@eme/protocol/core/time';
import { archiveUpdatedEvent } from '@eme/protocol/features/archive/api';
import type { Segment } from '@eme/protocol/features/archive/format';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Transaction } from '../../core/store/transaction';
import { CatchUp } from '../../core/sync/catch-up';
import type { ChatFeature } from '../chat';
import type { People } from '../people';
import { isArchived } from './entries';
import { Journal } from './journal';
import { KeptArchives, type KeptParts } from './kept-archives';
import { KnownIndex, type IndexParts } from './known-index';
import { OwnHistory } from './own-history';
import { ArchiveReader } from './reader';
import { LostSegment, SegmentFiles } from './segment-files';
import { ArchiveWriter } from './writer';

/** Changes are gathered for between one and two of these, so that two devices seldom save at the same moment. */
const SAVE_DELAY_MS = 10 * SECOND;
/** How long another device is waited for, when it has still to seal the index to this one or to finish writing. */
const PATIENCE_MS = 2 * MINUTE;

export interface ArchiveStatus {
  /**
   * `off`: this device is not one of the account's own yet, or has not asked the server. `waiting`: its approver has not
   * sealed the index to it yet. `behind`: it has changes that are not saved.
   */
  phase: 'off' | 'waiting' | 'restoring' | 'behind' | 'current';
  /** From 0 to 1: how much of the archive this device has read. */
  progress: number;
  /** 0 until there is an archive. */
  savedAt: number;
  /** The date of the copy that this device was first given. Only the user can tell whether that is an old one. */
  restoredFrom: number;
  bytes: number;
  /** A recovery phrase can open it, which is what makes it a backup. */
  isBackup: boolean;
  /** The server had lost a part of it when this device was restoring. */
  wasIncomplete: boolean;
}

/** `uncertain`: there is somewhere to go back to, but some of this device's history may not have reached it. */
export type RemainingCopy = 'backup' | 'other-devices' | 'uncertain' | 'none';

type Parts = IndexParts & KeptParts & Pick<Core, 'lifetime' | 'sync' | 'logs' | 'encryptedFiles'>;

const sum = (segments: Segment[], field: 'count' | 'bytes') => segments.reduce((all, each) => all + each[field], 0);

/** Keeps the account's sealed history on the server current, and reads from it whatever this device lacks. */
export class Archive {
  readonly status = createStore<ArchiveStatus>(() => ({
    phase: 'off',
    progress: 0,
    savedAt: 0,
    restoredFrom: 0,
    bytes: 0,
    isBackup: false,
    wasIncomplete: false,
  }));
  readonly kept: KeptArchives;
  readonly reading: CatchUp;
  readonly saving: CatchUp;
  private readonly known: KnownIndex;
  private readonly journal: Journal;
  private readonly history: OwnHistory;
  private readonly files: SegmentFiles;
  private readonly reader: ArchiveReader;
  private readonly writer: ArchiveWriter;
  /** `as` is the id under which this device has once read all of the archive. */
  private readonly restored: StoredValue<{ as?: string; wasIncomplete?: boolean }>;
  private readonly inTurn = createQueue();
  private isSaveScheduled = false;

  constructor(
    private readonly core: Parts,
    people: People,
    private readonly chat: ChatFeature,
  ) {
    const { store, sync, lifetime, deviceLists } = core;
    this.known = new KnownIndex(core);
    this.journal = new Journal(store);
    this.history = new OwnHistory(core, chat, this.journal);
    this.files = new SegmentFiles(core.encryptedFiles);
    this.reader = new ArchiveReader(core, people, chat, this.journal, this.history);
    this.writer = new ArchiveWriter(this.known, this.journal, this.history, this.files);
    this.restored = store.value('archive-restored', {});
    this.kept = new KeptArchives(core);

    const isConnected = () => sync.phase.getState() !== 'idle' && !lifetime.ended;
    this.reading = new CatchUp(lifetime, isConnected, () => this.inTurn(() => this.read()));
    this.saving = new CatchUp(lifetime, isConnected, () => this.inTurn(() => this.save()));

    chat.chats.timelines.onWrite(async (tx, chatId, before, after) => {
      const item = [after, before].find(isArchived);
      if (item && !this.reader.isMerging(tx)) await this.journal.add(tx, { chatId, key: item.key, at: item.at });
    });
    lifetime.onStart(() =>
      Promise.resolve(
        chat.groups.store.profiles.rows.subscribe((now, before) => {
          const changedIds = [...now.keys()].filter((id) => now.get(id) !== before.get(id));
          lifetime.background(this.history.noteProfiles(changedIds));
        }),
      ),
    );
    const readIfSynced = () => void (sync.phase.getState() === 'synced' && this.reading.run());
    // Only the index is fetched as a part of the sync, so that a long restore holds up nothing.
    const fetching = sync.afterLogs(async ({ since }) => {
      await this.known.fetch(since === 0 ? 0 : undefined);
      readIfSynced();
    });
    sync.finished.listen(readIfSynced);
    sync.onEvent(archiveUpdatedEvent, async (update) => {
      await this.known.receive(update);
      readIfSynced();
    });
    deviceLists.onChanged((tx, userId) => {
      if (userId === core.userId) tx.afterCommit(() => void fetching.run());
    });
    core.settings.approval.rows.subscribe(() => void fetching.run());
    this.kept.pending.rows.subscribe(() => void this.reading.run());
    for (const { rows } of [
      this.known.stored,
      this.journal.pages,
      this.restored,
      this.kept.pending,
      deviceLists.table,
      core.settings.approval,
    ])
      rows.subscribe(() => this.publishStatus());
    this.journal.pages.rows.subscribe(() => this.saveSoon());
    this.goBeforeRepair();
  }

  /** Resolves once the server has all of this device's history, sealed to every device and phrase that is listed now. */
  bringUpToDate() {
    return attempt(() =>
      this.inTurn(async () => {
        await this.known.fetch();
        if (!this.known.isAtHand) throw new Refusal('archive_not_here');
        await this.save();
      }),
    );
  }

  /** Saves what it can, and says what would then be left of this device's history if the device were erased. */
  async copyAfterErasing(): Promise<RemainingCopy> {
    const { userId, deviceId, deviceLists } = this.core;
    if (this.status.getState().phase === 'behind') await this.bringUpToDate();
    const { index, needsScan } = this.known.stored.get();
    const hasOtherDevice = deviceLists
      .deviceIdsOf(userId)
      .some((id) => id !== deviceId && index.listedIds.includes(id));
    const { isBackup } = this.status.getState();
    if (!this.known.isAtHand)
      return deviceLists.deviceIdsOf(userId).some((id) => id !== deviceId) ? 'uncertain' : 'none';
    if (!isBackup && !hasOtherDevice) return 'none';
    if (needsScan || !this.journal.isEmpty || this.known.isOutdated) return 'uncertain';
    return isBackup ? 'backup' : 'other-devices';
  }

  dismissIncomplete() {
    return attempt(() => this.core.store.transact((tx) => this.noteIncomplete(tx, false)));
  }

  /** Repair would ask other devices for what is about to arrive from here. It is not held up by an archive that does not come. */
  private goBeforeRepair() {
    const { repair } = this.chat;
    const { deviceId, lifetime } = this.core;
    let hasWaited = false;
    repair.isHistoryArriving = () => {
      const isReading = this.status.getState().phase === 'restoring' && !this.reading.problem.getState();
      return this.restored.get().as !== deviceId && (isReading || !hasWaited);
    };
    this.restored.rows.subscribe(repair.resume);
    lifetime.after(PATIENCE_MS, () => {
      hasWaited = true;
      repair.resume();
    });
  }

  private async read() {
    const { known, core } = this;
    if (!known.isAtHand) return;
    await this.pastLostSegments(async () => {
      for (let segment; (segment = known.unread.at(-1));) {
        const { id, count } = segment;
        await this.reader.merge(await this.files.download(segment), (share) => this.publishStatus(share * count));
        await core.store.transact((tx) => known.noteRead(tx, id));
      }
    });
    await this.readKept();
    await this.noteRestored();
    if (known.isOutdated) void this.saving.run();
    else this.saveSoon();
  }

  private async readKept() {
    for (let segment; (segment = this.kept.pending.get().at(-1));) {
      const { id } = segment;
      const content = await this.files.download(segment).catch((error: unknown) => {
        if (!(error instanceof LostSegment)) throw error;
      });
      if (content) await this.reader.merge(content, () => undefined, true);
      await this.core.store.transact((tx) => {
        if (!content) this.noteIncomplete(tx, true);
        this.kept.pending.set(
          tx,
          this.kept.pending.get(tx).filter((each) => each.id !== id),
        );
      });
    }
  }

  private async noteRestored() {
    const { deviceId, clock, store, lifetime } = this.core;
    const { index } = this.known.stored.get();
    if (this.restored.get().as === deviceId || this.known.unread.length > 0) return;
    const waitMs = index.isPartial ? index.savedAt + PATIENCE_MS - clock.now() : 0;
    if (waitMs > 0) return void lifetime.after(waitMs, () => void this.reading.run());
    await store.transact((tx) => this.restored.set(tx, { ...this.restored.get(tx), as: deviceId }));
  }

  private noteIncomplete(tx: Transaction, wasIncomplete: boolean) {
    this.restored.set(tx, { ...this.restored.get(tx), wasIncomplete });
  }

  private async save() {
    if (!this.known.isAtHand) return;
    try {
      await this.pastLostSegments(() => this.writer.save());
      this.saveSoon();
    } finally {
      // Saving may have met a newer index, or learnt that segments must be checked.
      if (this.known.unread.length > 0) void this.reading.run();
    }
  }

  /** Runs `work` again without each segment that turns out to be gone, having first offered whatever must be saved anew. */
  private async pastLostSegments(work: () => Promise<void>) {
    const { store, deviceId } = this.core;
    for (;;) {
      if (this.known.stored.get().needsScan) {
        await this.history.scan();
        await store.transact((tx) => this.known.patch(tx, { needsScan: false }));
      }
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof LostSegment)) throw error;
        if ((await this.known.noteMissing(error.id)) && this.restored.get().as !== deviceId)
          await store.transact((tx) => this.noteIncomplete(tx, true));
      }
    }
  }

  private saveSoon() {
    const { lifetime, platform } = this.core;
    if (this.isSaveScheduled || this.journal.isEmpty) return;
    this.isSaveScheduled = true;
    lifetime.after(SAVE_DELAY_MS * (1 + (platform.random(1)[0] as number) / 256), () => {
      this.isSaveScheduled = false;
      void this.saving.run();
    });
  }

  /** `merged` counts the entries so far of the segment that is being read. */
  private publishStatus(merged = 0) {
    const { known, core } = this;
    const { index, needsScan, firstSavedAt } = known.stored.get();
    const [imports, restored] = [this.kept.pending.get(), this.restored.get()];
    const total = sum([...known.segments, ...imports], 'count');
    const isRestoring = imports.length > 0 || (restored.as !== core.deviceId && total > 0);
    const isWaiting = known.mayRead && known.stored.get().askedAs === core.deviceId;
    const isBehind = needsScan || !this.journal.isEmpty || known.isOutdated;
    const { recoveryDeviceId } = core.deviceLists;
    const status: ArchiveStatus = {
      phase: !known.isAtHand
        ? isWaiting
          ? 'waiting'
          : 'off'
        : isRestoring
          ? 'restoring'
          : isBehind
            ? 'behind'
            : 'current',
      progress: total > 0 ? 1 - (sum([...known.unread, ...imports], 'count') - merged) / total : 1,
      savedAt: index.savedAt,
      restoredFrom: firstSavedAt || index.savedAt,
      bytes: sum(known.segments, 'bytes'),
      isBackup: recoveryDeviceId !== undefined && index.listedIds.includes(recoveryDeviceId),
      wasIncomplete: restored.wasIncomplete ?? false,
    };
    if (!isEqual(status, this.status.getState())) this.status.setState(status, true);
  }
}
