import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { CoinSentiment } from '@/services/api/schema';

export function useCoinSentiment(coinId: string): UseQueryResult<CoinSentiment> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['coin-sentiment', coinId],
    queryFn: () => api.request('GET /coins/{id}/sentiment', { path: { id: coinId } }),
  });
}
