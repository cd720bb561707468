import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Text } from '@/components/ui/Text';
import { QUOTE_COIN_IDS } from '@/domain/pair';
import { getWatchKey, getWatchSymbol, isStarItem } from '@/domain/watchlist';
import { usePairQuote } from '@/hooks/market/usePairQuote';
import type { Coin, WatchItemInput } from '@/services/api/schema';
import { formatRatio } from '@/utils/format-number';
import { QuoteLine } from './QuoteLine';
import { TickTint } from './TickTint';
import { UsdAmount } from './UsdAmount';

export interface WatchItemLineProps {
  item: WatchItemInput;
  /** Undefined while the item's coin is not loaded. */
  coin: Coin | undefined;
  isListDelayed: boolean;
}

export function WatchItemLine({ item, coin, isListDelayed }: WatchItemLineProps): ReactNode {
  const { t } = useTranslation('market');
  const quote = usePairQuote(coin, item.quoteCurrency);
  const price = quote?.price ?? null;
  return (
    <QuoteLine
      coin={coin}
      title={getWatchSymbol(item, coin)}
      subtitle={isStarItem(item) ? coin?.name : t('pair.label')}
      quote={quote}
      price={
        <TickTint id={getWatchKey(item)} price={price}>
          <QuotedPrice item={item} price={price} />
        </TickTint>
      }
      isListDelayed={isListDelayed}
    />
  );
}

function QuotedPrice({ item, price }: { item: WatchItemInput; price: string | null }): ReactNode {
  if (isStarItem(item)) {
    return <UsdAmount value={price} precision="price" />;
  }
  if (price !== null && item.quoteCurrency in QUOTE_COIN_IDS) {
    return (
      <Text font="mono" numberOfLines={1} adjustsFontSizeToFit>
        {formatRatio(price)}
      </Text>
    );
  }
  return <Amount value={price} currency={item.quoteCurrency} precision="price" />;
}
