import type { UseQueryResult } from '@tanstack/react-query';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { IconMessage } from '@/components/ui/IconMessage';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useFrozenWhileTouched } from '@/hooks/app/useFrozenWhileTouched';
import { PREVIEW_TRANSFER_COUNT } from '@/hooks/whale/useWhalePreview';
import type { WhaleTransfer } from '@/services/api/schema';
import { WhaleRow } from './WhaleRow';

type PressHandler = (transfer: WhaleTransfer) => void;

interface WhalePreviewCardProps {
  query: UseQueryResult<WhaleTransfer[]>;
  onTransferPress: PressHandler;
}

export function WhalePreviewCard({ query, onTransferPress }: WhalePreviewCardProps): ReactNode {
  const skeleton = (
    <Card style={styles.skeleton}>
      <RowsSkeleton rowCount={PREVIEW_TRANSFER_COUNT} />
    </Card>
  );
  return (
    <QueryContent isCompact query={query} skeleton={skeleton}>
      {(transfers) => <PreviewRows transfers={transfers} onPress={onTransferPress} />}
    </QueryContent>
  );
}

interface PreviewRowsProps {
  transfers: WhaleTransfer[];
  onPress: PressHandler;
}

/** Keeps its rows unchanged during a touch. */
function PreviewRows({ transfers, onPress }: PreviewRowsProps): ReactNode {
  const { t } = useTranslation('whales');
  const { value: shownTransfers, touchHandlers } = useFrozenWhileTouched(transfers);
  if (transfers.length === 0) {
    return (
      <Card>
        <IconMessage icon={Radar} title={t('empty.title')} message={t('empty.message')} />
      </Card>
    );
  }
  return (
    <View {...touchHandlers}>
      <ListCard>
        {shownTransfers.map((transfer) => (
          <WhaleRow key={transfer.id} transfer={transfer} onPress={onPress} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
});
