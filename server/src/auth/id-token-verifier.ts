import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../api/api-error.js';
import { createTextSchema } from '../api/common.schemas.js';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import type { AuthProvider } from './auth.tables.js';
import { createJwtVerifier, type JwtVerifier } from './jwt-verifier.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const APPLE_ISSUER = 'https://appleid.apple.com';
const MAX_SUBJECT_LENGTH = 255;

/** Parsing drops every other claim, the name and email address included. */
const claimsSchema = z.object({
  sub: createTextSchema(MAX_SUBJECT_LENGTH).min(1),
  aud: z.string(),
});

type IdTokenClaims = z.infer<typeof claimsSchema>;

@Injectable()
export class IdTokenVerifier {
  private readonly verifiers: Record<AuthProvider, JwtVerifier<IdTokenClaims> | null>;

  constructor(@InjectConfig() config: AppConfig) {
    this.verifiers = {
      google: createProviderVerifier(
        config.GOOGLE_JWKS_URL,
        GOOGLE_ISSUERS,
        config.GOOGLE_CLIENT_IDS,
      ),
      apple: createProviderVerifier(config.APPLE_JWKS_URL, [APPLE_ISSUER], config.APPLE_CLIENT_IDS),
    };
  }

  async verifyIdToken(provider: AuthProvider, idToken: string): Promise<IdTokenClaims> {
    const verifyToken = this.verifiers[provider];
    if (verifyToken === null) {
      throw createRejection(`no client id is configured for ${provider}`);
    }
    return verifyToken(idToken);
  }
}

/** Returns null for a provider that has no client id. */
function createProviderVerifier(
  jwksUrl: string,
  issuers: string[],
  clientIds: string[],
): JwtVerifier<IdTokenClaims> | null {
  if (clientIds.length === 0) {
    return null;
  }
  return createJwtVerifier({
    jwksUrl,
    algorithms: ['RS256'],
    issuer: issuers,
    audience: clientIds,
    requiredClaims: ['exp'],
    claimsSchema,
    createRejection,
  });
}

function createRejection(reason: string): ApiError {
  return new ApiError('invalid_id_token', `idToken: ${reason}`, { field: 'idToken' });
}
