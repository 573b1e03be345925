import { Refusal } from '@eme/protocol/core/errors';
import type { Rate, RateName } from '@eme/protocol/core/rates';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { networkOf } from './network';

const keyOf = (spender: string[]) => spender.map(networkOf).join(' ');

/** With Redis the servers count together. While it is away, each counts for itself. */
export class RateLimits {
  private readonly limiters: Record<RateName, RateLimiterMemory | RateLimiterRedis>;

  constructor(rates: Record<RateName, Rate>, shared?: { redis: Redis; prefix: string }) {
    const limiters = Object.entries(rates).map(([name, { points, seconds: duration }]) => {
      const local = new RateLimiterMemory({ points, duration });
      if (!shared) return [name, local];
      const store = { storeClient: shared.redis, keyPrefix: shared.prefix + name, rejectIfRedisNotReady: true };
      return [name, new RateLimiterRedis({ points, duration, ...store, insuranceLimiter: local })];
    });
    this.limiters = Object.fromEntries(limiters) as typeof this.limiters;
  }

  spend(name: RateName, ...spender: string[]) {
    return this.spendMany(name, 1, ...spender);
  }

  async spendMany(name: RateName, points: number, ...spender: string[]): Promise<void> {
    try {
      await this.limiters[name].consume(keyOf(spender), points);
    } catch (error) {
      throw error instanceof RateLimiterRes ? new Refusal('rate_limited', { retryAfterMs: error.msBeforeNext }) : error;
    }
  }

  async refund(name: RateName, ...spender: string[]): Promise<void> {
    await this.limiters[name].reward(keyOf(spender));
  }
}
