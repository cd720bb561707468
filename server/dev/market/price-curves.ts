import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

/** From 2 seconds to about 110 days. */
const NOISE_PERIODS_MS = Array.from({ length: 20 }, (_, index) => 2000 * 2.25 ** index);

/** The first Monday after the Unix epoch. */
const FIRST_MONDAY_MS = Date.parse('1970-01-05');
const WEEKDAYS_MS = 5 * millisecondsInDay;
const WEEKEND_MS = 2 * millisecondsInDay;
/** The variance of a weekend hour, relative to that of a weekday hour. */
const WEEKEND_ACTIVITY = 0.4;

/** Turning points that roughly follow Bitcoin's past cycles. */
const BITCOIN_KEYFRAMES = Object.entries({
  '2019-01-01': 3700,
  '2019-07-01': 11_000,
  '2020-03-15': 5800,
  '2020-10-01': 11_000,
  '2021-04-10': 60_000,
  '2021-07-15': 32_000,
  '2021-11-10': 66_000,
  '2022-06-20': 21_000,
  '2022-12-15': 16_500,
  '2023-10-01': 28_000,
  '2024-03-15': 69_000,
  '2024-09-05': 56_000,
  '2025-01-15': 102_000,
  '2025-04-05': 80_000,
  '2025-10-05': 120_000,
  '2026-02-15': 70_000,
  '2026-09-01': 54_000,
  '2027-01-01': 64_000,
}).map(([date, priceUsd]) => ({ timeMs: Date.parse(date), logPrice: Math.log(priceUsd) }));

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Maps two integers to a uniformly distributed value from -1 to 1. */
function hashIntegers(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ index;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Returns the time on a clock that runs slower on UTC weekends, when markets are calmer. */
function toTradingTimeMs(timeMs: number): number {
  const weekCount = Math.floor((timeMs - FIRST_MONDAY_MS) / millisecondsInWeek);
  const msSinceMonday = timeMs - FIRST_MONDAY_MS - weekCount * millisecondsInWeek;
  const elapsedWeekendMs = weekCount * WEEKEND_MS + Math.max(msSinceMonday - WEEKDAYS_MS, 0);
  return timeMs - (1 - WEEKEND_ACTIVITY) * elapsedWeekendMs;
}

/**
 * Sums value noise whose amplitude grows with the square root of its period, as a random walk's
 * does. The change over one day has a standard deviation of about 1. Over times longer than
 * `maxPeriodMs` the noise returns to its mean.
 */
export function calculateNoise(seed: number, timeMs: number, maxPeriodMs = Infinity): number {
  const tradingTimeMs = toTradingTimeMs(timeMs);
  let sum = 0;
  for (const [octave, periodMs] of NOISE_PERIODS_MS.entries()) {
    if (periodMs > maxPeriodMs) {
      break;
    }
    const octaveSeed = seed * NOISE_PERIODS_MS.length + octave;
    const index = Math.floor(tradingTimeMs / periodMs);
    const value = interpolateLinearly(
      hashIntegers(octaveSeed, index),
      hashIntegers(octaveSeed, index + 1),
      tradingTimeMs / periodMs - index,
    );
    sum += value * Math.sqrt(periodMs / millisecondsInDay);
  }
  return sum;
}

/** Returns the logarithm of Bitcoin's trend price, which is constant outside the keyframes. */
export function calculateCycleTrend(timeMs: number): number {
  const previous = BITCOIN_KEYFRAMES.findLast((keyframe) => keyframe.timeMs <= timeMs);
  const next = BITCOIN_KEYFRAMES.find((keyframe) => keyframe.timeMs > timeMs);
  if (previous === undefined || next === undefined) {
    return (previous ?? next)?.logPrice ?? 0;
  }
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return interpolateLinearly(previous.logPrice, next.logPrice, fraction);
}
