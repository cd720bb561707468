import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import { useCoinList } from '@/hooks/market/useCoins';
import { CoinRows } from './CoinRows';
import { CoinSortChips, type CoinSortProps } from './CoinSortChips';
import { NoCoinsFound } from './NoCoinsFound';

export function AllCoins(sortProps: CoinSortProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const [searchText, setSearchText] = useState('');
  const coinList = useCoinList();
  const coinCount = coinList.data?.items.length ?? 0;
  const emptyState =
    coinCount > 0 ? (
      <NoCoinsFound onClearSearch={() => setSearchText('')} />
    ) : (
      <EmptyState
        icon={ChartLine}
        title={t('coins.emptyTitle')}
        message={t('coins.emptyMessage')}
        action={{ label: t('common:retry'), onPress: () => void coinList.refetch() }}
      />
    );

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={t('search.label')}
          placeholder={t('search.placeholder', { count: coinCount })}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <CoinSortChips {...sortProps} />
      <Divider />
      <QueryContent query={coinList} skeleton={<RowsSkeleton />}>
        {({ items }) => (
          <CoinRows
            coins={items}
            sort={sortProps.sort}
            searchText={searchText}
            emptyState={emptyState}
            onRefresh={coinList.refetch}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { paddingHorizontal: theme.spacing.gutter, paddingTop: theme.spacing.xs },
}));
