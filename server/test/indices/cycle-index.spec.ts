import { beforeEach, describe, expect, it } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { insertDailyPrices } from '../support/prices.js';
import { setUpTestApp } from '../support/test-app.js';
import { getPremiumBody } from '../support/users.js';

const app = setUpTestApp();

async function computeCycleIndex() {
  await app.runJob('compute-cycle-index');
  return getPremiumBody(app, '/cycle-index');
}

describe('GET /cycle-index', () => {
  beforeEach(async () => {
    freezeClock('2026-03-31T23:30:00Z');
    await insertCoins(app, BITCOIN);
  });

  it('gives the phase with both ratios', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-01', pointCount: 1431, priceUsd: '100' });
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 30, priceUsd: '300' });

    const { current } = await computeCycleIndex();

    expect(current).toEqual({
      date: '2026-03-31',
      value: 55,
      phase: 'late_bull',
      ratioTo200DayAverage: '2.3077',
      ratioTo4YearAverage: '2.8817',
    });
  });

  it('backfills a year of history from five years of closes', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 1830 });

    const { history } = await computeCycleIndex();

    expect(history).toHaveLength(366);
  });

  it('gives each earlier day its value and phase', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 1462 });

    const { history } = await computeCycleIndex();

    expect(history[0]).toEqual({ date: '2026-03-30', value: 15, phase: 'accumulation' });
  });

  it('reports insufficient history one close short of four years', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 1460 });

    expect(await computeCycleIndex()).toMatchObject({
      status: 'insufficient_history',
      current: null,
      history: [],
    });
  });
});
