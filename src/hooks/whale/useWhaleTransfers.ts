import { usePlanQueryKey } from '@/hooks/account/useSession';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { RequestOptions } from '@/services/api/routes';
import type { WhaleTransfer } from '@/services/api/schema';

export type WhaleQuery = Omit<NonNullable<RequestOptions<'GET /whales'>['query']>, 'cursor'>;

/** Newest first. Without Premium, the server rejects every parameter of `query` except `limit`. */
export function useWhaleTransfers(query: WhaleQuery): PagedQuery<WhaleTransfer> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: usePlanQueryKey('whale-transfers', query),
    fetchPage: (cursor) => api.request('GET /whales', { query: { ...query, cursor } }),
  });
}
