import { isRefusal } from '@eme/protocol/core/errors';
import { backoffMs } from './concurrency';
import type { Platform } from './platform';

/** Owns the timers and background work of one session, so that all of it stops together. */
export class Lifetime {
  ended = false;
  private readonly cleanUps = new Set<() => void>();
  private readonly startTasks: (() => Promise<unknown>)[] = [];

  constructor(private readonly platform: Platform) {}

  /** For work that needs the stored tables but no network. It runs in the background once the session is open. */
  onStart(task: () => Promise<unknown>) {
    this.startTasks.push(task);
  }

  start() {
    this.after(0, () => this.startTasks.forEach((task) => this.background(task())));
  }

  /** Gives the way to forget the clean-up without running it. */
  onEnd(cleanUp: () => void) {
    this.cleanUps.add(cleanUp);
    return () => void this.cleanUps.delete(cleanUp);
  }

  /** Gives the way to cancel. */
  after(delayMs: number, run: () => void): () => void {
    if (this.ended) return () => undefined;
    const timer = setTimeout(() => {
      forget();
      run();
    }, delayMs);
    const forget = this.onEnd(() => clearTimeout(timer));
    return () => {
      forget();
      clearTimeout(timer);
    };
  }

  backoff(failures: number): number {
    return backoffMs(this.platform.retryDelayMs, failures, (this.platform.random(1)[0] as number) / 256);
  }

  /** For work that nobody waits on. Refusals are expected, and are mended by the next sync. */
  background(work: Promise<unknown>) {
    work.catch((error: unknown) => this.report(error));
  }

  report(error: unknown) {
    if (!this.ended && !isRefusal(error)) this.platform.reportError(error);
  }

  end() {
    this.ended = true;
    for (const cleanUp of [...this.cleanUps]) cleanUp();
    this.cleanUps.clear();
  }
}
