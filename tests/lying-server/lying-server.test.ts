import { expect, test } from 'vitest';
import { seedsFor, usePlainFetch } from '../simulation/seeds';
import { simulateLies } from './simulation';

const PER_SEED = 500;

usePlainFetch();

test.each(seedsFor(PER_SEED, 1))(
  'seed %i: a lying server opens nothing that no user allowed, and forges nothing that is shown',
  async (seed) => {
    expect((await simulateLies(seed, PER_SEED)).tried).toBeGreaterThan(20);
  },
  600_000,
);
