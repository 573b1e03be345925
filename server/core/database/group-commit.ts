import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@eme/protocol/core/errors';
import { troubleOf } from '../trouble';
import { transact, type Database, type Work } from './database';

/** Keeps one commit short, and its statements under the parameter limit. */
const MAX_JOBS_PER_COMMIT = 500;

interface Waiting<Job, Value> {
  job: Job;
  resolve: (value: Value) => void;
  reject: (error: unknown) => void;
}

type Outcomes<Value> = Promise<(Value | Refusal)[]>;

/**
 * Runs all the jobs that are waiting together: those that arrive while one batch reaches the disk, or in `pauseMs`
 * after it, make up the next. `run` gives each job its value or its refusal, and changes nothing if it throws.
 */
export function inBatches<Job, Value>(run: (jobs: Job[]) => Outcomes<Value>, pauseMs = 0) {
  const queue: Waiting<Job, Value>[] = [];
  let draining = false;

  async function commit(group: Waiting<Job, Value>[]): Promise<void> {
    try {
      const outcomes = await run(group.map(({ job }) => job));
      group.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index] as Value | Refusal;
        if (outcome instanceof Refusal) reject(outcome);
        else resolve(outcome);
      });
    } catch (error) {
      if (group.length === 1 || troubleOf(error)) return group.forEach(({ reject }) => reject(error));
      // A job that breaks the transaction must fail alone.
      for (const waiting of group) await commit([waiting]);
    }
  }

  async function drain() {
    draining = true;
    do {
      await nextTurn();
      await commit(queue.splice(0, MAX_JOBS_PER_COMMIT));
      if (pauseMs > 0 && queue.length < MAX_JOBS_PER_COMMIT) await sleep(pauseMs);
    } while (queue.length > 0);
    draining = false;
  }

  return (job: Job) =>
    new Promise<Value>((resolve, reject) => {
      queue.push({ job, resolve, reject });
      if (!draining) void drain();
    });
}

/** Each batch is one transaction. */
export const groupCommits = <Job, Value>(
  db: Database,
  run: (work: Work, jobs: Job[]) => Outcomes<Value>,
  pauseMs = 0,
) => inBatches((jobs: Job[]) => transact(db, (work) => run(work, jobs)), pauseMs);
