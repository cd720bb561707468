import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { buildHolding } from '../support/holdings.js';
import { setUpMarketApp } from '../support/market.js';
import { getMaxSpacingMinutes, listStoredPoints } from '../support/prices.js';
import { createUser } from '../support/users.js';

const { app, exchange, faults, startSources, sendTickers } = setUpMarketApp();

beforeEach(() => startSources());

async function getHistory(coinId: string) {
  const response = await app.request().get(`/coins/${coinId}/history`);
  return response.body;
}

async function backfillAfterTick() {
  await sendTickers(exchange.buildTicker('bitcoin'));
  await app.runJob('backfill-from-exchange');
}

describe('backfill from the exchange', () => {
  it.each([
    { hourCount: 26, spacingMinutes: 5 },
    { hourCount: 35 * 24, spacingMinutes: 60 },
    { hourCount: 6 * 365 * 24, spacingMinutes: 1440 },
  ])(
    'stores a point every $spacingMinutes min over $hourCount h',
    async ({ hourCount, spacingMinutes }) => {
      await backfillAfterTick();

      expect(await getMaxSpacingMinutes(app, 'bitcoin', hourCount)).toBe(spacingMinutes);
    },
  );

  it('stores a close at the end of its candle', async () => {
    await backfillAfterTick();

    expect(await listStoredPoints(app)).toContainEqual(['2027-01-08T00:00:00.000Z', '64000']);
  });

  it('omits the unfinished candle', async () => {
    await backfillAfterTick();

    const points = await listStoredPoints(app);
    expect(points.at(-1)?.[0]).toBe('2027-01-08T12:00:00.000Z');
  });

  it('fills the gap that downtime left', async () => {
    await backfillAfterTick();
    advanceClock({ hours: 3 });

    await backfillAfterTick();

    expect(await getMaxSpacingMinutes(app, 'bitcoin', 4)).toBe(5);
  });

  it("extends the catalog's one year once the pair is matched", async () => {
    await app.runJob('backfill-from-catalog');

    await backfillAfterTick();

    expect(await getMaxSpacingMinutes(app, 'bitcoin', 5 * 365 * 24)).toBe(1440);
  });

  it('continues with the next coin when one fails', async () => {
    faults.setFault('symbol=BTCUSDT', { status: 400 });
    await backfillAfterTick();

    await app.runJob('backfill-from-exchange');

    expect(await getMaxSpacingMinutes(app, 'ethereum', 24)).toBe(5);
  });
});

describe('backfill from the catalog', () => {
  it('skips a low-ranked coin that nobody uses', async () => {
    await app.runJob('backfill-from-catalog');

    expect(await listStoredPoints(app, 'eos')).toEqual([]);
  });

  it('reports a chart as loading on its first view', async () => {
    expect(await getHistory('eos')).toMatchObject({ isLoading: true });
  });

  it('completes the chart of a viewed coin', async () => {
    await getHistory('eos');

    await app.runJob('backfill-from-catalog');

    const { items } = await getHistory('eos');
    expect(items).toHaveLength(289);
  });

  it('stops reporting a chart as loading once it is complete', async () => {
    await getHistory('eos');

    await app.runJob('backfill-from-catalog');

    expect(await getHistory('eos')).toMatchObject({ isLoading: false });
  });

  it('loads the history of a held coin', async () => {
    await app
      .request(await createUser(app))
      .post('/holdings')
      .send(buildHolding({ coinId: 'eos' }));

    await app.runJob('backfill-from-catalog');

    expect(await getMaxSpacingMinutes(app, 'eos', 35 * 24)).toBe(60);
  });

  it('retries a failed coin after a delay', async () => {
    faults.setFault('/tether/market_chart', { status: 500 });
    await app.runJob('backfill-from-catalog');
    faults.clearFaults();
    advanceClock({ seconds: 10 });

    await app.runJob('backfill-from-catalog');

    expect(await getMaxSpacingMinutes(app, 'tether', 24)).toBe(5);
  });

  it('stops reporting a chart as loading after three failures', async () => {
    faults.setFault('/tether/market_chart', { status: 404 });

    for (let attempt = 0; attempt < 3; attempt += 1) {
      await app.runJob('backfill-from-catalog');
      advanceClock({ seconds: 60 });
    }

    expect(await getHistory('tether')).toMatchObject({ isLoading: false });
  });
});
