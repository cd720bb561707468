import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinRow } from '@/components/market/CoinRow';
import { NoCoinsFound } from '@/components/market/NoCoinsFound';
import { Divider } from '@/components/ui/Divider';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TabHeader } from '@/components/ui/TabHeader';
import { searchCoins } from '@/domain/coin-search';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useCoinList } from '@/hooks/market/useCoins';
import { useAddWatchItem, useWatchlist } from '@/hooks/market/useWatchlist';
import type { Coin } from '@/services/api/schema';

export function MarketsScreen(): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const [searchText, setSearchText] = useState('');
  const coinList = useCoinList();
  const starredIds = new Set(useWatchlist().data?.map((item) => item.coinId));
  const addWatchItem = useAddWatchItem();
  const starCoin = useSignedInAction(
    (coin: Coin) => addWatchItem({ coinId: coin.id, quoteCurrency: 'USD' }),
    (coin) => ({ reason: 'star', coinName: coin.name }),
  );

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.Markets')} />
      <StaleDataBanner query={coinList} />
      <View style={styles.controls}>
        <SearchInput label={t('search.label')} value={searchText} onChangeText={setSearchText} />
      </View>
      <Divider />
      <QueryContent query={coinList} skeleton={<RowsSkeleton />}>
        {({ items }) => (
          <FlashList
            data={searchCoins(items, searchText)}
            keyExtractor={(coin) => coin.id}
            renderItem={({ item }) => (
              <CoinRow coin={item} isStarred={starredIds.has(item.id)} onStarPress={starCoin} />
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={<NoCoinsFound onClearSearch={() => setSearchText('')} />}
            refreshControl={<PullToRefresh onRefresh={coinList.refetch} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { paddingHorizontal: theme.spacing.gutter, paddingBottom: theme.spacing.xs },
}));
