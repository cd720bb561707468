import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChartPoint } from '@/domain/chart';
import { useUserId } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ChartRange, PortfolioHistory } from '@/services/api/schema';
import { getPortfolioHistoryQueryPrefix } from '@/services/holdings/holding-queries';

const REFETCH_INTERVAL_MS = 60_000;

interface ValueSeries {
  /** Values in USD. */
  points: ChartPoint[];
  isPartial: boolean;
}

export function usePortfolioHistory(range: ChartRange): UseQueryResult<ValueSeries> {
  const { api } = useRuntime();
  const userId = useUserId();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...getPortfolioHistoryQueryPrefix(userId), range],
    queryFn: () => api.request('GET /portfolio/history', { query: { range } }),
    select: toValueSeries,
    enabled: userId !== null && isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function toValueSeries({ items, isPartial }: PortfolioHistory): ValueSeries {
  const points = items.map((item) => ({ time: Date.parse(item.ts), value: Number(item.valueUsd) }));
  return { points, isPartial };
}
