import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UsdAmount } from '@/components/market/UsdAmount';
import { Stat } from '@/components/ui/Stat';
import { calculateHoldingChange, type StoryCoinPrices } from '@/domain/story-prices';
import { useCoin } from '@/hooks/market/useCoins';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { useAreBalancesHidden } from '@/hooks/portfolio/useAreBalancesHidden';
import { useQuantityText } from '@/hooks/portfolio/useQuantityText';

interface HoldingChangeStatProps {
  quantity: Big;
  prices: StoryCoinPrices;
  storyAgeMs: number;
}

export function HoldingChangeStat({
  quantity,
  prices,
  storyAgeMs,
}: HoldingChangeStatProps): ReactNode {
  const { t } = useTranslation('news');
  const isMasked = useAreBalancesHidden();
  const coin = useLiveCoin(useCoin(prices.coinId));
  const quantityText = useQuantityText(quantity, coin?.symbol);
  if (coin === undefined) {
    return null;
  }
  const { period, changeUsd } = calculateHoldingChange(
    quantity,
    { ...prices, currentPriceUsd: coin.priceUsd },
    storyAgeMs,
  );
  const holding = isMasked ? coin.symbol : quantityText;
  return (
    <Stat label={t(`story.holding.${period}`, { holding })}>
      <UsdAmount isChange isMasked={isMasked} value={changeUsd} />
    </Stat>
  );
}
