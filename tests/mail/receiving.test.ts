import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import dns from 'node:dns';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_MAIL_BYTES } from '@eme/protocol/features/mail/model';
import { smtpPortOf } from '@eme/server/features/mail/smtp';
import { changeMailEndpoint, eraseMailEndpoint } from '@eme/protocol/features/mail/api';
import { dkimSign } from 'mailauth';
import { expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { sendBySmtp, sendRaw, withoutTrace } from '../support/mail';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { answering, arrival, bytesOf, opened, worldWithRelay, write } from './helpers';

const from = 'shop@sender.example';
const replyCodeOf = (sending: Promise<unknown>) => sending.then(() => 250).catch((error) => error.responseCode);

test('mail is accepted once stored, byte for byte, and only for accounts here', async () => {
  const { world, ada, bo } = await twoFriends();
  const raw = 'From: shop@sender.example\r\nSubject: Kept\r\n\r\n.a dot\r\n\r\nand æ in Latin-1\r\n';
  const envelope = { from, to: ['ADA+shop@EME.test', 'ada@eme.test', 'nobody@eme.test', 'ada@elsewhere.example'] };
  const { rejectedErrors } = await sendBySmtp(world, { envelope, raw: Buffer.from(raw, 'latin1') });
  expect(await world.db.selectFrom('mails').select('ownerId').execute()).toEqual([{ ownerId: ada.id }]);
  expect(rejectedErrors.map(({ response }) => response)).toEqual([
    expect.stringMatching(/^550 .*No such mailbox/),
    expect.stringMatching(/^550 .*Relaying/),
  ]);
  const { id } = await arrival(ada, 'Kept');
  expect(withoutTrace(await bytesOf(ada, id, 'original'))).toBe(raw);

  expect(await codeOf(bo.session.mail.bodies.open(id))).toBe('not_found');
  expect(await codeOf(bytesOf(bo, id, 'original'))).toBe('not_found');
  expect(await codeOf(bo.core.api.call(changeMailEndpoint, { id, folder: 'trash' }))).toBe('not_found');
  expect(await codeOf(bo.core.api.call(eraseMailEndpoint, { id }))).toBe('not_found');
  const download = await ada.core.api.authorized((token) =>
    fetch(`${world.url}/mail/${id}/attachments/original`, { headers: { authorization: `Bearer ${token}` } }),
  );
  expect(download.headers.get('content-type')).toBe('application/octet-stream');
  expect(download.headers.get('content-disposition')).toMatch(/^attachment;/);
});

test('an oversized mail, a full box, a failed disk and a broken connection each leave nothing behind', async () => {
  const world = await createWorld({ STORAGE_QUOTA_MB: '0.001' });
  await world.signUp('Ada Lind');
  const huge = `Subject: Huge\r\n\r\n${`${'x'.repeat(998)}\r\n`.repeat(MAX_MAIL_BYTES / 1000 + 4)}`;
  expect(await replyCodeOf(sendRaw(world, 'ada@eme.test', huge))).toBe(552);

  vi.spyOn(world.server.context.blobs, 'put').mockRejectedValueOnce(new Error('The disk is full'));
  expect(await replyCodeOf(sendRaw(world, 'ada@eme.test', 'Subject: Later\r\n\r\nHi'))).toBe(451);

  const socket = connect(smtpPortOf(world.server.context), '127.0.0.1');
  for (const command of [
    'HELO sender.example',
    `MAIL FROM:<${from}>`,
    'RCPT TO:<ada@eme.test>',
    'DATA',
    'Subject: Half',
  ]) {
    await once(socket, 'data');
    socket.write(`${command}\r\n`);
  }
  socket.end();
  await eventually(() => world.serverLog.filter((line) => line.includes('A mail was not taken'))).toHaveLength(2);
  expect(await world.db.selectFrom('mailContents').select('id').execute()).toEqual([]);

  const fill = () => replyCodeOf(sendBySmtp(world, { from, to: 'ada@eme.test', text: 'x'.repeat(2000) }));
  expect([await fill(), await fill()]).toEqual([250, 452]);
});

test('a mail past the limits of the parser or the screen is delivered, with the whole attached', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const parts = `${'--b\r\n\r\npart\r\n'.repeat(600)}--b--`;
  await sendRaw(
    world,
    'ada@eme.test',
    `From: ${from}\r\nSubject: Parts\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${parts}`,
  );
  await sendBySmtp(world, { from, to: 'ada@eme.test', subject: 'Tags', html: `first${'<b></b>'.repeat(11_000)}last` });
  expect(await opened(ada, 'Parts')).toMatchObject({
    from,
    clipped: true,
    text: expect.stringMatching(/^part/),
    attachments: [{ filename: 'original.eml' }],
  });
  expect(await opened(ada, 'Tags')).toMatchObject({ clipped: true, text: 'first' });
});

test('only a sender whom SPF, DKIM or DMARC proves counts as known; the rest are marked', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });
  const records = {
    'spf.example': 'v=spf1 ip4:127.0.0.1 -all',
    'signed.example': 'v=spf1 -all',
    '_dmarc.signed.example': 'v=DMARC1; p=quarantine',
    '_dmarc.strict.example': 'v=DMARC1; p=reject',
    's._domainkey.signed.example': `v=DKIM1; p=${publicKey.export({ type: 'spki', format: 'der' }).toString('base64')}`,
  };
  const resolve = vi
    .spyOn(dns.promises, 'resolve')
    .mockImplementation(async (name: string, type: string): Promise<any> => {
      if (type === 'TXT' && records[name]) return [[records[name]]];
      throw Object.assign(new Error('No such name'), { code: 'ENOTFOUND' });
    });
  onTestFinished(() => resolve.mockRestore());
  const { world, ada } = await worldWithRelay({ MAIL_DOMAIN: 'eme.example' });
  const dkim = {
    domainName: 'signed.example',
    keySelector: 's',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const to = 'ada@eme.example';
  const verdictOn = async (subject: string, mail: object) => {
    await sendBySmtp(world, { to, subject, text: 'Hi', ...mail });
    const { folder, suspect } = await arrival(ada, subject);
    return suspect ? `marked, ${folder}` : folder;
  };

  expect(await verdictOn('By SPF', { from: 'cy@spf.example' })).toBe('other');
  expect(await verdictOn('By DKIM', { from: 'di@signed.example', dkim })).toBe('other');
  await write(ada, await answering(ada, 'By DKIM', 'reply'));
  expect(await verdictOn('Again', { from: 'di@signed.example', dkim })).toBe('focused');
  expect(await verdictOn('Unsigned', { from: 'di@signed.example' })).toBe('marked, other');
  expect(await verdictOn('Unaligned', { from: 'di@signed.example', envelope: { from: 'cy@spf.example', to } })).toBe(
    'marked, other',
  );
  expect(await verdictOn('Signed by another', { from: 'ed@silent.example', dkim })).toBe('marked, other');
  expect(await verdictOn('As Ada', { from: 'Ada@EME.example' })).toBe('marked, other');
  expect(await verdictOn('Two', { from: 'cy@spf.example, di@signed.example' })).toBe('marked, other');

  async function signedInPart(subject: string, added: string) {
    const text = `From: di@signed.example\r\nSubject: ${subject}\r\n\r\nHi\r\n`;
    const signatureData = [
      { signingDomain: 'signed.example', selector: 's', privateKey: dkim.privateKey, maxBodyLength: 4 },
    ];
    const { signatures } = await dkimSign(text, { signatureData } as any);
    expect(signatures).toMatch(/\bl=4;/);
    return verdictOn(subject, { raw: signatures + text + added, envelope: { from: 'di@signed.example', to } });
  }
  expect(await signedInPart('Nothing added', '')).toBe('focused');
  expect(await signedInPart('Text added', 'Pay to this account instead.\r\n')).toBe('marked, other');

  const before = await world.db.selectFrom('mailContents').select('id').execute();
  expect(await replyCodeOf(sendBySmtp(world, { from: 'bank@strict.example', to, text: 'Forged' }))).toBe(550);
  expect(await world.db.selectFrom('mailContents').select('id').execute()).toHaveLength(before.length);
});

test('STARTTLS is offered with a certificate, and only then', async ({ skip }) => {
  skip(!which.sync('openssl', { nothrow: true }), 'It needs openssl.');
  const directory = mkdtempSync(join(tmpdir(), 'eme-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [SMTP_TLS_CERT, SMTP_TLS_KEY] = [join(directory, 'cert.pem'), join(directory, 'key.pem')];
  const request = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=eme.test'.split(' ');
  execFileSync('openssl', [...request, '-out', SMTP_TLS_CERT, '-keyout', SMTP_TLS_KEY], { stdio: 'ignore' });
  const secure = { requireTLS: true, tls: { ca: readFileSync(SMTP_TLS_CERT), servername: 'eme.test' } };
  const codes = [];
  for (const world of [await createWorld({ SMTP_TLS_CERT, SMTP_TLS_KEY }), await createWorld()]) {
    await world.signUp('Ada Lind');
    codes.push(await replyCodeOf(sendBySmtp(world, { from, to: 'ada@eme.test', text: 'Hi' }, secure)));
  }
  expect(codes).toEqual([250, 500]);
});
