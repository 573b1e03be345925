import { readdirSync } from 'node:fs';
import { muteKeyOf } from '@eme/client/features/chat/list-settings';
import { expect, test } from 'vitest';
import { createWorld, eventually } from '../support/setup';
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
