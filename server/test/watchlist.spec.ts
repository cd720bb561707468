import { beforeEach, describe, expect, it } from 'vitest';
import { watchItems } from '../src/watchlist/watchlist.tables.js';
import { advanceClock } from './support/clock.js';
import { BITCOIN, insertCoins } from './support/coins.js';
import { setUpTestApp } from './support/test-app.js';
import { createUser, type TestUser } from './support/users.js';

const app = setUpTestApp();
let user: TestUser;

beforeEach(async () => {
  await insertCoins(app, BITCOIN);
  user = await createUser(app);
});

function postWatchItem(overrides = {}) {
  return app
    .request(user)
    .post('/watch')
    .send({ coinId: 'bitcoin', quoteCurrency: 'USD', ...overrides });
}

async function listWatchItems(caller: TestUser) {
  const response = await app.request(caller).get('/watch');
  return response.body.items;
}

async function fillWatchlist(itemCount: number) {
  const coins = Array.from({ length: itemCount }, (_, index) => ({ id: `coin-${index}` }));
  await insertCoins(app, ...coins);
  const item = { userId: user.id, quoteCurrency: 'USD', addedAt: new Date() } as const;
  await app.database.insert(watchItems).values(coins.map(({ id }) => ({ ...item, coinId: id })));
}

describe('POST /watch', () => {
  it('keeps one coin in two quote currencies as two items', async () => {
    await postWatchItem({ quoteCurrency: 'USD' });
    advanceClock({ seconds: 1 });
    await postWatchItem({ quoteCurrency: 'ETH' });

    expect(await listWatchItems(user)).toMatchObject([
      { quoteCurrency: 'USD' },
      { quoteCurrency: 'ETH' },
    ]);
  });

  it('lists an item with an earlier addedAt first', async () => {
    await postWatchItem({ quoteCurrency: 'USD' });

    await postWatchItem({ quoteCurrency: 'EUR', addedAt: '2026-01-15T10:00:00.000Z' });

    expect(await listWatchItems(user)).toMatchObject([
      { quoteCurrency: 'EUR' },
      { quoteCurrency: 'USD' },
    ]);
  });

  it('stores a pair once under concurrent requests', async () => {
    await Promise.all([postWatchItem(), postWatchItem(), postWatchItem()]);

    expect(await listWatchItems(user)).toHaveLength(1);
  });

  it.each([
    [{ coinId: 'missing' }, 'coinId'],
    [{ coinId: 'a\0b' }, 'coinId'],
    [{ quoteCurrency: 'XYZ' }, 'quoteCurrency'],
    [{ addedAt: '0000-01-01T00:00:00.000Z' }, 'addedAt'],
  ])('rejects %j by naming %s', async (overrides, field) => {
    const response = await postWatchItem(overrides);

    expect(response.body).toMatchObject({ statusCode: 400, field });
  });

  it('accepts the 500th item', async () => {
    await fillWatchlist(499);

    const response = await postWatchItem();

    expect(response.status).toBe(201);
  });

  it('rejects the 501st item', async () => {
    await fillWatchlist(500);

    const response = await postWatchItem();

    expect(response.body).toMatchObject({ statusCode: 409, code: 'watch_limit_reached' });
  });
});

describe('GET /watch', () => {
  it("omits another user's items", async () => {
    await postWatchItem();

    expect(await listWatchItems(await createUser(app))).toEqual([]);
  });
});

describe('DELETE /watch/:id', () => {
  it('removes the item', async () => {
    const { body: item } = await postWatchItem();

    await app.request(user).delete(`/watch/${item.id}`);

    expect(await listWatchItems(user)).toEqual([]);
  });

  it("answers 404 for another user's item", async () => {
    const { body: item } = await postWatchItem();
    const otherUser = await createUser(app);

    const response = await app.request(otherUser).delete(`/watch/${item.id}`);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});
