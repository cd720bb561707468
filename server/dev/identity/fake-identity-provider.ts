import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance } from 'fastify';
import type { JWTPayload } from 'jose';
import { z } from 'zod';
import type { AuthProvider } from '../../src/auth/auth.tables.js';
import type { FakeUpstream } from '../upstream-server.js';
import { FakeAppleAuth } from './fake-apple-auth.js';
import { SigningKey } from './signing-key.js';

const ID_TOKEN_LIFETIME_SECONDS = 600;

const PROVIDER_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: 'dev-google-client' },
  apple: { iss: 'https://appleid.apple.com', aud: 'dev-apple-client' },
};

const idTokenRequestSchema = z.object({
  provider: z.enum(['google', 'apple']),
  subject: z.string().min(1),
});

interface Credential {
  idToken: string;
  authorizationCode?: string;
}

/** Stands in for Google and Apple, and signs in any subject without a password. */
export class FakeIdentityProvider implements FakeUpstream {
  readonly signingKeys = { google: new SigningKey('RS256'), apple: new SigningKey('RS256') };
  readonly appleAuth = new FakeAppleAuth();

  registerRoutes(server: FastifyInstance): void {
    server.get('/google/oauth2/v3/certs', () => this.signingKeys.google.getJwks());
    server.get('/apple/auth/keys', () => this.signingKeys.apple.getJwks());
    server.post('/controls/id-tokens', (request) => {
      const { provider, subject } = idTokenRequestSchema.parse(request.body);
      return this.createCredential(provider, subject);
    });
    this.appleAuth.registerRoutes(server);
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    return {
      GOOGLE_CLIENT_IDS: PROVIDER_CLAIMS.google.aud,
      GOOGLE_JWKS_URL: `${baseUrl}/google/oauth2/v3/certs`,
      APPLE_CLIENT_IDS: PROVIDER_CLAIMS.apple.aud,
      APPLE_JWKS_URL: `${baseUrl}/apple/auth/keys`,
      ...this.appleAuth.getEnvironment(baseUrl),
    };
  }

  /** Returns what the provider's sign-in sheet gives the app. */
  async createCredential(provider: AuthProvider, subject: string): Promise<Credential> {
    const idToken = await this.signIdToken(provider, { sub: subject });
    if (provider === 'google') {
      return { idToken };
    }
    return { idToken, authorizationCode: this.appleAuth.createAuthorizationCode() };
  }

  /** `claims` override those of a valid token. */
  signIdToken(provider: AuthProvider, claims: JWTPayload): Promise<string> {
    const nowSeconds = getUnixTime(new Date());
    return this.signingKeys[provider].signClaims({
      ...PROVIDER_CLAIMS[provider],
      iat: nowSeconds,
      exp: nowSeconds + ID_TOKEN_LIFETIME_SECONDS,
      ...claims,
    });
  }
}
