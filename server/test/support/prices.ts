import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { eq } from 'drizzle-orm';
import { PricePointsRepository } from '../../src/prices/history/price-points.repository.js';
import type { PriceQuote } from '../../src/prices/price-quote.js';
import { PricesService } from '../../src/prices/prices.service.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import type { TestApp } from './test-app.js';

/** Stores a quote as if the exchange had sent it. Omitted fields are Bitcoin's, quoted now. */
export function applyQuote(app: TestApp, overrides: Partial<PriceQuote> & { priceUsd: string }) {
  const defaults = {
    coinId: 'bitcoin',
    quotedAt: new Date(),
    change24hPct: null,
    high24h: null,
    low24h: null,
  };
  return app.get(PricesService).applyQuotes([{ ...defaults, ...overrides }], 'exchange');
}

interface PriceSeriesOptions {
  coinId?: string;
  endTime: string | Date;
  pointCount: number;
  priceUsd?: string;
}

/** Inserts one constant price every `spacingMs` up to `endTime`, by default for Bitcoin. */
function insertPrices(
  app: TestApp,
  { coinId = 'bitcoin', endTime, pointCount, priceUsd = '100' }: PriceSeriesOptions,
  spacingMs: number,
) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ts: subMilliseconds(new Date(endTime), index * spacingMs),
    priceUsd,
  }));
  return app.get(PricePointsRepository).insertMissingPoints(coinId, points);
}

export function insertDailyPrices(app: TestApp, options: PriceSeriesOptions) {
  return insertPrices(app, options, millisecondsInDay);
}

export function insertHourlyPrices(app: TestApp, options: PriceSeriesOptions) {
  return insertPrices(app, options, millisecondsInHour);
}

/** Inserts Bitcoin points at each multiple of `spacingMinutes` in the last `hourCount` hours. */
export function insertPointSeries(app: TestApp, hourCount: number, spacingMinutes: number) {
  const spacingMs = spacingMinutes * millisecondsInMinute;
  const endTime = new Date(Math.floor(Date.now() / spacingMs) * spacingMs);
  const pointCount = (hourCount * 60) / spacingMinutes;
  return insertPrices(app, { endTime, pointCount, priceUsd: '50000' }, spacingMs);
}

/** Returns the coin's points as `[ISO time, price]`, oldest first. */
export async function listStoredPoints(app: TestApp, coinId = 'bitcoin') {
  const rows = await app.database
    .select()
    .from(pricePoints)
    .where(eq(pricePoints.coinId, coinId))
    .orderBy(pricePoints.ts);
  return rows.map(({ ts, priceUsd }) => [ts.toISOString(), priceUsd] as const);
}

/** Returns the longest time without a point in the last `hourCount` hours. */
export async function getMaxSpacingMinutes(app: TestApp, coinId: string, hourCount: number) {
  const startMs = Date.now() - hourCount * millisecondsInHour;
  const points = await listStoredPoints(app, coinId);
  const pointTimesMs = points.map(([ts]) => Date.parse(ts)).filter((timeMs) => timeMs >= startMs);
  const timesMs = [startMs, ...pointTimesMs, Date.now()];
  return (
    Math.max(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!)) /
    millisecondsInMinute
  );
}
