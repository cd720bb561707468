import type { QueryKey } from '@tanstack/react-query';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { RequestOptions } from '@/services/api/routes';
import type { WhaleTransfer } from '@/services/api/schema';

export type WhaleQuery = Omit<NonNullable<RequestOptions<'GET /whales'>['query']>, 'cursor'>;

export function useWhaleTransfersKey(query: WhaleQuery): QueryKey {
  return usePlanQueryKey('whale-transfers', query);
}

/** Newest first. Without Premium, the server rejects every parameter of `query` except `limit`. */
export function useWhaleTransfers(query: WhaleQuery): PagedQuery<WhaleTransfer> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: useWhaleTransfersKey(query),
    fetchPage: (cursor) => api.request('GET /whales', { query: { ...query, cursor } }),
  });
}
