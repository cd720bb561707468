import { Logger } from '@nestjs/common';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
  type JWTVerifyOptions,
} from 'jose';
import { z } from 'zod';
import { ApiError } from '../api/api-error.js';
import { describeError } from '../logging/describe-error.js';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

const logger = new Logger('JwtVerifier');

export type JwtVerifier<Claims> = (token: string) => Promise<Claims>;

interface JwtVerifierOptions<Claims> extends JWTVerifyOptions {
  jwksUrl: string;
  claimsSchema: z.ZodType<Claims>;
  createRejection: (reason: string) => ApiError;
}

/**
 * The verifier throws the error of `createRejection` for an invalid token, and
 * `service_unavailable` when the keys at `jwksUrl` cannot be read.
 */
export function createJwtVerifier<Claims>(
  options: JwtVerifierOptions<Claims>,
): JwtVerifier<Claims> {
  const { jwksUrl, claimsSchema, createRejection, ...verifyOptions } = options;
  const resolveKey = createKeyResolver(jwksUrl);
  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, resolveKey, verifyOptions);
      return claimsSchema.parse(payload);
    } catch (error) {
      const isInvalidToken = error instanceof errors.JOSEError || error instanceof z.ZodError;
      throw isInvalidToken ? createRejection(describeError(error)) : error;
    }
  };
}

function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveRemoteKey = createRemoteJWKSet(new URL(jwksUrl));
  return (header, token) =>
    resolveRemoteKey(header, token).catch((error: unknown) => {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) {
        throw error;
      }
      logger.warn({ message: 'JWKS request failed', host: new URL(jwksUrl).host, error });
      throw new ApiError('service_unavailable', "The issuer's signing keys cannot be read", {
        retryAfterSeconds: OUTAGE_RETRY_AFTER_SECONDS,
      });
    });
}
