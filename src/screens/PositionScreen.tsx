import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinLogo } from '@/components/market/CoinLogo';
import { HoldingsContent } from '@/components/portfolio/HoldingsContent';
import { PurchaseList } from '@/components/portfolio/PurchaseList';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCoin } from '@/hooks/market/useCoins';
import { useAddHolding } from '@/hooks/portfolio/useAddHolding';
import { useCoinHoldings } from '@/hooks/portfolio/useHoldings';
import { usePositions } from '@/hooks/portfolio/usePositions';
import type { ScreenProps } from '@/navigation/routes';

export function PositionScreen({ route, navigation }: ScreenProps<'Position'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const { coinId } = route.params;
  const coin = useCoin(coinId);
  const holdings = useCoinHoldings(coinId);
  const [position] = usePositions(holdings);
  const name = coin?.name ?? coinId;

  const addAction = { label: t('addHolding'), icon: Plus, onPress: useAddHolding(coinId) };
  const viewCoinAction = {
    label: t('position.viewCoin'),
    onPress: () => navigation.navigate('CoinDetail', { coinId }, { pop: true }),
  };
  const emptyState = (
    <EmptyState
      icon={Wallet}
      title={t('position.emptyTitle', { name })}
      message={t('empty.message')}
      action={addAction}
    />
  );

  return (
    <Screen footer={position && <ButtonPair secondary={viewCoinAction} primary={addAction} />}>
      <StackHeader title={name} leading={<CoinLogo coin={coin} size={24} />} />
      <HoldingsContent isEmpty={position === undefined} emptyState={emptyState}>
        {position && <PurchaseList position={position} holdings={holdings} coin={coin} />}
      </HoldingsContent>
    </Screen>
  );
}
