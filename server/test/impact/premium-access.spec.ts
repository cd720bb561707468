import { describe, expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { createUser } from '../support/users.js';

const app = setUpTestApp();

describe.each([
  '/cycle-index',
  '/impact/track-record',
  '/stories/7b0f6f0e-5f0c-4d53-9d0b-3c1c6a1f2e11/impact',
])('GET %s', (path) => {
  it('rejects a guest', async () => {
    const response = await app.request().get(path);

    expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
  });

  it('rejects a free user', async () => {
    const response = await app.request(await createUser(app)).get(path);

    expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
  });
});
