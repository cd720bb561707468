import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { calculateChangePct } from '../prices/price-change.js';
import type { StoryCoinDetail } from './stories.schemas.js';

export type StoryCoinPrices = Omit<StoryCoinDetail, 'change1hPct' | 'change24hPct'>;

/** Withholds the price of a period that has not ended, because it is only the latest so far. */
export function calculatePriceChanges(
  prices: StoryCoinPrices,
  storyAgeMs: number,
): StoryCoinDetail {
  const priceAfter1hUsd = storyAgeMs >= millisecondsInHour ? prices.priceAfter1hUsd : null;
  const priceAfter24hUsd = storyAgeMs >= millisecondsInDay ? prices.priceAfter24hUsd : null;
  return {
    ...prices,
    priceAfter1hUsd,
    priceAfter24hUsd,
    change1hPct: calculateKnownChangePct(prices.priceAtPublicationUsd, priceAfter1hUsd),
    change24hPct: calculateKnownChangePct(prices.priceAtPublicationUsd, priceAfter24hUsd),
  };
}

function calculateKnownChangePct(
  startPrice: string | null,
  endPrice: string | null,
): string | null {
  return startPrice === null || endPrice === null ? null : calculateChangePct(startPrice, endPrice);
}
