import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { WhaleTransferDetail } from '@/services/api/schema';

/** Requires Premium. */
export function useWhaleTransferDetail(id: string): UseQueryResult<WhaleTransferDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: usePlanQueryKey('whale-transfer', id),
    queryFn: () => api.request('GET /whales/{id}', { path: { id } }),
  });
}
