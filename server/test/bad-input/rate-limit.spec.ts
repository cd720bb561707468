import { describe, expect, it } from 'vitest';
import { RateLimitService } from '../../src/auth/rate-limit.service.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { buildHolding } from '../support/holdings.js';
import { setUpTestApp, type TestApp } from '../support/test-app.js';
import { createUser } from '../support/users.js';

/** Sends one guest request per X-Forwarded-For value, and returns the statuses. */
async function sendForwardedRequests(app: TestApp, headerValues: string[]) {
  const statuses = [];
  for (const headerValue of headerValues) {
    const response = await app.request().get('/fiat-rates').set('X-Forwarded-For', headerValue);
    statuses.push(response.status);
  }
  return statuses;
}

describe('the default rate limit', () => {
  const app = setUpTestApp();

  it('admits the last write of a replay that deletes and recreates 2,000 holdings', async () => {
    await insertCoins(app, BITCOIN);
    const user = await createUser(app);
    const rateLimit = app.get(RateLimitService);
    await Promise.all(Array.from({ length: 3999 }, () => rateLimit.countRequest(user.id)));

    const response = await app.request(user).post('/holdings').send(buildHolding());

    expect(response.status).toBe(201);
  });
});

describe.each([
  ['no trusted proxy', ''],
  ['a trusted proxy other than the caller', '192.0.2.0/24'],
])('with %s', (_description, TRUSTED_PROXIES) => {
  const app = setUpTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES } });

  it('ignores X-Forwarded-For', async () => {
    const statuses = await sendForwardedRequests(app, ['203.0.113.1', '203.0.113.2']);

    expect(statuses).toEqual([200, 429]);
  });
});

describe('behind a trusted proxy', () => {
  const app = setUpTestApp({
    environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' },
  });

  it('counts each forwarded address separately', async () => {
    const addresses = ['203.0.113.1', '203.0.113.2', '203.0.113.1'];

    expect(await sendForwardedRequests(app, addresses)).toEqual([200, 200, 429]);
  });

  it("ignores addresses that the client put before the proxy's entry", async () => {
    const headerValues = ['198.51.100.1, 203.0.113.3', '198.51.100.2, 203.0.113.3'];

    expect(await sendForwardedRequests(app, headerValues)).toEqual([200, 429]);
  });
});
