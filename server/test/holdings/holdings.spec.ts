import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { buildHolding, insertHoldings } from '../support/holdings.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const HOLDING_ID = '3f0c6a52-8d1e-4b7a-9c35-5e2f7d9a1b04';

const app = setUpTestApp();
let user: TestUser;

beforeEach(async () => {
  freezeClock('2026-01-14T11:30:00Z');
  await insertCoins(app, BITCOIN);
  user = await createUser(app);
});

function postHolding(overrides = {}, caller = user) {
  return app
    .request(caller)
    .post('/holdings')
    .send(buildHolding({ id: HOLDING_ID, ...overrides }));
}

function putHolding(overrides = {}) {
  return app.request(user).put(`/holdings/${HOLDING_ID}`).send(buildHolding(overrides));
}

function deleteHolding() {
  return app.request(user).delete(`/holdings/${HOLDING_ID}`);
}

async function listHoldings() {
  const response = await app.request(user).get('/holdings');
  return response.body.items;
}

function fillPortfolio(holdingCount: number) {
  return insertHoldings(
    app,
    user.id,
    Array.from({ length: holdingCount }, () => ({})),
  );
}

describe('POST /holdings', () => {
  it('stores the holding as entered', async () => {
    await postHolding({ buyCurrency: 'EUR', note: "<b>Mum's</b> gift" });

    expect(await listHoldings()).toEqual([
      {
        id: HOLDING_ID,
        coinId: 'bitcoin',
        quantity: '0.5',
        avgBuyPrice: '40000',
        buyCurrency: 'EUR',
        buyDate: '2024-08-15',
        note: "<b>Mum's</b> gift",
        updatedAt: '2026-01-14T11:30:00.000Z',
      },
    ]);
  });

  it.each([
    ['quantity', '0.00000001', '0.00000001'],
    ['quantity', '999999999999999.99999999', '999999999999999.99999999'],
    ['quantity', '00.50', '0.5'],
    ['avgBuyPrice', '0', '0'],
    ['avgBuyPrice', '0.000000000123', '0.000000000123'],
    ['note', '  ', null],
    ['note', null, null],
  ])('stores %s %j as %j', async (field, input, expected) => {
    const response = await postHolding({ [field]: input });

    expect(response.body[field]).toBe(expected);
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['coinId', 'missing'],
    ['quantity', '0'],
    ['quantity', '-1'],
    ['quantity', '0.000000001'],
    ['quantity', '1e3'],
    ['quantity', '1.2.3'],
    ['quantity', 0.5],
    ['avgBuyPrice', '-0.01'],
    ['buyCurrency', 'XYZ'],
    ['buyDate', '2026-01-16'],
    ['buyDate', '2025-02-30'],
    ['buyDate', '0000-01-01'],
    ['buyDate', '2024-08-15T00:00:00Z'],
    ['note', 'a\0b'],
  ])('rejects %s %j by naming the field', async (field, input) => {
    const response = await postHolding({ [field]: input });

    expect(response.body).toMatchObject({ statusCode: 400, field });
  });

  it('keeps a buy date that is written in Sydney and read in Honolulu', async () => {
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('TZ', 'Australia/Sydney');
    await postHolding({ buyDate: '2024-08-15' });

    vi.stubEnv('TZ', 'Pacific/Honolulu');

    expect(await listHoldings()).toMatchObject([{ buyDate: '2024-08-15' }]);
  });

  it("accepts today's date at 00:30 in UTC+13", async () => {
    const response = await postHolding({ buyDate: '2026-01-15' });

    expect(response.status).toBe(201);
  });

  it.each([
    [500, 201],
    [501, 400],
  ])('answers a note of %i characters with %i', async (length, expectedStatus) => {
    const response = await postHolding({ note: 'é'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps several holdings of one coin', async () => {
    await postHolding();
    await postHolding({ id: randomUUID() });

    expect(await listHoldings()).toHaveLength(2);
  });

  it('stores one holding when a create is replayed concurrently', async () => {
    await Promise.all([postHolding(), postHolding(), postHolding()]);

    expect(await listHoldings()).toHaveLength(1);
  });

  it('keeps a later edit when a create is replayed', async () => {
    await postHolding();
    await putHolding({ quantity: '2' });

    const response = await postHolding();

    expect(response.body.quantity).toBe('2');
  });

  it("does not reveal another user's holding with the same id", async () => {
    await postHolding({ quantity: '7' }, await createUser(app));

    const response = await postHolding();

    expect(response.body.quantity).toBe('0.5');
  });
});

describe('the limit of 2,000 holdings', () => {
  it('rejects the next holding', async () => {
    await fillPortfolio(2000);

    const response = await postHolding();

    expect(response.body).toMatchObject({ statusCode: 409, code: 'holding_limit_reached' });
  });

  it('holds under concurrent requests', async () => {
    await fillPortfolio(1999);

    await Promise.all(Array.from({ length: 5 }, () => postHolding({ id: randomUUID() })));

    expect(await listHoldings()).toHaveLength(2000);
  });

  it('accepts a replay of the last holding', async () => {
    await fillPortfolio(1999);
    await postHolding();

    const response = await postHolding();

    expect(response.status).toBe(201);
  });
});

describe('PUT /holdings/:id', () => {
  it('replaces every field', async () => {
    await postHolding({ note: 'Cold wallet' });

    await putHolding({ quantity: '2' });

    expect(await listHoldings()).toMatchObject([{ id: HOLDING_ID, quantity: '2', note: null }]);
  });

  it('rejects an unknown coin', async () => {
    await postHolding();

    const response = await putHolding({ coinId: 'missing' });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'unknown_coin' });
  });

  it('answers 404 instead of recreating a deleted holding', async () => {
    await postHolding();
    await deleteHolding();

    const response = await putHolding();

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});

describe('DELETE /holdings/:id', () => {
  it('removes the holding', async () => {
    await postHolding();

    await deleteHolding();

    expect(await listHoldings()).toEqual([]);
  });

  it('answers 404 for an unknown id', async () => {
    const response = await deleteHolding();

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});
