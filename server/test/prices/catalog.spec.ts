import { describe, expect, it } from 'vitest';
import { buildPriceAlert } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { buildHolding } from '../support/holdings.js';
import { setUpMarketApp } from '../support/market.js';
import { insertPointSeries } from '../support/prices.js';
import { createUser, type TestUser } from '../support/users.js';

const { app, market, catalog, faults, getCoin, getSourceStatus } = setUpMarketApp();

async function pollAfterOneMinute() {
  advanceClock({ seconds: 60 });
  await app.runJob('poll-coin-catalog');
}

describe('catalog polling', () => {
  it('stores a coin with its price as a plain decimal', async () => {
    market.pinPrice('bitcoin', 1.234e-7);

    await pollAfterOneMinute();

    expect(await getCoin('bitcoin')).toMatchObject({
      symbol: 'BTC',
      name: 'Bitcoin',
      rank: 1,
      priceUsd: '0.0000001234',
      marketCapUsd: '1280000000000',
      updatedAt: '2027-01-08T12:01:30.000Z',
    });
  });

  it.each([
    ['zero', { current_price: 0 }],
    ['negative', { current_price: -5 }],
    ['null', { current_price: null }],
    ['undated', { current_price: 5, last_updated: null }],
    ['out-of-order', { current_price: 5, last_updated: '2027-01-08T11:00:00Z' }],
  ])('keeps the last price when the new one is %s', async (_description, fields) => {
    await pollAfterOneMinute();
    catalog.rowOverrides.set('bitcoin', fields);

    await pollAfterOneMinute();

    expect(await getCoin('bitcoin')).toMatchObject({
      priceUsd: '60000',
      updatedAt: '2027-01-08T12:01:30.000Z',
    });
  });

  it('does not fire an alert below 50,000 on a price of zero', async () => {
    await pollAfterOneMinute();
    const user = await createUser(app);
    const alert = buildPriceAlert({ coinId: 'bitcoin', operator: 'below', threshold: '50000' });
    await app.request(user).post('/alerts').send(alert).expect(201);
    catalog.rowOverrides.set('bitcoin', { current_price: 0 });

    await pollAfterOneMinute();
    await app.runJob('sweep-alerts');

    const response = await app.request(user).get('/alert-events');
    expect(response.body.items).toEqual([]);
  });

  it.each([
    { name: 'Bit\0coin' },
    { id: null },
    { id: 'tether' },
    { market_cap_rank: 1e12 },
    { current_price: 1e300 },
    { last_updated: '+200000-01-01T00:00:00Z' },
    { sparkline_in_7d: { price: [1e-300, null, 1e300] } },
  ])('stores the other coins when one row has %j', async (fields) => {
    catalog.rowOverrides.set('bitcoin', fields);

    await pollAfterOneMinute();

    expect(await getCoin('ethereum')).toMatchObject({ priceUsd: '3000' });
  });

  it('keeps two coins with one symbol at their own prices', async () => {
    catalog.rowOverrides.set('eos', { symbol: 'btc' });

    await pollAfterOneMinute();

    expect([await getCoin('bitcoin'), await getCoin('eos')]).toMatchObject([
      { symbol: 'BTC', priceUsd: '60000' },
      { symbol: 'BTC', priceUsd: '2' },
    ]);
  });

  it('ranks a coin by its position when its rank is null', async () => {
    catalog.rowOverrides.set('ethereum', { market_cap_rank: null });

    await pollAfterOneMinute();

    expect(await getCoin('ethereum')).toMatchObject({ rank: 2 });
  });

  it('builds the sparkline from stored points when the catalog has none', async () => {
    catalog.rowOverrides.set('bitcoin', { sparkline_in_7d: undefined });
    await pollAfterOneMinute();
    await insertPointSeries(app, 3, 60);

    await pollAfterOneMinute();

    expect(await getCoin('bitcoin')).toMatchObject({ sparkline: [50_000, 50_000, 50_000] });
  });
});

describe('a failing catalog', () => {
  const failures = [{ status: 500 }, { body: '<html>' }, { body: '[]' }, { body: '{"error":1}' }];

  it.each(failures)('leaves the coins unchanged on %j', async (response) => {
    await pollAfterOneMinute();
    faults.setFault('/coins/markets', response);

    await pollAfterOneMinute();

    expect(await getCoin('bitcoin')).toMatchObject({ rank: 1, priceUsd: '60000' });
  });

  it.each(failures)('is reported as failing on %j', async (response) => {
    faults.setFault('/coins/markets', response);

    await pollAfterOneMinute();

    expect(await getSourceStatus('coin-catalog')).toBe('failing');
  });

  it('stores the first page when the second fails', async () => {
    faults.setFault('&page=2', { status: 500 });

    await pollAfterOneMinute();

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '60000' });
  });
});

describe('a coin that leaves the top ranks', () => {
  const addReference = {
    held: (user: TestUser) =>
      app
        .request(user)
        .post('/holdings')
        .send(buildHolding({ coinId: 'eos' })),
    watched: (user: TestUser) =>
      app.request(user).post('/watch').send({ coinId: 'eos', quoteCurrency: 'USD' }),
    alerted: (user: TestUser) =>
      app
        .request(user)
        .post('/alerts')
        .send(buildPriceAlert({ coinId: 'eos' })),
  };

  async function pollWithoutEos() {
    catalog.unrankedIds.add('eos');
    market.pinPrice('eos', 3);
    await pollAfterOneMinute();
  }

  it.each(['held', 'watched', 'alerted'] as const)('stays priced while it is %s', async (kind) => {
    await pollAfterOneMinute();
    await addReference[kind](await createUser(app));

    await pollWithoutEos();

    expect(await getCoin('eos')).toMatchObject({ rank: null, priceUsd: '3' });
  });

  it('keeps its last price when no user refers to it', async () => {
    await pollAfterOneMinute();

    await pollWithoutEos();

    expect(await getCoin('eos')).toMatchObject({ rank: null, priceUsd: '2' });
  });
});
