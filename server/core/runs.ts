import type { Run } from '@eme/protocol/core/socket';
import { DAY, MINUTE } from '@eme/protocol/core/time';
import type { Context } from './context';
import type { Database } from './database/database';
import { raiseSequenceFloor } from './logs/epoch';
import { newId } from './random';

/** A device that names an older run is told that anything may be lost, which costs it one fuller sync. */
const RUNS_KEPT_MS = 365 * DAY;
const BEAT_INTERVAL_MS = MINUTE;
/** A machine that has missed its beats for this long was suspended, and may have woken from a snapshot. */
const LONGEST_PAUSE_MS = 2 * BEAT_INTERVAL_MS;

async function lastAliveBefore(db: Database, time: number) {
  const latest = db.selectFrom('runs').select('aliveUntil').where('startedAt', '<', time);
  return (await latest.orderBy('aliveUntil', 'desc').limit(1).executeTakeFirst())?.aliveUntil;
}

/**
 * Notices that the database was put back to an earlier copy. A run is a time in which one server saw its data go only
 * forwards. The database records each run, and a device names the last one that it talked to. If that run is missing,
 * or breaks off, the device is told from when the server may have lost things. Only that device acts on the answer,
 * so a false claim disturbs nobody else.
 */
export class Runs {
  private run!: Run;
  private aliveUntil = 0;
  /** It is read from the machine's own clock, because that is the one that jumps on waking. */
  private lastTick = Date.now();
  private beginning?: Promise<void>;

  private constructor(private readonly context: Context) {}

  static async start(context: Context) {
    const runs = new Runs(context);
    await runs.begin();
    context.jobs.every(BEAT_INTERVAL_MS, 'record that the server is alive', () => runs.beat(), { isLocal: true });
    // Without this record the stop looks like a crash, which costs each device one fuller sync and nothing more.
    context.hooks.stopping.add(() => runs.beat({ hasStopped: 1 }).catch(() => undefined));
    return runs;
  }

  /** What `hello` tells a device that last talked to `last`. */
  async greet(last: Run | undefined): Promise<{ run: Run; lostSince?: number }> {
    await this.beginAgainIfBroken();
    const { run } = this;
    if (!last || last.id === run.id) return { run };
    const { db } = this.context;
    const known = await db.selectFrom('runs').selectAll().where('id', '=', last.id).executeTakeFirst();
    if (!known) return { run, lostSince: (await lastAliveBefore(db, last.startedAt)) ?? 0 };
    // A run that was alive during this one is another server's, on the same unbroken data.
    return known.hasStopped || known.aliveUntil > run.startedAt ? { run } : { run, lostSince: known.aliveUntil };
  }

  private async beat(change: { hasStopped?: number } = {}) {
    await this.beginAgainIfBroken();
    const { db, now } = this.context;
    const [{ id }, aliveUntil] = [this.run, Math.max(now(), this.aliveUntil)];
    await db
      .updateTable('runs')
      .set({ ...change, aliveUntil })
      .where('id', '=', id)
      .execute();
    if (id === this.run.id) this.aliveUntil = aliveUntil;
  }

  /** The data can also go back under a live process: by a snapshot with memory, or a dump loaded into its database. */
  private async beginAgainIfBroken() {
    const { run, aliveUntil, lastTick } = this;
    const now = Date.now();
    const query = this.context.db.selectFrom('runs').select('aliveUntil').where('id', '=', run.id);
    const recorded = (await query.executeTakeFirst())?.aliveUntil ?? -1;
    if (run === this.run && (recorded < aliveUntil || now - lastTick > LONGEST_PAUSE_MS))
      this.beginning ??= this.begin().finally(() => (this.beginning = undefined));
    await this.beginning;
    this.lastTick = Date.now();
  }

  private async begin() {
    const { db, now, fanOut } = this.context;
    const run = { id: newId(), startedAt: now() };
    await db.transaction().execute(async (tx) => {
      await raiseSequenceFloor(tx, run.startedAt);
      await tx
        .deleteFrom('runs')
        .where('aliveUntil', '<', run.startedAt - RUNS_KEPT_MS)
        .execute();
      await tx
        .insertInto('runs')
        .values({ ...run, aliveUntil: run.startedAt, hasStopped: 0 })
        .execute();
    });
    const hadRun = this.aliveUntil > 0;
    [this.run, this.aliveUntil, this.lastTick] = [run, run.startedAt, Date.now()];
    if (hadRun) fanOut.noteLoss();
  }
}
