import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { MAX_SEND_ATTEMPTS } from '@eme/client/core/outbox';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bundledCommand } from '../hosting/support';
import { CLUSTER, createDatabase } from '../support/cluster';
import { startPostgres } from '../support/programs';
import { eventually } from '../support/setup';
import { startRedis } from './services';
import { twoServers } from './two-servers';

const eme = bundledCommand();

async function ownService<Service extends { stop: () => Promise<void> }>(starting: Promise<Service>) {
  const service = await starting;
  onTestFinished(() => service.stop());
  return service;
}

describe('outages', () => {
  test('while Redis is down nothing is lost, and devices catch up by themselves', async () => {
    const redis = await ownService(startRedis());
    const { south, ada, bo, chatId } = await twoServers({ REDIS_URL: redis.url });
    await redis.interrupt('SIGKILL');
    await ada.say(chatId, 'while it stays down');
    await bo.message(chatId, 'while it stays down');
    expect(south.serverLog.join()).toContain('Redis cannot be reached');

    await Promise.all([ada.synced(), bo.synced()]);
    await ada.say(chatId, 'just before it is back');
    await ada.post('a blurb too');
    await redis.start();
    await bo.message(chatId, 'just before it is back');
    await eventually(() => bo.blurbText(ada)).toBe('a blurb too');
    await bo.say(chatId, 'live again');
    await ada.message(chatId, 'live again');
    expect(await ada.texts(chatId)).toEqual(await bo.texts(chatId));
  });

  test('a database that crashes under load gives a clear error, and every message then arrives once', async () => {
    const postgres = await ownService(startPostgres());
    const { north, ada, bo, chatId } = await twoServers({ DATABASE_URL: await createDatabase(postgres.url) });
    const texts = Array.from({ length: 40 }, (_, index) => `${index}`);
    for (const text of texts) await ada.queue(chatId, text);
    await postgres.interrupt('SIGQUIT');
    expect(await north.request('GET', '/healthz')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await ada.queue(chatId, 'while it is down');
    await north.runJobs();
    expect(north.serverLog.join()).toContain('The database cannot be reached');

    await postgres.start();
    await bo.message(chatId, 'while it is down');
    expect(await bo.texts(chatId)).toEqual(['hi', ...texts, 'while it is down']);
    expect((await north.request('GET', '/healthz')).status).toBe(200);
  });

  test('while the S3 store is away a file waits, using no attempts, and goes when it is back', async () => {
    const sockets = new Set<Socket>();
    let isAway = false;
    const gate = createServer((socket) => {
      if (isAway) return void socket.destroy();
      sockets.add(socket);
      pipeline(socket, connect(Number(new URL(CLUSTER.s3.S3_ENDPOINT).port), '127.0.0.1'), socket, () => undefined);
    });
    await once(gate.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void gate.close());
    const { north, ada, bo, chatId } = await twoServers({
      S3_ENDPOINT: `http://127.0.0.1:${(gate.address() as AddressInfo).port}`,
    });
    isAway = true;
    for (const socket of sockets) socket.destroy();

    let uploads = 0;
    ada.faults.http = (path, _init, pass) => ((uploads += Number(path === '/media')), pass());
    const photo = randomBytes(500_000);
    await ada.attach(chatId, photo);
    await eventually(() => uploads).toBeGreaterThan(MAX_SEND_ATTEMPTS);
    expect(north.serverLog.join()).toContain('The S3 store cannot be reached');
    isAway = false;
    expect((await bo.fileOf(await bo.nthMessage(chatId, 1))).equals(photo)).toBe(true);
  });

  test('what a server stored but never passed on before it died still reaches devices on the other', async () => {
    const { north, south, ada, bo, chatId } = await twoServers();
    const process = await eme.takeOver(north);
    await ada.reconnect();
    // Bo's frames go missing, as they would if the server died between its commit and its fan-out.
    let isDropped = false;
    bo.faults.incoming = (frame) => (frame.type === 'message.new' && (isDropped = true) ? [] : [frame]);
    await ada.say(chatId, 'last words');
    await eventually(() => isDropped).toBe(true);
    await process.interrupt('SIGKILL');
    await bo.message(chatId, 'last words');
    expect(south.server.context.fanOut.connections).toBe(1);
  });
});
