import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { searchCoins } from '@/domain/coin-search';
import { type CoinSort, sortCoins } from '@/domain/coin-sort';
import { useFrozenWhileTouched } from '@/hooks/app/useFrozenWhileTouched';
import { useCoinStars } from '@/hooks/market/useCoinStars';
import { useAreAllPricesDelayed } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { CoinRow } from './CoinRow';
import { DataAttribution } from './DataAttribution';
import { PriceListHeader } from './PriceListHeader';

interface CoinRowsProps {
  coins: Coin[];
  sort: CoinSort;
  searchText: string;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The order follows the polled `coins`, so a price tick never moves a row. */
export function CoinRows({
  coins,
  sort,
  searchText,
  emptyState,
  onRefresh,
}: CoinRowsProps): ReactNode {
  const { t } = useTranslation('market');
  const listRef = useRef<FlatList<Coin>>(null);
  const { starredIds, changeStar } = useCoinStars();
  const isDelayed = useAreAllPricesDelayed(coins);
  const { value: stableCoins, touchHandlers } = useFrozenWhileTouched(coins);
  const sortedCoins = useMemo(() => sortCoins(stableCoins, sort), [stableCoins, sort]);
  const shownCoins = useMemo(() => searchCoins(sortedCoins, searchText), [sortedCoins, searchText]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, searchText]);

  return (
    <>
      {isDelayed && (
        <PriceListHeader isDelayed title={t('coins.count', { count: shownCoins.length })} />
      )}
      <List
        ItemSeparatorComponent={Divider}
        ref={listRef}
        data={shownCoins}
        keyExtractor={(coin) => coin.id}
        renderItem={({ item: coin }) => (
          <CoinRow
            coin={coin}
            isStarred={starredIds.has(coin.id)}
            onStarChange={changeStar}
            isListDelayed={isDelayed}
          />
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={shownCoins.length > 0 ? DataAttribution : null}
        onRefresh={onRefresh}
        {...touchHandlers}
      />
    </>
  );
}
