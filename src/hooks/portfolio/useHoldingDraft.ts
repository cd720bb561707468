import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createEmptyFormValues, type HoldingFormValues, toFormValues } from '@/domain/holding-form';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { HoldingFormParams } from '@/navigation/routes';
import { useHoldings } from './useHoldings';
import { useRejectedWrites } from './useRejectedWrites';

interface HoldingDraft {
  holdingId: string;
  isNew: boolean;
  initialValues: HoldingFormValues;
}

/**
 * Returns what the form starts from. It is fixed at the first render, so a refetch never replaces
 * typed values, and an edit never turns into a create when another device deletes its holding.
 */
export function useHoldingDraft({
  holdingId,
  coinId,
  restoresRejected,
}: HoldingFormParams): HoldingDraft {
  const { currency } = useDisplayCurrency();
  const holdings = useHoldings();
  const rejectedWrites = useRejectedWrites();

  const [draft] = useState(() => {
    const savedHolding = holdings.find((holding) => holding.id === holdingId);
    const rejectedHolding = rejectedWrites.find(({ holding }) => holding.id === holdingId)?.holding;
    const holding = restoresRejected ? rejectedHolding : savedHolding;
    return {
      holdingId: holding?.id ?? randomUUID(),
      isNew: savedHolding === undefined,
      initialValues: holding ? toFormValues(holding) : createEmptyFormValues(currency, coinId),
    };
  });
  return draft;
}
