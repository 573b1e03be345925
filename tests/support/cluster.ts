import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Where `npm run test:cluster` has started PostgreSQL, Redis and an S3 store. Otherwise undefined. */
export const CLUSTER: { postgresUrl: string; redisUrl: string; s3: Record<string, string> } | undefined =
  process.env.TEST_CLUSTER && JSON.parse(process.env.TEST_CLUSTER);

export async function createDatabase(postgresUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  // A locale that sorts text differently from SQLite, as most operators' will.
  await admin
    .query(`create database ${name} template template0 locale_provider icu icu_locale 'en'`)
    .finally(() => admin.end());
  return new URL(name, postgresUrl).href;
}

/** Moves a test's server from SQLite to a database of its own in the cluster. */
export async function clusterStorage(given: Record<string, string>): Promise<Record<string, string>> {
  if (!CLUSTER || 'DATABASE_URL' in given) return {};
  return { DATABASE_URL: await createDatabase(CLUSTER.postgresUrl), REDIS_URL: CLUSTER.redisUrl };
}
