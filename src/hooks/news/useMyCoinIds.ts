import { useIsSignedIn } from '@/hooks/account/useSession';
import { useWatchlist } from '@/hooks/market/useWatchlist';
import { useHeldCoinIds, useHoldingsQuery } from '@/hooks/portfolio/useHoldings';

interface MyCoinIdsQuery {
  data: string[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The held and the watched coins, once both are loaded. Unless `isNeeded`, it is empty at once. */
export function useMyCoinIds({ isNeeded }: { isNeeded: boolean }): MyCoinIdsQuery {
  const isSignedIn = useIsSignedIn();
  const watchlist = useWatchlist();
  const holdings = useHoldingsQuery();
  const heldCoinIds = useHeldCoinIds();
  const refetch = (): Promise<unknown> => Promise.all([watchlist.refetch(), holdings.refetch()]);

  if (!isNeeded || !isSignedIn) {
    return { data: [], error: null, refetch };
  }
  if (watchlist.data === undefined || holdings.data === undefined) {
    return { data: undefined, error: watchlist.error ?? holdings.error, refetch };
  }
  const watchedCoinIds = watchlist.data.map((item) => item.coinId);
  return { data: [...new Set([...heldCoinIds, ...watchedCoinIds])], error: null, refetch };
}
