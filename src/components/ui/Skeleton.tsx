import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** `SkeletonBlock`s in the shape of the content that is loading. */
  children: ReactNode;
  repeatCount?: number;
}

export function Skeleton({ children, repeatCount = 1 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Animated.View style={{ opacity }}>
        {Array.from({ length: repeatCount }, (_, index) => (
          <View key={index}>{children}</View>
        ))}
      </Animated.View>
    </View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  return <View style={styles.block(width, height)} />;
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  block: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: width === height ? theme.radii.pill : theme.radii.card,
    backgroundColor: theme.colors.overlay,
  }),
}));
