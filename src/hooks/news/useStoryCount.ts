import { useQuery } from '@tanstack/react-query';
import { type NewsFilter, toStoryFilterParams } from '@/domain/news-filter';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { StoryCount } from '@/services/api/schema';
import { useMyCoinIds } from './useMyCoinIds';

const NO_STORIES: StoryCount = { count: 0, isCapped: false };

/** Returns undefined while the count is loading, and after a failure. */
export function useStoryCount(filter: NewsFilter): StoryCount | undefined {
  const { api } = useRuntime();
  const myCoinIds = useMyCoinIds({ isNeeded: filter.isMyCoinsOnly }).data;
  const params = toStoryFilterParams(filter, myCoinIds ?? []);
  return useQuery({
    queryKey: usePlanQueryKey('story-count', params),
    queryFn: () =>
      params === null ? NO_STORIES : api.request('GET /stories/count', { query: params }),
    enabled: myCoinIds !== undefined,
    gcTime: 0,
  }).data;
}
