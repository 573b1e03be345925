import { isRefusal } from '@eme/protocol/core/errors';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import { CLOCK_SLACK_MS } from '@eme/protocol/core/sealed-state';
import { SEEN_CLASS, SEEN_PAGE_LIFETIME_MS } from '@eme/protocol/features/blurbs/api';
import { BLURB_LIFETIME_MS, BLURB_PADDING_BYTES, MARKS_PER_PAGE } from '@eme/protocol/features/blurbs/content';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Transaction } from '../../core/store/transaction';
import type { StateTables } from './state-tables';

/** `mention` is for having read a blurb at a time when it mentioned the user. */
export type Seen = 'blurb' | 'mention';

/** Says nothing to anyone who does not have the blurb. */
export const markOf = (what: string, blurbId: string) => hashedId('seen', what, blurbId).slice(0, 12);

/** Where release 0.1.0 kept the id and deadline of each author's seen blurb. */
const earlierKeyOf = defineSettingFamily('blurb-seen/', z.tuple([z.string(), z.number()]));

export type SeenMarksNeeds = Pick<
  Core,
  'clock' | 'deviceId' | 'lifetime' | 'outbox' | 'platform' | 'settings' | 'states' | 'store' | 'sync' | 'userId'
>;

/**
 * Which blurbs the user has read, on any of their devices. The marks are small pages of sealed state. Each
 * page is written by one device and filled in the order of reading, so it tells the server nothing of whose they are.
 */
export class SeenMarks {
  private readonly enqueue;
  private marks?: Set<string>;
  /** The strip asks about every blurb each time that it is drawn, and hashing would be half of that work. */
  private readonly blurbMarks = new WeakMap<object, string>();

  constructor(
    private readonly core: SeenMarksNeeds,
    private readonly tables: StateTables,
  ) {
    this.enqueue = core.outbox.define<string>(SEEN_CLASS, () => this.send(), { untiring: true });
    for (const { rows } of [tables.seen.table, core.outbox.items]) rows.subscribe(() => (this.marks = undefined));
    core.sync.finished.listen(() => core.lifetime.background(this.adoptEarlier()));
  }

  has(what: Seen, blurb: { id: string; ownerId: string }) {
    const { id, ownerId } = blurb;
    if (!this.blurbMarks.has(blurb)) this.blurbMarks.set(blurb, markOf('blurb', id));
    const mark = what === 'blurb' ? (this.blurbMarks.get(blurb) as string) : markOf(what, id);
    this.marks ??= new Set([
      ...this.tables.seen.allOf(this.core.userId).flatMap(({ content }) => content.marks),
      ...this.core.outbox.queued<string>(SEEN_CLASS).map(({ payload }) => payload),
    ]);
    return this.marks.has(mark) || this.core.settings.get(earlierKeyOf(ownerId))?.[0] === id;
  }

  add(tx: Transaction, what: Seen, blurbId: string) {
    this.enqueue(tx, { id: randomId(this.core.platform.random), queue: SEEN_CLASS, payload: markOf(what, blurbId) });
  }

  /** Sends all the marks that are waiting and fit on the page. */
  private async send() {
    const { clock, outbox, platform, states, store, userId, deviceId } = this.core;
    const now = clock.now();
    const page = this.tables.seen
      .allOf(userId)
      .find(
        ({ senderDeviceId, content, expiresAt = 0 }) =>
          senderDeviceId === deviceId &&
          content.marks.length < MARKS_PER_PAGE &&
          expiresAt > now + BLURB_LIFETIME_MS + CLOCK_SLACK_MS,
      );
    const held = page?.content.marks ?? [];
    const items = outbox.queued<string>(SEEN_CLASS).slice(0, MARKS_PER_PAGE - held.length);
    const value = {
      id: randomId(platform.random),
      slot: page?.slot ?? `${SEEN_CLASS}:${randomId(platform.random)}`,
      expiresAt: page?.expiresAt ?? now + SEEN_PAGE_LIFETIME_MS,
      content: { marks: [...held, ...items.map(({ payload }) => payload)] },
    };
    const basis = this.tables.seen.basisOf(value.slot);
    const written = await states
      .overwrite({ ...basis, ...value, userIds: [userId], padToBytes: BLURB_PADDING_BYTES })
      // Past the day's pages, a mark is given up rather than tried for ever.
      .catch((error: unknown) => (isRefusal(error, 'too_large') ? undefined : Promise.reject(error as Error)));
    await store.transact(async (tx) => {
      if (written) await this.tables.seen.record(tx, written.revision, value);
      for (const { id } of items) outbox.items.remove(tx, id);
    });
  }

  private async adoptEarlier() {
    const { settings, store, clock } = this.core;
    if (settings.idsOf(earlierKeyOf).length === 0) return;
    await store.transact((tx) => {
      for (const authorId of settings.idsOf(earlierKeyOf, tx)) {
        const [blurbId, expiresAt] = settings.get(earlierKeyOf(authorId), tx) ?? ['', 0];
        if (expiresAt > clock.now()) this.add(tx, 'blurb', blurbId);
        settings.edit(tx, earlierKeyOf(authorId), null);
      }
    });
  }
}
