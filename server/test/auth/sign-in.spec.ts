import { describe, expect, it } from 'vitest';
import { FakeIdentityProvider } from '../../dev/identity/fake-identity-provider.js';
import type { AuthProvider } from '../../src/auth/auth.tables.js';
import { findTablesContaining } from '../support/database-search.js';
import { setUpTestApp } from '../support/test-app.js';
import { getUser } from '../support/users.js';

const identity = new FakeIdentityProvider();
const app = setUpTestApp({ upstreams: [identity] });

async function signIn(provider: AuthProvider, claims = {}) {
  const idToken = await identity.signIdToken(provider, { sub: 'subject-1', ...claims });
  const response = await app.request().post(`/auth/${provider}`).send({ idToken }).expect(200);
  return response.body;
}

describe('sign-in', () => {
  it.each(['google', 'apple'] as const)(
    'creates a free %s user with defaults',
    async (provider) => {
      expect(await signIn(provider)).toEqual({
        token: expect.any(String),
        isNewUser: true,
        user: {
          id: expect.any(String),
          authProvider: provider,
          createdAt: expect.any(String),
          displayCurrency: 'USD',
          theme: 'dark',
          notifyStories: false,
          notifyAlerts: true,
          isPremium: false,
          entitlement: null,
        },
      });
    },
  );

  it('returns a token that authenticates the user', async () => {
    const session = await signIn('google');

    expect(await getUser(app, session)).toEqual(session.user);
  });

  it('finds the same user for the same subject', async () => {
    const { user } = await signIn('google');

    expect(await signIn('google')).toMatchObject({ user, isNewUser: false });
  });

  it('keeps equal subjects of two providers apart', async () => {
    await signIn('google');

    expect(await signIn('apple')).toMatchObject({ isNewUser: true });
  });

  it('creates one user under concurrent first sign-ins', async () => {
    const results = await Promise.all(Array.from({ length: 20 }, () => signIn('google')));

    expect(results.filter((result) => result.isNewUser)).toHaveLength(1);
  });

  it("accepts Google's issuer without a scheme", async () => {
    expect(await signIn('google', { iss: 'accounts.google.com' })).toHaveProperty('token');
  });

  it('stores neither the name nor the email address', async () => {
    await signIn('google', { name: 'Ada Example', email: 'ada@example.test' });

    expect(await findTablesContaining(app, ['Ada Example', 'ada@example.test'])).toEqual([]);
  });
});
