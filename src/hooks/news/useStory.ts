import {
  type InfiniteData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { StoryPage } from '@/domain/feed';
import { usePlanQueryKey, useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { Story, StoryDetail } from '@/services/api/schema';

/** Picks up further sources, and the price change of a period that has just ended. */
const REFETCH_INTERVAL_MS = 30_000;

export function useStoryDetail(storyId: string): UseQueryResult<StoryDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: usePlanQueryKey('story', storyId),
    queryFn: () => api.request('GET /stories/{id}', { path: { id: storyId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Finds the story in the cached lists, so that it can be shown without its detail. */
export function useListedStory(storyId: string): Story | undefined {
  const queryKey = useUserQueryKey('stories');
  return useQueryClient()
    .getQueriesData<InfiniteData<StoryPage>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((story) => story.id === storyId);
}
