import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ChartRange, PriceHistoryQuery } from './price-history.schemas.js';

/** Leaves room, within 400 points, for a partial first bucket and the current price. */
const MAX_BUCKET_COUNT = 398;
const BUCKET_SIZES_MS = [1, 5, 15, 60, 120].map((minutes) => minutes * millisecondsInMinute);
const RANGE_DAYS: Record<ChartRange, number> = { '1D': 1, '7D': 7, '30D': 30, '1Y': 365 };

export interface ChartWindow {
  from: Date;
  to: Date;
  /** The chart has at most one point per bucket. */
  bucketMs: number;
}

export function resolveChartWindow(query: PriceHistoryQuery, now: Date): ChartWindow {
  const to = query.to ?? now;
  const rangeMs = RANGE_DAYS[query.range ?? '1D'] * millisecondsInDay;
  const from = query.from ?? new Date(to.getTime() - rangeMs);

  const minBucketMs = (to.getTime() - from.getTime()) / MAX_BUCKET_COUNT;
  const wholeDaysMs = Math.ceil(minBucketMs / millisecondsInDay) * millisecondsInDay;
  const bucketMs = BUCKET_SIZES_MS.find((sizeMs) => sizeMs >= minBucketMs) ?? wholeDaysMs;
  return { from, to, bucketMs };
}
