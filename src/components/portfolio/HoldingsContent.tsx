import type { ReactNode } from 'react';
import { QueryContent } from '@/components/ui/QueryContent';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useCoinList } from '@/hooks/market/useCoins';
import { useHoldingsQuery } from '@/hooks/portfolio/useHoldings';
import { PortfolioSkeleton } from './PortfolioSkeleton';
import { RejectedWriteNotice } from './RejectedWriteNotice';

interface HoldingsContentProps {
  isEmpty: boolean;
  emptyState: ReactNode;
  children: ReactNode;
}

/** Wraps a list of holdings in its guest, loading, empty, error and offline states. */
export function HoldingsContent({
  isEmpty,
  emptyState,
  children,
}: HoldingsContentProps): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const holdingsQuery = useHoldingsQuery();
  const coinList = useCoinList();
  if (!isSignedIn) {
    return emptyState;
  }
  // After a failure the holdings show without prices, also while the next poll is in flight.
  const isLoadingPrices = coinList.isPending && coinList.errorUpdateCount === 0;
  const list = isLoadingPrices ? <PortfolioSkeleton /> : children;
  return (
    <>
      <StaleDataBanner query={isOffline ? coinList : holdingsQuery} />
      <RejectedWriteNotice />
      {isEmpty ? (
        <QueryContent query={holdingsQuery} skeleton={<PortfolioSkeleton />}>
          {() => emptyState}
        </QueryContent>
      ) : (
        list
      )}
    </>
  );
}
