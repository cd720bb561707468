import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ImpactSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.lines}>
        <Row justify="space-between">
          <SkeletonBlock width="28%" height={38} />
          <SkeletonBlock width="28%" height={38} />
          <SkeletonBlock width="28%" height={38} />
        </Row>
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: { gap: theme.spacing.sm },
}));
