import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ChartLabelProps {
  x: number;
  top: number;
  chartWidth: number;
  /** The distance to keep from `x`. */
  offset?: number;
  children: ReactNode;
}

/** Places `children` beside `x`, on the side of the chart that has more room. */
export function ChartLabel({
  x,
  top,
  chartWidth,
  offset = 0,
  children,
}: ChartLabelProps): ReactNode {
  const position =
    x > chartWidth / 2
      ? ({ top, left: 0, right: chartWidth - x + offset, alignItems: 'flex-end' } as const)
      : ({ top, left: x + offset, right: 0, alignItems: 'flex-start' } as const);
  return <View style={[styles.label, position]}>{children}</View>;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', pointerEvents: 'none' },
});
