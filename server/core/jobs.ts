import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { JobLocks } from './cluster/job-locks';

/** Whatever asked for a run has just held the thread, so those who waited behind it go first. */
const SOON_MS = 2;

interface Job {
  name: string;
  run: () => Promise<void>;
  /** It looks after this server's own memory, so every server runs it. */
  isLocal: boolean;
  running?: Promise<void>;
}

/**
 * Sweeps and queues. Each runs at start and then at its interval, on one server, and never on two at
 * once. A server can die halfway through one, so it must be harmless to run again.
 */
export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly stopping = new AbortController();

  constructor(
    private readonly log: Logger,
    private readonly locks?: JobLocks,
  ) {}

  every(intervalMs: number, name: string, run: () => Promise<void>, { isLocal = false } = {}) {
    const job = { name, run, isLocal };
    this.jobs.push(job);
    this.timers.push(setInterval(() => void this.runIfOurs(job), intervalMs));
  }

  async start() {
    for (const job of this.jobs) await this.runIfOurs(job);
  }

  /** For work that has just become due. A run that is under way may have missed it, so another follows. */
  runSoon(name: string) {
    const job = this.jobs.find((each) => each.name === name);
    if (job) void Promise.resolve(job.running).then(() => this.runOne(job, sleep(SOON_MS)));
  }

  /** Also waits for a run that one job has asked of another. */
  async runAll() {
    for (const job of this.jobs) {
      await job.running;
      await this.runOne(job);
    }
    for (const job of this.jobs) await job.running;
  }

  async stop() {
    this.stopping.abort();
    this.timers.forEach(clearInterval);
    for (const job of this.jobs) await job.running;
    await this.locks?.close();
  }

  /** Ends long work between two slices. The next start goes on with it. */
  throwIfStopping() {
    this.stopping.signal.throwIfAborted();
  }

  private async runIfOurs(job: Job) {
    if (this.stopping.signal.aborted) return;
    const isOurs = job.isLocal || !this.locks || (await this.locks.keepsTimetable().catch(() => false));
    if (isOurs) await this.runOne(job);
  }

  private runOne(job: Job, pause = Promise.resolve()) {
    const { signal } = this.stopping;
    if (signal.aborted) return;
    return (job.running ??= pause
      .then(() => (this.locks && !job.isLocal ? this.locks.alone(job.name, job.run, signal) : job.run()))
      .catch((error: unknown) => {
        if (error !== signal.reason) this.log.error({ err: error, job: job.name }, 'A job failed');
      })
      .finally(() => (job.running = undefined)));
  }
}
