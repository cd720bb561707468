import Big from 'big.js';
import type { Coin, FiatCurrency, FiatRate, QuoteCurrency } from '@/services/api/schema';
import { calculatePercentChange } from './price';

/** The coins that can quote a pair, by id because other coins reuse their symbols. */
export const QUOTE_COIN_IDS: Partial<Record<QuoteCurrency, string>> = {
  BTC: 'bitcoin',
  ETH: 'ethereum',
};

const MAJOR_FIAT_CURRENCIES: FiatCurrency[] = ['EUR', 'GBP', 'USD', 'JPY'];

/** A coin's figures in a quote currency. */
export interface PairQuote extends Pick<Coin, 'change24hPct' | 'sparkline' | 'updatedAt'> {
  price: string | null;
}

/** Returns the currencies that can quote the coin, the most used first. No coin quotes itself. */
export function listQuoteCurrencies(
  coinId: string,
  fiatCurrencies: FiatCurrency[],
): QuoteCurrency[] {
  const majorCurrencies = MAJOR_FIAT_CURRENCIES.filter((major) => fiatCurrencies.includes(major));
  const currencies = new Set<QuoteCurrency>(['BTC', 'ETH', ...majorCurrencies, ...fiatCurrencies]);
  return [...currencies].filter((currency) => QUOTE_COIN_IDS[currency] !== coinId);
}

export function quoteInFiat(coin: Coin, rate: FiatRate): PairQuote {
  const { unitsPerUsd, unitsPerUsd24hAgo = unitsPerUsd } = rate;
  const change24hPct = calculatePercentChange(
    unitsPerUsd24hAgo,
    getGrowthFactor(coin)?.times(unitsPerUsd) ?? null,
  );
  return {
    price: coin.priceUsd === null ? null : Big(coin.priceUsd).times(unitsPerUsd).toFixed(),
    change24hPct: change24hPct?.toFixed() ?? null,
    sparkline: coin.sparkline.map((priceUsd) => priceUsd * Number(unitsPerUsd)),
    updatedAt: coin.updatedAt,
  };
}

/** The quote is as old as the older of the two prices. */
export function quoteInCoin(coin: Coin, quoteCoin: Coin): PairQuote {
  const change24hPct = calculatePercentChange(getGrowthFactor(quoteCoin), getGrowthFactor(coin));
  return {
    price:
      coin.priceUsd === null || quoteCoin.priceUsd === null
        ? null
        : Big(coin.priceUsd).div(quoteCoin.priceUsd).toFixed(),
    change24hPct: change24hPct?.toFixed() ?? null,
    sparkline: divideSparklines(coin.sparkline, quoteCoin.sparkline),
    updatedAt: coin.updatedAt < quoteCoin.updatedAt ? coin.updatedAt : quoteCoin.updatedAt,
  };
}

/** Returns the coin's USD price as a multiple of its price 24 hours ago. */
function getGrowthFactor({ change24hPct }: Coin): Big | null {
  return change24hPct === null ? null : Big(change24hPct).div(100).plus(1);
}

/** Both sparklines end now, so they are aligned at the end where one is shorter. */
function divideSparklines(dividends: number[], divisors: number[]): number[] {
  return dividends.flatMap((dividend, index) => {
    const divisor = divisors.at(index - dividends.length);
    return divisor ? [dividend / divisor] : [];
  });
}
