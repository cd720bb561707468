import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet, type SheetProps, SheetTitle } from '@/components/ui/Sheet';
import { searchCoins } from '@/domain/coin-search';
import { useCoinList } from '@/hooks/market/useCoins';
import type { Coin } from '@/services/api/schema';
import { CoinLogo } from './CoinLogo';
import { NoCoinsFound } from './NoCoinsFound';

export interface CoinChoiceProps {
  coinId: string | null;
  onChange: (coinId: string | null) => void;
  /** Offers "Any coin", which is reported as null. */
  allowsAnyCoin?: boolean;
  /** Limits the choice to these coins. */
  allowedCoinIds?: readonly string[];
}

export function CoinPickerSheet({
  isOpen,
  onClose,
  onChange,
  ...choiceProps
}: SheetProps & CoinChoiceProps): ReactNode {
  const { t } = useTranslation('market');
  const selectCoin = (coinId: string | null): void => {
    onChange(coinId);
    onClose();
  };
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose}>
      <SheetTitle title={t('coinField.placeholder')} />
      <CoinOptions onChange={selectCoin} {...choiceProps} />
    </Sheet>
  );
}

function CoinOptions({
  coinId,
  onChange,
  allowsAnyCoin = false,
  allowedCoinIds,
}: CoinChoiceProps): ReactNode {
  const { t } = useTranslation('market');
  const coinList = useCoinList();
  const [searchText, setSearchText] = useState('');
  const isAllowed = (coin: Coin): boolean => allowedCoinIds?.includes(coin.id) ?? true;

  return (
    <>
      <SearchInput label={t('search.label')} value={searchText} onChangeText={setSearchText} />
      {allowsAnyCoin && (
        <OptionRow
          label={t('coinField.anyCoin')}
          leading={<IconCircle icon={Coins} />}
          isSelected={coinId === null}
          onPress={() => onChange(null)}
        />
      )}
      <QueryContent query={coinList} skeleton={<RowsSkeleton />}>
        {({ items }) => (
          <BottomSheetFlatList<Coin>
            data={searchCoins(items.filter(isAllowed), searchText)}
            keyExtractor={(coin) => coin.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={14}
            windowSize={3}
            ListEmptyComponent={<NoCoinsFound onClearSearch={() => setSearchText('')} />}
            renderItem={({ item: coin }) => (
              <OptionRow
                label={coin.name}
                detail={coin.symbol}
                leading={<CoinLogo coin={coin} />}
                isSelected={coin.id === coinId}
                onPress={() => onChange(coin.id)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}
