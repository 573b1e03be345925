import { expect, test } from 'vitest';
import { simulateDisasters } from './disasters';

const PER_SEED = 200;
const operations = Number(process.env.SIMULATED_OPERATIONS ?? PER_SEED);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(operations / PER_SEED) }, (_, index) => firstSeed + index);

test.each(seeds)(
  'seed %i: through lost devices, recoveries and restores, no message is lost and no receipt is false',
  async (seed) => {
    await expect(simulateDisasters(seed, PER_SEED)).resolves.toBeUndefined();
  },
  600_000,
);
