// `npm run save:release` saves what this version stores, for every later one to open. The keys in it protect nothing else.
import { existsSync } from 'node:fs';
import { DAY } from '@eme/protocol/core/time';
import packageJson from '../../package.json' with { type: 'json' };
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { until } from '../support/until';
import { World } from '../support/world';
import { playOthers } from './others';
import { saveSnapshot, SERVER_ALIAS } from './snapshot';

const path = `tests/releases/${packageJson.version}.json.gz`;
if (existsSync(path)) throw new Error(`${path} is there already. A release's data is never written again.`);

const world = Object.assign(await World.create(), { serverAlias: SERVER_ALIAS });
const [ada, bo] = [await world.signUp('ada'), await world.signUp('bo')];
const finishOthers = await playOthers(world);
const chatId = await world.befriend(ada, bo);
const { chat, blurbs, mail, meetings } = ada.session;

await bo.say(chatId, 'read');
unwrap(await chat.actions.react(chatId, (await ada.message(chatId, 'read')).key, '👍'));
unwrap(await ada.attach(chatId, Buffer.from('a photo'), {}, { text: 'caption' }));
await bo.message(chatId, 'caption');
unwrap(await chat.list.mute(chatId));

await sendBySmtp(world, {
  from: 'shop@sender.example',
  to: 'ada@eme.test',
  subject: 'Receipt',
  html: '<b>Paid</b>',
  attachments: [{ filename: 'receipt.txt', content: 'an attachment' }],
});
await until(() => mail.mailbox.mails.all().length > 0);
unwrap(await mail.categories.create('Receipts'));

const windows = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '12:00' }));
unwrap(await meetings.savePage({ slug: 'ada', durationMin: 30, timezone: 'UTC', windows }));
const start = `${new Date(world.now() + 3 * DAY).toISOString().slice(0, 10)}T10:00:00Z`;
await world.request('POST', '/book/ada', { body: { start, guestName: 'Guest', guestEmail: 'guest@example.org' } });
await ada.reconnect();

// These envelopes are left on the server, unopened.
bo.setOnline(false);
await ada.say(chatId, 'waiting on the server');
await ada.post('a blurb');
unwrap(await blurbs.mood.set({ emoji: '🌞', label: 'a mood' }));
await ada.drained();

ada.setOnline(false);
await ada.queue(chatId, 'waiting in the outbox');
chat.drafts.set(chatId, { text: 'a draft' });
await chat.drafts.save();

await finishOthers();
await saveSnapshot(world, path);
await world.close();
