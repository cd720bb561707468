import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { buildChartGeometry } from '@/domain/chart';
import type { ColorName } from '@/styles/tokens';
import { ChartLine } from './ChartLine';

// Without a minimum span, a stablecoin's noise would look like a large move.
const FRAME = { width: 56, height: 26, paddingTop: 2, paddingBottom: 2, minSpanFraction: 0.01 };
const VIEW_BOX = `0 0 ${FRAME.width} ${FRAME.height}`;

interface SparklineProps {
  /** Evenly spaced in time. */
  values: number[];
  color: ColorName;
}

export const Sparkline = memo(function Sparkline({ values, color }: SparklineProps): ReactNode {
  const points = values.map((value, index) => ({ time: index, value }));
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height={FRAME.height} viewBox={VIEW_BOX} preserveAspectRatio="none">
        {points.length > 1 && (
          <ChartLine geometry={buildChartGeometry(points, FRAME)} color={color} strokeWidth={1.5} />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // In a row that is too narrow, the sparkline shrinks before any text does.
  frame: { width: FRAME.width, flexShrink: 100 },
});
