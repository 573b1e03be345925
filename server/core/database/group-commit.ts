import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@eme/protocol/core/errors';
import { troubleOf } from '../trouble';
import { transact, type Database, type Work } from './database';

/** Keeps one commit short, and its statements under the parameter limit. */
const MAX_JOBS_PER_COMMIT = 500;
/** A commit costs about as much as ten messages in it do. */
const SMALLEST_HALF = 16;

interface Waiting<Job, Value> {
  job: Job;
  resolve: (value: Value) => void;
  reject: (error: unknown) => void;
}

type Run<Job, Value> = (jobs: Job[]) => Promise<(Value | Refusal)[]>;

/** Runs a batch, and gives the way to tell each job its value or its refusal. `run` changes nothing if it throws. */
async function commit<Job, Value>(run: Run<Job, Value>, group: Waiting<Job, Value>[]): Promise<() => void> {
  try {
    const outcomes = await run(group.map(({ job }) => job));
    return () =>
      group.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index] as Value | Refusal;
        if (outcome instanceof Refusal) reject(outcome);
        else resolve(outcome);
      });
  } catch (error) {
    if (group.length === 1 || troubleOf(error)) return () => group.forEach(({ reject }) => reject(error));
    // A job that breaks the transaction must fail alone.
    for (const waiting of group) (await commit(run, [waiting]))();
    return () => undefined;
  }
}

/** Calls `takeSome` for as long as jobs are waiting, and never twice at once. */
function queueFor<Job, Value>(takeSome: (queue: Waiting<Job, Value>[]) => Promise<void>) {
  const queue: Waiting<Job, Value>[] = [];
  let draining = false;

  async function drain() {
    draining = true;
    await nextTurn();
    while (queue.length > 0) await takeSome(queue);
    draining = false;
  }

  return (job: Job) =>
    new Promise<Value>((resolve, reject) => {
      queue.push({ job, resolve, reject });
      if (!draining) void drain();
    });
}

/**
 * Runs all the jobs that are waiting in one transaction: those that arrive while one commit reaches the disk, or in
 * `pauseMs` after it, make up the next. `run` gives each job its value or its refusal.
 */
export function groupCommits<Job, Value>(
  db: Database,
  run: (work: Work, jobs: Job[]) => Promise<(Value | Refusal)[]>,
  pauseMs = 0,
) {
  const runAll = (jobs: Job[]) => transact(db, (work) => run(work, jobs));
  return queueFor<Job, Value>(async (queue) => {
    (await commit(runAll, queue.splice(0, MAX_JOBS_PER_COMMIT)))();
    await (pauseMs > 0 && queue.length < MAX_JOBS_PER_COMMIT ? sleep(pauseMs) : nextTurn());
  });
}

/**
 * The same for a `run` that commits by itself, away from this thread. The next batch leaves before the last is answered,
 * so that the database and the sockets are served at once. A crowd is halved for that, or each would wait for the other.
 */
export function overlappingCommits<Job, Value>(run: Run<Job, Value>) {
  let lastSize = 0;
  return queueFor<Job, Value>(async (queue) => {
    const half = Math.max(SMALLEST_HALF, Math.ceil((queue.length + lastSize) / 2));
    const group = queue.splice(0, Math.min(half, MAX_JOBS_PER_COMMIT));
    lastSize = group.length;
    setImmediate(await commit(run, group));
  });
}
