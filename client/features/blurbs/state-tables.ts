import type { StateUpdate } from '@eme/protocol/core/sealed-state';
import { SECOND } from '@eme/protocol/core/time';
import {
  BLURB_SLOT,
  blurbUpdatedEvent,
  MOOD_SLOT,
  moodUpdatedEvent,
  RESPONSE_CLASS,
  responseUpdatedEvent,
} from '@eme/protocol/features/blurbs/api';
import {
  BLURB_LIFETIME_MS,
  blurbContentSchema,
  moodContentSchema,
  responseContentSchema,
} from '@eme/protocol/features/blurbs/content';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { StateTable } from './state-table';

/** Timers stop while a device sleeps, so deadlines are looked at this often as well. */
const SWEEP_AT_LEAST_EVERY_MS = 20 * SECOND;

/** Keeps the blurbs, moods and responses on this device in step with the server, and erases them on time. */
export class StateTables {
  readonly blurbs;
  readonly moods;
  readonly responses;
  private readonly all;
  private readonly inTurn = createQueue();
  private cancelSweep?: () => void;

  constructor(private readonly core: Core) {
    this.blurbs = new StateTable(core, BLURB_SLOT, blurbContentSchema, BLURB_LIFETIME_MS);
    this.moods = new StateTable(core, MOOD_SLOT, moodContentSchema);
    this.responses = new StateTable(core, RESPONSE_CLASS, responseContentSchema, BLURB_LIFETIME_MS);
    this.all = [this.blurbs, this.moods, this.responses];

    for (const event of [blurbUpdatedEvent, moodUpdatedEvent, responseUpdatedEvent]) {
      core.sync.onEvent(event, (update) => this.inTurn(() => this.receive([update])));
    }
    core.sync.afterLogs(() => this.catchUp());
    for (const { table } of [this.blurbs, this.responses]) table.rows.subscribe(() => this.scheduleSweep());
    core.clock.adjusted.listen(() => this.scheduleSweep());
  }

  catchUp() {
    return this.inTurn(() =>
      this.core.states.catchUp(
        this.all.map(({ className }) => className),
        this.all.flatMap((stateTable) => stateTable.versions()),
        (updates) => this.receive(updates),
      ),
    );
  }

  /** It runs by itself at each deadline. */
  async sweep() {
    try {
      await this.core.store.transact((tx) => this.all.forEach((stateTable) => stateTable.sweep(tx)));
    } finally {
      this.scheduleSweep(SECOND);
    }
  }

  private async receive(updates: StateUpdate[]) {
    await this.core.states.prepareToOpen(updates);
    await this.core.store.transact(async (tx) => {
      for (const update of updates) for (const stateTable of this.all) await stateTable.receive(tx, update);
    });
  }

  private scheduleSweep(noSoonerThanMs = 0) {
    const { clock, lifetime } = this.core;
    this.cancelSweep?.();
    const deadline = Math.min(...this.all.map((stateTable) => stateTable.nextDeadline()));
    if (deadline === Infinity) return;
    const delayMs = Math.max(noSoonerThanMs, Math.min(deadline - clock.now(), SWEEP_AT_LEAST_EVERY_MS));
    this.cancelSweep = lifetime.after(delayMs, () => lifetime.background(this.sweep()));
  }
}
