import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** The skeleton of an index's value and history, above three figures. */
export function IndexSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap="md">
        <SkeletonBlock width={100} height={100} />
        <View style={styles.chart}>
          <SkeletonBlock height={76} />
        </View>
      </Row>
      <Row justify="space-between" style={styles.figures}>
        <SkeletonBlock width="30%" height={28} />
        <SkeletonBlock width="30%" height={28} />
        <SkeletonBlock width="30%" height={28} />
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { flex: 1 },
  figures: { marginTop: theme.spacing.sm },
}));
