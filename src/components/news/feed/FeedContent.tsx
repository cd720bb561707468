import type { ReactNode } from 'react';
import { QueryContent } from '@/components/ui/QueryContent';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import {
  type EmptyFeedCause,
  findEmptyFeedCause,
  type StoryFilterParams,
  toStoryFilterParams,
} from '@/domain/news-filter';
import { usePlanQueryKey } from '@/hooks/account/useSession';
import { useLatestStories } from '@/hooks/news/useFeed';
import { useMyCoinIds } from '@/hooks/news/useMyCoinIds';
import { useDebouncedNewsFilter } from '@/hooks/news/useNewsFilter';
import { EmptyFeed } from './EmptyFeed';
import { FeedList } from './FeedList';
import { FeedSkeleton } from './FeedSkeleton';

export function FeedContent(): ReactNode {
  const filter = useDebouncedNewsFilter();
  const myCoins = useMyCoinIds({ isNeeded: filter.isMyCoinsOnly });
  return (
    <QueryContent query={myCoins} skeleton={<FeedSkeleton />}>
      {(myCoinIds) => {
        const params = toStoryFilterParams(filter, myCoinIds);
        const emptyCause = findEmptyFeedCause(filter, myCoinIds);
        return params === null ? (
          <EmptyFeed cause={emptyCause} onRefresh={myCoins.refetch} />
        ) : (
          <MatchingStories params={params} emptyCause={emptyCause} />
        );
      }}
    </QueryContent>
  );
}

interface MatchingStoriesProps {
  params: StoryFilterParams;
  emptyCause: EmptyFeedCause;
}

function MatchingStories({ params, emptyCause }: MatchingStoriesProps): ReactNode {
  const latestStories = useLatestStories(params);
  // Another filter, user or plan starts a new list at its top.
  const listKey = JSON.stringify(usePlanQueryKey('feed-list', params));
  return (
    <>
      <StaleDataBanner query={latestStories} />
      <QueryContent query={latestStories} skeleton={<FeedSkeleton />}>
        {(page) =>
          page.items.length === 0 ? (
            <EmptyFeed cause={emptyCause} onRefresh={latestStories.refetch} />
          ) : (
            <FeedList
              key={listKey}
              params={params}
              latestSnapshot={{ page, loadedAt: latestStories.dataUpdatedAt }}
              onRefresh={latestStories.refetch}
            />
          )
        }
      </QueryContent>
    </>
  );
}
