import { connectDatabase, migrate } from '@eme/server/core/database/database';
import { allMigrations } from '@eme/server/server';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../hosting/support';

test('an upgrade of SQLite that is cut off leaves no half, and is done whole at the next start', async () => {
  const db = connectDatabase({ DATA_DIR: scratchFolder() });
  onTestFinished(() => db.destroy());
  const cutOff = async (work) => {
    await allMigrations['envelopes-001'].up(work);
    throw new Error('cut off');
  };
  await expect(migrate(db, { ...allMigrations, 'envelopes-001': { up: cutOff } })).rejects.toThrow();
  await migrate(db, allMigrations);
  expect(await db.selectFrom('entries').select('body').execute()).toEqual([]);
});
