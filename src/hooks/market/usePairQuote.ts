import { useMemo } from 'react';
import { type PairQuote, QUOTE_COIN_IDS, quoteInCoin, quoteInFiat } from '@/domain/pair';
import type { Coin, QuoteCurrency } from '@/services/api/schema';
import { useCoin } from './useCoins';
import { useFiatRates } from './useDisplayCurrency';
import { useLiveCoin } from './useLiveCoin';

/** Returns the live quote of a pair, or undefined while its coin or quote currency is not loaded. */
export function usePairQuote(
  polledCoin: Coin | undefined,
  quoteCurrency: QuoteCurrency,
): PairQuote | undefined {
  const coin = useLiveCoin(polledCoin);
  const quoteCoin = useLiveCoin(useCoin(QUOTE_COIN_IDS[quoteCurrency]));
  const rate = useFiatRates().find(({ currency }) => currency === quoteCurrency);
  return useMemo(() => {
    if (coin === undefined) {
      return undefined;
    }
    return rate ? quoteInFiat(coin, rate) : quoteCoin && quoteInCoin(coin, quoteCoin);
  }, [coin, quoteCoin, rate]);
}
