import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, chownSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { openBlobs } from '@eme/server/core/blobs/open';
import { connectDatabase } from '@eme/server/core/database/database';
import { readSettings } from '@eme/server/core/settings';
import { Redis } from 'ioredis';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bundledCommand, scratchFolder } from '../hosting/support';
import { CLUSTER, createDatabase } from '../support/cluster';
import { reservePort } from '../support/ports';
import { startPostgres, startProgram, UNPRIVILEGED } from '../support/programs';
import { createWorld, twoFriends } from '../support/setup';
import { createBucket, startRedis } from './services';

const eme = bundledCommand();

function folderForServices() {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  return folder;
}

/** A self-signed certificate for localhost. */
function makeCertificate() {
  const [cert, key] = ['cert', 'key'].map((name) => join(folderForServices(), name));
  const options = '-x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=localhost'.split(' ');
  execFileSync('openssl', ['req', ...options, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  if (UNPRIVILEGED.uid) chownSync(key, UNPRIVILEGED.uid, UNPRIVILEGED.gid);
  return { cert, key };
}

const USES_TLS = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()';

async function oursWith(DATABASE_URL: string) {
  let db;
  try {
    db = connectDatabase({ DATA_DIR: '', DATABASE_URL });
    return (await sql.raw<{ ssl: boolean }>(USES_TLS).execute(db)).rows[0].ssl ? 't' : 'f';
  } catch {
    return 'refused';
  } finally {
    await db?.destroy();
  }
}

function psqlWith(url: string) {
  try {
    return execFileSync('psql', [url, '-Atc', USES_TLS], { stdio: 'pipe' }).toString().trim();
  } catch {
    return 'refused';
  }
}

describe('connecting to services', () => {
  test('sslmode means what it means to psql, whether the database has TLS, lacks it or insists on it', async () => {
    const [{ cert, key }, other] = [makeCertificate(), makeCertificate()];
    const withTls = ['-c', 'ssl=on', '-c', `ssl_cert_file=${cert}`, '-c', `ssl_key_file=${key}`];
    const rules = join(folderForServices(), 'hba.conf');
    writeFileSync(rules, 'hostssl all all 127.0.0.1/32 trust\n');
    const servers = await Promise.all([
      startPostgres(...withTls),
      startPostgres(...withTls, '-c', `hba_file=${rules}`),
    ]);
    for (const server of servers) onTestFinished(() => server.stop());
    const modes = ['disable', 'allow', 'prefer', 'require', 'verify-ca', 'verify-full', 'sure'];
    const queries = ['', ...modes.map((mode) => `?sslmode=${mode}`)];
    for (const mode of modes.slice(3, 6))
      queries.push(...[cert, other.cert].map((root) => `?sslmode=${mode}&sslrootcert=${root}`));
    const urls = [CLUSTER.postgresUrl, ...servers.map(({ url }) => url)].flatMap((url) =>
      queries.map((query) => url + query),
    );
    urls.push(`${servers[0].url.replace('127.0.0.1', 'localhost')}?sslmode=verify-full&sslrootcert=${cert}`);

    const expected = urls.map((url) => [url, psqlWith(url)]);
    expect(new Set(expected.map(([, outcome]) => outcome))).toEqual(new Set(['t', 'f', 'refused']));
    expect(await Promise.all(urls.map(async (url) => [url, await oursWith(url)]))).toEqual(expected);
  });

  test('the server works behind a PgBouncer with its default settings', async () => {
    const [database, port, folder] = [
      new URL(await createDatabase(CLUSTER.postgresUrl)),
      await reservePort(),
      folderForServices(),
    ];
    writeFileSync(join(folder, 'users'), '"eme" ""\n');
    const own = `listen_addr=127.0.0.1\nlisten_port=${port}\nunix_socket_dir=\nauth_type=trust\nauth_file=${folder}/users`;
    writeFileSync(join(folder, 'ini'), `[databases]\n* = host=127.0.0.1 port=${database.port}\n[pgbouncer]\n${own}\n`);
    const bouncer = await startProgram('/usr/sbin/pgbouncer', [join(folder, 'ini')], { port, ...UNPRIVILEGED });
    onTestFinished(() => bouncer.stop('SIGKILL'));
    database.port = `${port}`;

    const { world, ada, bo, chatId } = await twoFriends({ DATABASE_URL: database.href });
    await ada.say(chatId, 'through the pooler');
    await bo.message(chatId, 'through the pooler');
    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(world.db);
    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  });

  test('a Redis user with no channels stops the start, and the rights that it is told to give are enough', async () => {
    const redis = await startRedis();
    onTestFinished(() => redis.stop());
    const admin = new Redis(redis.url);
    onTestFinished(() => admin.disconnect());
    await admin.call('acl', 'setuser', 'bare', 'on', '>word', '~*', '+@all');
    const urlOf = (user: string) => redis.url.replace('//', `//${user}:word@`);
    const { code, stderr } = await eme.run({ DATA_DIR: scratchFolder(), REDIS_URL: urlOf('bare') });
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(/^REDIS_URL cannot be used: NOPERM/) });

    await admin.call('acl', 'setuser', 'eme', 'on', '>word', .../"(.+)"/.exec(stderr)[1].split(' '));
    const world = await createWorld({ REDIS_URL: urlOf('eme') });
    await world.signUp('Ada Lind');
    const refusals = (await admin.call('acl', 'log')) as string[][];
    expect(refusals.filter((refusal) => refusal.includes('eme'))).toEqual([]);
  });

  test('a stream of several parts is stored whole in S3', async () => {
    const blobs = await openBlobs(readSettings(await createBucket(CLUSTER.s3)));
    const content = randomBytes(11_000_000);
    await blobs.put('mail/large', Readable.from([content]));
    expect((await buffer(await blobs.get('mail/large'))).equals(content)).toBe(true);
  });

  test('the doctor passes a real database, Redis and S3 store, and names a wrong secret', async () => {
    const environment = {
      DATA_DIR: scratchFolder(),
      DATABASE_URL: await createDatabase(CLUSTER.postgresUrl),
      REDIS_URL: CLUSTER.redisUrl,
      ...(await createBucket(CLUSTER.s3)),
    };
    expect(await eme.run(environment, 'doctor')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('read back'),
    });
    const { stdout } = await eme.run({ ...environment, S3_SECRET_ACCESS_KEY: 'wrong' }, 'doctor');
    expect(stdout).toMatch(/^FIX {2}S3: .*S3_SECRET_ACCESS_KEY/m);
  });
});
