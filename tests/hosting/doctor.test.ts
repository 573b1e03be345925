import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import dns from 'dns-packet';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startCoturn } from '../support/coturn';
import { startRelay } from '../support/mail';
import { reservePort } from '../support/ports';
import { createWorld } from '../support/setup';
import { isOnPath } from '../../scripts/programs';
import { bundledCommand, environmentOf, scratchFolder } from './support';

const eme = bundledCommand();

/** A DNS server on loopback that knows only `records`. */
async function startDns(records: { name: string; type: string; data: unknown }[]) {
  const socket = createSocket('udp4').on('message', (packet, { port, address }) => {
    const { id, questions } = dns.decode(packet);
    const answers = records.filter(({ name, type }) => name === questions[0].name && type === questions[0].type);
    socket.send(
      dns.encode({ type: 'response', id, flags: dns.RECURSION_AVAILABLE, questions, answers }),
      port,
      address,
    );
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socket.close());
  return `127.0.0.1:${socket.address().port}`;
}

async function doctor(environment: Record<string, string>, records = []) {
  const { code, stdout, stderr } = await eme.run(environment, 'doctor', '--dns', await startDns(records));
  const faults = [...stdout.matchAll(/^FIX {2}([^:]+): (.*)$/gm)].map(([, subject, advice]) => [subject, advice]);
  return { code, stdout, stderr, faults: Object.fromEntries(faults) };
}

describe('eme doctor', () => {
  test('finds nothing wrong with the defaults, and makes no data', async () => {
    const DATA_DIR = join(scratchFolder(), 'data');
    expect(await doctor({ DATA_DIR })).toMatchObject({ code: 0, faults: {}, stderr: '' });
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('names every fault at once, each with its setting, and prints no secret', async () => {
    const nobody = `127.0.0.1:${await reservePort()}`;
    const { code, stdout, faults } = await doctor({
      DATA_DIR: scratchFolder(),
      PUBLIC_URL: 'https://chat.example.org',
      DATABASE_URL: `postgres://eme:hunter2@${nobody}/eme`,
      REDIS_URL: `redis://:hunter2@${nobody}`,
      ...{ S3_BUCKET: 'b', S3_ENDPOINT: `http://${nobody}`, S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'hunter2' },
      SMTP_RELAY_URL: `smtp://eme:hunter2@${nobody}`,
      SMTP_TLS_CERT: 'only-one.pem',
      ...{ TURN_URLS: `turn:${nobody}?transport=tcp`, TURN_SECRET: 'hunter2 hunter2 hunter2' },
      SIGN_UP: 'closed',
    });
    expect(faults).toEqual({
      Address: expect.stringContaining('TRUST_PROXY=on'),
      Database: expect.stringMatching(/DATABASE_URL.*ECONNREFUSED/),
      Redis: expect.stringContaining('REDIS_URL'),
      S3: expect.stringContaining('S3_ENDPOINT'),
      Accounts: expect.stringContaining('SIGN_UP'),
      'Incoming mail': expect.stringContaining('SMTP_TLS_KEY'),
      'Mail relay': expect.stringContaining('SMTP_RELAY_URL'),
      TURN: expect.stringContaining('does not answer'),
    });
    expect(code).toBe(1);
    expect(stdout).not.toContain('hunter2');
  });

  test('gives the DNS records to add, and is content once they are there', async () => {
    const relay = await startRelay();
    onTestFinished(relay.close);
    const world = await createWorld({ MAIL_DOMAIN: 'example.org', SMTP_RELAY_URL: relay.url });
    const environment = { ...environmentOf(world), SMTP_HOST: '0.0.0.0', REDIS_URL: '' };
    const { name, value } = (await world.request('GET', '/mail/dkim')).body;
    const text = (at: string, data: string) => ({ name: at, type: 'TXT', data: data.match(/.{1,255}/g) });
    const mx = { name: 'example.org', type: 'MX', data: { preference: 10, exchange: 'mail.example.org' } };

    const wrong = [
      mx,
      text(name, 'v=DKIM1; p=AAAA'),
      ...['v=spf1 -all', 'v=spf1 mx'].map((spf) => text('example.org', spf)),
    ];
    expect((await doctor(environment, wrong)).faults).toEqual({
      MX: 'The MX record names mail.example.org. Add an A record there.',
      SPF: expect.stringContaining('more than one'),
      DKIM: expect.stringContaining(value),
      DMARC: expect.stringContaining('_dmarc.example.org'),
    });

    const right = [mx, { name: 'mail.example.org', type: 'A', data: '192.0.2.10' }, text(name, value)];
    right.push(text('example.org', 'v=spf1 mx -all'), text('_dmarc.example.org', 'v=DMARC1; p=quarantine'));
    expect(await doctor(environment, right)).toMatchObject({ code: 0, faults: {} });
    expect(relay.received).toEqual([]);
  });

  test('gets a relay from coturn with the right secret, and says when it is wrong', async ({ skip }) => {
    skip(!isOnPath('turnserver'), 'coturn is not installed');
    const coturn = await startCoturn();
    onTestFinished(coturn.stop);
    const { TURN_URLS: url } = coturn.environment;
    const environment = { DATA_DIR: scratchFolder(), ...coturn.environment, TURN_URLS: `${url},${url}?transport=tcp` };
    const { stdout } = await doctor(environment);
    expect(stdout.match(/gave a relay at 127\.0\.0\.1/g)).toHaveLength(2);
    const { faults } = await doctor({ ...environment, TURN_SECRET: 'not the secret at all' });
    expect(faults).toEqual({ TURN: expect.stringContaining('static-auth-secret') });
  });
});
