import { randomBytes } from 'node:crypto';
import { sourceOfBytes } from '@eme/client/core/files';
import { EMPTY_DRAFT } from '@eme/client/features/mail/draft';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { MAX_ATTACHMENT_BYTES } from '@eme/protocol/features/mail/model';
import { sendMailEndpoint } from '@eme/protocol/features/mail/send';
import { dkimVerify } from 'mailauth';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { codeOf, eventually, twoFriends } from '../support/setup';
import { answering, arrival, bytesOf, opened, subjectsIn, worldWithRelay, write } from './helpers';

const fileOf = (filename: string, bytes: Buffer<ArrayBuffer>) => ({
  filename,
  mime: 'text/plain',
  content: sourceOfBytes(new Uint8Array(bytes)),
});

test('outgoing mail is signed, comes from the account’s own address, and gains no header from a line break', async () => {
  const { relay, world, ada } = await worldWithRelay();
  await world.db.updateTable('users').set({ displayName: 'Ada\r\nX-Name: 1' }).execute();
  const { drafts } = ada.session.mail;
  const start = {
    ...EMPTY_DRAFT,
    to: '"Ås, Cy" <Cy@one.example>; di@two.example',
    cc: 'cy@one.example ada@eme.test',
    subject: 'Blåbær\r\nBcc: spy@three.example',
    body: '**Bold** and <b>not</b>\n.\n- one',
  };
  const content = Buffer.from('line\nends\rkept\n');
  unwrap(await drafts.attach('new', start, [fileOf('Résumé\r\nX-File: 1.txt', content)]));
  unwrap(await drafts.send('new', start));

  await eventually(() => relay.received).toMatchObject([
    { from: 'ada@eme.test', to: ['Cy@one.example', 'di@two.example'] },
  ]);
  const [{ raw, mail }] = relay.received;
  const { body: record } = await world.request('GET', '/mail/dkim');
  const resolver = async (name: string) => (name === record.name ? [[record.value]] : []);
  expect((await dkimVerify(raw, { resolver })).results).toMatchObject([
    { signingDomain: 'eme.test', status: { result: 'pass' } },
  ]);
  expect(String(raw)).not.toMatch(/^(Bcc|X-)/im);
  expect(mail).toMatchObject({ subject: 'Blåbær Bcc: spy@three.example', cc: [{ address: 'ada@eme.test' }] });
  expect(mail.html).toContain('<strong>Bold</strong> and &lt;b&gt;not&lt;/b&gt;');
  expect(mail.text).toContain('Bold and <b>not</b>');
  expect(Buffer.from(mail.attachments[0].content as ArrayBuffer)).toEqual(content);
  await eventually(() => [subjectsIn(ada, 'sent').length, subjectsIn(ada, 'focused').length]).toEqual([1, 1]);

  await ada.core.api.call(sendMailEndpoint, { to: ['cy@one.example'], from: 'boss@eme.test' } as any);
  await eventually(() => relay.received[1]?.mail.from.address).toBe('ada@eme.test');
  expect(await codeOf(ada.core.api.call(sendMailEndpoint, { to: ['cy@one.example\r\nBcc: spy@three.example'] }))).toBe(
    'invalid',
  );
});

test('a reply joins its thread and quotes; a forward carries the attachments and pictures', async () => {
  const { relay, world, ada } = await worldWithRelay();
  await sendBySmtp(world, {
    from: 'cy@one.example',
    to: 'ada@eme.test',
    subject: 'Plan',
    messageId: '<plan@one.example>',
    html: '<style>p{display:none}</style><p>The plan</p><img src="cid:map">',
    attachments: [
      { filename: 'map.png', cid: 'map', content: 'png' },
      { filename: 'plan.txt', content: 'text' },
    ],
  });
  unwrap(await write(ada, { ...(await answering(ada, 'Plan', 'reply')), body: 'Agreed' }));
  unwrap(await write(ada, { ...(await answering(ada, 'Plan', 'forward')), to: 'di@two.example' }));
  await eventually(() => relay.received).toHaveLength(2);
  const [reply, forward] = relay.received.map(({ mail }) => mail);
  expect(reply).toMatchObject({ inReplyTo: '<plan@one.example>', references: '<plan@one.example>', attachments: [] });
  expect(reply.text).toMatch(/Agreed\s+They wrote:\s+> The plan/);
  expect(reply.html).not.toMatch(/display:none|cid:/);
  expect((await arrival(ada, 'Re: Plan')).threadId).toBe((await arrival(ada, 'Plan')).threadId);
  expect(forward.html).toContain('<img src="cid:map"');
  expect(forward.attachments).toMatchObject([{ filename: 'map.png', contentId: '<map>' }, { filename: 'plan.txt' }]);
});

test('the queue outlasts a restart, retries only whom it must, and returns what fails with the reason', async () => {
  const { relay, world, ada } = await worldWithRelay();
  relay.refusing.set('gone@one.example', 550).set('busy@one.example', 450).set('never@one.example', 450);
  unwrap(
    await write(ada, { to: 'ok@one.example gone@one.example busy@one.example never@one.example', subject: 'Party' }),
  );
  const bounce = await opened(ada, 'Not delivered: Party');
  expect(bounce).toMatchObject({ folder: 'focused', threadId: (await arrival(ada, 'Party')).threadId });
  expect(bounce.html).toMatch(/gone@one.example<br>550 .*Not here/);
  expect(bounce.html).not.toContain('busy@');

  await world.restartServer();
  relay.refusing.delete('busy@one.example');
  world.advance(HOUR);
  await world.runJobs();
  expect(relay.received.map(({ to }) => to)).toEqual([['ok@one.example'], ['busy@one.example']]);

  await relay.close();
  world.advance(3 * DAY);
  await world.runJobs();
  await eventually(() => ada.session.mail.mailbox.list('focused')[0].snippet).toMatch(
    /never@one.example We tried for 3 days/,
  );
  expect(await world.db.selectFrom('mailQueue').select('contentId').execute()).toEqual([]);
  expect(world.serverLog.join()).not.toMatch(/one\.example|Party/);
});

test('the daily cap counts outside recipients, and lifts after a day', async () => {
  const { world, ada } = await worldWithRelay({ MAIL_DAILY_RECIPIENTS: '3' });
  const two = { to: 'cy@one.example, di@one.example, ada@eme.test' };
  expect((await Promise.all([codeOf(write(ada, two)), codeOf(write(ada, two))])).filter(Boolean)).toEqual([
    'daily_mail_cap',
  ]);
  unwrap(await write(ada, { to: 'ada@eme.test' }));
  world.advance(DAY);
  unwrap(await write(ada, two));
});

test('a refused draft stays, with its attachment, through a restart; one whose reply was lost is sent once', async () => {
  const { world, ada, bo } = await twoFriends();
  const drafts = () => ada.session.mail.drafts;
  const content = randomBytes(3000);
  unwrap(await drafts().edit('new', EMPTY_DRAFT, { to: 'bo@eme.test, cy@one.example', subject: 'Notes' }));
  unwrap(await drafts().attach('new', EMPTY_DRAFT, [fileOf('notes.bin', content)]));
  expect(await drafts().send('new', EMPTY_DRAFT)).toMatchObject({
    problem: { code: 'no_relay', detail: 'cy@one.example' },
  });
  unwrap(await drafts().edit('new', EMPTY_DRAFT, { to: 'bo@eme.test nobody@eme.test' }));
  expect(await codeOf(drafts().send('new', EMPTY_DRAFT))).toBe('no_such_mailbox');
  expect(await world.db.selectFrom('mails').select('id').execute()).toEqual([]);

  unwrap(await drafts().edit('new', EMPTY_DRAFT, { to: 'Bo+notes@eme.test' }));
  ada.faults.http = async (path, _init, pass) => {
    const response = await pass();
    if (path === '/mail/send') throw new TypeError('The reply was lost');
    return response;
  };
  expect(await codeOf(drafts().send('new', EMPTY_DRAFT))).toBe('unreachable');
  ada.faults.http = undefined;
  await ada.restart();
  unwrap(await drafts().send('new', EMPTY_DRAFT));
  expect(drafts().table.all()).toEqual([]);
  expect(await world.db.selectFrom('mails').select('id').execute()).toHaveLength(2);
  expect(await bytesOf(bo, (await arrival(bo, 'Notes')).id, '0')).toEqual(content);
});

test('25 MB of attachments arrive whole; a byte more is refused by the device and by the server', async () => {
  const { ada, bo } = await twoFriends();
  const { drafts } = ada.session.mail;
  const start = { ...EMPTY_DRAFT, to: 'bo@eme.test', subject: 'Large' };
  const content = randomBytes(MAX_ATTACHMENT_BYTES);
  const oneByte = [fileOf('byte', Buffer.from('x'))];
  unwrap(await drafts.attach('large', start, [fileOf('large.bin', content)]));
  expect(await codeOf(drafts.attach('large', start, oneByte))).toBe('attachments_too_large');
  unwrap(await drafts.attach('small', start, oneByte));
  const attachments = [...drafts.get('large').attachments, ...drafts.get('small').attachments];
  expect(await codeOf(write(ada, { ...start, attachments }))).toBe('attachments_too_large');
  expect(await codeOf(write(bo, { ...start, attachments: attachments.slice(1) }))).toBe('attachment_gone');

  unwrap(await drafts.send('large', start));
  expect((await bytesOf(bo, (await arrival(bo, 'Large')).id, '0')).equals(content)).toBe(true);
});
