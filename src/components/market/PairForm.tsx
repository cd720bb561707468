import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { listQuoteCurrencies } from '@/domain/pair';
import { findWatchItem, getWatchSymbol } from '@/domain/watchlist';
import { useCoin } from '@/hooks/market/useCoins';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useRemoveWatchItem } from '@/hooks/market/useRemoveWatchItem';
import { useChangeWatchlist, useOptimisticWatchItems } from '@/hooks/market/useWatchlist';
import type { QuoteCurrency, WatchItemInput } from '@/services/api/schema';
import { playSuccessHaptic } from '@/utils/haptics';
import { CoinField } from './CoinField';
import { QuoteCurrencyField } from './QuoteCurrencyField';
import { WatchItemLine } from './WatchItemLine';

const DEFAULT_COIN_ID = 'ethereum';

/** Adds a pair to the watchlist or, for those who cannot swipe, removes one that is on it. */
export function PairForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('market');
  const [coinId, setCoinId] = useState(DEFAULT_COIN_ID);
  const [chosenCurrency, setChosenCurrency] = useState<QuoteCurrency | null>(null);
  const coin = useCoin(coinId);
  const changeWatchlist = useChangeWatchlist();
  const removeItem = useRemoveWatchItem();
  // Read once, so that the button keeps its action while the sheet closes.
  const [watchedItems] = useState(useOptimisticWatchItems());

  const currencies = listQuoteCurrencies(coinId, useDisplayCurrency().availableCurrencies);
  const unwatchedCurrency = currencies.find(
    (currency) => !findWatchItem(watchedItems, { coinId, quoteCurrency: currency }),
  );
  const quoteCurrency =
    currencies.find((currency) => currency === chosenCurrency) ?? unwatchedCurrency ?? 'USD';
  const item: WatchItemInput = { coinId, quoteCurrency };
  const watchedItem = findWatchItem(watchedItems, item);

  const submitPair = (): void => {
    if (watchedItem) {
      removeItem(watchedItem, coin);
    } else {
      playSuccessHaptic();
      changeWatchlist({ item, isWatched: true });
    }
    onDone();
  };

  return (
    <>
      <CoinField coinId={coinId} onChange={(id) => setCoinId(id ?? DEFAULT_COIN_ID)} />
      <QuoteCurrencyField
        currencies={currencies}
        value={quoteCurrency}
        onChange={setChosenCurrency}
      />
      <ListCard>
        <WatchItemLine item={item} coin={coin} isListDelayed={false} />
      </ListCard>
      <Button
        variant={watchedItem ? 'secondary' : 'primary'}
        label={t(watchedItem ? 'star.remove' : 'star.add', { name: getWatchSymbol(item, coin) })}
        onPress={submitPair}
      />
    </>
  );
}
