import { LocalStore } from '@eme/client/core/store/local-store';
import { describe, expect, test } from 'vitest';
import { createHeadlessPlatform, emptyDisk } from '../../headless/platform';
import { codeOf } from '../support/setup';

async function open(disk, platform = createHeadlessPlatform(disk)) {
  const store = await LocalStore.open(platform, 'account');
  const table = store.table<number>('numbers', 4);
  await store.loadTables();
  return { store, table, read: (name) => store.transact((tx) => tx.get(name)) };
}

describe('the local store', () => {
  test('a write that fails changes neither the disk nor memory', async () => {
    const disk = emptyDisk();
    await open(disk);
    const platform = createHeadlessPlatform(disk);
    const full = (name) => ({ ...platform.openStore(name), setMany: () => Promise.reject(new Error('disk full')) });
    const { store, table, read } = await open(disk, { ...platform, openStore: full });
    const writing = store.transact((tx) => {
      table.put(tx, 'a', 1);
      tx.set('record', 1);
    });
    await expect(writing).rejects.toThrow('disk full');
    expect([table.get('a'), await read('record')]).toEqual([undefined, undefined]);
  });

  test('a long record is split into rows that a phone can read, and leaves none behind', async () => {
    const disk = emptyDisk();
    const long = 'x'.repeat(2_000_000);
    await (await open(disk)).store.transact((tx) => tx.set('record', long));
    const rows = disk.stores.get('account');
    expect(Math.max(...[...rows.values()].map((row) => row.length))).toBeLessThan(1_000_000);

    const { store, read } = await open(disk);
    expect(await read('record')).toBe(long);
    await store.transact((tx) => tx.remove('record'));
    expect([...rows.keys()]).toEqual(['format-version']);
  });

  test("one record cannot be passed off as another's", async () => {
    const disk = emptyDisk();
    await (await open(disk)).store.transact((tx) => tx.set('a', 1));
    const rows = disk.stores.get('account');
    rows.set('b', rows.get('a'));
    await expect((await open(disk)).read('b')).rejects.toThrow();
  });

  test('a store from a newer version is refused, not overwritten', async () => {
    const disk = emptyDisk();
    await (await open(disk)).store.transact((tx) => tx.set('format-version', 1000));
    expect(await codeOf(open(disk))).toBe('store_too_new');
  });
});
