import { subHours } from 'date-fns/subHours';
import { beforeEach, describe, expect, it } from 'vitest';
import type { PortfolioHistory } from '../../src/holdings/history/portfolio-history.schemas.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { insertHoldings } from '../support/holdings.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const NOW = new Date('2026-01-14T12:00:00Z');

const app = setUpTestApp();
let user: TestUser;

beforeEach(async () => {
  freezeClock(NOW);
  await insertCoins(app, BITCOIN, ETHEREUM, { id: 'unpriced', priceUsd: null });
  user = await createUser(app);
});

async function insertPrices(
  coinId: string,
  priceUsd: string,
  { maxAgeHours = 168, minAgeHours = 0, intervalHours = 1 } = {},
) {
  const rows = [];
  for (let ageHours = minAgeHours; ageHours <= maxAgeHours; ageHours += intervalHours) {
    rows.push({ coinId, priceUsd, ts: subHours(NOW, ageHours) });
  }
  await app.database.insert(pricePoints).values(rows);
}

async function getHistory(range = '7D'): Promise<PortfolioHistory> {
  const response = await app.request(user).get('/portfolio/history').query({ range }).expect(200);
  return response.body;
}

/** Returns `[ts, valueUsd]` for the first point and for each that differs from its predecessor. */
async function listValueChanges() {
  const { items } = await getHistory();
  return items
    .filter((point, index) => point.valueUsd !== items[index - 1]?.valueUsd)
    .map((point) => [point.ts, point.valueUsd]);
}

describe('GET /portfolio/history', () => {
  it('is empty without holdings', async () => {
    expect(await getHistory()).toEqual({ items: [], isPartial: false });
  });

  it('rejects an unknown range', async () => {
    const response = await app.request(user).get('/portfolio/history?range=2W');

    expect(response.body).toMatchObject({ statusCode: 400, field: 'range' });
  });

  it.each([
    ['1D', 97],
    ['7D', 85],
    ['30D', 121],
    ['1Y', 123],
  ])('samples %s at %i points', async (range, expectedCount) => {
    await insertHoldings(app, user.id, [{}]);

    const { items } = await getHistory(range);

    expect(items).toHaveLength(expectedCount);
  });

  it('doubles the interval from 150 held coins', async () => {
    const coins = Array.from({ length: 150 }, (_, index) => ({ id: `coin-${index}` }));
    await insertCoins(app, ...coins);
    await insertHoldings(
      app,
      user.id,
      coins.map(({ id }) => ({ coinId: id })),
    );

    const { items } = await getHistory('7D');

    expect(items).toHaveLength(43);
  });

  it('counts each holding from its buy date', async () => {
    await insertPrices('bitcoin', '60000');
    await insertPrices('ethereum', '3000');
    await insertHoldings(app, user.id, [
      { quantity: '0.1', buyDate: '2026-01-09' },
      { quantity: '0.2', buyDate: '2026-01-11' },
      { coinId: 'ethereum', quantity: '1', buyDate: '2026-01-13' },
      { coinId: 'ethereum', quantity: '1', buyDate: '2026-01-13' },
    ]);

    expect(await listValueChanges()).toEqual([
      ['2026-01-07T12:00:00.000Z', '0'],
      ['2026-01-09T00:00:00.000Z', '6000'],
      ['2026-01-11T00:00:00.000Z', '18000'],
      ['2026-01-13T00:00:00.000Z', '24000'],
    ]);
  });

  it('ends at the current price', async () => {
    await insertPrices('bitcoin', '50000');
    await insertHoldings(app, user.id, [{ quantity: '0.5' }]);

    expect(await listValueChanges()).toEqual([
      ['2026-01-07T12:00:00.000Z', '25000'],
      ['2026-01-14T12:00:00.000Z', '30000'],
    ]);
  });

  it('counts a buy date that has not begun in UTC in the current value', async () => {
    await insertHoldings(app, user.id, [{ quantity: '1', buyDate: '2026-01-15' }]);

    const { items } = await getHistory();

    expect(items.at(-1)?.valueUsd).toBe('60000');
  });

  it.each([
    ['1D', { intervalHours: 1 }],
    ['1Y', { intervalHours: 24, minAgeHours: 12, maxAgeHours: 366 * 24 }],
  ])('is complete for %s with prices at %j', async (range, spacing) => {
    await insertPrices('bitcoin', '60000', spacing);
    await insertHoldings(app, user.id, [{}]);

    expect(await getHistory(range)).toMatchObject({ isPartial: false });
  });
});

describe('with a gap in the history', () => {
  beforeEach(async () => {
    await insertPrices('bitcoin', '50000', { minAgeHours: 96 });
    await insertPrices('bitcoin', '60000', { maxAgeHours: 24 });
    await insertHoldings(app, user.id, [{ quantity: '1' }]);
  });

  it('carries the last price through the gap', async () => {
    expect(await listValueChanges()).toEqual([
      ['2026-01-07T12:00:00.000Z', '50000'],
      ['2026-01-13T12:00:00.000Z', '60000'],
    ]);
  });

  it('is partial', async () => {
    expect(await getHistory()).toMatchObject({ isPartial: true });
  });
});

describe('with a history that starts inside the range', () => {
  it('uses the first price for earlier points', async () => {
    await insertPrices('bitcoin', '55000', { maxAgeHours: 24 });
    await insertHoldings(app, user.id, [{ quantity: '1' }]);

    const { items } = await getHistory();

    expect(items[0]?.valueUsd).toBe('55000');
  });
});

describe('with no history', () => {
  beforeEach(() => insertHoldings(app, user.id, [{ quantity: '1' }]));

  it('uses the current price for every point', async () => {
    expect(await listValueChanges()).toEqual([['2026-01-07T12:00:00.000Z', '60000']]);
  });

  it('is partial', async () => {
    expect(await getHistory()).toMatchObject({ isPartial: true });
  });
});

describe('with a coin that lost its price', () => {
  beforeEach(async () => {
    await insertPrices('bitcoin', '60000');
    await insertPrices('unpriced', '100');
    await insertHoldings(app, user.id, [{ quantity: '1' }, { coinId: 'unpriced' }]);
  });

  it('leaves the coin out of every point', async () => {
    expect(await listValueChanges()).toEqual([['2026-01-07T12:00:00.000Z', '60000']]);
  });

  it('is partial', async () => {
    expect(await getHistory()).toMatchObject({ isPartial: true });
  });
});
