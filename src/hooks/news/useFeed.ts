import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoryPage } from '@/domain/feed';
import type { StoryFilterParams } from '@/domain/news-filter';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useStreamTopic } from '@/hooks/app/useStreamTopic';
import type { Story } from '@/services/api/schema';

/** Stories leave a rolling timeframe without a signal from the stream. */
const REFETCH_INTERVAL_MS = 60_000;

export interface FirstPageSnapshot {
  page: StoryPage;
  /** In epoch milliseconds. It identifies the snapshot. */
  loadedAt: number;
}

/** The first page of the matching stories, reloaded whenever stories arrive. */
export function useLatestStories(params: StoryFilterParams): UseQueryResult<StoryPage> {
  const { api } = useRuntime();
  const cacheOptions = params.q === undefined ? { meta: { isEssential: true } } : { gcTime: 0 };
  const query = useQuery({
    queryKey: usePlanQueryKey('latest-stories', params),
    queryFn: () => api.request('GET /stories', { query: params }),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...cacheOptions,
  });
  useStreamTopic('stories', () => void query.refetch());
  return query;
}

/** Continues `snapshot` from its own cursor, so stories that arrive meanwhile leave no gap. */
export function useFeedPages(
  params: StoryFilterParams,
  snapshot: FirstPageSnapshot,
): PagedQuery<Story> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: usePlanQueryKey('stories', params, snapshot.loadedAt),
    fetchPage: (cursor) => api.request('GET /stories', { query: { ...params, cursor } }),
    initialData: { pages: [snapshot.page], pageParams: [null] },
    staleTime: 'static',
    gcTime: 0,
  });
}
