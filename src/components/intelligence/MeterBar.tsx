import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';

const BAR_HEIGHT = 6;

interface MeterBarProps {
  /** The limits of the filled part, from 0 to 1, in either order. */
  startFraction?: number;
  endFraction: number;
  color: ColorName;
}

/** Decorative: the number beside it carries the value. */
export function MeterBar({ startFraction = 0, endFraction, color }: MeterBarProps): ReactNode {
  const offsetPercent = 100 * Math.min(startFraction, endFraction);
  const widthPercent = 100 * Math.abs(endFraction - startFraction);
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill(color), { left: `${offsetPercent}%`, width: `${widthPercent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { borderRadius: theme.radii.pill, backgroundColor: theme.colors.overlay },
  fill: (color: ColorName) => ({
    height: BAR_HEIGHT,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
}));
