import Big from 'big.js';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { StoryCoin, StoryCoinDetail } from '@/services/api/schema';
import type { Period } from './period';

const PERIOD_DURATIONS_MS = { '1h': millisecondsInHour, '24h': millisecondsInDay };
const MAX_CHART_LEAD_HOURS = 6;

export type ChangePeriod = keyof typeof PERIOD_DURATIONS_MS;

/** A story from a list lacks the later prices, which only its detail has. */
export type StoryCoinPrices = StoryCoin & Partial<StoryCoinDetail>;

interface HoldingChange {
  period: ChangePeriod | 'soFar';
  changeUsd: Big | null;
}

/** Returns zero once `period` has ended. */
export function getRemainingMs(period: ChangePeriod, storyAgeMs: number): number {
  return Math.max(0, PERIOD_DURATIONS_MS[period] - storyAgeMs);
}

/** Covers the longest period that has a price or, in the story's first hour, the time so far. */
export function calculateHoldingChange(
  quantity: Big,
  prices: StoryCoinPrices & { currentPriceUsd: string | null },
  storyAgeMs: number,
): HoldingChange {
  const calculateChange = (endPriceUsd: string | null): Big | null =>
    endPriceUsd === null || prices.priceAtPublicationUsd === null
      ? null
      : Big(endPriceUsd).minus(prices.priceAtPublicationUsd).times(quantity);

  if (prices.priceAfter24hUsd) {
    return { period: '24h', changeUsd: calculateChange(prices.priceAfter24hUsd) };
  }
  if (getRemainingMs('1h', storyAgeMs) > 0) {
    return { period: 'soFar', changeUsd: calculateChange(prices.currentPriceUsd) };
  }
  return { period: '1h', changeUsd: calculateChange(prices.priceAfter1hUsd ?? null) };
}

/** Ends a day after publication. The lead grows in whole hours, to half of the story's age. */
export function getStoryChartPeriod(publishedAt: string, storyAgeMs: number): Period {
  const publicationTime = Date.parse(publishedAt);
  const halfAgeHours = Math.floor(storyAgeMs / millisecondsInHour / 2);
  const leadHours = Math.min(Math.max(halfAgeHours, 1), MAX_CHART_LEAD_HOURS);
  return {
    from: new Date(publicationTime - leadHours * millisecondsInHour).toISOString(),
    to: new Date(publicationTime + millisecondsInDay).toISOString(),
  };
}
