import { EventEmitter, once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { PRICES_UPDATED } from '../../src/prices/prices.events.js';
import { PricesService } from '../../src/prices/prices.service.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { spyOnEvent } from '../support/events.js';
import {
  applyQuote,
  getMaxSpacingMinutes,
  insertPointSeries,
  listStoredPoints,
} from '../support/prices.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp();

beforeEach(async () => {
  freezeClock('2027-01-08T12:00:30Z');
  await insertCoins(app, BITCOIN, ETHEREUM);
});

describe('a new price', () => {
  it('records the previous price at each minute in between', async () => {
    advanceClock({ seconds: 120 });

    await applyQuote(app, { priceUsd: '61000' });

    expect(await listStoredPoints(app)).toEqual([
      ['2027-01-08T12:01:00.000Z', '60000'],
      ['2027-01-08T12:02:00.000Z', '60000'],
    ]);
  });

  it('records nothing within the same minute', async () => {
    advanceClock({ seconds: 10 });

    await applyQuote(app, { priceUsd: '61000' });

    expect(await listStoredPoints(app)).toEqual([]);
  });

  it('does not carry the previous price across downtime', async () => {
    advanceClock({ hours: 1 });

    await applyQuote(app, { priceUsd: '61000' });

    expect(await listStoredPoints(app)).toEqual([['2027-01-08T12:01:00.000Z', '60000']]);
  });

  it('emits an event that names its coin', async () => {
    const listener = spyOnEvent(app, PRICES_UPDATED);
    advanceClock({ seconds: 1 });

    await applyQuote(app, { priceUsd: '61000' });

    await expect.poll(() => listener.mock.calls).toEqual([[{ coinIds: ['bitcoin'] }]]);
  });

  it('shares one event with the other quotes that arrive while a listener runs', async () => {
    const gate = new EventEmitter();
    const listener = spyOnEvent(app, PRICES_UPDATED).mockReturnValueOnce(once(gate, 'open'));
    for (const priceUsd of ['61000', '62000', '63000']) {
      advanceClock({ seconds: 1 });
      await applyQuote(app, { priceUsd });
    }

    gate.emit('open');
    await app.get(PricesService).waitForListeners();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('downsampling', () => {
  it.each([
    { hourCount: 2, storedMinutes: 1, keptMinutes: 1 },
    { hourCount: 26, storedMinutes: 1, keptMinutes: 5 },
    { hourCount: 8 * 24, storedMinutes: 5, keptMinutes: 15 },
    { hourCount: 35 * 24, storedMinutes: 15, keptMinutes: 60 },
    { hourCount: 370 * 24, storedMinutes: 360, keptMinutes: 1440 },
  ])(
    'keeps a point every $keptMinutes min over $hourCount h',
    async ({ hourCount, storedMinutes, keptMinutes }) => {
      await insertPointSeries(app, hourCount, storedMinutes);

      await app.runJob('downsample-prices');

      expect(await getMaxSpacingMinutes(app, 'bitcoin', hourCount)).toBe(keptMinutes);
    },
  );

  it('keeps the 00:00 UTC point of an old day', async () => {
    const times = ['2026-06-01T00:00:00Z', '2026-06-01T00:01:00Z', '2026-06-01T23:00:00Z'];
    await app.database
      .insert(pricePoints)
      .values(times.map((time) => ({ coinId: 'bitcoin', ts: new Date(time), priceUsd: '1' })));

    await app.runJob('downsample-prices');

    expect(await listStoredPoints(app)).toEqual([['2026-06-01T00:00:00.000Z', '1']]);
  });

  it.each([
    { coinId: 'ethereum', date: '2026-01-01', keptCount: 1 },
    { coinId: 'ethereum', date: '2025-06-01', keptCount: 0 },
    { coinId: 'bitcoin', date: '2021-06-01', keptCount: 1 },
    { coinId: 'bitcoin', date: '2020-06-01', keptCount: 0 },
  ])('keeps $keptCount point of $coinId from $date', async ({ coinId, date, keptCount }) => {
    await app.database.insert(pricePoints).values({ coinId, ts: new Date(date), priceUsd: '1' });

    await app.runJob('downsample-prices');

    expect(await listStoredPoints(app, coinId)).toHaveLength(keptCount);
  });
});
