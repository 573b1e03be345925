import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HOUR } from '@eme/protocol/core/time';
import { dkimRecordEndpoint } from '@eme/protocol/features/mail/api';
import { dkimVerify } from 'mailauth';
import { createTransport } from 'nodemailer';
import PostalMime from 'postal-mime';
import { expect, onTestFinished, test } from 'vitest';
import { answering, bytesOf, opened, write } from '../mail/helpers';
import { unwrap } from '../support/device';
import { reservePort } from '../support/ports';
import { createWorld, eventually } from '../support/setup';
import { EXIM_LOGIN, startExim } from './exim';

async function besideExim(login: string) {
  const ourPort = await reservePort();
  const exim = await startExim(ourPort);
  onTestFinished(exim.stop);
  const ca = readFileSync(exim.certificate, 'utf8');
  const urlWith = (credentials: string) =>
    `smtp://${credentials}127.0.0.1:${exim.port}?tls.ca=${encodeURIComponent(ca)}`;
  const world = await createWorld({
    SMTP_PORT: String(ourPort),
    SMTP_TLS_CERT: exim.certificate,
    SMTP_TLS_KEY: exim.key,
    SMTP_RELAY_URL: urlWith(login),
  });
  return { exim, world, urlWith, ada: await world.signUp('Ada Lind') };
}

const RIGHT = `${EXIM_LOGIN.user}:${EXIM_LOGIN.pass}@`;

test('mail comes in from Exim over STARTTLS, and its answer goes out with a password and a signature that holds', async () => {
  const { exim, ada, urlWith } = await besideExim(RIGHT);
  const content = randomBytes(200_000);
  await createTransport(urlWith(RIGHT)).sendMail({
    from: 'Cy Ås <cy@outside.example>',
    to: 'ada@eme.test',
    subject: 'Blåbær',
    text: 'Hei!\n.\nA lone dot above.',
    attachments: [{ filename: 'bær.bin', content }],
  });
  const mail = await opened(ada, 'Blåbær');
  expect(mail).toMatchObject({
    fromName: 'Cy Ås',
    text: 'Hei!\n.\nA lone dot above.',
    attachments: [{ filename: 'bær.bin' }],
  });
  expect((await bytesOf(ada, mail.id, '0')).equals(content)).toBe(true);
  expect(String(await bytesOf(ada, mail.id, 'original'))).toMatch(
    /^Return-Path: <cy@outside.example>\r\nReceived: from relay.example \(\[127.0.0.1\]\)\r\n\tby eme.test with ESMTPS /,
  );

  unwrap(await write(ada, { ...(await answering(ada, 'Blåbær', 'reply')), body: 'Takk, på gjensyn' }));
  await eventually(exim.delivered).toHaveLength(1);
  const [raw] = exim.delivered();
  expect(await PostalMime.parse(raw)).toMatchObject({
    subject: 'Re: Blåbær',
    text: expect.stringContaining('Takk, på gjensyn'),
  });
  expect(exim.log()).toMatch(/<= ada@eme.test .*P=esmtpsa X=TLS.* A=password/);
  const record = await ada.core.api.call(dkimRecordEndpoint, {});
  const { results } = await dkimVerify(raw, { resolver: async () => [[record.value]] });
  expect(results).toMatchObject([{ signingDomain: 'eme.test', status: { result: 'pass' } }]);
});

test('a recipient whom Exim refuses, or cannot spell, comes back to the sender', async () => {
  const { exim, ada } = await besideExim(RIGHT);
  unwrap(await write(ada, { to: 'nobody@outside.example', subject: 'Lost' }));
  expect((await opened(ada, 'Not delivered: Lost')).text).toContain('550 No such user');
  unwrap(await write(ada, { to: 'åse@outside.example', subject: 'Letters' }));
  expect((await opened(ada, 'Not delivered: Letters')).text).toContain('beyond A to Z');
  expect(exim.delivered()).toEqual([]);
});

test.each([
  ['missing', ''],
  ['wrong', 'eme:wrong@'],
])('with the password %s, mail is held until the operator has mended it', async (_fault, login) => {
  const { exim, world, ada, urlWith } = await besideExim(login);
  unwrap(await write(ada, { to: 'cy@outside.example', subject: 'Held' }));
  await eventually(() => world.serverLog.join()).toContain('so mail is held');
  await world.runJobs();
  world.server.context.environment.SMTP_RELAY_URL = urlWith(RIGHT);
  world.advance(HOUR);
  await world.runJobs();
  await eventually(exim.delivered).toHaveLength(1);
  expect(await world.db.selectFrom('mails').select('folder').execute()).toEqual([{ folder: 'sent' }]);
});
