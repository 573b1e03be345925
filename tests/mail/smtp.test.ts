import { once } from 'node:events';
import { connect } from 'node:net';
import { HOUR } from '@eme/protocol/core/time';
import { transact } from '@eme/server/core/database/database';
import { reserveStorage } from '@eme/server/core/quota';
import { smtpPortOf } from '@eme/server/features/mail/smtp';
import { expect, onTestFinished, test } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp, sendRaw, startRelay } from '../support/mail';
import { createWorld, eventually } from '../support/setup';
import { until } from '../support/until';
import { arrival, bytesOf, opened, worldWithRelay, write } from './helpers';

const [from, to] = ['shop@sender.example', 'ada@eme.test'];

test('a mail gets a Received line, which names no recipient to another, and keeps its own date', async () => {
  const world = await createWorld();
  const [ada] = [await world.signUp('Ada Lind'), await world.signUp('Bo Berg')];
  await sendBySmtp(world, { from, to, subject: 'Alone', date: 'Tue, 12 May 2020 10:00:00 +0200' });
  await sendBySmtp(world, { from, to, subject: 'Shared', envelope: { from, to: [to, 'bo@eme.test'] } });
  const [alone, shared] = [await arrival(ada, 'Alone'), await arrival(ada, 'Shared')];
  expect(String(await bytesOf(ada, alone.id, 'original'))).toMatch(
    /^Return-Path: <shop@sender.example>\r\nReceived: from sender.example \(\[127.0.0.1\]\)\r\n\tby eme.test with ESMTP id \w+ for <ada@eme.test>;\r\n\t\w{3}, \d\d \w{3} \d{4} [\d:]{8} \+0000\r\n/,
  );
  expect(String(await bytesOf(ada, shared.id, 'original'))).not.toContain('bo@');
  expect(alone.sentAt).toBe(Date.parse('2020-05-12T08:00Z'));
});

test('the operator’s account gets mail for the postmaster, and the bounces of the service’s own mail', async () => {
  const world = await createWorld({ MAIL_POSTMASTER: 'Ada' });
  const ada = await world.signUp('Ada Lind');
  for (const address of ['Postmaster', 'postmaster@eme.test', 'no-reply@eme.test', 'MAILER-DAEMON@eme.test']) {
    await sendBySmtp(world, { from, subject: address, envelope: { from: '', to: [{ name: '', address }] } });
    expect(await arrival(ada, address)).toMatchObject({ folder: 'other' });
  }
});

test('idle connections from one address leave room for the others, and for it once they close', async () => {
  const world = await createWorld();
  await world.signUp('Ada Lind');
  const port = smtpPortOf(world.server.context);
  const idle = Array.from({ length: 110 }, () => connect({ port, host: '127.0.0.1', localAddress: '127.0.0.2' }));
  onTestFinished(() => idle.forEach((socket) => socket.destroy()));
  const greetings = await Promise.all(idle.map(async (socket) => String(await once(socket, 'data')).slice(0, 3)));
  expect([greetings.filter((code) => code === '220').length, new Set(greetings)]).toEqual([
    20,
    new Set(['220', '421']),
  ]);
  expect((await sendBySmtp(world, { from, to })).accepted).toEqual([to]);
  for (const socket of idle) socket.destroy();
  await until(() => sendBySmtp(world, { from, to }, { localAddress: '127.0.0.2' }).catch(() => false));
});

test('a relay that wants a password holds the mail, and the operator is told', async () => {
  const { relay, world, ada } = await worldWithRelay();
  relay.refusing.set('cy@outside.example', 530);
  unwrap(await write(ada, { to: 'cy@outside.example', subject: 'Held' }));
  await eventually(() => world.serverLog.join()).toContain('so mail is held');
  await world.runJobs();
  relay.refusing.clear();
  world.advance(HOUR);
  await world.runJobs();
  await eventually(() => relay.received).toHaveLength(1);
  expect(await world.db.selectFrom('mails').select('folder').execute()).toEqual([{ folder: 'sent' }]);
});

test('an address beyond ASCII goes only to a relay that offers SMTPUTF8, and a domain goes in its ASCII form', async () => {
  const modern = await worldWithRelay();
  unwrap(await write(modern.ada, { to: 'åse@outside.example', subject: 'Letters' }));
  await eventually(() => modern.relay.received).toMatchObject([{ to: ['åse@outside.example'] }]);

  const relay = await startRelay({ hideSMTPUTF8: true });
  onTestFinished(relay.close);
  const ada = await (await createWorld({ SMTP_RELAY_URL: relay.url })).signUp('Ada Lind');
  unwrap(await write(ada, { to: 'åse@outside.example', subject: 'Letters' }));
  expect((await opened(ada, 'Not delivered: Letters')).text).toContain('beyond A to Z');
  unwrap(await write(ada, { to: 'cy@blåbær.example', subject: 'Domain' }));
  await eventually(() => relay.received.map(({ raw }) => /^To: (.*)/m.exec(String(raw))[1])).toEqual([
    'cy@xn--blbr-roah.example',
  ]);
});

test('a mailbox that strangers have filled leaves all the room for photos', async () => {
  const world = await createWorld({ STORAGE_QUOTA_MB: '1' });
  const ada = await world.signUp('Ada Lind');
  await sendBySmtp(world, { from, to, attachments: [{ content: Buffer.alloc(1024 * 1024) }] });
  await expect(sendBySmtp(world, { from, to })).rejects.toMatchObject({ responseCode: 452 });
  await transact(world.db, (work) => reserveStorage(world.server.context, work, ada.id, 1024 * 1024));
  expect(await world.db.selectFrom('users').select('storedBytes').execute()).toEqual([{ storedBytes: 1024 * 1024 }]);
});

test('with too many attachments the text is kept, also where it comes last', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const files = '--b\r\nContent-Type: image/png\r\n\r\nfile\r\n'.repeat(520);
  await sendRaw(
    world,
    to,
    `Subject: Many\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${files}--b\r\n\r\nThe text\r\n--b--`,
  );
  const { text, clipped, attachments } = await opened(ada, 'Many');
  expect([text, clipped, attachments.length, attachments.at(-1).id]).toEqual(['The text', true, 501, 'original']);
});

test('a snippet does not run a raised figure into its price, or show a price that is struck out', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const html =
    'Now <span style="text-decoration:line-through">$40</span> <span style="color:red">$19<sup>99</sup></span>';
  await sendBySmtp(world, { from, to, subject: 'Sale', html });
  expect((await arrival(ada, 'Sale')).snippet).toBe('Now $19^99');
});

test('a mail that is handed over again is filed once, and any other is kept', async () => {
  const world = await createWorld();
  const [ada, bo] = [await world.signUp('Ada Lind'), await world.signUp('Bo Berg')];
  const hand = (recipient: string, subject: string, ...rest: string[]) =>
    sendRaw(world, recipient, [`From: ${from}`, `Subject: ${subject}`, ...rest].join('\r\n'));
  const id = 'Message-ID: <1@sender.example>';
  for (const recipient of [to, to, 'bo@eme.test']) await hand(recipient, 'Same', id, '', 'Paid');
  await hand(to, 'Same', id, '', 'Owed');
  for (const recipient of [to, to]) await hand(recipient, 'No id', '', 'The door is open');
  const filed = await world.db.selectFrom('mails').select(['ownerId', 'heading']).execute();
  const subjectsOf = ({ id }) => filed.flatMap((row) => (row.ownerId === id ? JSON.parse(row.heading).subject : []));
  expect([subjectsOf(ada).sort(), subjectsOf(bo)]).toEqual([['No id', 'No id', 'Same', 'Same'], ['Same']]);
});
