import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { calculateValuation, type CostBasis } from '@/domain/position';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { Balance } from './Balance';

interface ValuationRowProps {
  coin: Coin | undefined;
  costBasis: CostBasis;
  title: string;
  detail: string;
  note?: string | null;
  isPending: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** The row of a position or of one holding, with its live value and P&L. */
export function ValuationRow({
  coin,
  costBasis,
  title,
  detail,
  note = null,
  isPending,
  leading,
  onPress,
}: ValuationRowProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const priceUsd = useLiveCoin(coin)?.priceUsd ?? null;
  const { value, pnl } = calculateValuation(costBasis, priceUsd, useDisplayCurrency());
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm" style={styles.row}>
        {leading}
        <View style={styles.lines}>
          <Row wraps justify="flex-end">
            <Text font="semibold" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Balance value={value} />
          </Row>
          <Row wraps justify="flex-end">
            <Text size="xs" color="textMuted" style={styles.detail}>
              {detail}
            </Text>
            {value === null ? (
              <Text size="xs" color="warning">
                {t('noPrice')}
              </Text>
            ) : (
              <Row wraps gap="xxs" justify="flex-end" style={styles.pnl}>
                <Balance isChange size="xs" value={pnl.amount} />
                <PercentChange percent={pnl.percent} />
              </Row>
            )}
          </Row>
          {note !== null && (
            <Text size="xs" color="textSecondary" numberOfLines={2}>
              {note}
            </Text>
          )}
          {isPending && (
            <Row>
              <Badge tone="accent" icon={CloudUpload} label={t('pending')} />
            </Row>
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: theme.spacing.sm },
  lines: { flex: 1, gap: 2 },
  title: { flexGrow: 1 },
  detail: { flexGrow: 1, flexBasis: '25%' },
  pnl: { flexShrink: 1 },
}));
