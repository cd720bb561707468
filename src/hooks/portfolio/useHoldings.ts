import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type Big from 'big.js';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getLocalHoldings, type HoldingFields, type LocalHolding } from '@/domain/holding-writes';
import { sumQuantities } from '@/domain/position';
import { useUserId } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { getHoldingsQueryKey } from '@/services/holdings/holding-queries';
import { selectUnsentWrites, useHoldingQueueStore } from '@/stores/holding-queue-store';

/** The holdings that the server has acknowledged. */
export function useHoldingsQuery(): UseQueryResult<HoldingFields[]> {
  const { api } = useRuntime();
  const userId = useUserId();
  return useQuery<HoldingFields[]>({
    queryKey: getHoldingsQueryKey(userId),
    queryFn: async () => (await api.request('GET /holdings')).items,
    enabled: userId !== null,
    retryOnMount: false,
    meta: { isEssential: true },
  });
}

/** The server's holdings, as far as they are loaded, with the unsent writes applied. */
export function useHoldings(): LocalHolding[] {
  const userId = useUserId();
  const serverHoldings = useHoldingsQuery().data;
  const unsentWrites = useHoldingQueueStore(
    useShallow((state) => selectUnsentWrites(state, userId)),
  );
  return useMemo(
    () => getLocalHoldings(serverHoldings ?? [], unsentWrites),
    [serverHoldings, unsentWrites],
  );
}

export function useCoinHoldings(coinId: string): LocalHolding[] {
  const holdings = useHoldings();
  return useMemo(() => holdings.filter((holding) => holding.coinId === coinId), [holdings, coinId]);
}

export function useHeldCoinIds(): string[] {
  const holdings = useHoldings();
  return useMemo(() => [...new Set(holdings.map((holding) => holding.coinId))], [holdings]);
}

/** Returns null when the user holds none of the coin. */
export function useHeldQuantity(coinId: string): Big | null {
  const holdings = useCoinHoldings(coinId);
  return useMemo(() => (holdings.length === 0 ? null : sumQuantities(holdings)), [holdings]);
}
