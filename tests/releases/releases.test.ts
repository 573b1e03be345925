import { readdirSync } from 'node:fs';
import { muteKeyOf } from '@eme/client/features/chat/list-settings';
import { DAY } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { createWorld, eventually } from '../support/setup';
import { CYS_PHRASE, ELIS_FORMER_PHRASE } from './phrases';
import { loadSnapshot } from './snapshot';

const releases = readdirSync('tests/releases').filter((name) => name.endsWith('.json.gz'));

test.each(releases)('what release %s stored on its server and its devices opens whole', async (name) => {
  const world = await createWorld({ DATABASE_URL: '' });
  const [ada, bo] = await loadSnapshot(world, `tests/releases/${name}`);
  const chatId = ada.chatIdWith(bo);

  expect(await ada.texts(chatId)).toEqual(['read', 'caption', 'waiting on the server']);
  expect((await ada.nthMessage(chatId, 0)).reactions).toEqual({ [ada.id]: '👍' });
  expect(`${await ada.fileOf(await ada.nthMessage(chatId, 1))}`).toBe('a photo');
  expect(ada.session.chat.drafts.get(chatId).text).toBe('a draft');
  expect(ada.core.settings.get(muteKeyOf(chatId))).toBe(true);
  const { mailbox } = ada.session.mail;
  expect([mailbox.list('other')[0].subject, mailbox.overview.get().items[0].name]).toEqual(['Receipt', 'Receipts']);

  for (const device of [ada, bo]) device.setOnline(true);
  await eventually(() => bo.texts(chatId)).toEqual([
    'read',
    'caption',
    'waiting on the server',
    'waiting in the outbox',
  ]);
  await eventually(() => [bo.blurbText(ada), bo.blurbs.feed.moodOf(ada.id)?.label]).toEqual(['a blurb', 'a mood']);
  expect(`${await bo.fileOf(await bo.nthMessage(chatId, 1))}`).toBe('a photo');

  const { accessToken: token } = (await world.request('POST', '/auth/signin', { body: ada.credentials })).body;
  const get = async (path) => (await world.request('GET', path, { token })).body;
  expect((await get('/bookings')).items).toMatchObject([{ guestName: 'Guest', state: 'confirmed' }]);
  const [{ id }] = (await get('/mail?folder=other')).items;
  const { html, attachments } = await get(`/mail/${id}`);
  const headers = { authorization: `Bearer ${token}` };
  const attachment = await fetch(`${world.url}/mail/${id}/attachments/${attachments[0].id}`, { headers });
  expect([html, await attachment.text()]).toEqual([expect.stringContaining('<b>Paid</b>'), 'an attachment']);
  expect((await world.request('POST', '/mail/search', { token, body: { query: 'RECEIPT' } })).body.items).toMatchObject(
    [{ id }],
  );
  const { bytes } = await world.db.selectFrom('mails').select('bytes').where('id', '=', id).executeTakeFirstOrThrow();
  const used = await world.db.selectFrom('users').selectAll().where('id', '=', ada.id).executeTakeFirstOrThrow();
  expect(used.mailBytes).toBeGreaterThanOrEqual(bytes);
  expect(used.storedBytes).toBeLessThan(bytes);
});

test.each(releases.filter((name) => name !== '0.1.0.json.gz'))(
  'what release %s stored of groups, trust, backups and rich blurbs opens whole',
  async (name) => {
    const world = await createWorld({ DATABASE_URL: '' });
    const [, , cy, dina, eli, laptop] = await loadSnapshot(world, `tests/releases/${name}`);
    const { chat, blurbs, mail, invitations, trust } = cy.session;
    const chatId = cy.chatIdWith(dina);
    const group = chat.chats.table.all().find(({ type }) => type === 'group').id;
    const inGroup = ['edited', 'a poll', 'an album', 'a file', 'waiting for the laptop'];

    async function expectHistoryOn(device) {
      await eventually(() => device.texts(group)).toEqual(inGroup);
      const [edited, poll, album, file] = await device.messages(group);
      expect(device.chat(group)).toMatchObject({ title: 'Cabin', memberIds: { length: 3 } });
      expect(device.session.chat.pinned.keysIn(group)).toEqual([edited.key]);
      expect(device.session.polls.votesOn(poll)).toEqual({ [dina.id]: [1] });
      expect([album.content.files.length, file.content.file.name]).toEqual([2, 'notes.txt']);
      expect(device.session.trust.verification.statusOf(dina.id)).toBe('verified');
      expect(device.session.chat.list.marksOf(group)).toMatchObject({ isPinned: true });
      expect(device.blurbs.lists.named()).toMatchObject([{ name: 'Family' }]);
    }

    await expectHistoryOn(cy);
    expect(await cy.messages(chatId)).toMatchObject([
      { content: { text: 'edited', forwarded: true } },
      { content: { kind: 'timer' } },
      { content: { text: 'disappearing' }, expiresAt: expect.any(Number) },
    ]);
    expect([chat.timers.durationIn(chatId), trust.verification.statusOf(eli.id)]).toEqual([DAY, 'changed']);
    for (const url of [invitations.links.friendUrl(), invitations.links.groupUrl(group)]) expect(url).toContain('#');
    expect(mail.drafts.get('draft').subject).toBe('a mail draft');
    expect(blurbs.own.circles()).toHaveLength(2);
    expect(blurbs.reading.totalsOf(blurbs.feed.blurbOf(dina.id))).toEqual([0, 3]);

    for (const device of [cy, dina, eli, laptop]) device.setOnline(true);
    await expectHistoryOn(laptop);
    expect(`${await laptop.fileOf(await laptop.message(group, 'a file'))}`).toBe('a document');
    await eventually(() => dina.blurbs.feed.blurbOf(cy.id)?.content.text).toBe('a plan');
    await eventually(() => blurbs.answers.to(blurbs.feed.blurbOf(cy.id))).toMatchObject([
      { userId: dina.id, place: 'in' },
    ]);
    await eventually(() => dina.blurbs.answers.to(dina.blurbs.feed.blurbOf(dina.id))).toContainEqual(
      expect.objectContaining({ userId: cy.id, choice: 'Tacos' }),
    );
    await eventually(() => trust.devices.all()).toContainEqual(expect.objectContaining({ name: 'Laptop' }));

    await Promise.all([cy.kill(), laptop.kill()]);
    await expectHistoryOn(await world.recoveredDevice(cy, CYS_PHRASE.split(' ')));
    unwrap(await eli.session.archive.kept.open(ELIS_FORMER_PHRASE));
    await eli.message(eli.chatIdWith(cy), 'before Eli started over');
  },
);
