import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { resolveChartWindow } from '../../prices/history/chart-window.js';
import type { ChartRange } from '../../prices/history/price-history.schemas.js';

/** About 100 samples per range, because each costs one index lookup per held coin. */
const SAMPLE_INTERVAL_MS: Record<ChartRange, number> = {
  '1D': 15 * millisecondsInMinute,
  '7D': 2 * millisecondsInHour,
  '30D': 6 * millisecondsInHour,
  '1Y': 3 * millisecondsInDay,
};

/** Twice the widest spacing of a complete recent history. */
const MIN_TOLERANCE_MS = 2 * millisecondsInHour;

export interface SamplingPlan {
  /** Oldest first, ending with `now`. */
  times: Date[];
  now: Date;
  /** A price that is older than this at a sample's time counts as missing history. */
  toleranceMs: number;
}

/** Aligns the samples to the epoch, so they stay fixed between requests and meet the daily points. */
export function buildSamplingPlan(range: ChartRange, now: Date): SamplingPlan {
  const intervalMs = SAMPLE_INTERVAL_MS[range];
  const { from } = resolveChartWindow({ range }, now);
  const firstTimeMs = Math.ceil(from.getTime() / intervalMs) * intervalMs;

  const pastTimes: Date[] = [];
  for (let timeMs = firstTimeMs; timeMs < now.getTime(); timeMs += intervalMs) {
    pastTimes.push(new Date(timeMs));
  }
  return { times: [...pastTimes, now], now, toleranceMs: Math.max(intervalMs, MIN_TOLERANCE_MS) };
}
