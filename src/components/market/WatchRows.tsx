import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { List } from '@/components/ui/List';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { getWatchKey, isStarItem } from '@/domain/watchlist';
import { useCoinsByIds } from '@/hooks/market/useCoins';
import { useAreAllPricesDelayed } from '@/hooks/market/useLiveCoin';
import { useRemoveWatchItem } from '@/hooks/market/useRemoveWatchItem';
import type { WatchItemInput } from '@/services/api/schema';
import { DataAttribution } from './DataAttribution';
import { PriceListHeader } from './PriceListHeader';
import { WatchRow } from './WatchRow';

interface WatchRowsProps {
  items: WatchItemInput[];
  onRefresh: () => Promise<unknown>;
}

export function WatchRows({ items, onRefresh }: WatchRowsProps): ReactNode {
  const { t } = useTranslation('market');
  const listRef = useRef<FlatList<WatchItemInput>>(null);
  const removeItem = useRemoveWatchItem();
  const coins = useCoinsByIds(useMemo(() => items.map((item) => item.coinId), [items]));
  const coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  const isDelayed = useAreAllPricesDelayed(coins);
  const titleKey = items.every(isStarItem) ? 'coins.count' : 'watchlist.countWithPairs';
  useScrollToTop(listRef);

  return (
    <>
      <PriceListHeader title={t(titleKey, { count: items.length })} isDelayed={isDelayed} />
      <List
        ItemSeparatorComponent={Divider}
        ref={listRef}
        data={items}
        keyExtractor={getWatchKey}
        renderItem={({ item }) => (
          <WatchRow
            item={item}
            coin={coinsById.get(item.coinId)}
            isListDelayed={isDelayed}
            onRemove={removeItem}
          />
        )}
        ListFooterComponent={WatchRowsFooter}
        onRefresh={onRefresh}
      />
    </>
  );
}

function WatchRowsFooter(): ReactNode {
  const { t } = useTranslation('market');
  return (
    <>
      <Divider />
      <Text size="xs" color="textMuted" align="center" style={styles.hint}>
        {t('watchlist.swipeHint')}
      </Text>
      <DataAttribution />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { paddingHorizontal: theme.spacing.gutter, paddingTop: theme.spacing.md },
}));
