import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';

const WINDOW_SECONDS = 60;

/** Counts requests in memory, so each API process applies the limit separately. */
@Injectable()
export class RateLimitService {
  private readonly limiter: RateLimiterMemory;

  constructor(@InjectConfig() config: AppConfig) {
    this.limiter = new RateLimiterMemory({
      points: config.RATE_LIMIT_PER_MINUTE,
      duration: WINDOW_SECONDS,
    });
  }

  /** Returns the seconds until `callerKey` may retry, or null while it is within the limit. */
  async countRequest(callerKey: string): Promise<number | null> {
    // Unlike `consume`, `penalty` counts without rejecting when the limit is exceeded.
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(callerKey);
    return consumedPoints > this.limiter.points ? Math.ceil(msBeforeNext / 1000) : null;
  }
}
