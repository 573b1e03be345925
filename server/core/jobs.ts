import type { Logger } from 'pino';

interface Job {
  name: string;
  run: () => Promise<void>;
  running?: Promise<void>;
}

/** Sweeps. Each runs at start and then at its interval, and must be harmless to run twice. */
export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Logger) {}

  every(intervalMs: number, name: string, run: () => Promise<void>) {
    const job = { name, run };
    this.jobs.push(job);
    this.timers.push(setInterval(() => void this.runOne(job), intervalMs));
  }

  /** For work that has just become due. A run that is under way may have missed it, so another follows. */
  runSoon(name: string) {
    const job = this.jobs.find((each) => each.name === name);
    if (job) void Promise.resolve(job.running).then(() => (this.jobs.includes(job) ? this.runOne(job) : undefined));
  }

  async runAll() {
    for (const job of this.jobs) {
      await job.running;
      await this.runOne(job);
    }
  }

  async stop() {
    this.timers.forEach(clearInterval);
    for (const job of this.jobs.splice(0)) await job.running;
  }

  private runOne(job: Job) {
    return (job.running ??= job
      .run()
      .catch((error: unknown) => this.log.error({ err: error, job: job.name }, 'A job failed'))
      .finally(() => (job.running = undefined)));
  }
}
