import Big, { type BigSource } from 'big.js';
import { formatDecimal } from '@/utils/format-number';

const NON_EXCHANGE_LABELS = ['unknown', 'mint', 'burn'] as const;

export type NonExchangeLabel = (typeof NON_EXCHANGE_LABELS)[number];

/** Every other label is an exchange's name. */
export function isNonExchangeLabel(label: string): label is NonExchangeLabel {
  return NON_EXCHANGE_LABELS.some((knownLabel) => knownLabel === label);
}

/** Rounds a transfer's amount for a list row, like `212.4` or `45,000,000`. */
export function formatRoundedAmount(amount: BigSource): string {
  return formatDecimal(amount, { min: 0, max: Big(amount).gte(1000) ? 0 : 1 });
}
