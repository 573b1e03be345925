import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { clusterStorage } from '../support/cluster';
import { reservePort } from '../support/ports';
import { createWorld, twoFriends } from '../support/setup';
import { bundledCommand, environmentOf, scratchFolder } from './support';

const eme = bundledCommand();

describe('the command', () => {
  test('a backup taken while messages flow is of one moment, and restores to a working server', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const photo = randomBytes(200_000);
    await ada.attach(chatId, photo);
    const { content } = await bo.nthMessage(chatId, 0);
    const folder = join(scratchFolder(), 'backup');
    let result;
    void eme.run(environmentOf(world), 'backup', folder).then((ended) => (result = ended));
    while (!result) {
      await ada.say(chatId, 'busy');
      await world.runJobs();
    }
    expect(result).toMatchObject({ code: 0, stderr: '' });
    expect(readdirSync(folder)).toEqual(['backup.json', 'blobs', 'server.sqlite']);

    const copy = await createWorld();
    await copy.server.stop();
    rmSync(copy.dataDir, { recursive: true });
    Object.assign(copy.environment, await clusterStorage({}));
    expect(await eme.run(environmentOf(copy), 'restore', folder)).toMatchObject({ code: 0, stderr: '' });
    await copy.startServer();
    const { body } = await copy.request('POST', '/auth/signin', { body: ada.credentials });
    expect(body.user.id).toBe(ada.id);
    // On a slow machine the archive has uploaded a segment by now too.
    expect(copy.blobKeys('media')).toContain(content.file.id);

    const backup = new Sqlite(join(folder, 'server.sqlite'), { readonly: true });
    const head = backup.prepare('select head from logs where id = ?').pluck().get(chatId);
    backup.close();
    const entries = await copy.db.selectFrom('entries').select('seq').where('logId', '=', chatId).execute();
    expect(entries.length).toBeGreaterThan(1);
    expect(entries).toHaveLength(head as number);
  });

  test('what it cannot do, it says in one line, and changes nothing', async () => {
    const world = await createWorld();
    const [environment, good, damaged] = [environmentOf(world), scratchFolder(), scratchFolder()];
    await Promise.all([good, damaged].map((folder) => eme.run(environment, 'backup', folder)));
    truncateSync(join(damaged, 'server.sqlite'), 20_000);
    const [fresh, nobody] = [{ DATA_DIR: join(scratchFolder(), 'data') }, `127.0.0.1:${await reservePort()}`];
    const S3 = { S3_BUCKET: 'b', S3_ENDPOINT: `http://${nobody}`, S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 's' };
    const cases: [Record<string, string>, string[], RegExp][] = [
      [environment, ['backup', good], /must be a new or empty folder/],
      [fresh, ['backup', scratchFolder()], /no data to back up/],
      [environment, ['restore', good], /never writes over a server's data/],
      [fresh, ['restore', scratchFolder()], /is not a finished backup/],
      [fresh, ['restore', damaged], /server.sqlite cannot be read/],
      [{ DATABASE_URL: `postgres://eme:secret@${nobody}/eme` }, [], /^DATABASE_URL cannot be used.*ECONNREFUSED/],
      [{ DATA_DIR: scratchFolder(), REDIS_URL: `redis://:secret@${nobody}` }, [], /^REDIS_URL cannot be used/],
      [{ DATA_DIR: scratchFolder(), ...S3 }, [], /^S3_BUCKET b cannot be used \(ECONNREFUSED\)/],
      [fresh, ['bakup'], /unknown command/],
    ];
    const results = await Promise.all(cases.map(([env, args]) => eme.run(env, ...args)));
    expect(results).toEqual(cases.map(([, , says]) => ({ code: 1, stdout: '', stderr: expect.stringMatching(says) })));
    for (const { stderr } of results) expect(stderr).not.toMatch(/secret|\n\s+at /);
    expect(() => readdirSync(fresh.DATA_DIR)).toThrow('ENOENT');
  });

  test('/metrics exists only with a token, opens only to it, and names nobody', async () => {
    expect((await (await createWorld()).request('GET', '/metrics')).status).toBe(404);
    const METRICS_TOKEN = 'a-token-for-prometheus';
    const { world, ada, chatId } = await twoFriends({ METRICS_TOKEN });
    await ada.say(chatId, 'counted');
    for (const token of [undefined, 'wrong'])
      expect((await world.request('GET', '/metrics', { token })).status).toBe(401);
    const metrics = await fetch(`${world.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
    const text = await metrics.text();
    expect(text).toContain('eme_connected_devices 2');
    expect(text).toContain('eme_socket_commands_total{type="message.send",outcome="ok"} 1');
    expect(text).toContain('route="/conversations/:id"');
    expect(text).not.toMatch(/[0-9a-f]{32}/);
  });
});
