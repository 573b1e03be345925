import { randomBytes } from 'node:crypto';
import { connect } from 'node:net';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { typingCommand } from '@eme/protocol/features/chat/typing';
import { listDevicesEndpoint } from '@eme/protocol/features/trust/api';
import { describe, expect, onTestFinished, test } from 'vitest';
import { answer, callLines, dial } from '../calls/support';
import { restoreFrom, takeBackup } from '../hosting/support';
import { CLUSTER, clusterStorage } from '../support/cluster';
import { unwrap } from '../support/device';
import { sendBySmtp, startRelay } from '../support/mail';
import { createWorld, eventually } from '../support/setup';
import { createBucket } from './services';
import { twoServers } from './two-servers';

async function keysIn({ server }) {
  const keys = [];
  for await (const { key } of server.context.blobs.list()) keys.push(key);
  return keys;
}

describe('two servers', () => {
  test('people who write at once on both see one order, with receipts and typing', async () => {
    const { north, south, ada, bo, chatId } = await twoServers();
    const cy = await south.signUp('Cy Dahl');
    await north.befriend(ada, cy);
    const groupId = await ada.startChat([bo, cy], 'Three');
    await ada.say(groupId, 'first');
    await Promise.all([bo, cy].map((device) => device.message(groupId, 'first')));
    await Promise.all(
      [ada, bo, cy].map(async (device) => {
        for (let count = 0; count < 20; count++) await device.queue(groupId, `${device.handle} ${count}`);
      }),
    );
    for (const device of [ada, bo, cy]) await eventually(() => device.texts(groupId)).toHaveLength(61);
    expect(await bo.texts(groupId)).toEqual(await ada.texts(groupId));
    expect(await cy.texts(groupId)).toEqual(await ada.texts(groupId));

    await bo.session.chat.receipts.markRead(chatId);
    await eventually(() => ada.chat(chatId).theirs.read).toBe(1);
    await bo.core.connection.request(typingCommand, { conversationId: chatId });
    await eventually(() => ada.traffic.join()).toContain('"type":"typing"');
    expect([...north.serverLog, ...south.serverLog].filter((line) => JSON.parse(line).level >= 40)).toEqual([]);
  });

  test('a blurb, its reaction and its clearing cross over', async () => {
    const { ada, bo } = await twoServers();
    await ada.post('Swim at six?');
    await eventually(() => bo.blurbText(ada)).toBe('Swim at six?');
    unwrap(await bo.blurbs.reading.react(bo.blurbs.feed.blurbOf(ada.id), '👍'));
    await eventually(() => ada.blurbs.tables.responses.table.all()).toMatchObject([
      { value: { content: { emoji: '👍' } } },
    ]);
    await ada.clearBlurb();
    await eventually(() => bo.blurbText(ada)).toBeUndefined();
  });

  test('a device is seen, and is signed out, from the other server; and rates are counted together', async () => {
    const { north, south, ada } = await twoServers({ RATE_SIGNIN: '2/900' });
    const tablet = await south.approvedDevice(ada);
    const id = tablet.core.deviceId;
    expect(await north.server.context.fanOut.connectedAmong([id, '0'.repeat(32)])).toEqual(new Set([id]));
    expect((await ada.core.api.call(listDevicesEndpoint, {})).items).toHaveLength(2);
    unwrap(await ada.session.trust.devices.remove(id));
    await eventually(() => tablet.client.state.getState().status).toBe('signed-out');

    const statuses = [];
    for (const world of [north, south, north])
      statuses.push(
        (await world.request('POST', '/auth/signin', { body: { ...ada.credentials, password: 'wrong' } })).status,
      );
    expect(statuses).toEqual([401, 401, 429]);
  });

  test('a file goes up through one and down through the other, and leaves the bucket when deleted', async () => {
    const { north, south, ada, bo, chatId } = await twoServers();
    const photo = randomBytes(6_000_000);
    await ada.attach(chatId, photo);
    const message = await bo.nthMessage(chatId, 1);
    expect((await bo.fileOf(message)).equals(photo)).toBe(true);
    const parts = ['', '-1', '-2', '-3', '-4', '-5'].map((part) => `media/${message.content.file.id}${part}`);
    expect([await keysIn(south), north.blobKeys('media')]).toEqual([parts, []]);

    const socket = connect(Number(new URL(north.url).port), '127.0.0.1');
    const headers = `authorization: Bearer ${ada.accessToken}\r\ncontent-type: application/octet-stream\r\ncontent-length: 999999`;
    socket.write(`POST /media HTTP/1.1\r\nhost: test\r\n${headers}\r\n\r\nonly the start`);
    const uploads = () => north.db.selectFrom('media').select('id').execute();
    await eventually(uploads).toHaveLength(2);
    socket.destroy();
    await eventually(uploads).toHaveLength(1);

    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 1)));
    await eventually(() => keysIn(south)).toEqual([]);
  });

  test('a call rings, connects and ends across them', async () => {
    const { ada, bo, chatId } = await twoServers();
    const [caller, callee] = [dial(ada, chatId), await answer(bo)];
    await Promise.all([caller.connectedTo(1), callee.connectedTo(1)]);
    callee.call.hangUp();
    for (const device of [ada, bo]) expect(await callLines(device, chatId, 1)).toEqual(['answered']);
  });

  test('mail that comes in at one is read at the other, and what goes out is handed over once', async () => {
    const relay = await startRelay();
    onTestFinished(relay.close);
    const { north, south, bo } = await twoServers({ SMTP_RELAY_URL: relay.url });
    const attachments = [{ filename: 'a.txt', content: 'kept in the bucket' }];
    await sendBySmtp(north, { from: 'shop@sender.example', to: 'bo@eme.test', subject: 'Receipt', attachments });
    const token = bo.accessToken;
    const [{ id }] = (await south.request('GET', '/mail?folder=other', { token })).body.items;
    const file = await fetch(`${south.url}/mail/${id}/attachments/0`, {
      headers: { authorization: `Bearer ${token}` },
    });
    expect(await file.text()).toBe('kept in the bucket');

    const subjects = ['a', 'b', 'c', 'd', 'e', 'f'];
    await Promise.all(
      subjects.map((subject, index) =>
        [north, south][index % 2].request('POST', '/mail/send', { token, body: { to: ['out@example.org'], subject } }),
      ),
    );
    await Promise.all([north.runJobs(), south.runJobs()]);
    expect(relay.received.map(({ mail }) => mail.subject).sort()).toEqual(subjects);
  });

  test('of twenty guests who take one slot on both, one wins', async () => {
    const { north, south, ada } = await twoServers();
    const windows = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '12:00' }));
    const body = { slug: 'ada', durationMin: 30, timezone: 'UTC', windows };
    expect((await north.request('PUT', '/booking-page', { token: ada.accessToken, body })).status).toBe(200);
    const start = new Date((Math.floor(Date.now() / DAY) + 2) * DAY + 10 * HOUR).toISOString();
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, guest) =>
        [north, south][guest % 2].request('POST', '/book/ada', {
          body: { start, guestName: 'Guest', guestEmail: `guest${guest}@example.org` },
        }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  test('a timed job runs on one server, never on both at once, and moves when that one stops', async () => {
    const storage = await clusterStorage({});
    const worlds = [await createWorld(storage), await createWorld(storage)];
    const [timed, asked] = [
      [0, 0],
      [0, 0],
    ];
    let [running, mostAtOnce] = [0, 0];
    worlds.forEach(({ server: { context } }, index) => {
      context.jobs.every(10, 'timed', async () => void (timed[index] += 1));
      context.jobs.every(DAY, 'asked', async () => {
        mostAtOnce = Math.max(mostAtOnce, ++running);
        const until = timed[0] + 5;
        await eventually(() => timed[0]).toBeGreaterThan(until);
        [running, asked[index]] = [running - 1, 1];
      });
      context.jobs.runSoon('asked');
    });
    await eventually(() => asked).toEqual([1, 1]);
    expect([mostAtOnce, timed[1]]).toEqual([1, 0]);
    await worlds[0].server.stop();
    await eventually(() => timed[1]).toBeGreaterThan(0);
  });

  test('a backup moves a server from SQLite and files to PostgreSQL and S3, and back', async () => {
    const world = await createWorld({ DATABASE_URL: '' });
    const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
    const chatId = await world.befriend(ada, bo);
    const cluster = { ...(await clusterStorage({})), ...(await createBucket(CLUSTER.s3)) };
    for (const [index, storage] of [cluster, { DATABASE_URL: '', REDIS_URL: '', S3_BUCKET: '' }].entries()) {
      const photo = randomBytes(100_000);
      bo.setOnline(false);
      await ada.attach(chatId, photo);
      await ada.nthMessage(chatId, index);
      ada.setOnline(false);
      await restoreFrom(world, await takeBackup(world), storage);
      await bo.reconnect();
      expect((await bo.fileOf(await bo.nthMessage(chatId, index))).equals(photo)).toBe(true);
      await ada.reconnect();
    }
  });
});
