import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { searchCoins } from '@/domain/coin-search';
import { selectLeadingCoins } from '@/domain/leading-coins';
import { toggleValue } from '@/domain/news-filter';
import { useCoinList, useCoinsByIds } from '@/hooks/market/useCoins';
import type { Coin } from '@/services/api/schema';
import type { FilterControlProps } from './filter-control-props';

const SUGGESTED_COIN_COUNT = 8;

/** Offers the top coins and the selected ones or, during a search, the best matches. */
export function CoinsControl({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation(['news', 'market']);
  const [searchText, setSearchText] = useState('');
  const coinList = useCoinList();
  const selectedCoins = useCoinsByIds(filter.coinIds);
  const isSearching = searchText.trim() !== '';
  const rankedCoins = coinList.data?.items ?? [];
  const matches = searchCoins(rankedCoins, searchText).slice(0, SUGGESTED_COIN_COUNT);
  const leadingCoins = selectLeadingCoins(rankedCoins, SUGGESTED_COIN_COUNT);
  const otherSelectedCoins = selectedCoins.filter((coin) => !leadingCoins.includes(coin));
  const offeredCoins = isSearching ? matches : [...leadingCoins, ...otherSelectedCoins];

  const toggleCoin = (coin: Coin): void => {
    onChange({ coinIds: toggleValue(filter.coinIds, coin.id) });
    setSearchText('');
    Keyboard.dismiss();
  };

  return (
    <View style={styles.control}>
      <SearchInput
        label={t('market:search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent isCompact query={coinList} skeleton={<SkeletonBlock height={34} />}>
        {() => (
          <Row wraps style={styles.chips}>
            {offeredCoins.map((coin) => (
              <Chip
                key={coin.id}
                role="checkbox"
                label={isSearching ? t('filter.coinMatch', { ...coin }) : coin.symbol}
                accessibilityLabel={t('filter.coinMatch', { ...coin })}
                leading={<CoinLogo coin={coin} size={16} />}
                isSelected={filter.coinIds.includes(coin.id)}
                onPress={() => toggleCoin(coin)}
              />
            ))}
            {offeredCoins.length === 0 && <Text color="textMuted">{t('filter.noCoinFound')}</Text>}
          </Row>
        )}
      </QueryContent>
      {filter.isMyCoinsOnly && (
        <Notice
          tone="neutral"
          message={t('filter.myCoinsNotice')}
          action={{ label: t('filter.turnOff'), onPress: () => onChange({ isMyCoinsOnly: false }) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: { gap: 6 },
  chips: { minHeight: theme.sizes.touchTarget, alignContent: 'center' },
}));
