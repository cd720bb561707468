import { eq } from 'drizzle-orm';
import { PricePointsRepository } from '../../src/prices/history/price-points.repository.js';
import type { PriceQuote } from '../../src/prices/price-quote.js';
import { PricesService } from '../../src/prices/prices.service.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import type { TestApp } from './test-app.js';

const MINUTE_MS = 60_000;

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

/** Inserts Bitcoin points at each multiple of `spacingMinutes` in the last `hourCount` hours. */
export function insertPointSeries(app: TestApp, hourCount: number, spacingMinutes: number) {
  const spacingMs = spacingMinutes * MINUTE_MS;
  const lastTimeMs = Math.floor(Date.now() / spacingMs) * spacingMs;
  const points = Array.from({ length: (hourCount * 60) / spacingMinutes }, (_, index) => ({
    ts: new Date(lastTimeMs - index * spacingMs),
    priceUsd: '50000',
  }));
  return app.get(PricePointsRepository).insertMissingPoints('bitcoin', points);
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
  const startMs = Date.now() - hourCount * 60 * MINUTE_MS;
  const points = await listStoredPoints(app, coinId);
  const pointTimesMs = points.map(([ts]) => Date.parse(ts)).filter((timeMs) => timeMs >= startMs);
  const timesMs = [startMs, ...pointTimesMs, Date.now()];
  return Math.max(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!)) / MINUTE_MS;
}
