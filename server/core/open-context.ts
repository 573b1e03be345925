import { pino, type DestinationStream } from 'pino';
import { openBlobs } from './blobs/open';
import { JobLocks } from './cluster/job-locks';
import { connectRedis, requireRedisRights } from './cluster/redis';
import { Relay } from './cluster/relay';
import type { Context } from './context';
import { connectDatabase, migrate, type Migrations } from './database/database';
import { Hook } from './hooks';
import { Jobs } from './jobs';
import { loadEpoch } from './logs/epoch';
import { RateLimits } from './rate-limits';
import { readSettings, type Environment } from './settings';
import { FanOut } from './socket/fan-out';

export interface ContextOptions {
  environment: Environment;
  now?: () => number;
  logTo?: DestinationStream;
}

/** Connects to the storage that the settings name. It listens on no port, and starts no job. */
export async function openContext({ environment, now = Date.now, logTo }: ContextOptions, migrations: Migrations) {
  const settings = readSettings(environment);
  const log = pino({ level: settings.LOG_LEVEL }, logTo);
  const fanOut = new FanOut();
  const closers: (() => unknown)[] = [];
  async function close() {
    while (closers.length > 0) await closers.pop()?.();
  }

  async function joinCluster(url: string, prefix: string) {
    const redis = await connectRedis(url, log);
    closers.push(() => redis.disconnect());
    await requireRedisRights(redis, prefix);
    const subscriber = await connectRedis(url, log);
    const relay = new Relay(redis, subscriber, prefix);
    closers.push(() => relay.stop().finally(() => subscriber.disconnect()));
    await fanOut.join(relay);
    return { redis, prefix };
  }

  try {
    const db = connectDatabase(settings, () => fanOut.noteLoss());
    closers.push(() => db.destroy());
    await migrate(db, migrations);
    const epoch = await loadEpoch(db);
    // The epoch keeps apart installations that share one Redis.
    const shared = settings.REDIS_URL ? await joinCluster(settings.REDIS_URL, `eme:${epoch.epoch}:`) : undefined;
    const jobs = new Jobs(log, settings.DATABASE_URL ? new JobLocks(settings.DATABASE_URL) : undefined);
    closers.push(() => jobs.stop());
    const context: Context = {
      settings,
      environment,
      now,
      db,
      epoch,
      blobs: await openBlobs(settings),
      log,
      jobs,
      fanOut,
      limits: new RateLimits(settings.rates, shared),
      hooks: {
        devicesChanged: new Hook(),
        listExtending: new Hook(),
        startedOver: new Hook(),
        profileChanged: new Hook(),
        contactEnded: new Hook(),
        stateReplaced: new Hook(),
        accountDeleted: new Hook(),
        stopping: new Hook(),
      },
    };
    return { context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
