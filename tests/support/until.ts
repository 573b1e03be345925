import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for a condition. The limit only ends a test that has already failed. */
export async function until(condition: () => unknown, limitMs = 30_000) {
  const deadline = Date.now() + limitMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never became true: ${condition}`);
    await sleep(5);
  }
}
