import { foundAmong } from '@eme/client/features/mail/mailbox';
import { expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { arrival, subjectsIn, write } from './helpers';

const to = 'ada@eme.test';

async function found(device: Device, search: object) {
  const { mailbox } = device.session.mail;
  unwrap(await mailbox.search(search));
  return foundAmong(mailbox.mails.all(), search).map(({ subject }) => subject);
}

test('a search and a thread reach mail in every folder that the device has never held', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  await sendBySmtp(world, {
    from: 'Åse Øy <ase@sender.example>',
    to,
    subject: 'BLÅBÆR 100%',
    messageId: '<1@x.example>',
  });
  await sendBySmtp(world, {
    from: 'cy@shop.example',
    to,
    subject: 'Re: 1000 berries',
    inReplyTo: '<1@x.example>',
    text: 'Åse',
  });
  const first = await arrival(ada, 'BLÅBÆR 100%');
  unwrap(await ada.session.mail.mailbox.move([first.id], { folder: 'archive' }));
  await eventually(() => ada.session.outbox.items.all()).toEqual([]);
  // No word of either mail may still be on its way, since that would bring it back.
  await ada.reconnect();

  for (const [search, subjects] of [
    [{ query: 'blåbær' }, ['BLÅBÆR 100%']],
    [{ query: 'oy ÅSE' }, ['BLÅBÆR 100%']],
    [{ query: '100%' }, ['BLÅBÆR 100%']],
    [{ query: '@shop' }, ['Re: 1000 berries']],
    [{ query: 'shop blåbær' }, []],
    [{ threadId: first.threadId }, ['Re: 1000 berries', 'BLÅBÆR 100%']],
  ] as const) {
    const { mailbox } = ada.session.mail;
    await ada.core.store.transact((tx) => mailbox.mails.all().forEach(({ id }) => mailbox.mails.remove(tx, id)));
    expect(await found(ada, search)).toEqual(subjects);
    expect(mailbox.mails.all()).toHaveLength(subjects.length);
  }
});

test('Empty trash erases what is in Trash, and spares a mail that was just taken out of it', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const { mailbox } = ada.session.mail;
  const ids = [];
  for (const subject of ['One', 'Two', 'Rescued']) {
    await sendBySmtp(world, { from: 'cy@sender.example', to, subject });
    ids.push((await arrival(ada, subject)).id);
  }
  unwrap(await mailbox.move(ids, { folder: 'trash' }));
  await eventually(() => ada.session.outbox.items.all()).toEqual([]);
  ada.setOnline(false);
  unwrap(await mailbox.move([ids[2]], { folder: 'archive' }));
  const emptying = mailbox.emptyTrash();
  ada.setOnline(true);
  unwrap(await emptying);
  expect(subjectsIn(ada, 'trash')).toEqual([]);
  expect(await world.db.selectFrom('mails').select('id').execute()).toEqual([{ id: ids[2] }]);
});

test('mail from a blocked person or address is dropped with no notice, and its sender is not told', async () => {
  const { world, ada, bo } = await twoFriends();
  const { blocked, mailbox } = ada.session.mail;
  await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
  await ada.session.relations.setStance(bo.id, 'blocked');
  expect(unwrap(await blocked.set('Shop@Sender.example', true))).toEqual(['shop@sender.example']);
  expect(await codeOf(blocked.set(' ', true))).toBe('invalid');

  unwrap(await write(bo, { to, subject: 'From here' }));
  await arrival(bo, 'From here');
  await sendBySmtp(world, { from: 'bo@example.org', to, subject: 'From his email' });
  await sendBySmtp(world, { from: 'SHOP@sender.example', to: [to, 'bo@eme.test'], subject: 'Offer' });
  await arrival(bo, 'Offer');
  unwrap(await blocked.set('shop@sender.example', false));
  await sendBySmtp(world, { from: 'shop@sender.example', to, subject: 'Unblocked' });
  await arrival(ada, 'Unblocked');
  expect(mailbox.mails.all()).toHaveLength(1);
  expect(ada.core.notices.table.all().filter(({ type }) => type === 'mail')).toHaveLength(1);
  await world.runJobs();
  expect(await world.db.selectFrom('mailContents').select('id').execute()).toHaveLength(3);
});

test('mail whose rule or category goes is sorted as new mail would be', async () => {
  const { world, ada, bo } = await twoFriends();
  const { categories } = ada.session.mail;
  const [shop, all] = [unwrap(await categories.create('Shop')).id, unwrap(await categories.create('All')).id];
  unwrap(await categories.change({ id: all, senderRules: ['shop.example'] }));
  const senderRules = ['till@shop.example', 'news@shop.example', 'cy@sender.example', 'bo@eme.test'];
  unwrap(await categories.change({ id: shop, senderRules }));
  for (const from of senderRules.slice(0, 3)) await sendBySmtp(world, { from, to, subject: from.split('@')[0] });
  unwrap(await write(bo, { to, subject: 'bo' }));
  await arrival(ada, 'bo');
  const lists = () => [shop, all, 'focused', 'other'].map((box) => subjectsIn(ada, box).sort().join());

  unwrap(await categories.change({ id: shop, senderRules: senderRules.slice(1) }));
  expect(lists()).toEqual(['bo,cy,news,till', '', '', '']);
  unwrap(await categories.change({ id: shop, senderRules: senderRules.slice(2), sortAgain: true }));
  expect(lists()).toEqual(['bo,cy,till', 'news', '', '']);
  unwrap(await categories.delete(shop));
  expect(lists()).toEqual(['', 'news,till', 'bo', 'cy']);

  for (const name of ['trash', ' Sent ', 'Papirkurv'])
    expect(await categories.create(name)).toMatchObject({ problem: { fields: { name: 'folder_name' } } });
});
