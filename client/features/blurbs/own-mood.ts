import { parseOrRefuse } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { moodSchema, type Mood, type MoodContent } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Audiences } from './audiences';
import type { DeviceTrust } from './device-trust';
import { deadlineOf, type Life } from './lives';
import { Publisher, type PublisherNeeds } from './publisher';
import type { StateValue } from './state-table';
import type { StateTables } from './state-tables';

const RECENT_MOODS = 5;

export type TimedMood = Mood & { until?: number };

export type OwnMoodNeeds = PublisherNeeds & Pick<Core, 'clock' | 'outbox' | 'platform' | 'sync'>;

/** The user's own mood. It is for all friends, until it is changed or cleared, or its time is up. */
export class OwnMood {
  /** The newest first. They stay on this device. */
  readonly recent: StoredValue<Mood[]>;
  private readonly publisher: Publisher<MoodContent>;
  private readonly enqueue;

  constructor(
    private readonly core: OwnMoodNeeds,
    private readonly trust: DeviceTrust,
    private readonly tables: StateTables,
    private readonly audiences: Audiences,
  ) {
    this.recent = core.store.value<Mood[]>('recent-moods', []);
    this.publisher = new Publisher(core, trust, tables, tables.moods);
    this.enqueue = core.outbox.define<TimedMood | null>(MOOD_SLOT, (item) => this.send(item), { untiring: true });
    core.sync.onRestored((restoredTo) =>
      this.publisher.reinstate(restoredTo, (live) => Promise.resolve(this.versionOf(live))),
    );
  }

  /** Counts one that is still waiting to go out. */
  get current(): TimedMood | undefined {
    const { live, waiting } = this;
    if (waiting) return this.unlessOver(waiting.payload);
    return live && { emoji: live.content.emoji, label: live.content.label, until: live.expiresAt };
  }

  /** Friends do not have the latest change yet. */
  get isWaiting() {
    return this.waiting !== undefined;
  }

  /** A change is on its first try. */
  get isSending() {
    return this.waiting?.attempts === 0;
  }

  /** Null clears it. `life` is how long it lasts, or the instant when it ends. */
  set(chosen: Mood | null, life?: Life | number) {
    return attempt(async () => {
      const { store, outbox, platform, clock } = this.core;
      this.trust.requireListed();
      const mood = chosen && parseOrRefuse(moodSchema, chosen);
      const until = typeof life === 'string' ? deadlineOf(life, clock.now()) : life;
      await store.transact((tx) => {
        outbox.clear(tx, MOOD_SLOT);
        this.enqueue(tx, { id: randomId(platform.random), queue: MOOD_SLOT, payload: mood && { ...mood, until } });
        if (!mood) return;
        const others = this.recent.get(tx).filter(({ emoji, label }) => emoji !== mood.emoji || label !== mood.label);
        this.recent.set(tx, [mood, ...others].slice(0, RECENT_MOODS));
      });
    });
  }

  /** Seals the mood again if there is a new friend or device. */
  async reconcile() {
    await this.publisher.endOrphans();
    if (!this.live || this.waiting) return;
    if (!(await this.publisher.isMisplaced(MOOD_SLOT, this.audiences.friendIds()))) return;
    await this.publisher.publish(MOOD_SLOT, (live) => live && this.versionOf(live));
  }

  private versionOf({ id, content, expiresAt }: StateValue<MoodContent>) {
    return { id, content, expiresAt, readerIds: this.audiences.friendIds() };
  }

  private get live() {
    return this.tables.moods.currentOf(this.core.userId, MOOD_SLOT);
  }

  private get waiting() {
    return this.core.outbox.queued<TimedMood | null>(MOOD_SLOT).at(-1);
  }

  private unlessOver(mood: TimedMood | null) {
    return mood && (mood.until ?? Infinity) > this.core.clock.now() ? mood : undefined;
  }

  private send({ id, payload, queuedAt: writtenAt }: OutboxItem<TimedMood | null>) {
    return this.publisher.publish(MOOD_SLOT, (live) => {
      if (live && live.senderDeviceId !== this.core.deviceId && live.content.writtenAt > writtenAt) return undefined;
      const mood = this.unlessOver(payload);
      if (!mood) return 'erase';
      const { until: expiresAt, ...content } = mood;
      return { id, expiresAt, content: { ...content, writtenAt }, readerIds: this.audiences.friendIds() };
    });
  }
}
