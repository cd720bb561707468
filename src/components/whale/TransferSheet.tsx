import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { toPartialDetail } from '@/domain/whale';
import { useWhaleTransferDetail } from '@/hooks/whale/useWhaleTransferDetail';
import { hasErrorCode, isUnknownIdError } from '@/services/api/api-error';
import type { WhaleTransfer } from '@/services/api/schema';
import { TransferActions } from './TransferActions';
import { TransferDetails } from './TransferDetails';
import { TransferSkeleton } from './TransferSkeleton';
import { WhalePremiumPrompt } from './WhalePremiumPrompt';

interface TransferSheetProps {
  /** Undefined closes the sheet. */
  transferId: string | undefined;
  /** A transfer among these is shown before its details load, and offline. */
  listedTransfers: WhaleTransfer[] | undefined;
  onClose: () => void;
}

export function TransferSheet({
  transferId,
  listedTransfers,
  onClose,
}: TransferSheetProps): ReactNode {
  // The last transfer stays rendered during the closing animation.
  const [renderedId, setRenderedId] = useState(transferId);
  if (transferId !== undefined && transferId !== renderedId) {
    setRenderedId(transferId);
  }
  return (
    <Sheet isOpen={transferId !== undefined} onClose={onClose}>
      {renderedId !== undefined && (
        <SheetContent
          key={renderedId}
          transferId={renderedId}
          listedTransfer={listedTransfers?.find((transfer) => transfer.id === renderedId)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

interface SheetContentProps {
  transferId: string;
  listedTransfer: WhaleTransfer | undefined;
  onClose: () => void;
}

function SheetContent({ transferId, listedTransfer, onClose }: SheetContentProps): ReactNode {
  const { t } = useTranslation('whales');
  const query = useWhaleTransferDetail(transferId);
  if (hasErrorCode(query.error, 'premium_required')) {
    return <WhalePremiumPrompt />;
  }
  if (isUnknownIdError(query.error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), variant: 'secondary', onPress: onClose }}
      />
    );
  }

  const transfer = query.data ?? (listedTransfer && toPartialDetail(listedTransfer));
  const errorState = query.error !== null && query.data === undefined && (
    <ErrorState
      isCompact={transfer !== undefined}
      error={query.error}
      onRetry={() => void query.refetch()}
    />
  );
  if (transfer === undefined) {
    return errorState || <TransferSkeleton />;
  }
  return (
    <>
      <TransferDetails transfer={transfer} />
      <TransferActions transfer={transfer} isLoading={query.isPending} onClose={onClose} />
      {errorState}
    </>
  );
}
