import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import {
  calculateCycleIndex,
  CYCLE_WINDOW_DAYS,
  type CyclePhase,
  getCyclePhase,
} from '../../src/indices/cycle-index.js';
import { calculateFearGreed, FEAR_GREED_WINDOW_DAYS } from '../../src/indices/fear-greed.js';
import { getClosesBefore, type PriceSeries } from '../../src/indices/price-series.js';
import {
  calculateMeanAbsoluteError,
  calculatePearsonCorrelation,
  type ValuePair,
} from './forecast-metrics.js';
import { readCsv } from './read-csv.js';

const TOP_PHASES: CyclePhase[] = ['late_bull', 'distribution'];
const EXPECTED_PHASES_BY_DATE: Record<string, CyclePhase[]> = {
  '2017-12-16': TOP_PHASES,
  '2018-06-30': ['bear'],
  '2021-04-13': TOP_PHASES,
  '2021-11-08': TOP_PHASES,
  '2022-05-31': ['bear'],
  '2022-11-09': ['accumulation'],
  '2025-10-06': TOP_PHASES,
};

const closeRowSchema = z.object({ date: z.iso.date(), close_usd: z.coerce.number().positive() });
const referenceRowSchema = z.object({ date: z.iso.date(), value: z.coerce.number() });

export function evaluateFearGreed(directory: string): string[] {
  const series = readDailyCloses(directory);
  const referenceRows = readCsv(directory, 'fear_greed_alternative_me.csv', referenceRowSchema);
  const pairs = referenceRows.map(({ date, value }) => {
    const closes = requireClosesBefore(series, date, FEAR_GREED_WINDOW_DAYS);
    return { actual: calculateFearGreed(closes, null).value, expected: value };
  });
  return [
    'Fear & Greed: the price part against the alternative.me index',
    `  ${reportAgreement(pairs)}`,
  ];
}

export function evaluateCycleIndex(directory: string): string[] {
  const series = readDailyCloses(directory);
  const lines = Object.entries(EXPECTED_PHASES_BY_DATE).map(([date, expectedPhases]) => {
    const { value } = calculateCycleIndex(requireClosesBefore(series, date, CYCLE_WINDOW_DAYS));
    const phase = getCyclePhase(value);
    const verdict = expectedPhases.includes(phase) ? 'pass' : 'FAIL';
    return `  ${date}: ${value}, ${phase} (expected ${expectedPhases.join(' or ')}): ${verdict}`;
  });
  return ['Cycle Index: known turning points', ...lines];
}

/** Keys each close by the midnight that ends its day, as `price_points` does. */
function readDailyCloses(directory: string): PriceSeries {
  const rows = readCsv(directory, 'btc_daily_close_bitstamp.csv', closeRowSchema);
  return new Map(rows.map((row) => [Date.parse(row.date) + millisecondsInDay, row.close_usd]));
}

function requireClosesBefore(series: PriceSeries, date: string, dayCount: number): number[] {
  const closes = getClosesBefore(series, date, dayCount);
  if (!closes) {
    throw new Error(`A close is missing in the ${dayCount} days before ${date}`);
  }
  return closes;
}

function reportAgreement(pairs: ValuePair[]): string {
  const correlation = calculatePearsonCorrelation(pairs).toFixed(3);
  const error = calculateMeanAbsoluteError(pairs).toFixed(2);
  return `${pairs.length} days, Pearson r ${correlation}, mean absolute error ${error}`;
}
