import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from './Divider';
import { Row } from './Row';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The skeleton of rows that have a logo, two lines of text and an amount. */
export function RowsSkeleton({ rowCount = 12 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton repeatCount={rowCount}>
      <Row gap="sm" style={styles.row}>
        <SkeletonBlock width={32} height={32} />
        <View style={styles.lines}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="60%" height={10} />
        </View>
        <SkeletonBlock width={80} height={18} />
      </Row>
      <Divider />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.spacing.gutter, paddingVertical: theme.spacing.sm },
  lines: { flex: 1, gap: theme.spacing.xs },
}));
