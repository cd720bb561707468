import { type ReactNode, useMemo } from 'react';
import type { LocalHolding } from '@/domain/holding-writes';
import type { Position } from '@/domain/position';
import { useRefreshPortfolio } from '@/hooks/portfolio/useRefreshPortfolio';
import type { Coin } from '@/services/api/schema';
import { CardList } from './CardList';
import { PositionOverview } from './PositionOverview';
import { PurchaseRow } from './PurchaseRow';

interface PurchaseListProps {
  position: Position;
  holdings: LocalHolding[];
  coin: Coin | undefined;
}

export function PurchaseList({ position, holdings, coin }: PurchaseListProps): ReactNode {
  const refreshPortfolio = useRefreshPortfolio();
  const sortedHoldings = useMemo(() => [...holdings].sort(compareNewestFirst), [holdings]);
  return (
    <CardList
      header={<PositionOverview position={position} coin={coin} />}
      items={sortedHoldings}
      getKey={(holding) => holding.id}
      renderRow={(holding) => <PurchaseRow holding={holding} coin={coin} />}
      onRefresh={refreshPortfolio}
    />
  );
}

/** The id breaks ties, so that a pending holding keeps its index once the server lists it. */
function compareNewestFirst(left: LocalHolding, right: LocalHolding): number {
  return `${left.buyDate}${left.id}` < `${right.buyDate}${right.id}` ? 1 : -1;
}
