import { expect, test } from 'vitest';
import { seedsFor, usePlainFetch } from './seeds';
import { simulate } from './simulation';

const PER_SEED = 1000;

usePlainFetch();

test.each(seedsFor(PER_SEED, 1))(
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
