import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { UsdAmount } from '@/components/market/UsdAmount';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatRoundedAmount, isNonExchangeLabel } from '@/domain/whale';
import { useServerNow } from '@/hooks/app/useServerClock';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { WhaleTransfer } from '@/services/api/schema';
import type { ColorName } from '@/styles/tokens';
import { formatAge, formatDayAndTime } from '@/utils/format-date';
import { AssetLogo } from './AssetLogo';
import { BlurredPlaceholder } from './BlurredPlaceholder';
import { formatParty } from './format-party';

interface WhaleRowProps {
  transfer: WhaleTransfer;
  onPress: (transfer: WhaleTransfer) => void;
  /** Replaces the transfer's age. */
  timeLabel?: string;
}

/** Has vertical padding only. A transfer whose amounts are withheld shows blurred placeholders. */
export const WhaleRow = memo(function WhaleRow({
  transfer,
  onPress,
  timeLabel,
}: WhaleRowProps): ReactNode {
  const { t } = useTranslation('whales');
  const { formatUsd } = useDisplayCurrency();
  const now = useServerNow();
  const { asset, amount, usdValue, fromLabel, toLabel } = transfer;
  const chain = t(`chain.${transfer.chain}`);
  const isRedacted = amount === null || usdValue === null;
  const quantity = isRedacted
    ? asset
    : t('quantity', { amount: formatRoundedAmount(amount), asset });
  const label = t('row.label', {
    quantity,
    value: isRedacted ? t('row.redacted') : formatUsd(usdValue, { precision: 'compact' }),
    from: formatParty(fromLabel, 'long'),
    to: formatParty(toLabel, 'long'),
    chain,
    time: formatDayAndTime(transfer.ts, now),
  });

  return (
    <Touchable aria-label={label} onPress={() => onPress(transfer)}>
      <Row gap="sm" style={styles.row}>
        <AssetLogo asset={asset} />
        <View style={styles.lines}>
          <Row wraps justify="space-between">
            <Row>
              {isRedacted && <BlurredPlaceholder text="0,000" />}
              <Text font="monoBold">{quantity}</Text>
            </Row>
            {isRedacted ? (
              <BlurredPlaceholder text="$00.0M" />
            ) : (
              <UsdAmount value={usdValue} precision="compact" font="monoBold" />
            )}
          </Row>
          <Row wraps justify="space-between">
            <Row gap="xxs" style={styles.parties}>
              <Party label={fromLabel} />
              <Icon icon={ArrowRight} size={12} color="textMuted" />
              <Party label={toLabel} />
            </Row>
            <Text size="xs" color="textMuted">
              {t('row.chainAndAge', { chain, age: timeLabel ?? formatAge(transfer.ts, now) })}
            </Text>
          </Row>
        </View>
      </Row>
    </Touchable>
  );
});

function Party({ label }: { label: string }): ReactNode {
  return (
    <Text
      size="xs"
      font={label === 'unknown' ? 'regular' : 'semibold'}
      color={getPartyColor(label)}
      numberOfLines={1}
    >
      {formatParty(label, 'short')}
    </Text>
  );
}

function getPartyColor(label: string): ColorName {
  if (label === 'unknown') {
    return 'textMuted';
  }
  return isNonExchangeLabel(label) ? 'accent' : 'text';
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: theme.spacing.sm },
  lines: { flex: 1, gap: theme.spacing.xxs },
  parties: { flexShrink: 1 },
}));
