import { classOfSlot, type StateUpdate, type StateVersion } from '@eme/protocol/core/sealed-state';
import { SECOND } from '@eme/protocol/core/time';
import {
  BLURB_CLASS,
  blurbUpdatedEvent,
  COPIES_CLASS,
  copiesUpdatedEvent,
  MOOD_SLOT,
  moodUpdatedEvent,
  RESPONSE_CLASS,
  responseUpdatedEvent,
  SEEN_CLASS,
  SEEN_PAGE_LIFETIME_MS,
  seenUpdatedEvent,
} from '@eme/protocol/features/blurbs/api';
import {
  BLURB_LIFETIME_MS,
  blurbContentSchema,
  copiesSchema,
  MAX_MOOD_LIFETIME_MS,
  moodContentSchema,
  responseContentSchema,
  seenPageSchema,
  type BlurbContent,
  type MoodContent,
  type ResponseContent,
} from '@eme/protocol/features/blurbs/content';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import { swapPicture } from './pictures';
import { StateTable, type StateTableNeeds, type StateValue } from './state-table';

export type Blurb = StateValue<BlurbContent>;

/** Timers stop while a device sleeps, so deadlines are looked at this often as well. */
const SWEEP_AT_LEAST_EVERY_MS = 20 * SECOND;

export type StateTablesNeeds = StateTableNeeds & Pick<Core, 'encryptedFiles' | 'lifetime' | 'sync'>;

/** Keeps the blurbs, moods, responses and seen marks on this device in step with the server, and erases them on time. */
export class StateTables {
  readonly blurbs;
  readonly moods;
  readonly responses;
  readonly seen;
  readonly all;
  /** By slot: the user's responses that a restored server may have lost, until they are sent again. */
  readonly lostResponses: Table<StateValue<ResponseContent>>;
  /** The versions of the copies that were read. Their content is not kept, since it could outlast a cleared blurb. */
  private readonly copiesRead: Table<StateVersion>;
  private readonly inTurn = createQueue();
  private cancelSweep?: () => void;

  constructor(private readonly core: StateTablesNeeds) {
    // Loose, so that sealing a value again keeps what a later version put in it.
    this.blurbs = new StateTable<BlurbContent>(core, {
      name: BLURB_CLASS,
      schema: blurbContentSchema.loose(),
      records: 128,
      maxLifetimeMs: BLURB_LIFETIME_MS,
      onChange(tx, before, after) {
        const { ownerId, slot } = (before ?? after) as Blurb;
        return swapPicture(core, tx, `${slot}/${ownerId}`, before?.content.picture, after?.content.picture);
      },
    });
    this.moods = new StateTable<MoodContent>(core, {
      name: MOOD_SLOT,
      schema: moodContentSchema.loose(),
      records: 8,
      maxLifetimeMs: MAX_MOOD_LIFETIME_MS,
      isDeadlineOptional: true,
    });
    this.responses = new StateTable(core, {
      name: RESPONSE_CLASS,
      schema: responseContentSchema,
      records: 8,
      maxLifetimeMs: BLURB_LIFETIME_MS,
    });
    this.seen = new StateTable(core, {
      name: SEEN_CLASS,
      schema: seenPageSchema,
      records: 4,
      maxLifetimeMs: SEEN_PAGE_LIFETIME_MS,
    });
    this.all = [this.blurbs, this.moods, this.responses, this.seen];
    this.lostResponses = core.store.table('blurb-responses-lost');
    this.copiesRead = core.store.table('blurb-copies-read');

    for (const event of [blurbUpdatedEvent, moodUpdatedEvent, responseUpdatedEvent, seenUpdatedEvent]) {
      core.sync.onEvent(event, (update) => this.inTurn(() => this.receive([update])));
    }
    core.sync.onEvent(copiesUpdatedEvent, () => this.catchUp());
    core.sync.afterLogs(() => this.catchUp());
    for (const { table } of this.all) table.rows.subscribe(() => this.scheduleSweep());
    this.lostResponses.rows.subscribe(() => this.scheduleSweep());
    core.clock.adjusted.listen(() => this.scheduleSweep());
  }

  catchUp() {
    return this.inTurn(async () => {
      const copies: StateUpdate[] = [];
      await this.fetch([COPIES_CLASS], this.copiesRead.all(), copies);
      if (copies.length === 0) return;
      // The server lists what the copies are of as it stores them, which may have been after the first page was read.
      await this.fetch([], [], []);
      await this.takeCopies(copies);
    });
  }

  /** It runs by itself at each deadline. */
  async sweep() {
    try {
      await this.core.store.transact(async (tx) => {
        for (const table of this.all) await table.sweep(tx);
        for (const { slot, expiresAt = 0 } of this.lostResponses.all(tx))
          if (expiresAt <= this.core.clock.now()) this.lostResponses.remove(tx, slot);
      });
    } finally {
      this.scheduleSweep(SECOND);
    }
  }

  private fetch(otherClasses: string[], otherVersions: StateVersion[], others: StateUpdate[]) {
    return this.core.states.catchUp(
      [...this.all.map(({ className }) => className), ...otherClasses],
      [...this.all.flatMap((table) => table.versions()), ...otherVersions],
      (updates) => {
        others.push(...updates.filter(({ slot }) => otherClasses.includes(classOfSlot(slot))));
        return this.receive(updates);
      },
    );
  }

  private async receive(updates: StateUpdate[]) {
    await this.core.states.prepareToOpen(updates);
    await this.core.store.transact(async (tx) => {
      for (const update of updates) for (const table of this.all) await table.receive(tx, update);
    });
  }

  private takeCopies(updates: StateUpdate[]) {
    const { store, states, userId } = this.core;
    return store.transact(async (tx) => {
      for (const update of updates.filter(({ ownerId }) => ownerId === userId)) {
        const { delivery, ...version } = update;
        const opened = await states.open(update, copiesSchema, tx);
        // A device that has only just been approved may not know its sender yet, so that one is read again.
        if (opened?.ok === false && opened.reason === 'forged') continue;
        if (delivery) this.copiesRead.put(tx, version.slot, version);
        else this.copiesRead.remove(tx, version.slot);
        if (!opened?.ok) continue;
        for (const copy of opened.content) for (const table of this.all) await table.fill(tx, copy);
      }
    });
  }

  private scheduleSweep(noSoonerThanMs = 0) {
    const { clock, lifetime } = this.core;
    this.cancelSweep?.();
    const deadline = Math.min(
      ...this.all.map((table) => table.nextDeadline()),
      ...this.lostResponses.all().map(({ expiresAt = 0 }) => expiresAt),
    );
    if (deadline === Infinity) return;
    const delayMs = Math.max(noSoonerThanMs, Math.min(deadline - clock.now(), SWEEP_AT_LEAST_EVERY_MS));
    this.cancelSweep = lifetime.after(delayMs, () => lifetime.background(this.sweep()));
  }
}
