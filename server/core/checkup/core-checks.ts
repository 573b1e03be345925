import { accessSync, constants, existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { pino } from 'pino';
import { openBlobs } from '../blobs/open';
import { connectRedis, requireRedisRights } from '../cluster/redis';
import { newId } from '../random';
import { StartupError } from '../settings';
import { describeTrouble } from '../trouble';
import type { Check, Checkup } from './check';

function checkAddress({ settings }: Checkup) {
  const { PUBLIC_URL, TRUST_PROXY, REDIS_URL, DATABASE_URL, S3_BUCKET } = settings;
  const url = PUBLIC_URL && new URL(PUBLIC_URL);
  if (url && url.protocol === 'http:' && !/^(localhost|127\.[\d.]+|\[::1\])$/.test(url.hostname))
    throw new StartupError(
      'Browsers allow encryption only over HTTPS. Put a proxy in front, and use https in PUBLIC_URL.',
    );
  if (url && url.protocol === 'https:' && !TRUST_PROXY)
    throw new StartupError("Set TRUST_PROXY=on. Until then, everyone shares the rates of the proxy's address.");
  if (REDIS_URL && !(DATABASE_URL && S3_BUCKET))
    throw new StartupError('Several servers need DATABASE_URL and S3_BUCKET beside REDIS_URL. One needs no Redis.');
  return PUBLIC_URL ? `People open ${PUBLIC_URL}.` : 'With no PUBLIC_URL, only this machine can use the app.';
}

function checkDataDir({ settings }: Checkup) {
  let path = settings.DATA_DIR;
  while (!existsSync(path)) path = dirname(path);
  try {
    accessSync(path, constants.W_OK | constants.X_OK);
  } catch {
    throw new StartupError(`This user cannot write to ${path}. Change its owner, or set DATA_DIR.`);
  }
  return `${settings.DATA_DIR} can be written to.`;
}

async function checkDatabase({ settings, db }: Checkup) {
  if (!db) return 'SQLite. The database is made at the first start.';
  const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
  await db.introspection.getTables().catch((error: Error) => {
    throw new StartupError(`${setting} cannot be used. ${describeTrouble(error)}.`);
  });
  if (!settings.DATABASE_URL) return 'SQLite opens.';
  const asked = sql<{ mayCreate: boolean | null; isStandby: boolean }>`
    select has_schema_privilege(current_schema(), 'create') as "mayCreate", pg_is_in_recovery() as "isStandby"`;
  const [rights] = (await asked.execute(db)).rows;
  if (rights?.isStandby) throw new StartupError('DATABASE_URL names a standby, which is read-only. Name the primary.');
  if (!rights?.mayCreate)
    throw new StartupError("The user in DATABASE_URL cannot create tables. Make it the database's owner.");
  return 'PostgreSQL answers, and this user can create tables.';
}

async function checkRedis({ settings }: Checkup) {
  if (!settings.REDIS_URL) return 'Not set up. One server needs none.';
  const redis = await connectRedis(settings.REDIS_URL, pino({ enabled: false }));
  await requireRedisRights(redis, 'eme:').finally(() => redis.disconnect());
  return 'It answers, and this user has the rights that are needed.';
}

async function checkS3({ settings }: Checkup) {
  if (!settings.S3_BUCKET) return 'Not set up. Files are kept in DATA_DIR.';
  const blobs = await openBlobs(settings);
  const [key, content] = [`doctor/${newId()}`, Buffer.from('A test by eme doctor')];
  const needs = (right: string) => (error: Error) => {
    throw new StartupError(`Let the S3 key ${right} objects in ${settings.S3_BUCKET}. ${describeTrouble(error)}.`);
  };
  await blobs.put(key, content).catch(needs('put'));
  const read = await blobs
    .get(key)
    .then((stream) => buffer(stream ?? Readable.from([])), needs('get'))
    .finally(() => blobs.remove(key).catch(needs('delete')));
  if (!read.equals(content)) throw new StartupError('The store gave back something else. Check S3_ENDPOINT.');
  return `An object was put in ${settings.S3_BUCKET}, read back and deleted.`;
}

export const coreChecks = (checkup: Checkup): Check[] => [
  { subject: 'Address', run: () => checkAddress(checkup) },
  { subject: 'Data folder', run: () => checkDataDir(checkup) },
  { subject: 'Database', run: () => checkDatabase(checkup) },
  { subject: 'Redis', run: () => checkRedis(checkup) },
  { subject: 'S3', run: () => checkS3(checkup) },
];
