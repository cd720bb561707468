import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatExactAmount, formatRoundedAmount, formatVolumeShare } from '@/domain/whale';
import { useServerNow } from '@/hooks/app/useServerClock';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { WhaleTransferDetail } from '@/services/api/schema';
import { formatDayAndTime } from '@/utils/format-date';
import { AssetLogo } from './AssetLogo';
import { DirectionBadge } from './DirectionBadge';
import { formatParty } from './format-party';
import { TransactionHashRow } from './TransactionHashRow';

export function TransferDetails({ transfer }: { transfer: WhaleTransferDetail }): ReactNode {
  const { t } = useTranslation('whales');
  const { formatUsd } = useDisplayCurrency();
  const now = useServerNow();
  const { asset, fromLabel, toLabel } = transfer;
  const roundedQuantity = t('quantity', { amount: formatRoundedAmount(transfer.amount), asset });
  const exactQuantity = t('quantity', { amount: formatExactAmount(transfer.amount), asset });
  const subtitle = t('detail.subtitle', {
    value: formatUsd(transfer.usdValue, { precision: 'compact' }),
    chain: t(`chain.${transfer.chain}`),
  });
  return (
    <>
      <Row gap="sm">
        <AssetLogo asset={asset} size={44} />
        <View style={styles.titles}>
          <Text role="heading" size="xl" font="monoBold">
            {roundedQuantity}
          </Text>
          <Text color="textMuted">{subtitle}</Text>
        </View>
      </Row>
      <Row>
        <DirectionBadge fromLabel={fromLabel} toLabel={toLabel} />
      </Row>
      <ListCard>
        {exactQuantity !== roundedQuantity && (
          <DetailRow label={t('detail.exactAmount')} value={exactQuantity} />
        )}
        <DetailRow label={t('detail.from')} value={formatParty(fromLabel, 'long')} />
        <DetailRow label={t('detail.to')} value={formatParty(toLabel, 'long')} />
        <DetailRow
          label={t('detail.volumeShare')}
          value={formatVolumeShare(transfer.volumeSharePct)}
        />
        <DetailRow label={t('detail.confirmed')} value={formatDayAndTime(transfer.ts, now)} />
        <TransactionHashRow txHash={transfer.txHash} />
      </ListCard>
    </>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible wraps justify="space-between" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text font="semibold">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  titles: { flex: 1 },
  row: { paddingVertical: theme.spacing.sm },
}));
