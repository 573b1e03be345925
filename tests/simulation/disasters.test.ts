import { test } from 'vitest';
import { simulateDisasters } from './disasters';
import { seedsFor, usePlainFetch } from './seeds';

const PER_SEED = 500;

usePlainFetch();

test.each(seedsFor(PER_SEED, 1))(
  'seed %i: through lost devices, recoveries and restores, nothing is lost and no receipt is false',
  async (seed) => {
    await simulateDisasters(seed, PER_SEED);
  },
  600_000,
);
