import { randomBytes } from 'node:crypto';
import { sourceOfBytes } from '@eme/client/core/files';
import { enrichMailDrafts } from '@eme/client/core/store/enrich-mail-drafts';
import { EMPTY_DRAFT } from '@eme/client/features/mail/draft';
import { uploadAttachment } from '@eme/client/features/mail/draft-files';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { MAX_ATTACHMENT_BYTES } from '@eme/protocol/features/mail/model';
import { sendMailEndpoint, uploadAttachmentEndpoint } from '@eme/protocol/features/mail/send';
import { dkimVerify } from 'mailauth';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { codeOf, eventually, twoFriends } from '../support/setup';
import { answering, arrival, bytesOf, opened, sendDraft, subjectsIn, worldWithRelay, write } from './helpers';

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
    html: '<p><strong>Bold</strong> and &lt;b&gt;not&lt;/b&gt;</p><p>.</p><p>- one</p>',
  };
  const content = Buffer.from('line\nends\rkept\n');
  unwrap(await drafts.attach('new', start, async () => [fileOf('Résumé\r\nX-File: 1.txt', content)]));
  unwrap(await sendDraft(ada, 'new', start));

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
  expect(mail.html).toContain('<strong>Bold</strong> and &lt;b>not&lt;/b>');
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
  expect(forward.html).toContain('<p>The plan</p><img src="cid:map">');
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

test('a refused mail is a draft again, with its file and the reason; one whose reply was lost is sent once', async () => {
  const { world, ada, bo } = await twoFriends();
  const drafts = () => ada.session.mail.drafts;
  const onlyKey = () => [...drafts().table.entries().keys()].join();
  const content = randomBytes(3000);
  unwrap(await drafts().edit('new', EMPTY_DRAFT, { to: 'bo@eme.test, cy@one.example', subject: 'Notes' }));
  unwrap(await drafts().attach('new', EMPTY_DRAFT, async () => [fileOf('notes.bin', content)]));
  await sendDraft(ada, 'new');
  await eventually(() => world.db.selectFrom('mailUploads').select('id').execute()).toEqual([]);
  await ada.restart();
  expect(drafts().table.all()).toMatchObject([{ problem: { code: 'no_relay', detail: 'cy@one.example' } }]);
  unwrap(await drafts().edit(onlyKey(), EMPTY_DRAFT, { to: 'bo@eme.test nobody@eme.test' }));
  expect(await codeOf(sendDraft(ada, onlyKey()))).toBe('no_such_mailbox');
  expect(await world.db.selectFrom('mails').select('id').execute()).toEqual([]);

  unwrap(await drafts().edit(onlyKey(), EMPTY_DRAFT, { to: 'Bo+notes@eme.test' }));
  const [{ file }] = drafts().get(onlyKey()).attachments;
  ada.faults.http = async (path, _init, pass) => {
    const response = await pass();
    if (path === '/mail/send') throw new TypeError('The reply was lost');
    return response;
  };
  unwrap(await drafts().send(onlyKey(), EMPTY_DRAFT));
  expect(await bytesOf(bo, (await arrival(bo, 'Notes')).id, '0')).toEqual(content);
  await ada.restart();
  ada.faults.http = undefined;
  await ada.drained();
  expect(drafts().table.all()).toEqual([]);
  expect(await world.db.selectFrom('mails').select('id').execute()).toHaveLength(2);
  await eventually(() => ada.core.encryptedFiles.has(file)).toBe(false);
});

test('mail is sent offline with the file that it was still taking in, and the next mail gets none of it', async () => {
  const { ada, bo } = await twoFriends();
  const { drafts } = ada.session.mail;
  const start = { ...EMPTY_DRAFT, to: 'bo@eme.test' };
  let finishReading: (files: ReturnType<typeof fileOf>[]) => void;
  const reading = new Promise<ReturnType<typeof fileOf>[]>((resolve) => (finishReading = resolve));
  ada.setOnline(false);
  unwrap(await drafts.edit('first', start, { subject: 'First' }));
  void drafts.attach('first', start, () => reading);
  const sending = drafts.send('first', start);
  unwrap(await drafts.edit('second', start, { subject: 'Second' }));
  finishReading([fileOf('a.txt', Buffer.from('attached'))]);
  unwrap(await sending);
  await ada.restart();
  expect(ada.session.mail.sending.unsent()).toMatchObject([{ payload: { subject: 'First' } }]);

  ada.setOnline(true);
  expect(String(await bytesOf(bo, (await arrival(bo, 'First')).id, '0'))).toBe('attached');
  await ada.drained();
  expect(ada.session.mail.drafts.table.all()).toMatchObject([{ subject: 'Second', attachments: [] }]);
});

test('a mail is taken back from the outbox with its file, offline or while it uploads, and is then not sent', async () => {
  const { world, ada, bo } = await twoFriends();
  const { drafts, sending } = ada.session.mail;
  const start = { ...EMPTY_DRAFT, to: 'bo@eme.test', subject: 'Oops' };
  ada.setOnline(false);
  await eventually(() => ada.core.sync.phase.getState()).toBe('idle');
  unwrap(await drafts.attach('first', start, async () => [fileOf('a.txt', Buffer.from('attached'))]));
  const first = unwrap(await drafts.send('first', start));
  expect(unwrap(await sending.takeBack(first))).toBe(true);
  ada.setOnline(true);
  await ada.synced();

  let isTakenBack: boolean;
  let isDiscarded = false;
  ada.faults.http = async (path, { method }, pass) => {
    if (path.includes(uploadAttachmentEndpoint.path) && method === 'POST')
      isTakenBack = unwrap(await sending.takeBack(sending.unsent()[0].id));
    isDiscarded ||= method === 'DELETE';
    return pass();
  };
  const second = unwrap(await drafts.send(first, start));
  await eventually(() => [isTakenBack, isDiscarded]).toEqual([true, true]);
  expect(await world.db.selectFrom('mails').select('id').execute()).toEqual([]);

  ada.faults.http = undefined;
  unwrap(await sendDraft(ada, second));
  expect(String(await bytesOf(bo, (await arrival(bo, 'Oops')).id, '0'))).toBe('attached');
});

test('a mail whose answer was lost cannot be taken back, even after a restart', async () => {
  const { ada, bo } = await twoFriends();
  ada.faults.http = async (path, { method }, pass) => {
    const response = await pass();
    if (!path.endsWith(sendMailEndpoint.path) || method !== 'POST') return response;
    ada.setOnline(false);
    throw new TypeError('fetch failed');
  };
  const id = unwrap(await ada.session.mail.drafts.send('new', { ...EMPTY_DRAFT, to: 'bo@eme.test', subject: 'Gone' }));
  await arrival(bo, 'Gone');
  await ada.restart();
  expect(unwrap(await ada.session.mail.sending.takeBack(id))).toBe(false);
  expect([ada.session.mail.sending.unsent().length, ada.session.mail.drafts.table.all()]).toEqual([1, []]);
});

test('a draft that version 0.1.0 stored opens as it was typed, and is sent with its upload', async () => {
  const { ada, bo } = await twoFriends();
  const file = await ada.core.encryptedFiles.add(sourceOfBytes(new Uint8Array([1, 2])));
  const source = await uploadAttachment(ada.core, file, { filename: 'old.bin', bytes: 2 });
  const attachments = [{ source, filename: 'old.bin', bytes: 2 }];
  const old = { to: 'bo@eme.test', cc: '', subject: 'Old', body: '**a** <b>\n12. mai', attachments, nonce: 'n' };
  await ada.core.store.transact((tx) => tx.set('mail-drafts/0', [['new', old]]));
  await ada.core.store.transact(enrichMailDrafts);
  await ada.restart();
  expect(ada.session.mail.drafts.get('new').html).toBe('<p>**a** &lt;b&gt;</p><p>12. mai</p>');
  unwrap(await sendDraft(ada, 'new'));
  expect(await opened(bo, 'Old')).toMatchObject({ text: '**a** <b>\n12. mai', attachments: [{ filename: 'old.bin' }] });
});

test('a sent mail says that it waits for the relay until the relay has it, and only to its sender', async () => {
  const { relay, world, ada } = await worldWithRelay();
  const bo = await world.signUp('Bo Berg');
  relay.refusing.set('busy@one.example', 450);
  unwrap(await write(ada, { to: 'busy@one.example bo@eme.test', subject: 'Held' }));
  await world.runJobs();
  expect([await arrival(ada, 'Held'), await arrival(bo, 'Held')].map((mail) => mail.waitsForRelay)).toEqual([
    true,
    false,
  ]);
  relay.refusing.clear();
  world.advance(HOUR);
  await world.runJobs();
  await eventually(() => ada.session.mail.mailbox.list('sent')).toMatchObject([{ waitsForRelay: false }]);
});

test('25 MB of attachments arrive whole; a byte more is refused by the device and by the server', async () => {
  const { ada, bo } = await twoFriends();
  const { drafts } = ada.session.mail;
  const start = { ...EMPTY_DRAFT, to: 'bo@eme.test', subject: 'Large' };
  const content = randomBytes(MAX_ATTACHMENT_BYTES);
  const oneByte = async () => [fileOf('byte', Buffer.from('x'))];
  unwrap(await drafts.attach('large', start, async () => [fileOf('large.bin', content)]));
  expect(await codeOf(drafts.attach('large', start, oneByte))).toBe('attachments_too_large');
  unwrap(await sendDraft(ada, 'large', start));
  const { id } = await arrival(bo, 'Large');
  expect((await bytesOf(bo, id, '0')).equals(content)).toBe(true);

  unwrap(await bo.session.mail.drafts.attach('small', start, oneByte));
  const forwarded = { source: { mailId: id, attachmentId: '0' }, filename: 'large.bin', bytes: 1 };
  const attachments = [forwarded, ...bo.session.mail.drafts.get('small').attachments];
  expect(await codeOf(write(bo, { ...start, attachments }))).toBe('attachments_too_large');
  expect(await codeOf(write(ada, { ...start, attachments: [forwarded] }))).toBe('attachment_gone');
});
