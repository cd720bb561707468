import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { PullToRefresh } from '@/components/ui/PullToRefresh';

interface PriceListProps<Item> extends FlatListProps<Item> {
  ref: Ref<FlatList<Item>>;
  onRefresh: () => Promise<unknown>;
}

/**
 * Search and removal shrink these lists, and FlashList 2 can throw "index out of bounds" when its
 * data shrinks during layout (Shopify/flash-list#2291).
 */
export function PriceList<Item>({ onRefresh, ...props }: PriceListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={12}
      // Every mounted row subscribes to its coin's ticks.
      windowSize={5}
      ItemSeparatorComponent={Divider}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
