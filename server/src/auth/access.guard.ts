import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../api/api-error.js';
import {
  AccessLevel,
  CacheSession,
  type AuthenticatedRequest,
  SkipRateLimit,
  ThrottleAsUnavailable,
} from './access.decorators.js';
import { RateLimitService } from './rate-limit.service.js';
import { SessionsService } from './sessions.service.js';

/** Runs before every route: authenticates, applies the rate limit, then checks the access level. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly rateLimit: RateLimitService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // The WebSocket stream carries public data only and has its own limits.
    if (context.getType() !== 'http') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const targets = [context.getHandler(), context.getClass()];
    const mayCacheSession = this.reflector.get(CacheSession, context.getClass()) !== undefined;
    const { principal, error } = mayCacheSession
      ? await this.sessions.authenticateFromCache(request.headers.authorization)
      : await this.sessions.authenticate(request.headers.authorization);

    const isRateLimited = this.reflector.get(SkipRateLimit, context.getClass()) === undefined;
    const retryAfterSeconds = isRateLimited
      ? await this.rateLimit.countRequest(principal?.userId ?? request.ip)
      : null;
    if (retryAfterSeconds !== null) {
      const isUnavailable =
        this.reflector.getAllAndOverride(ThrottleAsUnavailable, targets) !== undefined;
      const code = isUnavailable ? 'service_unavailable' : 'rate_limited';
      throw new ApiError(code, 'Too many requests', { retryAfterSeconds });
    }
    if (error) {
      throw error;
    }

    const accessLevel = this.reflector.getAllAndOverride(AccessLevel, targets);
    if (accessLevel === 'premium' && !principal?.isPremium) {
      throw new ApiError('premium_required', 'This route needs a premium subscription');
    }
    if (accessLevel !== 'public' && principal === null) {
      throw new ApiError('sign_in_required', 'The Authorization header is missing');
    }
    request.principal = principal;
    return true;
  }
}
