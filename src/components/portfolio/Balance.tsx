import type { ReactNode } from 'react';
import { Amount, type AmountProps } from '@/components/ui/Amount';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useAreBalancesHidden } from '@/hooks/portfolio/useAreBalancesHidden';

/** An amount of the user's money. `value` is already in the display currency. */
export function Balance(props: Omit<AmountProps, 'currency' | 'isMasked'>): ReactNode {
  const { currency } = useDisplayCurrency();
  return <Amount currency={currency} isMasked={useAreBalancesHidden()} {...props} />;
}
