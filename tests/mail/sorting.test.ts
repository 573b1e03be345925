import { chunk } from '@eme/protocol/core/collections';
import { DAY } from '@eme/protocol/core/time';
import { checkSender } from '@eme/server/features/mail/sender-check';
import { describe, expect, test, vi } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import type { World } from '../support/world';
import { answering, arrival, opened, subjectsIn, worldWithRelay, write } from './helpers';

const receive = (world: World, from: string, subject: string) =>
  sendBySmtp(world, { from, to: 'ada@eme.test', subject, text: `About ${subject}` });

test('Focused is for contacts, by their address here or their verified email, and for people replied to', async () => {
  const { world, ada } = await worldWithRelay();
  const [bo, cy] = [await world.signUp('Bo Berg'), await world.signUp('Cy Dahl')];
  await world.befriend(ada, bo);
  unwrap(await write(bo, { to: 'ada@eme.test', subject: 'Contact' }));
  unwrap(await write(cy, { to: 'ada@eme.test', subject: 'Stranger here' }));
  await receive(world, 'bo@eme.test', 'Posing as a contact');
  await receive(world, 'bo@example.org', 'Unverified email');
  await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
  await receive(world, 'Bo@Example.org', 'Verified email');
  await receive(world, 'di@sender.example', 'Before a reply');
  unwrap(await write(ada, await answering(ada, 'Before a reply', 'reply')));
  await receive(world, 'di@sender.example', 'After a reply');
  await arrival(ada, 'After a reply');

  expect(subjectsIn(ada, 'focused')).toEqual(['After a reply', 'Verified email', 'Contact']);
  expect(subjectsIn(ada, 'other')).toEqual([
    'Before a reply',
    'Unverified email',
    'Posing as a contact',
    'Stranger here',
  ]);
  expect((await arrival(ada, 'Posing as a contact')).suspect).toBe(true);
});

test('rules sort old and new mail, the narrowest first, on every device; deleting a category loses nothing', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const { categories, mailbox } = ada.session.mail;
  await receive(world, 'till@shop.example', 'Old receipt');
  await receive(world, 'news@mail.shop.example', 'Old news');
  await receive(world, 'till@shop.example', 'Archived');
  await receive(world, 'cy@workshop.example', 'Lookalike');
  unwrap(await mailbox.move([(await arrival(ada, 'Archived')).id], { folder: 'archive' }));
  await ada.drained();
  const tablet = await world.anotherDevice(ada);
  unwrap(await tablet.session.mail.mailbox.loadMore('other'));

  const [receipts, shop] = [unwrap(await categories.create('Receipts')), unwrap(await categories.create('Shop'))];
  unwrap(await categories.change({ id: receipts.id, senderRules: [' Till@Shop.example '] }));
  unwrap(await categories.change({ id: shop.id, name: 'Offers', senderRules: ['@shop.example'] }));
  await receive(world, 'TILL@shop.example', 'New receipt');
  for (const device of [ada, tablet]) {
    await eventually(() => [receipts.id, shop.id, 'other'].map((box) => subjectsIn(device, box))).toEqual([
      ['New receipt', 'Old receipt'],
      ['Old news'],
      ['Lookalike'],
    ]);
    expect(device.session.mail.mailbox.overview.get()).toMatchObject({
      items: [{ name: 'Receipts', senderRules: ['till@shop.example'] }, { name: 'Offers' }],
      unread: { other: 1, [receipts.id]: 2 },
    });
  }
  expect(await categories.create('receipts')).toMatchObject({ problem: { fields: { name: 'name_taken' } } });
  expect(await codeOf(categories.create('x'.repeat(31)))).toBe('invalid');
  expect(await codeOf(categories.change({ id: shop.id, senderRules: ['not a rule'] }))).toBe('invalid');
  const bo = await world.signUp('Bo Berg');
  expect(await codeOf(bo.session.mail.categories.delete(receipts.id))).toBe('not_found');

  unwrap(await categories.delete(receipts.id));
  await eventually(() => subjectsIn(tablet, shop.id)).toEqual(['New receipt', 'Old news', 'Old receipt']);
  expect(subjectsIn(ada, 'archive')).toEqual(['Archived']);
});

describe('when the server stops while it sorts mail', () => {
  const MAILS = 3000;

  async function stoppedWhile(
    change: (categories, id: string) => Promise<{ ok: boolean }>,
    senderRules: string[] = [],
  ) {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const { categories } = ada.session.mail;
    const { id } = unwrap(await categories.create('Shop'));
    unwrap(await categories.change({ id, senderRules }));
    await receive(world, 'till@shop.example', 'Receipt');
    await arrival(ada, 'Receipt');
    const row = await world.db.selectFrom('mails').selectAll().executeTakeFirstOrThrow();
    const older = Array.from({ length: MAILS - 1 }, (_, n) => ({
      ...row,
      id: `${n}`.padStart(32, '0'),
      receivedAt: n,
    }));
    for (const rows of chunk(older, 500)) await world.db.insertInto('mails').values(rows).execute();

    await world.runJobs();
    const stop = vi.spyOn(world.server.context.jobs, 'throwIfStopping').mockImplementation(() => {
      throw new Error('Stopped between two slices');
    });
    expect(await change(categories, id)).toMatchObject({ ok: false });
    stop.mockRestore();
    const boxes = async () =>
      (await world.db.selectFrom('mails').select('box').distinct().execute()).map(({ box }) => box);
    expect(await boxes()).toHaveLength(2);
    return { world, ada, categories, id, boxes };
  }
  const addRule = (categories, id: string) => categories.change({ id, senderRules: ['shop.example'] });

  test.each([
    ['a new rule', addRule, []],
    ['a removed rule', (all, id) => all.change({ id, senderRules: [], sortAgain: true }), ['shop.example']],
    ['a deleted category', (all, id) => all.delete(id), ['shop.example']],
  ])('for %s, the next start finishes that and the devices see it', async (_name, change, rules) => {
    const { world, ada, id, boxes } = await stoppedWhile(change, rules);
    const box = rules.length > 0 ? 'other' : id;
    await world.restartServer();
    await eventually(boxes).toEqual([box]);
    await ada.reconnect();
    await eventually(() => subjectsIn(ada, box)).toContain('Receipt');
    expect(await world.db.selectFrom('mailSortings').selectAll().execute()).toEqual([]);
  });

  test('asking again finishes it', async () => {
    const { categories, id, boxes } = await stoppedWhile(addRule);
    unwrap(await addRule(categories, id));
    expect(await boxes()).toEqual([id]);
  });

  test('a rule that another category has taken meanwhile gathers nothing more', async () => {
    const { world, ada, id } = await stoppedWhile(addRule);
    const other = { id: '1'.repeat(32), ownerId: ada.id, name: 'Bills', createdAt: 0 };
    await world.db.insertInto('mailCategories').values(other).execute();
    await world.db.updateTable('mailRules').set({ categoryId: other.id }).execute();
    const gathered = () => world.db.selectFrom('mails').select('id').where('box', '=', id).execute();
    const { length } = await gathered();
    await world.runJobs();
    expect(await gathered()).toHaveLength(length);
  });
});

test('on a .test domain, where nothing is checked, only mail from the server’s own machine is proven', async () => {
  const context = { settings: { MAIL_DOMAIN: 'eme.test' } };
  const mail = { hasOneSender: true, heading: { from: 'bo@example.org' } };
  const origins = ['127.0.0.1', '::ffff:127.0.0.1', '::1', '192.0.2.1'].map((ip) => checkSender(context, mail, { ip }));
  expect(await Promise.all(origins)).toEqual(['proven', 'proven', 'proven', 'suspect']);
});

test('new mail notifies and reads offline after a restart; reading it clears the notice on every device', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const tablet = await world.anotherDevice(ada);
  await receive(world, 'cy@sender.example', 'Tickets');
  const { id } = await arrival(ada, 'Tickets');
  await eventually(() => tablet.core.notices.table.all()).toMatchObject([
    { kind: 'email', mail: { subject: 'Tickets' } },
  ]);
  await eventually(() => ada.core.store.transact((tx) => tx.get(`mail-body/${id}`))).toBeDefined();

  ada.setOnline(false);
  await ada.restart();
  expect((await opened(ada, 'Tickets')).text).toBe('About Tickets');
  unwrap(await ada.session.mail.mailbox.markRead([id]));
  expect(ada.session.mail.mailbox.list('other')).toMatchObject([{ read: true }]);
  ada.setOnline(true);
  await eventually(() => tablet.core.notices.table.all()).toEqual([]);
  expect(tablet.session.mail.mailbox.overview.get().unread.other).toBe(0);
});

test('a long box pages without gaps, and a restart keeps its newest part', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  await receive(world, 'cy@sender.example', 'Many');
  const row = await world.db.selectFrom('mails').selectAll().executeTakeFirstOrThrow();
  const copies = Array.from({ length: 259 }, (_, index) => ({
    ...row,
    id: String(index).padStart(32, '0'),
    receivedAt: index % 7,
  }));
  await world.db.insertInto('mails').values(copies).execute();
  const loadAll = async () => {
    while (ada.session.mail.mailbox.cursors.get('other') !== null)
      unwrap(await ada.session.mail.mailbox.loadMore('other'));
    return ada.session.mail.mailbox.list('other');
  };
  const all = await loadAll();
  expect(all).toHaveLength(260);
  await ada.restart();
  await ada.synced();
  expect(ada.session.mail.mailbox.list('other')).toEqual(all.slice(0, 200));
  expect(await loadAll()).toEqual(all);
});

test('Trash empties after 30 days, and a mail’s bytes go with its last copy', async () => {
  const { world, ada, bo } = await twoFriends();
  unwrap(await write(ada, { to: 'bo@eme.test', subject: 'Shared', body: 'Keep this' }));
  unwrap(await bo.session.mail.mailbox.move([(await arrival(bo, 'Shared')).id], { folder: 'trash' }));
  await bo.drained();
  world.advance(29 * DAY);
  await world.runJobs();
  expect(await world.db.selectFrom('mails').select('id').execute()).toHaveLength(2);
  world.advance(2 * DAY);
  await world.runJobs();
  await eventually(() => subjectsIn(bo, 'trash')).toEqual([]);

  const sent = await opened(ada, 'Shared');
  expect(sent.html).toContain('Keep this');
  unwrap(await ada.session.mail.mailbox.erase([sent.id]));
  await ada.drained();
  await world.runJobs();
  const blobs = [];
  for await (const blob of world.server.context.blobs.list()) blobs.push(blob);
  expect(blobs).toEqual([]);
  expect(await world.db.selectFrom('users').select('mailBytes').execute()).toEqual([
    { mailBytes: 0 },
    { mailBytes: 0 },
  ]);
});
