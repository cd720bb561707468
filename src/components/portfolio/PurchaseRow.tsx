import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalHolding } from '@/domain/holding-writes';
import { calculateCostBasis } from '@/domain/position';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useQuantityText } from '@/hooks/portfolio/useQuantityText';
import type { Coin } from '@/services/api/schema';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatMoney } from '@/utils/format-money';
import { ValuationRow } from './ValuationRow';

interface PurchaseRowProps {
  holding: LocalHolding;
  coin: Coin | undefined;
}

export const PurchaseRow = memo(function PurchaseRow({
  holding,
  coin,
}: PurchaseRowProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const displayCurrency = useDisplayCurrency();
  const quantity = useQuantityText(holding.quantity, coin?.symbol);
  return (
    <ValuationRow
      coin={coin}
      costBasis={calculateCostBasis([holding], displayCurrency)}
      title={quantity}
      detail={t('position.purchaseDetail', {
        price: formatMoney(holding.avgBuyPrice, holding.buyCurrency, { precision: 'exact' }),
        date: formatCalendarDate(holding.buyDate),
      })}
      note={holding.note}
      isPending={holding.isPending}
      onPress={() => navigation.navigate('HoldingForm', { holdingId: holding.id })}
    />
  );
});
