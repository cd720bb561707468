import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { searchCoins } from '@/domain/coin-search';
import { selectLeadingCoins } from '@/domain/leading-coins';
import { toggleValue } from '@/domain/news-filter';
import { useCoinList, useCoinsByIds } from '@/hooks/market/useCoins';
import type { Coin } from '@/services/api/schema';
import type { FilterControlProps } from './filter-control-props';

const OFFERED_COIN_COUNT = 8;

/** Offers the top coins and the selected ones or, during a search, the best matches. */
export function CoinsControl({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation(['news', 'market']);
  const [searchText, setSearchText] = useState('');
  const coinList = useCoinList();

  const toggleCoin = (coinId: string): void => {
    onChange({ coinIds: toggleValue(filter.coinIds, coinId) });
    setSearchText('');
    Keyboard.dismiss();
  };
  const selectionProps = { selectedIds: filter.coinIds, onToggle: toggleCoin };

  return (
    <View style={styles.control}>
      <SearchInput
        label={t('market:search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent isCompact query={coinList} skeleton={<SkeletonBlock height={34} />}>
        {({ items }) =>
          searchText.trim() === '' ? (
            <CoinChips coins={selectLeadingCoins(items, OFFERED_COIN_COUNT)} {...selectionProps} />
          ) : (
            <CoinMatches coins={searchCoins(items, searchText)} {...selectionProps} />
          )
        }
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

interface CoinOptionsProps {
  coins: Coin[];
  selectedIds: string[];
  onToggle: (coinId: string) => void;
}

function CoinChips({ coins, selectedIds, onToggle }: CoinOptionsProps): ReactNode {
  const otherSelectedCoins = useCoinsByIds(selectedIds).filter((coin) => !coins.includes(coin));
  return (
    <Row wraps>
      {[...coins, ...otherSelectedCoins].map((coin) => (
        <Chip
          key={coin.id}
          role="checkbox"
          label={coin.symbol}
          accessibilityLabel={`${coin.name}, ${coin.symbol}`}
          leading={<CoinLogo coin={coin} size={16} />}
          isSelected={selectedIds.includes(coin.id)}
          onPress={() => onToggle(coin.id)}
        />
      ))}
    </Row>
  );
}

function CoinMatches({ coins, selectedIds, onToggle }: CoinOptionsProps): ReactNode {
  const { t } = useTranslation('news');
  if (coins.length === 0) {
    return <Notice tone="neutral" message={t('filter.noCoinFound')} />;
  }
  return coins
    .slice(0, OFFERED_COIN_COUNT)
    .map((coin) => (
      <OptionRow
        key={coin.id}
        role="checkbox"
        label={coin.name}
        detail={coin.symbol}
        leading={<CoinLogo coin={coin} size={24} />}
        isSelected={selectedIds.includes(coin.id)}
        onPress={() => onToggle(coin.id)}
      />
    ));
}

const styles = StyleSheet.create({
  control: { gap: 6 },
});
