import { usePlanQueryKey } from '@/hooks/account/useSession';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { RequestOptions } from '@/services/api/routes';
import type { Story } from '@/services/api/schema';

/** Lists, such as `coinIds`, are comma-separated. */
type StoryQuery = NonNullable<RequestOptions<'GET /stories'>['query']>;

/** The stories that match `query`, newest first. */
export function useStories(query: StoryQuery): PagedQuery<Story> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: usePlanQueryKey('stories', query),
    fetchPage: (cursor) => api.request('GET /stories', { query: { ...query, cursor } }),
  });
}
