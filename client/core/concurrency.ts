/** Runs tasks one after another. A failure does not stop the next. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Value>(task: () => Promise<Value>): Promise<Value> => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Never runs twice at once. Calls made during a run share one further run, and wait for that. */
export function coalesce(task: () => Promise<void>) {
  const inTurn = createQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return task();
    }));
}

const MAX_BACKOFF_FACTOR = 60;

/** Jittered, so that devices which lost a server together do not all return together. */
export const backoffMs = (firstDelayMs: number, failures: number, chance: number) =>
  firstDelayMs * Math.min(2 ** failures, MAX_BACKOFF_FACTOR) * (0.5 + chance / 2);

export class Signal<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Arguments) => void>();

  listen(listener: (...args: Arguments) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(...args: Arguments) {
    for (const listener of [...this.listeners]) listener(...args);
  }
}
