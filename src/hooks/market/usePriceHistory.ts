import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChartPoint } from '@/domain/chart';
import type { Period } from '@/domain/period';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ChartRange, PriceHistory } from '@/services/api/schema';

const REFETCH_INTERVAL_MS = { backfilling: 2000, complete: 60_000 };

/** A range that ends now, or a fixed period. */
type HistoryPeriod = { range: ChartRange } | Period;

interface PriceSeries {
  /** Prices in USD. */
  points: ChartPoint[];
  /** The server is still loading older points from its source. */
  isBackfilling: boolean;
}

export type PriceHistoryQuery = UseQueryResult<PriceSeries>;

export function usePriceHistory(coinId: string, period: HistoryPeriod): PriceHistoryQuery {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['price-history', coinId, period],
    queryFn: () => api.request('GET /coins/{id}/history', { path: { id: coinId }, query: period }),
    select: toPriceSeries,
    refetchInterval: ({ state }) =>
      state.data?.isLoading ? REFETCH_INTERVAL_MS.backfilling : REFETCH_INTERVAL_MS.complete,
  });
}

function toPriceSeries({ items, isLoading }: PriceHistory): PriceSeries {
  const points = items.map((item) => ({ time: Date.parse(item.ts), value: Number(item.priceUsd) }));
  return { points, isBackfilling: isLoading };
}
