import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { DEFAULT_WHALE_FILTER } from '@/domain/whale-feed';
import { useIsPremium, usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useStreamTopic } from '@/hooks/app/useStreamTopic';
import { usePolledQuery } from '@/hooks/intelligence/usePolledQuery';
import type { WhaleTransfer } from '@/services/api/schema';

export const PREVIEW_TRANSFER_COUNT = 3;

/** The latest transfers: with Premium the top of the default feed, and without it redacted. */
export function useWhalePreview(): UseQueryResult<WhaleTransfer[]> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const queryKey = usePlanQueryKey('whale-preview');
  const filter = useIsPremium() ? DEFAULT_WHALE_FILTER : {};
  const query = { ...filter, limit: PREVIEW_TRANSFER_COUNT };

  useStreamTopic('whales', () => void queryClient.invalidateQueries({ queryKey }));
  return usePolledQuery({
    queryKey,
    queryFn: async () => (await api.request('GET /whales', { query })).items,
    isReady: (transfers) => transfers.length > 0,
  });
}
