import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { CandleInterval } from '../exchange/price-stream-source.js';

export const BITCOIN_ID = 'bitcoin';

const RETENTION_HOURS = 400 * 24;
/** The Cycle Index needs a 4-year average for each day of its own history. */
const BITCOIN_RETENTION_HOURS = 6 * 366 * 24;
const FIVE_MINUTE_HISTORY_HOURS = 27;
const HOURLY_HISTORY_DAYS = 36;

/** Points older than `minAgeHours` are thinned to one per `spacingMinutes`. Oldest tier first. */
export const DOWNSAMPLING_TIERS = [
  { minAgeHours: HOURLY_HISTORY_DAYS * 24, spacingMinutes: 24 * 60 },
  { minAgeHours: 9 * 24, spacingMinutes: 60 },
  { minAgeHours: FIVE_MINUTE_HISTORY_HOURS, spacingMinutes: 15 },
  { minAgeHours: 3, spacingMinutes: 5 },
];

/** One request's worth of missing points, described for either source. */
export interface BackfillStep {
  since: Date;
  spacingMinutes: number;
  candleInterval: CandleInterval;
  catalogDayCount: number;
}

export function getRetentionHours(coinId: string): number {
  return coinId === BITCOIN_ID ? BITCOIN_RETENTION_HOURS : RETENTION_HOURS;
}

/** Returns one step per resolution that has a point between `missingSince` and `now`, daily first. */
export function planBackfill(coinId: string, missingSince: Date, now: Date): BackfillStep[] {
  const resolutions = [
    {
      candleInterval: '1d',
      spacingMinutes: 24 * 60,
      spanHours: getRetentionHours(coinId),
      catalogDayCount: 365,
    },
    {
      candleInterval: '1h',
      spacingMinutes: 60,
      spanHours: HOURLY_HISTORY_DAYS * 24,
      catalogDayCount: HOURLY_HISTORY_DAYS,
    },
    {
      candleInterval: '5m',
      spacingMinutes: 5,
      spanHours: FIVE_MINUTE_HISTORY_HOURS,
      catalogDayCount: 1,
    },
  ] as const;

  return resolutions.flatMap(({ spanHours, ...resolution }) => {
    const spacingMs = resolution.spacingMinutes * millisecondsInMinute;
    const startMs = Math.max(
      missingSince.getTime(),
      now.getTime() - spanHours * millisecondsInHour,
    );
    const since = new Date(Math.ceil(startMs / spacingMs) * spacingMs);
    return since <= now ? [{ ...resolution, since }] : [];
  });
}
