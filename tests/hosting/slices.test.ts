import { LOG_RETENTION_MS } from '@eme/protocol/core/logs';
import { isSqlite, transact } from '@eme/server/core/database/database';
import { retireDevice } from '@eme/server/core/devices/service';
import { pruneLogs } from '@eme/server/core/logs/prune';
import { newId } from '@eme/server/core/random';
import { sweepExpiredEntries } from '@eme/server/features/chat/deadlines';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { copyMails, copyMessages, countOf, insertAll, times } from '../support/copies';
import { sendBySmtp } from '../support/mail';
import { createWorld, eventually, twoFriends } from '../support/setup';

const MANY = 3000;

/** Each count that another reader saw while the work ran. */
async function countsDuring(work: Promise<unknown>, count: () => Promise<number>) {
  const seen = new Set<number>();
  let isDone = false;
  void work.finally(() => (isDone = true));
  while (!isDone) {
    await new Promise(setImmediate);
    seen.add(await count());
  }
  return [...seen, await count()];
}

test.each([
  ['pruning', pruneLogs, { at: Date.now() - 2 * LOG_RETENTION_MS }],
  ['erasing disappearing messages', sweepExpiredEntries, { expiresAt: 1 }],
])('%s lets others in before it has finished, and takes only what is due', async (_name, job, due) => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'old');
  await Promise.all([ada.kill(), bo.kill()]);
  await copyMessages(world, chatId, MANY);
  await world.db.updateTable('entries').set(due).where('logId', '=', chatId).execute();
  await copyMessages(world, chatId, 30, () => ({ at: world.now(), expiresAt: null }));
  const counts = await countsDuring(job(world.server.context), () => countOf(world, 'entries', { logId: chatId }));
  expect(counts.some((count) => count > 30 && count < MANY)).toBe(true);
  expect(counts.at(-1)).toBe(30);
});

test("a retired device loses its account's wraps at once, and the rest in slices", async () => {
  const { world, ada, bo } = await twoFriends();
  await bo.post('hello');
  await ada.post('hello');
  const [userId, deviceId] = [ada.id, ada.core.deviceId];
  await Promise.all([ada.kill(), bo.kill()]);
  const starts = times(MANY, () => ({ deviceId, logId: newId(), startSeq: 1 }));
  await insertAll(world, 'deviceStarts', starts);
  const wrapsOf = (ownerId: string, of = world) => countOf(of, 'stateWraps', { deviceId, ownerId });
  expect([await wrapsOf(userId), await wrapsOf(bo.id)]).not.toContain(0);
  await transact(world.db, async (work) => {
    await retireDevice(world.server.context, work, userId, deviceId);
    expect(await wrapsOf(userId, work as any)).toBe(0);
  });
  const counts = await countsDuring(world.runJobs(), () => countOf(world, 'deviceStarts', { deviceId }));
  expect(counts.some((count) => count > 0 && count < MANY)).toBe(true);
  expect([counts.at(-1), await wrapsOf(bo.id), await countOf(world, 'unclearedDevices')]).toEqual([0, 0, 0]);
});

test('a rule moves a large inbox in slices, and deleting its category loses no mail', async () => {
  const world = await createWorld();
  const { id: ownerId, accessToken: token } = await world.signUp('Ada Lind');
  await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', text: 'Hello' });
  await eventually(() => countOf(world, 'mails')).toBe(1);
  await copyMails(world, ownerId, 900, (index) => (index % 3 ? {} : { sender: 'friend@elsewhere.example' }));
  const body = { name: 'Shops', senderRules: ['@sender.example'] };
  const creating = world.request('POST', '/mail/categories', { token, body });
  const counts = await countsDuring(creating, () => countOf(world, 'mails', { box: 'other' }));
  expect(counts.some((count) => count > 300 && count < 901)).toBe(true);
  const { id } = (await creating).body;
  expect(await countOf(world, 'mails', { box: id })).toBe(601);

  await copyMails(world, ownerId, 60, () => ({ folder: 'archive', box: 'archive', categoryId: id }));
  await world.request('DELETE', `/mail/categories/${id}`, { token });
  const counted = [{ box: 'other' }, { box: 'archive' }, { categoryId: id }].map((each) =>
    countOf(world, 'mails', each),
  );
  expect(await Promise.all(counted)).toEqual([901, 60, 0]);
});

test('every foreign key has an index, so that deleting one row never reads a whole table', async ({ skip }) => {
  const { db } = await createWorld();
  skip(!isSqlite(db), 'Both databases have the same indexes');
  const { rows } = await sql`
    select tables.name, keys."from" from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys.seq = 0 and not exists (
      select 1 from pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as columns
      where columns.seqno = 0 and columns.name = keys."from")`.execute(db);
  expect(rows).toEqual([]);
});

test("listing one person's sign-ins does not read everybody's", async ({ skip }) => {
  const { db } = await createWorld();
  skip(!isSqlite(db), 'PostgreSQL counts the nulls in an index');
  const { rows } = await sql<{ detail: string }>`
    explain query plan select id, "createdAt" from sessions where "userId" = '' and "deviceId" is null
    order by "accessExpiresAt" desc`.execute(db);
  expect(rows[0].detail).toContain('userId=?');
});

test('a search of a large mailbox finds each hit once, in order, across its stretches and pages', async () => {
  const world = await createWorld();
  const { id: ownerId, accessToken: token } = await world.signUp('Ada Lind');
  await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', text: 'Hello' });
  const isHit = (index: number) => index % 97 === 0 || (index > 1995 && index < 2003);
  await copyMails(world, ownerId, 5000, (index) => (isHit(index) ? { searched: 'a walrus' } : {}));
  const hits = world.db.selectFrom('mails').select('id').where('searched', '=', 'a walrus');
  const search = async (cursor?: string) =>
    (await world.request('POST', '/mail/search', { token, body: { query: 'walrus', cursor } })).body;
  const first = await search();
  const second = await search(first.nextCursor);
  expect([...first.items, ...second.items]).toMatchObject(await hits.orderBy('receivedAt', 'desc').execute());
  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
});
