import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { PORTFOLIO_CHART_HEIGHT } from './PortfolioChart';

export function PortfolioSkeleton(): ReactNode {
  return (
    <>
      <Skeleton>
        <View style={styles.overview}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock width="60%" height={36} />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={PORTFOLIO_CHART_HEIGHT} />
          <SkeletonBlock height={36} />
        </View>
      </Skeleton>
      <RowsSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { gap: theme.spacing.sm, padding: theme.spacing.gutter },
}));
