import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { findTopStory, splitChartRange } from '@/domain/chart-stories';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ChartRange, Story } from '@/services/api/schema';
import { getServerNow } from '@/stores/connection-store';

const STALE_TIME_MS = 5 * millisecondsInMinute;

/**
 * The top story of each period of the range. The newest stories of a much-covered coin would all
 * be marked at the chart's right edge.
 */
export function useChartStories(coinId: string, range: ChartRange): UseQueryResult<Story[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: usePlanQueryKey('chart-stories', coinId, range),
    queryFn: async () => {
      const pages = await Promise.all(
        splitChartRange(range, getServerNow()).map((period) =>
          api.request('GET /stories', { query: { coinIds: coinId, ...period } }),
        ),
      );
      return pages.flatMap((page) => findTopStory(page.items) ?? []);
    },
    staleTime: STALE_TIME_MS,
  });
}
