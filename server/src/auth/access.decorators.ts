import { createParamDecorator, type CustomDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';

/** The signed-in caller of a request. */
export interface Principal {
  userId: string;
  sessionId: string;
  isPremium: boolean;
}

export interface AuthenticatedRequest extends FastifyRequest {
  principal: Principal | null;
}

/** A route without this metadata needs a signed-in caller. */
export const AccessLevel = Reflector.createDecorator<'public' | 'premium'>();

/** Admits guests. A token that is sent is still verified. */
export const Public = (): CustomDecorator => AccessLevel('public');

/** For a public route that needs its caller only for the rate limit: the session may be stale. */
export const CacheSession = Reflector.createDecorator<void>();

export const PremiumOnly = (): CustomDecorator => AccessLevel('premium');

/** Throttles with 503 instead of 429, for writes that the app would drop on a 4xx. */
export const ThrottleAsUnavailable = Reflector.createDecorator<void>();

/** For health probes: a throttled probe would take a healthy process out of service. */
export const SkipRateLimit = Reflector.createDecorator<void>();

/** Injects the `Principal`, which is null only for a guest on a `@Public()` route. */
export const CurrentPrincipal = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().principal,
);
