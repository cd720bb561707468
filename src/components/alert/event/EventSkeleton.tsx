import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function EventSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.content}>
        <Row gap="sm">
          <SkeletonBlock width={44} height={44} />
          <SkeletonBlock width="60%" height={20} />
        </Row>
        <SkeletonBlock height={170} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={72} />
        <SkeletonBlock height={72} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.gutter },
}));
