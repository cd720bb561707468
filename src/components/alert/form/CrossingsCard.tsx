import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { PriceChart } from '@/components/chart/PriceChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findCrossings } from '@/domain/alert';
import { formatAlertValue } from '@/domain/alert-text';
import { usePriceHistory } from '@/hooks/market/usePriceHistory';

const CHART_HEIGHT = 80;

interface CrossingsCardProps {
  coinId: string;
  threshold: string | null;
}

/** Draws `threshold` on the 7-day chart, and counts how often the price crossed it. */
export const CrossingsCard = memo(function CrossingsCard({
  coinId,
  threshold,
}: CrossingsCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const history = usePriceHistory(coinId, { range: '7D' });
  const level = threshold === null ? undefined : Number(threshold);
  const points = history.data?.isBackfilling === false ? history.data.points : [];
  const crossings =
    level !== undefined && points.length > 1 ? findCrossings(points, level) : undefined;

  return (
    <Card style={styles.card}>
      <Text font="semibold">
        {crossings
          ? t('form.crossings.count', { count: crossings.length })
          : t('form.crossings.defaultTitle')}
      </Text>
      <PriceChart
        query={history}
        label={t('form.crossings.chartLabel')}
        height={CHART_HEIGHT}
        color="textSecondary"
        isFilled={false}
        hasExtremeLabels={level === undefined}
        threshold={level}
        markers={crossings}
        formatValue={(value) => formatAlertValue('price_level', value)}
      />
    </Card>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: { marginTop: theme.spacing.xxs, gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
}));
