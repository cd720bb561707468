import { useMemo } from 'react';
import type { LocalHolding } from '@/domain/holding-writes';
import { calculatePortfolioValuation, type PortfolioValuation } from '@/domain/portfolio';
import { groupPositions, type Position } from '@/domain/position';
import { useCoinsByIds } from '@/hooks/market/useCoins';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useLiveCoins } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';

export function usePositions(holdings: LocalHolding[]): Position[] {
  const displayCurrency = useDisplayCurrency();
  return useMemo(() => groupPositions(holdings, displayCurrency), [holdings, displayCurrency]);
}

/** The coins of `positions` at their polled prices. */
export function usePositionCoins(positions: Position[]): Coin[] {
  return useCoinsByIds(useMemo(() => positions.map(({ coinId }) => coinId), [positions]));
}

/** Re-renders the caller on each tick of a coin in `positions`. */
export function useLiveValuation(positions: Position[]): PortfolioValuation {
  const displayCurrency = useDisplayCurrency();
  const coins = useLiveCoins(usePositionCoins(positions));
  return useMemo(
    () => calculatePortfolioValuation(positions, coins, displayCurrency),
    [positions, coins, displayCurrency],
  );
}
