import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HIDES_READING } from '@eme/client/features/chat/model';
import { SQLITE_FILE } from '@eme/server/core/database/sqlite';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { socketAs } from '../support/bare-socket';
import { CLUSTER } from '../support/cluster';
import { createWorld, eventually, twoFriends } from '../support/setup';
import { reconnect, recordSync, seedCrowd } from './crowd';
import { bundledCommand, IS_LONG, scratchFolder } from './support';

const eme = bundledCommand();
const MEGABYTE = 1024 * 1024;

describe('faults', () => {
  test.skipIf(CLUSTER)('a full disk is reported as that, reading goes on, and sending resumes', async ({ skip }) => {
    const disk = scratchFolder();
    if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', disk]).status !== 0)
      skip('Mounting a small disk needs root.');
    onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
    const { world, ada, bo, chatId } = await twoFriends();
    bo.setOnline(false);
    await bo.core.settings.set(HIDES_READING, true);
    await ada.say(chatId, 'before');
    await world.server.stop();
    cpSync(world.dataDir, disk, { recursive: true });
    const server = await eme.takeOver(world, { DATA_DIR: disk });
    await ada.reconnect();

    const { accessToken } = ada;
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' };
    const upload = await fetch(`${world.url}/media`, { method: 'POST', headers, body: randomBytes(20 * MEGABYTE) });
    expect([upload.status, (await upload.json()).code]).toEqual([507, 'server_full']);
    await ada.say(chatId, 'the broken upload took no room');

    // Messages would go on fitting in the room that the write-ahead log has used before.
    new Sqlite(join(disk, SQLITE_FILE)).exec('pragma wal_checkpoint(truncate)').close();
    expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(16 * MEGABYTE))).toThrow('ENOSPC');
    const id = await ada.queue(chatId, 'while full');
    await eventually(() => ada.core.outbox.items.get(id)).toMatchObject({
      state: 'waiting',
      reason: 'server_full',
      attempts: 0,
    });
    await bo.reconnect();
    expect(await bo.texts(chatId)).toHaveLength(2);
    expect(server.output()).toContain('The server is out of disk space');

    rmSync(join(disk, 'filler'));
    await bo.message(chatId, 'while full');
    expect(await bo.texts(chatId)).toHaveLength(3);
  });

  test('a reader that has stopped is dropped before much waits for it, and loses nothing', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const { fanOut } = world.server.context;
    const { deviceId } = bo.core;
    const frame = JSON.stringify({ type: 'unknown', data: 'x'.repeat(100_000) });
    const floods = [
      () => (fanOut.toDevice(deviceId, frame), frame.length),
      // Each is answered with a pong.
      (socket) => Array.from({ length: 1000 }, () => socket.ping(Buffer.alloc(125))).length * 125,
    ];
    for (const flood of floods) {
      const { socket } = await socketAs(world, bo);
      socket.pause();
      // The system's own buffers take some of it first.
      for (let sent = 0; (await fanOut.connectedAmong([deviceId])).size > 0; sent += flood(socket)) {
        expect(sent).toBeLessThan(64 * MEGABYTE);
        await nextTurn();
      }
    }
    await ada.say(chatId, 'meanwhile');
    await bo.start();
    await bo.message(chatId, 'meanwhile');
  });

  const CROWD = IS_LONG ? 5000 : 200;
  test(`${CROWD} devices that reconnect at once all get through`, { timeout: 600_000 }, async ({ annotate }) => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const requests = await recordSync(ada);
    const tokens = await seedCrowd(world, ada, CROWD);
    await eme.takeOver(world);

    const started = performance.now();
    const crowd = await Promise.all(tokens.map((token) => reconnect(world.url, token, requests)));
    const [seconds, retried] = [(performance.now() - started) / 1000, crowd.filter(({ tries }) => tries > 1).length];
    await annotate(`${requests.length} requests each, in ${seconds.toFixed(1)} s; ${retried} needed another try`);
    expect(crowd.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(CROWD);
    for (const { socket } of crowd) socket.terminate();
  });
});
