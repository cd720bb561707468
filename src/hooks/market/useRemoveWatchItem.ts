import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getWatchSymbol, isStarItem } from '@/domain/watchlist';
import type { Coin, WatchItemInput } from '@/services/api/schema';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSelectionHaptic } from '@/utils/haptics';
import { useChangeWatchlist } from './useWatchlist';

export type RemoveWatchItem = (item: WatchItemInput, coin: Coin | undefined) => void;

/** The returned function removes an item and offers Undo, which restores it at its position. */
export function useRemoveWatchItem(): RemoveWatchItem {
  const { t } = useTranslation('market');
  const changeWatchlist = useChangeWatchlist();
  return useCallback(
    (item, coin) => {
      playSelectionHaptic();
      changeWatchlist({ item, isWatched: false });
      const name = coin && isStarItem(item) ? coin.name : getWatchSymbol(item, coin);
      showSnackbar({
        message: t('watchlist.removed', { name }),
        action: {
          label: t('watchlist.undo'),
          onPress: () => changeWatchlist({ item, isWatched: true }),
        },
      });
    },
    [t, changeWatchlist],
  );
}
