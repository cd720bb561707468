import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { StoryImpact } from '@/services/api/schema';

const PENDING_POLL_INTERVAL_MS = 2000;

/** Needs Premium. */
export function useStoryImpact(storyId: string): UseQueryResult<StoryImpact> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: usePlanQueryKey('story-impact', storyId),
    queryFn: () => api.request('GET /stories/{id}/impact', { path: { id: storyId } }),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.status === 'pending'
        ? PENDING_POLL_INTERVAL_MS
        : false,
  });
}
