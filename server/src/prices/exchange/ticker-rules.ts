import Big from 'big.js';
import { calculateChangePct } from '../price-change.js';
import type { PriceQuote } from '../price-quote.js';
import type { Ticker } from './price-stream-source.js';

const USD_SIGNIFICANT_DIGITS = 12;
/** Allows for a catalog price that is a few minutes old in a fast market. */
const MAX_MATCH_DEVIATION = 0.05;

export function convertUsdtToUsd(priceUsdt: string, usdPerUsdt: string): string {
  return new Big(priceUsdt).times(usdPerUsdt).prec(USD_SIGNIFICANT_DIGITS).toFixed();
}

/** Symbols do not identify coins, so a pair belongs to a coin only if their prices agree. */
export function doPricesAgree(exchangePriceUsd: string, catalogPriceUsd: string): boolean {
  const difference = new Big(exchangePriceUsd).minus(catalogPriceUsd).abs();
  return difference.lte(new Big(catalogPriceUsd).times(MAX_MATCH_DEVIATION));
}

export function toPriceQuote(ticker: Ticker, coinId: string, usdPerUsdt: string): PriceQuote {
  return {
    coinId,
    quotedAt: ticker.eventTime,
    priceUsd: convertUsdtToUsd(ticker.last, usdPerUsdt),
    change24hPct: calculateChangePct(ticker.open, ticker.last),
    high24h: convertUsdtToUsd(ticker.high, usdPerUsdt),
    low24h: convertUsdtToUsd(ticker.low, usdPerUsdt),
  };
}
