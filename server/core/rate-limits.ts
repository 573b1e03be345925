import { Refusal } from '@eme/protocol/core/errors';
import type { Rate, RateName } from '@eme/protocol/core/rates';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

export class RateLimits {
  private readonly limiters: Record<RateName, RateLimiterMemory>;

  constructor(rates: Record<RateName, Rate>) {
    const limiters = Object.entries(rates).map(([name, { points, seconds }]) => [
      name,
      new RateLimiterMemory({ points, duration: seconds }),
    ]);
    this.limiters = Object.fromEntries(limiters) as typeof this.limiters;
  }

  async spend(name: RateName, key: string): Promise<void> {
    try {
      await this.limiters[name].consume(key);
    } catch (error) {
      throw error instanceof RateLimiterRes ? new Refusal('rate_limited', { retryAfterMs: error.msBeforeNext }) : error;
    }
  }

  async refund(name: RateName, key: string): Promise<void> {
    await this.limiters[name].reward(key);
  }
}
