import { expect, test } from 'vitest';
import { simulate } from './simulation';

const PER_SEED = 1000;
const operations = Number(process.env.SIMULATED_OPERATIONS ?? PER_SEED);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(operations / PER_SEED) }, (_, index) => firstSeed + index);

test.each(seeds)(
  'seed %i: nothing acknowledged is lost, doubled, reordered or unreadable, and no outsider gets a wrap',
  async (seed) => {
    await expect(simulate(seed, PER_SEED)).resolves.toBeUndefined();
  },
  600_000,
);

test('the simulation fails when a fault is put in: a disk that stores the cursor but not the messages', async () => {
  const losePages = (device) => {
    for (const records of device.disk.stores.values()) {
      const set = records.set.bind(records);
      records.set = (name, value) => (/^timeline\/\w+\/\d/.test(name) ? records : set(name, value));
    }
  };
  await expect(simulate(1, 150, losePages)).rejects.toThrow('disagrees with the log');
});
