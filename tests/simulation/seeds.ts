import { afterAll, beforeAll, vi } from 'vitest';
import { plainFetch } from './plain-fetch';

export function usePlainFetch() {
  beforeAll(() => void vi.stubGlobal('fetch', plainFetch));
  afterAll(() => void vi.unstubAllGlobals());
}

/** `SIMULATED_OPERATIONS` and `FIRST_SEED` choose the seeds. `SEED_SHARE=2/4` takes the second of every four. */
export function seedsFor(operationsPerSeed: number, usualCount: number) {
  const { SIMULATED_OPERATIONS, FIRST_SEED = 1, SEED_SHARE = '1/1' } = process.env;
  const length = SIMULATED_OPERATIONS ? Math.ceil(Number(SIMULATED_OPERATIONS) / operationsPerSeed) : usualCount;
  const [share, shares] = SEED_SHARE.split('/').map(Number);
  return Array.from({ length }, (_, index) => Number(FIRST_SEED) + index).filter(
    (_, index) => index % shares === share - 1,
  );
}
