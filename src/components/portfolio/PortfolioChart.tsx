import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RangeSelector } from '@/components/chart/RangeSelector';
import { UsdChart } from '@/components/chart/UsdChart';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAreBalancesHidden } from '@/hooks/portfolio/useAreBalancesHidden';
import { usePortfolioHistory } from '@/hooks/portfolio/usePortfolioHistory';
import type { ChartRange } from '@/services/api/schema';

export const PORTFOLIO_CHART_HEIGHT = 132;

export const PortfolioChart = memo(function PortfolioChart(): ReactNode {
  const { t } = useTranslation('portfolio');
  const [range, setRange] = useState<ChartRange>('7D');
  const history = usePortfolioHistory(range);
  const maskingProps = useAreBalancesHidden()
    ? { hasExtremeLabels: false, formatValue: () => t('chart.hiddenValue') }
    : {};
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={PORTFOLIO_CHART_HEIGHT} />
    </Skeleton>
  );

  return (
    <View style={styles.section}>
      <View style={styles.plot}>
        <QueryContent isCompact query={history} skeleton={skeleton}>
          {({ points }) => (
            <UsdChart
              isFilled
              label={t('chart.label')}
              color="accent"
              height={PORTFOLIO_CHART_HEIGHT}
              points={points}
              {...maskingProps}
            />
          )}
        </QueryContent>
      </View>
      <RangeSelector value={range} onChange={setRange} />
      {history.data?.isPartial && (
        <Text size="xs" color="textMuted">
          {t('chart.partial')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  section: {
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xxs,
  },
  plot: { minHeight: PORTFOLIO_CHART_HEIGHT, justifyContent: 'center' },
}));
