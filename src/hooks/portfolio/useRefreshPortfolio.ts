import { useQueryClient } from '@tanstack/react-query';
import { useUserId } from '@/hooks/account/useSession';
import { useCoinList } from '@/hooks/market/useCoins';
import { getPortfolioHistoryQueryPrefix } from '@/services/holdings/holding-queries';
import { useHoldingsQuery } from './useHoldings';

export function useRefreshPortfolio(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { refetch: refetchHoldings } = useHoldingsQuery();
  const { refetch: refetchCoins } = useCoinList();
  return () =>
    Promise.all([
      refetchHoldings(),
      refetchCoins(),
      queryClient.invalidateQueries({ queryKey: getPortfolioHistoryQueryPrefix(userId) }),
    ]);
}
