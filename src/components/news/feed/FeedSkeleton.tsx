import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function FeedSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={6}>
      <View style={styles.row}>
        <SkeletonBlock width="34%" height={12} />
        <SkeletonBlock width="95%" height={16} />
        <SkeletonBlock width="58%" height={16} />
        <Row justify="space-between">
          <SkeletonBlock width={96} height={20} />
          <SkeletonBlock width={70} height={20} />
        </Row>
      </View>
      <Divider />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 10, paddingHorizontal: theme.spacing.gutter, paddingVertical: 14 },
}));
