import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { PullToRefresh } from './PullToRefresh';

interface ListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  onRefresh: () => Promise<unknown>;
}

/**
 * A screen's virtualized list. It is not a FlashList, which can throw "index out of bounds" when
 * its data shrinks during layout (Shopify/flash-list#2291).
 */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={12}
      // Every mounted row subscribes to its coin's ticks.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
