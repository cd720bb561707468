import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function LeaderboardSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <ListCard>
      <Skeleton repeatCount={rowCount}>
        <Row justify="space-between" style={styles.row}>
          <Row>
            <SkeletonBlock width={24} height={24} />
            <SkeletonBlock width={96} />
          </Row>
          <SkeletonBlock width="35%" height={8} />
        </Row>
      </Skeleton>
    </ListCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.sizes.touchTarget },
}));
