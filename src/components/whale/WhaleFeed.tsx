import { type ReactNode, useCallback } from 'react';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useExchangeFlows } from '@/hooks/whale/useExchangeFlows';
import { useWhaleTransfers } from '@/hooks/whale/useWhaleTransfers';
import type { WhaleTransfer } from '@/services/api/schema';
import { ExchangeFlowCard } from './ExchangeFlowCard';
import { NoTransfersFound } from './NoTransfersFound';
import { TransferSheet } from './TransferSheet';
import { WhaleFilterBar, type WhaleFilterProps } from './WhaleFilterBar';
import { WhaleList } from './WhaleList';

interface WhaleFeedProps extends WhaleFilterProps {
  /** The transfer whose sheet is open. It need not match `filter`. */
  selectedId: string | undefined;
  onSelect: (transferId: string | undefined) => void;
}

export function WhaleFeed({
  filter,
  onFilterChange,
  selectedId,
  onSelect,
}: WhaleFeedProps): ReactNode {
  const transfers = useWhaleTransfers(filter);
  const flows = useExchangeFlows();
  const selectTransfer = useCallback(({ id }: WhaleTransfer) => onSelect(id), [onSelect]);
  return (
    <>
      <StaleDataBanner query={transfers} />
      <WhaleFilterBar filter={filter} onFilterChange={onFilterChange} />
      <WhaleList
        // Another filter starts at the top of its list.
        key={JSON.stringify(filter)}
        filter={filter}
        transfers={transfers}
        header={<ExchangeFlowCard query={flows} asset={filter.asset} />}
        emptyState={<NoTransfersFound filter={filter} onFilterChange={onFilterChange} />}
        onRefresh={() => Promise.all([transfers.refetch(), flows.refetch()])}
        onTransferPress={selectTransfer}
      />
      <TransferSheet
        transferId={selectedId}
        listedTransfers={transfers.data}
        onClose={() => onSelect(undefined)}
      />
    </>
  );
}
