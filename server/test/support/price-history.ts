import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { pricePoints } from '../../src/prices/prices.tables.js';
import type { TestApp } from './test-app.js';

interface PriceRun {
  coinId?: string;
  endTime: string;
  pointCount: number;
  priceUsd?: string;
}

/** Inserts one constant price per day up to `endTime`, by default for Bitcoin. */
export function insertDailyPrices(app: TestApp, run: PriceRun) {
  return insertPrices(app, run, millisecondsInDay);
}

/** Inserts one constant price per hour up to `endTime`, by default for Bitcoin. */
export function insertHourlyPrices(app: TestApp, run: PriceRun) {
  return insertPrices(app, run, millisecondsInHour);
}

async function insertPrices(
  app: TestApp,
  { coinId = 'bitcoin', endTime, pointCount, priceUsd = '100' }: PriceRun,
  stepMs: number,
) {
  const rows = Array.from({ length: pointCount }, (_, index) => ({
    coinId,
    ts: new Date(Date.parse(endTime) - index * stepMs),
    priceUsd,
  }));
  await app.database.insert(pricePoints).values(rows);
}
