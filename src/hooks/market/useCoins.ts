import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ApiClient } from '@/services/api/api-client';
import type { Coin, CoinList } from '@/services/api/schema';
import { useConnectionStore } from '@/stores/connection-store';

const POLL_INTERVAL_MS = { withStream: 60_000, withoutStream: 10_000 };

function getCoinListOptions(api: ApiClient): UseQueryOptions<CoinList> {
  return {
    queryKey: ['coins'],
    queryFn: () => api.request('GET /coins'),
    meta: { isEssential: true },
  };
}

/** Keeps the coin list current for the whole app. Mount it once. */
export function useCoinListPolling(): void {
  const { api } = useRuntime();
  const isLive = useConnectionStore((state) => state.isStreamConnected && state.isServerReachable);
  useQuery({
    ...getCoinListOptions(api),
    refetchInterval: (query) =>
      isLive && query.state.data?.items.length
        ? POLL_INTERVAL_MS.withStream
        : POLL_INTERVAL_MS.withoutStream,
    notifyOnChangeProps: [],
  });
}

/** The ranked coins at their polled prices. `useLiveCoin` adds the stream's price to one. */
export function useCoinList(): UseQueryResult<CoinList> {
  const { api } = useRuntime();
  return useQuery({ ...getCoinListOptions(api), refetchOnMount: false, retryOnMount: false });
}

/** Returns the coins with these ids, as far as they are loaded, also those that left the ranks. */
export function useCoinsByIds(coinIds: string[]): Coin[] {
  const { api } = useRuntime();
  const rankedCoins = useCoinList().data?.items;

  const { foundCoins, missingIds } = useMemo(() => {
    const remainingIds = new Set(coinIds);
    const coins = rankedCoins?.filter((coin) => remainingIds.has(coin.id)) ?? [];
    coins.forEach((coin) => remainingIds.delete(coin.id));
    return { foundCoins: coins, missingIds: [...remainingIds].sort().join(',') };
  }, [rankedCoins, coinIds]);

  const unrankedCoins = useQuery({
    queryKey: ['unranked-coins', missingIds],
    queryFn: () => api.request('GET /coins', { query: { ids: missingIds } }),
    enabled: rankedCoins !== undefined && missingIds !== '',
    refetchInterval: POLL_INTERVAL_MS.withStream,
  }).data?.items;

  return useMemo(() => [...foundCoins, ...(unrankedCoins ?? [])], [foundCoins, unrankedCoins]);
}

/** Returns undefined while the coin is loading, and for an unknown or absent id. */
export function useCoin(coinId: string | null | undefined): Coin | undefined {
  const coinIds = useMemo(() => (coinId ? [coinId] : []), [coinId]);
  return useCoinsByIds(coinIds)[0];
}
