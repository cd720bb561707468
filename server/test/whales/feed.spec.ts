import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, getPremiumBody } from '../support/users.js';
import { insertWhaleTransfer } from '../support/whales.js';

const app = setUpTestApp({
  environment: { BITCOIN_EXPLORER_URL: 'https://explorer.example/tx/{hash}' },
});

function listAssets(page: { items: { asset: string }[] }) {
  return page.items.map(({ asset }) => asset);
}

describe('GET /whales', () => {
  beforeEach(async () => {
    const transfers = [
      { asset: 'BTC', coinId: 'bitcoin', usdValue: '1000000', ts: new Date('2026-03-01T01:00Z') },
      {
        asset: 'ETH',
        coinId: 'ethereum',
        usdValue: '999999.99',
        ts: new Date('2026-03-01T02:00Z'),
      },
      { asset: 'WBTC', coinId: 'bitcoin', usdValue: '600000', ts: new Date('2026-03-01T03:00Z') },
      { asset: 'USDT', coinId: 'tether', usdValue: '20000000', ts: new Date('2026-03-01T04:00Z') },
    ] as const;
    await Promise.all(transfers.map((transfer) => insertWhaleTransfer(app, transfer)));
  });

  it.each([
    ['', ['USDT', 'WBTC', 'ETH', 'BTC']],
    ['asset=BTC', ['BTC']],
    ['minUsd=1000000', ['USDT', 'BTC']],
    ['coinId=bitcoin', ['WBTC', 'BTC']],
    ['coinId=bitcoin&minUsd=1000000', ['BTC']],
    ['from=2026-03-01T02:00:00Z&to=2026-03-01T03:00:00Z', ['WBTC', 'ETH']],
  ])('lists the matches of "%s", newest first', async (query, expectedAssets) => {
    expect(listAssets(await getPremiumBody(app, `/whales?${query}`))).toEqual(expectedAssets);
  });

  it('pages through transfers that share a time without repeating one', async () => {
    await insertWhaleTransfer(app, { asset: 'DAI', ts: new Date('2026-03-01T04:00Z') });

    const firstPage = await getPremiumBody(app, '/whales?limit=1');
    const secondPage = await getPremiumBody(app, `/whales?limit=1&cursor=${firstPage.nextCursor}`);

    expect([...listAssets(firstPage), ...listAssets(secondPage)].toSorted()).toEqual([
      'DAI',
      'USDT',
    ]);
  });

  it.each([
    ['asset', 'DOGE'],
    ['minUsd', '-1'],
    ['minUsd', '1e999'],
    ['from', 'yesterday'],
    ['to', '0000-01-01T00:00:00Z'],
    ['cursor', 'abc'],
  ])('rejects %s=%s by naming the field', async (field, value) => {
    expect(await getPremiumBody(app, `/whales?${field}=${value}`)).toMatchObject({
      statusCode: 400,
      field,
    });
  });

  describe.each([
    ['a guest', () => Promise.resolve(undefined)],
    ['a free user', () => createUser(app)],
  ])('for %s', (_title, createCaller) => {
    it('lists only the three latest', async () => {
      const response = await app.request(await createCaller()).get('/whales?limit=100');

      expect(response.body).toMatchObject({
        items: [{ asset: 'USDT' }, { asset: 'WBTC' }, { asset: 'ETH' }],
        nextCursor: null,
      });
    });

    it('withholds the amount, the value and the hash', async () => {
      const response = await app.request(await createCaller()).get('/whales');

      expect(response.body.items[0]).toMatchObject({ amount: null, usdValue: null, txHash: null });
    });

    it.each([
      'asset=BTC',
      'minUsd=0',
      'coinId=bitcoin',
      'from=2026-03-01T00:00:00Z',
      'to=2026-03-01T00:00:00Z',
      'cursor=1_00000000-0000-0000-0000-000000000000',
    ])('rejects %s', async (query) => {
      const response = await app.request(await createCaller()).get(`/whales?${query}`);

      expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
    });
  });
});

describe('GET /whales/:id', () => {
  it.each([
    ['2400000000', '0.25'],
    ['0', null],
    [null, null],
  ])('gives $6M of the volume %s as the share %s', async (volume24hUsd, volumeSharePct) => {
    const { id } = await insertWhaleTransfer(app, { usdValue: '6000000', volume24hUsd });

    expect(await getPremiumBody(app, `/whales/${id}`)).toMatchObject({ volumeSharePct });
  });

  it.each([
    ['bitcoin', 'https://explorer.example/tx/abc'],
    ['ethereum', null],
  ] as const)('links to the explorer configured for %s, if any', async (chain, explorerUrl) => {
    const { id } = await insertWhaleTransfer(app, { chain, txHash: 'abc' });

    expect(await getPremiumBody(app, `/whales/${id}`)).toMatchObject({ explorerUrl });
  });

  it('answers 404 for an unknown id', async () => {
    expect(await getPremiumBody(app, `/whales/${randomUUID()}`)).toMatchObject({ statusCode: 404 });
  });

  it('rejects a free user', async () => {
    const { id } = await insertWhaleTransfer(app);

    const response = await app.request(await createUser(app)).get(`/whales/${id}`);

    expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
  });
});

describe('GET /whales/flows', () => {
  it.each([
    ['unknown', 'Binance', { inflowUsd: '700000', outflowUsd: '0', netUsd: '700000' }],
    ['Binance', 'unknown', { inflowUsd: '0', outflowUsd: '700000', netUsd: '-700000' }],
    ['Binance', 'Kraken', { inflowUsd: '700000', outflowUsd: '700000', netUsd: '0' }],
    ['Binance', 'Binance', { inflowUsd: '0', outflowUsd: '0', netUsd: '0' }],
    ['mint', 'unknown', { inflowUsd: '0', outflowUsd: '0', netUsd: '0' }],
    ['unknown', 'burn', { inflowUsd: '0', outflowUsd: '0', netUsd: '0' }],
  ])('counts a transfer from %s to %s as %j', async (fromLabel, toLabel, total) => {
    await insertWhaleTransfer(app, { fromLabel, toLabel, usdValue: '700000' });

    expect(await getPremiumBody(app, '/whales/flows')).toMatchObject({ total });
  });

  it('sums each asset separately', async () => {
    await insertWhaleTransfer(app, { asset: 'BTC', usdValue: '700000.1' });
    await insertWhaleTransfer(app, { asset: 'BTC', usdValue: '800000.2' });
    await insertWhaleTransfer(app, { asset: 'ETH', usdValue: '900000' });

    const { assets } = await getPremiumBody(app, '/whales/flows');

    expect(assets.slice(0, 3)).toMatchObject([
      { asset: 'BTC', inflowUsd: '1500000.3' },
      { asset: 'ETH', inflowUsd: '900000' },
      { asset: 'USDT', inflowUsd: '0' },
    ]);
  });

  it('covers the last 24 hours', async () => {
    await insertWhaleTransfer(app, { usdValue: '700000', ts: subHours(new Date(), 23) });
    await insertWhaleTransfer(app, { usdValue: '800000', ts: subHours(new Date(), 25) });

    expect(await getPremiumBody(app, '/whales/flows')).toMatchObject({
      total: { inflowUsd: '700000' },
    });
  });

  it('rejects a free user', async () => {
    const response = await app.request(await createUser(app)).get('/whales/flows');

    expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
  });
});
