import { describe, expect, it } from 'vitest';
import { setUpTestApp } from './support/test-app.js';
import { createUser, type TestUser } from './support/users.js';

const RATE_LIMIT = 10;
const app = setUpTestApp({ environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) } });

async function exhaustRateLimit(user: TestUser) {
  await Promise.all(Array.from({ length: RATE_LIMIT }, () => app.request(user).get('/watch')));
}

describe('error format', () => {
  it('covers an unknown route', async () => {
    const response = await app.request().get('/missing');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });

  it.each([
    ['malformed JSON', 'json', '{"coinId":', 'invalid_request'],
    ['an unsupported content type', 'xml', '<coinId/>', 'invalid_request'],
    [
      'an oversized body',
      'json',
      JSON.stringify({ coinId: 'a'.repeat(20_000) }),
      'payload_too_large',
    ],
  ])('covers %s', async (_description, contentType, body, code) => {
    const user = await createUser(app);

    const response = await app.request(user).post('/watch').type(contentType).send(body);

    expect(response.body).toMatchObject({ code, field: 'body' });
  });
});

describe('rate limit', () => {
  it('answers 429 past the limit', async () => {
    const user = await createUser(app);
    await exhaustRateLimit(user);

    const response = await app.request(user).get('/watch');

    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
  });

  it('says when to retry', async () => {
    const user = await createUser(app);
    await exhaustRateLimit(user);

    const response = await app.request(user).get('/watch');

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each signed-in user separately', async () => {
    await exhaustRateLimit(await createUser(app));

    const response = await app.request(await createUser(app)).get('/watch');

    expect(response.status).toBe(200);
  });
});
