import { SECOND } from '@eme/protocol/core/time';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { StartupError } from '../settings';

/** While it is away, commands fail at once rather than queue: nothing in Redis is worth waiting for. */
export async function connectRedis(url: string, log: Logger): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
    enableAutoPipelining: true,
    socketTimeout: 5 * SECOND,
  });
  let lastError: NodeJS.ErrnoException | undefined;
  redis.on('error', (error: Error) => (lastError = error));
  await redis.connect().catch(() => {
    redis.disconnect();
    const reason = lastError?.message || lastError?.code;
    throw new StartupError(`REDIS_URL cannot be used: ${reason}.`);
  });
  let isAway = false;
  redis.on('ready', () => (isAway = false));
  redis.on('reconnecting', () => {
    if (!isAway) log.error({ err: lastError }, 'Redis cannot be reached');
    isAway = true;
  });
  return redis;
}

/** Redis 7 gives a new user no channels, and nothing would then pass between servers. */
export async function requireRedisRights(redis: Redis, prefix: string) {
  const name = `${prefix}rights`;
  try {
    await redis.eval('return redis.call("pttl", KEYS[1])', 1, name);
    await redis.publish(name, '');
    await redis.pubsub('NUMSUB', name);
    await redis.subscribe(name);
    await redis.unsubscribe(name);
  } catch (error) {
    const rights = '"~eme:* &eme:* +@all -@admin"';
    throw new StartupError(
      `REDIS_URL cannot be used: ${(error as Error).message}. Give its user the rights ${rights}.`,
    );
  }
}
