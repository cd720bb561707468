import {
  type QueryClient,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ApiClient } from '@/services/api/api-client';
import type { Coin, CoinList } from '@/services/api/schema';
import { useConnectionStore } from '@/stores/connection-store';

const POLL_INTERVAL_MS = { withStream: 60_000, withoutStream: 10_000 };
/** The server accepts 500 ids, but that many can exceed a proxy's limit on URL length. */
const MAX_IDS_PER_REQUEST = 100;
const UNRANKED_COINS_KEY = 'unranked-coins';

interface CoinLookup {
  coins: Coin[];
  /** Whether an id that `coins` lacks is unknown to the server. */
  isComplete: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface CoinQuery extends Pick<CoinLookup, 'error' | 'refetch'> {
  /** Null for an id that the server does not know. */
  data: Coin | null | undefined;
}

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
  return useCoinLookup(coinIds).coins;
}

/** Returns undefined while the coin is loading, and for an unknown or absent id. */
export function useCoin(coinId: string | null | undefined): Coin | undefined {
  return useCoinQuery(coinId).data ?? undefined;
}

export function useCoinQuery(coinId: string | null | undefined): CoinQuery {
  const coinIds = useMemo(() => (coinId ? [coinId] : []), [coinId]);
  const { coins, isComplete, error, refetch } = useCoinLookup(coinIds);
  const isUnknown = isComplete && coins.length === 0;
  return { data: isUnknown ? null : coins[0], error, refetch };
}

function useCoinLookup(coinIds: string[]): CoinLookup {
  const { data, error, refetch } = useCoinList();
  const rankedCoins = data?.items;

  const { foundCoins, missingIds } = useMemo(() => {
    const remainingIds = new Set(coinIds);
    const coins = rankedCoins?.filter((coin) => remainingIds.has(coin.id)) ?? [];
    coins.forEach((coin) => remainingIds.delete(coin.id));
    return { foundCoins: coins, missingIds: rankedCoins ? [...remainingIds].sort() : [] };
  }, [rankedCoins, coinIds]);

  const unranked = useUnrankedCoins(missingIds);
  return {
    coins: useMemo(() => [...foundCoins, ...unranked.coins], [foundCoins, unranked.coins]),
    isComplete: rankedCoins !== undefined && unranked.isComplete,
    error: rankedCoins === undefined ? error : unranked.error,
    refetch: () => Promise.all([refetch(), unranked.refetch()]),
  };
}

function useUnrankedCoins(coinIds: string[]): CoinLookup {
  const { api, queryClient } = useRuntime();
  const batchCount = Math.ceil(coinIds.length / MAX_IDS_PER_REQUEST);
  const queries = Array.from({ length: batchCount }, (_, index): UseQueryOptions<Coin[]> => {
    const ids = coinIds.slice(index * MAX_IDS_PER_REQUEST, (index + 1) * MAX_IDS_PER_REQUEST);
    return {
      queryKey: [UNRANKED_COINS_KEY, ids],
      queryFn: async () =>
        (await api.request('GET /coins', { query: { ids: ids.join(',') } })).items,
      // An edit changes the query key. Without this, the other coins would lose their price offline.
      initialData: () => findCachedCoins(queryClient, ids),
      initialDataUpdatedAt: 0,
      refetchInterval: POLL_INTERVAL_MS.withStream,
    };
  });
  return useQueries({ queries, combine: combineBatches });
}

function findCachedCoins(queryClient: QueryClient, coinIds: string[]): Coin[] | undefined {
  const oldestFirst = queryClient
    .getQueriesData<Coin[]>({ queryKey: [UNRANKED_COINS_KEY] })
    .flatMap(([, coins]) => coins ?? [])
    .filter((coin) => coinIds.includes(coin.id))
    .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt));
  const newestById = new Map(oldestFirst.map((coin) => [coin.id, coin]));
  return newestById.size > 0 ? [...newestById.values()] : undefined;
}

function combineBatches(batches: UseQueryResult<Coin[]>[]): CoinLookup {
  return {
    coins: batches.flatMap((batch) => batch.data ?? []),
    isComplete: batches.every((batch) => batch.isSuccess),
    error: batches.find((batch) => batch.isError)?.error ?? null,
    refetch: () => Promise.all(batches.map((batch) => batch.refetch())),
  };
}
