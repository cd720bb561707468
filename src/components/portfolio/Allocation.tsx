import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { type AllocationShare, calculateAllocation, type PricedPosition } from '@/domain/portfolio';
import type { ColorName } from '@/styles/tokens';
import { formatPercent } from '@/utils/format-number';

const COIN_COLORS: ColorName[] = ['series1', 'series2', 'series3', 'series4'];
const REMAINDER_COLOR: ColorName = 'textMuted';

export function Allocation({ pricedPositions }: { pricedPositions: PricedPosition[] }): ReactNode {
  const { t } = useTranslation('portfolio');
  const shares = calculateAllocation(pricedPositions, COIN_COLORS.length);
  if (shares.length === 0) {
    return null;
  }

  const formatShare = ({ coin, percent }: AllocationShare): string => {
    const name = coin?.symbol ?? t('allocation.other');
    return percent.lt(1)
      ? t('allocation.tinyShare', { name })
      : t('allocation.share', { name, percent: formatPercent(percent, { decimalPlaces: 0 }) });
  };

  return (
    <View>
      <SectionHeader title={t('allocation.title')} />
      <View aria-hidden style={styles.bar}>
        {shares.map(({ percent }, index) => (
          <View key={index} style={[styles.swatch(index), { flexGrow: percent.toNumber() }]} />
        ))}
      </View>
      <Row wraps gap="md">
        {shares.map((share, index) => (
          <Row key={index} gap="xxs">
            <View style={styles.swatch(index)} />
            <Text size="xs" color="textMuted" style={styles.legendText}>
              {formatShare(share)}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    gap: 3,
    marginTop: -theme.spacing.xxs,
    marginBottom: theme.spacing.xs,
  },
  swatch: (index: number) => ({
    width: 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[COIN_COLORS[index] ?? REMAINDER_COLOR],
  }),
  legendText: { fontVariant: ['tabular-nums'] },
}));
