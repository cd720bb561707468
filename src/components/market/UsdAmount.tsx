import type { ReactNode } from 'react';
import { Amount, type AmountProps } from '@/components/ui/Amount';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';

/** Shows a USD `value` in the display currency. */
export function UsdAmount({ value, ...props }: Omit<AmountProps, 'currency'>): ReactNode {
  const { currency, convertUsd } = useDisplayCurrency();
  return (
    <Amount value={value === null ? null : convertUsd(value)} currency={currency} {...props} />
  );
}
