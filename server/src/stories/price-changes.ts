import Big from 'big.js';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { StoryCoinDetail } from './stories.schemas.js';

const PERCENT_DECIMAL_PLACES = 4;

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
    change1hPct: calculateChangePercent(prices.priceAtPublicationUsd, priceAfter1hUsd),
    change24hPct: calculateChangePercent(prices.priceAtPublicationUsd, priceAfter24hUsd),
  };
}

function calculateChangePercent(startPrice: string | null, endPrice: string | null): string | null {
  if (startPrice === null || endPrice === null) {
    return null;
  }
  const change = new Big(endPrice).minus(startPrice);
  return change.div(startPrice).times(100).round(PERCENT_DECIMAL_PLACES).toFixed();
}
