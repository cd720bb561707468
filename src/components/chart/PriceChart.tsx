import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { type ChartPoint, insertPoint } from '@/domain/chart';
import type { PriceHistoryQuery } from '@/hooks/market/usePriceHistory';
import { UsdChart, type UsdChartProps } from './UsdChart';

interface PriceChartProps extends Omit<UsdChartProps, 'points'> {
  query: PriceHistoryQuery;
  /** A price that the line must pass through, although the sampled history may lack it. */
  extraPoint?: ChartPoint;
}

/** The chart of a `usePriceHistory` query, with its loading, backfill and error states. */
export function PriceChart({ query, extraPoint, ...chartProps }: PriceChartProps): ReactNode {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={chartProps.height} />
    </Skeleton>
  );
  return (
    <View style={styles.frame(chartProps.height)}>
      <QueryContent isCompact query={query} skeleton={skeleton}>
        {({ points, isBackfilling }) => (
          <>
            <UsdChart
              precision="price"
              points={extraPoint ? insertPoint(points, extraPoint) : points}
              emptyMessage={isBackfilling ? t('chart.backfilling') : undefined}
              {...chartProps}
            />
            {isBackfilling && points.length > 1 && (
              <Text size="xs" color="textMuted" align="center">
                {t('chart.backfilling')}
              </Text>
            )}
          </>
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // An error takes the chart's height, so that the controls below it do not move.
  frame: (minHeight: number) => ({ minHeight, justifyContent: 'center', gap: theme.spacing.xs }),
}));
