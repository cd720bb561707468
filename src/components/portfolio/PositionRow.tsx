import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinLogo } from '@/components/market/CoinLogo';
import type { Position } from '@/domain/position';
import { useQuantityText } from '@/hooks/portfolio/useQuantityText';
import type { Coin } from '@/services/api/schema';
import { ValuationRow } from './ValuationRow';

interface PositionRowProps {
  position: Position;
  coin: Coin | undefined;
}

export const PositionRow = memo(function PositionRow({
  position,
  coin,
}: PositionRowProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const { coinId, holdingCount, isPending } = position;
  const quantity = useQuantityText(position.quantity, coin?.symbol);
  return (
    <ValuationRow
      coin={coin}
      costBasis={position}
      leading={<CoinLogo coin={coin} />}
      title={coin?.name ?? coinId}
      detail={t('positionDetail', { quantity, count: holdingCount })}
      isPending={isPending}
      onPress={() => navigation.navigate('Position', { coinId })}
    />
  );
});
