import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useStreamTopic } from '@/hooks/app/useStreamTopic';
import type { ExchangeFlows } from '@/services/api/schema';

/** Requires Premium. */
export function useExchangeFlows(): UseQueryResult<ExchangeFlows> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: usePlanQueryKey('exchange-flows'),
    queryFn: () => api.request('GET /whales/flows'),
  });
  useStreamTopic('whales', () => void query.refetch());
  return query;
}
