import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useStreamTopic } from '@/hooks/app/useStreamTopic';
import type { WhaleTransfer } from '@/services/api/schema';
import { useWhaleTransfersKey, type WhaleQuery } from './useWhaleTransfers';

interface WhaleArrivalsOptions {
  query: WhaleQuery;
  listedTransfers: WhaleTransfer[] | undefined;
  isPaused: boolean;
}

/**
 * Loads the first page of `query` whenever transfers change, and replaces the pages of
 * `useWhaleTransfers(query)` with it once `isPaused` is false. Returns the number of transfers
 * that are not listed yet.
 */
export function useWhaleArrivals({
  query,
  listedTransfers,
  isPaused,
}: WhaleArrivalsOptions): number {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const listKey = useWhaleTransfersKey(query);
  const pendingPageKey = usePlanQueryKey('pending-whale-page', query);
  const { data: pendingPage, refetch } = useQuery({
    queryKey: pendingPageKey,
    queryFn: () => api.request('GET /whales', { query }),
    enabled: false,
    gcTime: 0,
  });
  useStreamTopic('whales', () => void refetch());

  const applyPendingPage = useEffectEvent(() => {
    queryClient.setQueryData(listKey, { pages: [pendingPage], pageParams: [null] });
    // A reset would cancel a fetch in progress, and lose its transfers.
    void queryClient.resetQueries({ queryKey: pendingPageKey, fetchStatus: 'idle' });
  });

  useEffect(() => {
    if (pendingPage !== undefined && !isPaused) {
      applyPendingPage();
    }
  }, [pendingPage, isPaused]);

  if (pendingPage === undefined || !isPaused) {
    return 0;
  }
  const listedIds = new Set(listedTransfers?.map((transfer) => transfer.id));
  return pendingPage.items.filter((transfer) => !listedIds.has(transfer.id)).length;
}
