import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AddPairButton } from '@/components/market/AddPairButton';
import { AllCoins } from '@/components/market/AllCoins';
import { Watchlist } from '@/components/market/Watchlist';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TabHeader } from '@/components/ui/TabHeader';
import { DEFAULT_COIN_SORT } from '@/domain/coin-sort';
import { useCoinList } from '@/hooks/market/useCoins';

const LIST_NAMES = ['allCoins', 'watchlist'] as const;

type ListName = (typeof LIST_NAMES)[number];

export function MarketsScreen(): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const [listName, setListName] = useState<ListName>('allCoins');
  const [sort, setSort] = useState(DEFAULT_COIN_SORT);
  const coinList = useCoinList();

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.Markets')}>
        {listName === 'watchlist' && <AddPairButton />}
      </TabHeader>
      <View style={styles.header}>
        <StaleDataBanner query={coinList} />
        <View style={styles.listSelector}>
          <SegmentedControl
            label={t('lists.label')}
            options={LIST_NAMES.map((name) => ({ value: name, label: t(`lists.${name}`) }))}
            value={listName}
            onChange={setListName}
          />
        </View>
      </View>
      {listName === 'allCoins' ? (
        <AllCoins sort={sort} onSortChange={setSort} />
      ) : (
        <Watchlist onBrowseCoins={() => setListName('allCoins')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.xs },
  listSelector: { paddingHorizontal: theme.spacing.gutter },
}));
