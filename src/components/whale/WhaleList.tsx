import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { NewItemsPill } from '@/components/ui/NewItemsPill';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { buildWhaleFeedItems, type WhaleFeedItem, type WhaleFilter } from '@/domain/whale-feed';
import { loadNextPage, type PagedQuery } from '@/hooks/app/usePagedQuery';
import { useWhaleArrivals } from '@/hooks/whale/useWhaleArrivals';
import type { WhaleTransfer } from '@/services/api/schema';
import { WhaleDayHeading } from './WhaleDayHeading';
import { WhaleRow } from './WhaleRow';

const MAX_TOP_OFFSET_POINTS = 8;

interface WhaleListProps {
  filter: WhaleFilter;
  transfers: PagedQuery<WhaleTransfer>;
  header: ReactNode;
  emptyState: ReactNode;
  onRefresh: () => Promise<unknown>;
  onTransferPress: (transfer: WhaleTransfer) => void;
}

/** While the list is scrolled or touched, new transfers are counted on a pill and not inserted. */
export function WhaleList({
  filter,
  transfers,
  header,
  emptyState,
  onRefresh,
  onTransferPress,
}: WhaleListProps): ReactNode {
  const { t } = useTranslation('whales');
  const listRef = useRef<FlatList<WhaleFeedItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const items = useMemo(() => buildWhaleFeedItems(transfers.data ?? []), [transfers.data]);
  const arrivalCount = useWhaleArrivals({
    query: filter,
    listedTransfers: transfers.data,
    isPaused: isScrolled || isTouched,
  });

  const scrollToTop = (): void => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  };

  return (
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
      style={styles.list}
    >
      <List
        ref={listRef}
        testID="whale-list"
        data={items}
        keyExtractor={(item) => item.key}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {item.type === 'heading' ? (
              <WhaleDayHeading ts={item.ts} hasStatusBadge={index === 0} />
            ) : (
              <>
                <WhaleRow transfer={item.transfer} onPress={onTransferPress} />
                <Divider />
              </>
            )}
          </View>
        )}
        ListHeaderComponent={<View style={[styles.item, styles.header]}>{header}</View>}
        ListEmptyComponent={
          <QueryContent query={transfers} skeleton={<RowsSkeleton rowCount={8} />}>
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={<PagedListFooter query={transfers} />}
        onEndReached={() => loadNextPage(transfers)}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > MAX_TOP_OFFSET_POINTS)
        }
        onRefresh={onRefresh}
      />
      {isScrolled && arrivalCount > 0 && (
        <NewItemsPill label={t('arrivals', { count: arrivalCount })} onPress={scrollToTop} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flex: 1 },
  item: { paddingHorizontal: theme.spacing.gutter },
  header: { paddingVertical: theme.spacing.xxs },
}));
