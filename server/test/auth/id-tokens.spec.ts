import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { FakeIdentityProvider } from '../../dev/identity/fake-identity-provider.js';
import { SigningKey } from '../../dev/identity/signing-key.js';
import { IdTokenVerifier } from '../../src/auth/id-token-verifier.js';
import { parseConfig } from '../../src/config/app-config.js';
import { setUpTestApp } from '../support/test-app.js';

const REJECTION = { statusCode: 401, code: 'invalid_id_token' };

const identity = new FakeIdentityProvider();
const app = setUpTestApp({ upstreams: [identity] });

describe.each(['google', 'apple'] as const)('POST /auth/%s', (provider) => {
  const { keyId } = identity.signingKeys[provider];

  function signIdToken(claims = {}) {
    return identity.signIdToken(provider, { sub: 'subject-1', ...claims });
  }

  async function buildValidClaims() {
    return decodeJwt(await signIdToken());
  }

  async function postIdToken(idToken: string) {
    const response = await app.request().post(`/auth/${provider}`).send({ idToken });
    return response.body;
  }

  it.each([
    ['that has expired', { exp: 1_700_000_000 }],
    ['without an expiry', { exp: undefined }],
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://issuer.test' }],
    ['without a subject', { sub: undefined }],
    ['with an empty subject', { sub: '' }],
  ])('rejects a token %s', async (_description, claims) => {
    expect(await postIdToken(await signIdToken(claims))).toMatchObject(REJECTION);
  });

  it('rejects an unsigned token', async () => {
    const idToken = new UnsecuredJWT(await buildValidClaims()).encode();

    expect(await postIdToken(idToken)).toMatchObject(REJECTION);
  });

  it.each([
    ['an unknown key', 'unknown-key-id'],
    ["another key under the provider's key id", keyId],
  ])('rejects a token signed by %s', async (_description, claimedKeyId) => {
    const idToken = await new SigningKey('RS256', claimedKeyId).signClaims(
      await buildValidClaims(),
    );

    expect(await postIdToken(idToken)).toMatchObject(REJECTION);
  });

  it('rejects a token signed with HS256', async () => {
    const idToken = await new SignJWT(await buildValidClaims())
      .setProtectedHeader({ alg: 'HS256', kid: keyId })
      .sign(Buffer.alloc(32));

    expect(await postIdToken(idToken)).toMatchObject(REJECTION);
  });

  it.each(['text', 'a.b.c'])('rejects the malformed token %j', async (idToken) => {
    expect(await postIdToken(idToken)).toMatchObject(REJECTION);
  });
});

describe('during a JWKS outage', () => {
  // No fake serves the JWKS URL that the test app sets.
  const outageApp = setUpTestApp({ environment: { GOOGLE_CLIENT_IDS: 'dev-google-client' } });

  it('answers a valid token with 503', async () => {
    const credential = await identity.createCredential('google', 'subject-1');

    const response = await outageApp.request().post('/auth/google').send(credential);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });
});

describe.each(['google', 'apple'] as const)("the dev provider's %s token", (provider) => {
  // Stands in for the real provider's JWKS, so that no request leaves the process.
  beforeEach(() => {
    vi.spyOn(globalThis, 'fetch').mockResolvedValue(
      Response.json(new SigningKey('RS256').getJwks()),
    );
  });

  it.each([
    ['production defaults', {}],
    [
      'the default JWKS URL',
      { GOOGLE_CLIENT_IDS: 'dev-google-client', APPLE_CLIENT_IDS: 'dev-apple-client' },
    ],
  ])('is rejected under %s', async (_description, environment) => {
    const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused', ...environment });
    const { idToken } = await identity.createCredential(provider, 'subject-1');

    const verification = new IdTokenVerifier(config).verifyIdToken(provider, idToken);

    await expect(verification).rejects.toMatchObject(REJECTION);
  });
});
