import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const app = setUpTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
let user: TestUser;

beforeEach(async () => {
  user = await createUser(app);
  await app.request(user).get('/holdings');
});

describe('past the rate limit', () => {
  it.each([
    ['post', '/holdings'],
    ['put', `/holdings/${randomUUID()}`],
    ['delete', `/holdings/${randomUUID()}`],
  ] as const)('answers a holding %s with 503 and Retry-After', async (method, path) => {
    const response = await app.request(user)[method](path);

    expect(response).toMatchObject({
      status: 503,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('answers a read of holdings with 429', async () => {
    const response = await app.request(user).get('/holdings');

    expect(response.status).toBe(429);
  });
});
