import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { NewItemsPill } from '@/components/ui/NewItemsPill';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { buildFeedItems, countNewStories, type FeedItem } from '@/domain/feed';
import type { StoryFilterParams } from '@/domain/news-filter';
import { useIsPremium } from '@/hooks/account/useSession';
import { loadNextPage } from '@/hooks/app/usePagedQuery';
import { type FirstPageSnapshot, useFeedPages } from '@/hooks/news/useFeed';
import { FeedRow } from './FeedRow';

const MAX_TOP_OFFSET_POINTS = 24;

interface FeedListProps {
  params: StoryFilterParams;
  latestSnapshot: FirstPageSnapshot;
  onRefresh: () => Promise<unknown>;
}

/** At its top the list follows `latestSnapshot`. While scrolled it keeps its rows where they are. */
export function FeedList({ params, latestSnapshot, onRefresh }: FeedListProps): ReactNode {
  const { t } = useTranslation('news');
  const listRef = useRef<FlatList<FeedItem>>(null);
  const hasAds = !useIsPremium();
  const [pinnedSnapshot, setPinnedSnapshot] = useState<FirstPageSnapshot | null>(null);
  const shownSnapshot = pinnedSnapshot ?? latestSnapshot;
  const pages = useFeedPages(params, shownSnapshot);
  const items = useMemo(() => buildFeedItems(pages.data ?? [], { hasAds }), [pages.data, hasAds]);
  const latestPage = latestSnapshot.page;
  const newStoryCount = countNewStories(shownSnapshot.page, latestPage);
  const isCountCapped = newStoryCount === latestPage.items.length && latestPage.nextCursor !== null;
  useScrollToTop(listRef);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const isScrolled = nativeEvent.contentOffset.y > MAX_TOP_OFFSET_POINTS;
    setPinnedSnapshot(isScrolled ? shownSnapshot : null);
  };

  const showNewStories = (): void => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setPinnedSnapshot(null);
  };

  return (
    <View style={styles.container}>
      <List
        ref={listRef}
        testID="feed-list"
        data={items}
        keyExtractor={(item) => item.key}
        renderItem={({ item }) => <FeedRow item={item} />}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={<PagedListFooter query={pages} />}
        onRefresh={onRefresh}
        onScroll={handleScroll}
        onEndReached={() => loadNextPage(pages)}
        onEndReachedThreshold={1.5}
      />
      {newStoryCount > 0 && (
        <NewItemsPill
          label={t(isCountCapped ? 'newStoriesCapped' : 'newStories', { count: newStoryCount })}
          onPress={showNewStories}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
