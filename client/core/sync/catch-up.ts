import type { Problem } from '@eme/protocol/core/errors';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../concurrency';
import type { Lifetime } from '../lifetime';
import { problemFrom } from '../result';

/** Work that brings one feature up to date. When it fails it is tried again by itself, and holds up nothing else. */
export class CatchUp {
  /** Why the last try failed, for the feature's own screen to show. It is null once a try has succeeded. */
  readonly problem = createStore<Problem | null>(() => null);
  private failures = 0;
  private cancelRetry?: () => void;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly isConnected: () => boolean,
    private readonly work: () => Promise<void>,
  ) {}

  /** Tries now. It never rejects: the outcome is in `problem`. */
  readonly run = coalesce(async () => {
    this.cancelRetry?.();
    if (!this.isConnected()) return;
    try {
      await this.work();
      this.failures = 0;
      this.problem.setState(null, true);
    } catch (error) {
      this.lifetime.report(error);
      // A lost connection is not this feature's fault, and the next connection runs it again.
      if (!this.isConnected()) return;
      const problem = problemFrom(error);
      this.problem.setState(problem, true);
      const delayMs = problem.retryAfterMs ?? this.lifetime.backoff(++this.failures);
      this.cancelRetry = this.lifetime.after(delayMs, () => void this.run());
    }
  });
}
