import { startPostgres } from '../support/programs';
import { startRedis, startS3 } from './services';

export default async function startServices() {
  // No test cuts this one's power, and hundreds of databases are made in it.
  const starting = [startPostgres('-c', 'fsync=off', '-c', 'max_connections=400'), startRedis(), startS3()] as const;
  const stop = () => Promise.allSettled(starting.map(async (service) => (await service).stop()));
  const [postgres, redis, s3] = await Promise.all(starting).catch(async (error) => {
    await stop();
    throw error;
  });
  process.env.TEST_CLUSTER = JSON.stringify({ postgresUrl: postgres.url, redisUrl: redis.url, s3: s3.settings });
  return async () => void (await stop());
}
