import { beforeEach, describe, expect, it } from 'vitest';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { applyQuote } from '../support/prices.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, getUser } from '../support/users.js';

const app = setUpTestApp({ environment: { DATA_ATTRIBUTION: 'Data by Example' } });

beforeEach(() => insertCoins(app, ETHEREUM, { id: 'unranked', rank: null }, BITCOIN));

async function listCoins(query = {}) {
  const response = await app.request().get('/coins').query(query);
  return response.body;
}

describe('GET /coins', () => {
  it('lists the ranked coins in rank order', async () => {
    expect(await listCoins()).toMatchObject({ items: [{ id: 'bitcoin' }, { id: 'ethereum' }] });
  });

  it('lists at most 500 coins', async () => {
    await insertCoins(app, ...Array.from({ length: 500 }, (_, index) => ({ id: `coin-${index}` })));

    const { items } = await listCoins();

    expect(items).toHaveLength(500);
  });

  it('includes the configured attribution', async () => {
    expect(await listCoins()).toMatchObject({ attribution: 'Data by Example' });
  });

  it('returns the known coins among the requested ids', async () => {
    const { items } = await listCoins({ ids: 'unranked,unknown,ethereum' });

    expect(items).toMatchObject([{ id: 'ethereum' }, { id: 'unranked', rank: null }]);
  });

  it.each([
    { acceptEncoding: 'gzip, br', contentEncoding: 'gzip' },
    { acceptEncoding: 'identity', contentEncoding: undefined },
  ])(
    'answers Accept-Encoding $acceptEncoding with $contentEncoding',
    async ({ acceptEncoding, contentEncoding }) => {
      const response = await app.request().get('/coins').set('Accept-Encoding', acceptEncoding);

      expect(response.headers['content-encoding']).toBe(contentEncoding);
    },
  );

  it('shows a price that changed after the list was cached', async () => {
    await listCoins();

    await applyQuote(app, { priceUsd: '61000' });

    await expect
      .poll(listCoins)
      .toMatchObject({ items: [{ priceUsd: '61000' }, { priceUsd: '3000' }] });
  });
});

describe('GET /coins with a bearer token', () => {
  async function createCachedThenRevokedSession() {
    const user = await createUser(app);
    await app.request(user).get('/coins').expect(200);
    await app.request(user).delete('/auth/session').expect(204);
    return user;
  }

  it('does not read a cached session again', async () => {
    const user = await createCachedThenRevokedSession();

    const response = await app.request(user).get('/coins');

    expect(response.status).toBe(200);
  });

  it('does not extend a cached session to private routes', async () => {
    const user = await createCachedThenRevokedSession();

    expect(await getUser(app, user)).toMatchObject({ statusCode: 401, code: 'session_unknown' });
  });
});
