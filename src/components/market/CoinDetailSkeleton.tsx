import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { COIN_CHART_HEIGHT } from './CoinPriceSection';

export function CoinDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.content}>
        <SkeletonBlock width="55%" height={34} />
        <SkeletonBlock width="35%" />
        <SkeletonBlock height={COIN_CHART_HEIGHT} />
        <SkeletonBlock height={44} />
        <SkeletonBlock height={124} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: theme.spacing.xxs,
  },
}));
