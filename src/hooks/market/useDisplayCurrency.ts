import { useQuery } from '@tanstack/react-query';
import Big, { type BigSource } from 'big.js';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import type { RateTable } from '@/domain/currency';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { FiatCurrency, FiatRate } from '@/services/api/schema';
import { usePreferencesStore } from '@/stores/preferences-store';
import { formatMoney, type MoneyFormat } from '@/utils/format-money';

const RATES_STALE_TIME_MS = 15 * millisecondsInMinute;
const USD_ONLY: FiatRate[] = [{ currency: 'USD', unitsPerUsd: '1' }];

interface DisplayCurrency {
  /** The chosen currency, or USD while its rate is unknown. */
  currency: FiatCurrency;
  convertUsd: (amountUsd: BigSource) => Big;
  /** Formats a USD amount in `currency`. */
  formatUsd: (amountUsd: BigSource, format?: MoneyFormat) => string;
  rates: RateTable;
  availableCurrencies: FiatCurrency[];
}

/** Returns only USD until the rates are loaded. */
export function useFiatRates(): FiatRate[] {
  const { api } = useRuntime();
  const { data } = useQuery({
    queryKey: ['fiat-rates'],
    queryFn: () => api.request('GET /fiat-rates'),
    staleTime: RATES_STALE_TIME_MS,
    meta: { isEssential: true },
  });
  return data?.items ?? USD_ONLY;
}

export function useDisplayCurrency(): DisplayCurrency {
  const chosenCurrency = usePreferencesStore((state) => state.displayCurrency);
  const fiatRates = useFiatRates();

  return useMemo(() => {
    const rates: RateTable = Object.fromEntries(
      fiatRates.map((rate) => [rate.currency, rate.unitsPerUsd]),
    );
    const chosenRate = rates[chosenCurrency];
    const currency = chosenRate === undefined ? 'USD' : chosenCurrency;
    const convertUsd = (amountUsd: BigSource): Big => Big(amountUsd).times(chosenRate ?? 1);
    return {
      currency,
      convertUsd,
      formatUsd: (amountUsd, format) => formatMoney(convertUsd(amountUsd), currency, format),
      rates,
      availableCurrencies: fiatRates.map((rate) => rate.currency),
    };
  }, [fiatRates, chosenCurrency]);
}
