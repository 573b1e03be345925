import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { moodSchema, type Mood, type MoodContent } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { Audiences } from './audiences';
import { Publisher } from './publisher';
import type { StateValue } from './state-table';
import type { StateTables } from './state-tables';

/** The user's own mood. It is for all friends, until it is changed or cleared. */
export class OwnMood {
  private readonly publisher: Publisher<MoodContent>;
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly tables: StateTables,
    private readonly audiences: Audiences,
  ) {
    this.publisher = new Publisher(core, tables, tables.moods, MOOD_SLOT);
    this.enqueue = core.outbox.define<Mood | null>(MOOD_SLOT, (item) => this.send(item), { untiring: true });
    core.sync.onRestored((restoredTo) => this.publisher.reinstate(restoredTo, (live) => this.publicationOf(live)));
  }

  /** Counts one that is still waiting to go out. */
  get current(): Mood | undefined {
    return this.waiting ? (this.waiting.payload ?? undefined) : this.live?.content;
  }

  /** Null clears it. */
  set(mood: Mood | null) {
    return attempt(async () => {
      const { store, outbox, platform } = this.core;
      if (!this.audiences.hasLists) throw new Refusal('device_unapproved');
      const payload = mood && parseOrRefuse(moodSchema, mood);
      await store.transact((tx) => {
        outbox.clear(tx, MOOD_SLOT);
        this.enqueue(tx, { id: randomId(platform.random), queue: MOOD_SLOT, payload });
      });
    });
  }

  /** Seals the mood again if there is a new friend or device. */
  async reconcile() {
    if (!this.live || this.waiting || !this.audiences.hasLists) return;
    if (!(await this.publisher.isMisplaced(this.readerIds()))) return;
    await this.publisher.publish((live) => this.publicationOf(live));
  }

  private publicationOf(live?: StateValue<MoodContent>) {
    return live && { id: live.id, content: live.content, readerIds: this.readerIds() };
  }

  private get live() {
    return this.tables.moods.currentOf(this.core.userId);
  }

  private get waiting() {
    return this.core.outbox.queued<Mood | null>(MOOD_SLOT).at(-1);
  }

  private readerIds() {
    return this.audiences.resolve({ kind: 'all', ids: [] });
  }

  private send({ id, payload: mood, queuedAt: writtenAt }: OutboxItem<Mood | null>) {
    return this.publisher.publish((live) => {
      if (live && live.senderDeviceId !== this.core.deviceId && live.content.writtenAt > writtenAt) return undefined;
      return mood ? { id, content: { ...mood, writtenAt }, readerIds: this.readerIds() } : 'erase';
    });
  }
}
