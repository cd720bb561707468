import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function TrackRecordSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={3}>
      <Card style={styles.card}>
        <SkeletonBlock width="40%" height={18} />
        <Row gap="lg">
          <SkeletonBlock width={132} height={66} />
          <SkeletonBlock width="35%" height={36} />
        </Row>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginHorizontal: theme.spacing.gutter, marginBottom: theme.spacing.sm },
}));
