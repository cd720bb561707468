import Big, { type BigSource } from 'big.js';
import type { FiatCurrency } from '@/services/api/schema';

/** Units of each currency per US dollar. */
export type RateTable = Partial<Record<FiatCurrency, string>>;

/** Returns null when a rate is unknown. A currency converts to itself exactly, with no rate. */
export function convertCurrency(
  amount: BigSource,
  from: FiatCurrency,
  to: FiatCurrency,
  rates: RateTable,
): Big | null {
  if (from === to) {
    return Big(amount);
  }
  const fromRate = rates[from];
  const toRate = rates[to];
  if (fromRate === undefined || toRate === undefined) {
    return null;
  }
  const scaledAmount = Big(amount).times(toRate);
  // The rate of USD is 1, and big.js divides slowly even by 1.
  return from === 'USD' ? scaledAmount : scaledAmount.div(fromRate);
}
