import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import type { LocalHolding } from '@/domain/holding-writes';
import { sortPositionsByValue } from '@/domain/portfolio';
import { usePositionCoins, usePositions } from '@/hooks/portfolio/usePositions';
import { useRefreshPortfolio } from '@/hooks/portfolio/useRefreshPortfolio';
import { CardList } from './CardList';
import { PortfolioOverview } from './PortfolioOverview';
import { PositionRow } from './PositionRow';

export function PositionList({ holdings }: { holdings: LocalHolding[] }): ReactNode {
  const isFocused = useIsFocused();
  const refreshPortfolio = useRefreshPortfolio();
  const positions = usePositions(holdings);
  const coins = usePositionCoins(positions);
  const coinsById = useMemo(() => new Map(coins.map((coin) => [coin.id, coin])), [coins]);

  // While the screen is in view, rows keep the order of these prices, so none moves under a finger.
  const [coinsForSorting, setCoinsForSorting] = useState(coins);
  if (coinsForSorting !== coins && (!isFocused || coinsForSorting.length !== coins.length)) {
    setCoinsForSorting(coins);
  }
  const sortedPositions = useMemo(
    () => sortPositionsByValue(positions, coinsForSorting),
    [positions, coinsForSorting],
  );

  return (
    <CardList
      header={<PortfolioOverview positions={positions} />}
      items={sortedPositions}
      getKey={(position) => position.coinId}
      renderRow={(position) => (
        <PositionRow position={position} coin={coinsById.get(position.coinId)} />
      )}
      onRefresh={refreshPortfolio}
    />
  );
}
