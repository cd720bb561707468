import { useCallback, useMemo } from 'react';
import { isStarItem } from '@/domain/watchlist';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import type { SignInPrompt } from '@/navigation/routes';
import type { Coin } from '@/services/api/schema';
import { playSelectionHaptic } from '@/utils/haptics';
import { useChangeWatchlist, useOptimisticWatchItems } from './useWatchlist';

/** It names the target state, so a star that resumes after sign-in never removes the coin. */
export interface StarChange {
  coin: Coin;
  isStarred: boolean;
}

interface CoinStars {
  starredIds: Set<string>;
  changeStar: (change: StarChange) => void;
}

export function useCoinStars(): CoinStars {
  const items = useOptimisticWatchItems();
  const changeWatchlist = useChangeWatchlist();
  const starredIds = useMemo(
    () => new Set(items.filter(isStarItem).map((item) => item.coinId)),
    [items],
  );
  const saveStar = useCallback(
    ({ coin, isStarred }: StarChange) => {
      playSelectionHaptic();
      changeWatchlist({ item: { coinId: coin.id, quoteCurrency: 'USD' }, isWatched: isStarred });
    },
    [changeWatchlist],
  );
  return { starredIds, changeStar: useSignedInAction(saveStar, getSignInPrompt) };
}

function getSignInPrompt({ coin }: StarChange): SignInPrompt {
  return { reason: 'star', coinName: coin.name };
}
