import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { sizes } from '@/styles/tokens';

export function TransferSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.blocks}>
        <Row gap="sm">
          <SkeletonBlock width={44} height={44} />
          <SkeletonBlock width="50%" height={32} />
        </Row>
        <SkeletonBlock width={130} height={23} />
        <SkeletonBlock height={230} />
        <SkeletonBlock height={sizes.control} />
        <SkeletonBlock height={sizes.control} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { gap: theme.spacing.sm },
}));
