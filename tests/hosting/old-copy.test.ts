import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PROTOCOL_VERSION } from '@eme/protocol/core/socket';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { newId } from '@eme/server/core/random';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { rawSocket } from '../support/bare-socket';
import { CLUSTER, createDatabase } from '../support/cluster';
import type { Device } from '../support/device';
import { eventually, twoFriends } from '../support/setup';
import type { World } from '../support/world';
import { scratchFolder } from './support';

/** Copies the data as an operator's own tools would, and gives the way to put that copy back. */
async function copyOf(world: World) {
  const { DATABASE_URL } = world.environment;
  if (DATABASE_URL) {
    const dump = execFileSync('pg_dump', [DATABASE_URL], { maxBuffer: Infinity });
    return async () => {
      world.environment.DATABASE_URL = await createDatabase(CLUSTER.postgresUrl);
      execFileSync('psql', ['-q', world.environment.DATABASE_URL], { input: dump });
    };
  }
  const folder = scratchFolder();
  cpSync(world.dataDir, folder, { recursive: true });
  return async () => {
    rmSync(world.dataDir, { recursive: true });
    cpSync(folder, world.dataDir, { recursive: true });
  };
}

async function restartFrom(world: World, putBack: () => Promise<void>) {
  for (const device of world.devices) device.setOnline(false);
  await world.server.stop();
  await putBack();
  await world.startServer();
}

/** Makes the data look as it does after `kill -9`. */
async function crash(world: World) {
  for (const device of world.devices) device.setOnline(false);
  await world.restartServer();
  await world.db.updateTable('runs').set({ hasStopped: 0 }).execute();
}

const numbered = (name: string, count: number) => Array.from({ length: count }, (_, index) => `${name} ${index}`);

function watchRestores(device: Device) {
  const restored = vi.fn(async () => {});
  device.core.sync.onRestored(restored);
  return restored;
}

describe('when an older copy of the data is put back', () => {
  test.each(['running', 'stopped'])('from a %s server, nothing acknowledged afterwards is lost', async (state) => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'before');
    if (state === 'stopped') await world.server.stop();
    const putBack = await copyOf(world);
    if (state === 'stopped') await world.startServer();
    const [between, after] = [numbered('between', 10), numbered('after', 10)];
    for (const text of between) await ada.say(chatId, text);
    await bo.message(chatId, 'between 9');
    bo.setOnline(false);
    await ada.say(chatId, 'only the lost server had this');

    await restartFrom(world, putBack);
    await ada.reconnect();
    await ada.drained();
    for (const text of after) await ada.say(chatId, text);
    await bo.reconnect();
    const texts = ['before', ...between, 'only the lost server had this', ...after];
    expect([await ada.texts(chatId), await bo.texts(chatId)]).toEqual([texts, texts]);
  });

  test('someone who saw nothing of the lost time can write first, and is heard', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await world.server.stop();
    bo.setOnline(false);
    const putBack = await copyOf(world);
    await world.startServer();
    await ada.say(chatId, 'lost');

    await restartFrom(world, putBack);
    await bo.reconnect();
    for (const text of numbered('early', 3)) await bo.say(chatId, text);
    await ada.reconnect();
    expect(await ada.texts(chatId)).toEqual(['lost', ...numbered('early', 3)]);
    await bo.message(chatId, 'lost');
  });

  test('nobody is signed out or retired, and a blurb and a block come back', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    const putBack = await copyOf(world);
    for (let step = 0; step < 2; step++) {
      world.advance(91 * DAY);
      for (const device of world.devices) await device.reconnect();
    }
    const spent = JSON.parse(ada.disk.secrets.get('sign-in')).tokens.refreshToken;
    world.advance(HOUR);
    await ada.post('still true');
    await ada.session.relations.setStance(cy.id, 'blocked');

    await restartFrom(world, putBack);
    await world.runJobs();
    await Promise.all([ada.reconnect(), bo.reconnect()]);
    await bo.say(chatId, 'hello again');
    await ada.message(chatId, 'hello again');
    await eventually(() =>
      world.db.selectFrom('states').select('ownerId').where('slot', 'like', 'blurb:%').execute(),
    ).toEqual([{ ownerId: ada.id }]);
    const stance = world.db.selectFrom('relations').select('stance').where('userId', '=', ada.id);
    expect(await stance.where('otherId', '=', cy.id).execute()).toEqual([{ stance: 'blocked' }]);

    const invented = spent.replace(/\.\d+\./, '.999.');
    for (const refreshToken of [spent, invented])
      expect((await world.request('POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
  });

  test.runIf(!CLUSTER)('under a server that goes on running, it notices at the next connection', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const path = join(world.dataDir, 'server.sqlite');
    const copyPath = join(scratchFolder(), 'copy.sqlite');
    const backUp = async (from: string, to: string) => {
      const source = new Sqlite(from);
      await source.backup(to, { progress: () => 1e9 }).finally(() => source.close());
    };
    await backUp(path, copyPath);
    await ada.say(chatId, 'between');
    await bo.message(chatId, 'between');
    await world.runJobs();

    for (const device of world.devices) device.setOnline(false);
    await backUp(copyPath, path);
    await Promise.all([ada.reconnect(), bo.reconnect()]);
    await ada.say(chatId, 'after');
    await eventually(() => bo.texts(chatId)).toEqual(['between', 'after']);
  });
});

describe('when nothing was put back', () => {
  test('an orderly restart makes no device put anything back, but waking from a long pause does', async () => {
    const { world, ada } = await twoFriends();
    const restored = watchRestores(ada);
    await world.restartServer();
    await ada.reconnect();
    expect(restored).not.toHaveBeenCalled();

    const { now } = Date;
    const clock = vi.spyOn(Date, 'now').mockImplementation(() => now() + HOUR);
    onTestFinished(() => clock.mockRestore());
    await ada.reconnect();
    expect(restored).toHaveBeenCalledOnce();
  });

  test("after a crash, a device that was away does not undo another's later block", async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    await tablet.session.relations.setStance(bo.id, 'none');
    await crash(world);
    await ada.reconnect();
    await ada.session.relations.setStance(bo.id, 'blocked');
    const restored = watchRestores(tablet);
    await tablet.reconnect();
    expect(restored).toHaveBeenCalledOnce();
    expect(tablet.session.relations.stanceTo(bo.id)).toBe('blocked');
  });

  test("a device's false claim changes nothing for anyone else", async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const dropped = vi.fn();
    ada.core.connection.dropped.listen(dropped);
    await bo.kill();
    const lastRun = { id: newId(), startedAt: world.now() };
    const data = { protocol: PROTOCOL_VERSION, accessToken: bo.accessToken, lastRun };
    expect(await (await rawSocket(world)).ask({ type: 'hello', ref: 1, data })).toHaveProperty('data.lostSince');

    await ada.say(chatId, 'as usual');
    expect((await ada.message(chatId, 'as usual')).seq).toBe(1);
    expect(dropped).not.toHaveBeenCalled();
  });
});
