import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { WhaleRow } from '@/components/whale/WhaleRow';
import { getWhalePeriod } from '@/domain/alert-event';
import { describeTimeOffset } from '@/domain/alert-text';
import { useIsPremium } from '@/hooks/account/useSession';
import { useWhaleTransfers } from '@/hooks/whale/useWhaleTransfers';
import type { AlertEvent, WhaleTransfer } from '@/services/api/schema';

const TRANSFER_COUNT = 4;
/** Smaller transfers confirm every few minutes, and explain no price move. */
const MIN_TRANSFER_USD = '5000000';

export function EventWhaleTransfers({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'whales' });
  return (
    <View>
      <SectionHeader title={t('event.whalesTitle')} />
      {isPremium ? (
        <TransferList event={event} />
      ) : (
        <Notice
          tone="accent"
          icon={Lock}
          message={t('event.whalesLocked')}
          action={{ label: t('event.unlock'), onPress: openPaywall }}
        />
      )}
    </View>
  );
}

function TransferList({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const query = useWhaleTransfers({
    coinId: event.coinId ?? undefined,
    minUsd: MIN_TRANSFER_USD,
    ...getWhalePeriod(event),
    limit: TRANSFER_COUNT,
  });
  const openTransfer = ({ id }: WhaleTransfer): void =>
    navigation.navigate('WhaleFeed', { transferId: id });

  if (query.data?.length === 0) {
    return <Text color="textMuted">{t('event.noWhales')}</Text>;
  }
  return (
    <QueryContent isCompact query={query} skeleton={<RowsSkeleton rowCount={2} />}>
      {(transfers) => (
        <ListCard>
          {transfers.map((transfer) => (
            <WhaleRow
              key={transfer.id}
              transfer={transfer}
              timeLabel={describeTimeOffset(transfer.ts, event.firedAt)}
              onPress={openTransfer}
            />
          ))}
        </ListCard>
      )}
    </QueryContent>
  );
}
