import { expect, test } from 'vitest';
import { simulateLies } from './simulation';

const PER_SEED = 250;
const operations = Number(process.env.SIMULATED_OPERATIONS ?? 2 * PER_SEED);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(operations / PER_SEED) }, (_, index) => firstSeed + index);

test.each(seeds)(
  'seed %i: a lying server opens nothing that no user allowed, and forges nothing that is shown',
  async (seed) => {
    expect((await simulateLies(seed, PER_SEED)).tried).toBeGreaterThan(20);
  },
);
