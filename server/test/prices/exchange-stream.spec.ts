import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { setUpMarketApp } from '../support/market.js';

const { app, market, catalog, exchange, startSources, sendTickers, getCoin, getSourceStatus } =
  setUpMarketApp();

function buildBitcoinTicker(overrides = {}) {
  return { ...exchange.buildTicker('bitcoin'), ...overrides };
}

describe('pair matching', () => {
  it('ignores a pair whose price disagrees with the catalog', async () => {
    await startSources();

    await sendTickers(buildBitcoinTicker({ c: '30000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '60000' });
  });

  it('gives a shared symbol to the coin whose price agrees', async () => {
    catalog.rowOverrides.set('eos', { symbol: 'btc' });
    await startSources();

    await sendTickers(buildBitcoinTicker({ c: '2.01' }));

    expect(await getCoin('eos')).toMatchObject({ priceUsd: '2.01' });
  });

  it('gives a shared symbol only to the better rank when both prices agree', async () => {
    catalog.rowOverrides.set('eos', { symbol: 'btc', current_price: 60_000 });
    await startSources();

    await sendTickers(buildBitcoinTicker({ c: '60100' }));

    expect([await getCoin('bitcoin'), await getCoin('eos')]).toMatchObject([
      { priceUsd: '60100' },
      { priceUsd: '60000' },
    ]);
  });

  it('ignores a pair that is not trading', async () => {
    exchange.haltedSymbols.add('BTCUSDT');
    await startSources();

    await sendTickers(buildBitcoinTicker({ c: '60100' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '60000' });
  });

  it('converts a USDT quote to USD', async () => {
    market.pinPrice('tether', 0.99);
    await startSources();

    await sendTickers(buildBitcoinTicker({ c: '60000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '59400' });
  });
});

describe('a matched pair', () => {
  beforeEach(async () => {
    await startSources();
    await sendTickers(buildBitcoinTicker());
  });

  it('derives the 24-hour change from the open', async () => {
    await sendTickers(buildBitcoinTicker({ c: '55000', o: '50000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '55000', change24hPct: '10' });
  });

  it.each([{ c: '0' }, { c: '-1' }, { c: 'NaN' }, { c: '1e999999' }, { c: '5', E: 1000 }])(
    'ignores the row %j',
    async (fields) => {
      await sendTickers(buildBitcoinTicker(fields));

      expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '60000' });
    },
  );

  it('accepts a price that follows one dated in the future', async () => {
    await sendTickers(buildBitcoinTicker({ E: Date.UTC(2099, 0) }));
    advanceClock({ seconds: 60 });

    await sendTickers(buildBitcoinTicker({ c: '61000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '61000' });
  });

  it('has its last price confirmed while it is quiet', async () => {
    advanceClock({ seconds: 150 });

    await sendTickers();

    const { updatedAt: frameTime } = await getCoin('ethereum');
    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '60000', updatedAt: frameTime });
  });

  it.each([
    { silentSeconds: 5, priceUsd: '60000' },
    { silentSeconds: 60, priceUsd: '58000' },
  ])(
    'is $priceUsd after a catalog poll at 58000 and $silentSeconds s of silence',
    async ({ silentSeconds, priceUsd }) => {
      market.pinPrice('bitcoin', 58_000);
      advanceClock({ seconds: silentSeconds });

      await app.runJob('poll-coin-catalog');

      expect(await getCoin('bitcoin')).toMatchObject({ priceUsd });
    },
  );

  it('is still updated after a malformed frame', async () => {
    exchange.sendFrame('{not json');

    await sendTickers(buildBitcoinTicker({ c: '61000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '61000' });
  });

  it('is read from a combined stream frame', async () => {
    advanceClock({ seconds: 1 });

    exchange.sendFrame(
      JSON.stringify({ stream: '!miniTicker@arr', data: [buildBitcoinTicker({ c: '61000' })] }),
    );

    await expect.poll(() => getCoin('bitcoin')).toMatchObject({ priceUsd: '61000' });
  });

  it('is updated again after the connection drops', async () => {
    exchange.closeConnections();
    await expect.poll(() => getSourceStatus('exchange-stream')).toBe('failing');
    await expect.poll(() => exchange.connectionCount).toBe(1);

    await sendTickers(buildBitcoinTicker({ c: '90000' }));

    expect(await getCoin('bitcoin')).toMatchObject({ priceUsd: '90000' });
  });

  it('takes exactly the price that the dev control pins', async () => {
    advanceClock({ seconds: 1 });

    await supertest(app.upstreamServer.baseUrl)
      .put('/controls/prices/bitcoin')
      .send({ priceUsd: 1234.56 });

    await expect.poll(() => getCoin('bitcoin')).toMatchObject({ priceUsd: '1234.56' });
  });
});

describe('the connection', () => {
  it('fails on an oversized frame', async () => {
    await startSources();

    exchange.sendFrame(' '.repeat(3 * 1024 * 1024));

    await expect.poll(() => getSourceStatus('exchange-stream')).toBe('failing');
  });
});
