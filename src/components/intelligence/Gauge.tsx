import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text, type TextProps } from '@/components/ui/Text';
import type { ColorName } from '@/styles/tokens';

/** Angles are in radians, clockwise from the top. */
const SHAPES = {
  ring: { width: 100, height: 100, thickness: 7, startAngle: 0, sweepAngle: 2 * Math.PI },
  semicircle: {
    width: 132,
    height: 66,
    thickness: 9,
    startAngle: -Math.PI / 2,
    sweepAngle: Math.PI,
  },
};
const TICK_OVERHANG = 3;
const TICK_HALF_WIDTH_FRACTION = 0.006;
const MAX_SCALE = 1.8;

type GaugeShape = keyof typeof SHAPES;

interface GaugeProps {
  shape: GaugeShape;
  /** What a screen reader says in place of the gauge and its children. */
  label: string;
  /** The filled share, from 0 to 1. */
  fraction: number;
  /** Marks a reference value, from 0 to 1. */
  tickFraction?: number;
  color: ColorName;
  children: ReactNode;
}

/** Grows with the device's text size, so that its `GaugeText` children keep fitting inside it. */
export function Gauge({
  shape,
  label,
  fraction,
  tickFraction,
  color,
  children,
}: GaugeProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const { width, height } = SHAPES[shape];
  const radius = width / 2;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${-radius} ${-radius} ${width} ${height}`}
      >
        <Path d={buildArcPath(shape, 0, 1)} fill={colors.overlay} />
        <Path d={buildArcPath(shape, 0, fraction)} fill={colors[color]} />
        {tickFraction !== undefined && (
          <Path d={buildTickPath(shape, tickFraction)} fill={colors.text} />
        )}
      </Svg>
      <View style={styles.content(shape, scale)}>{children}</View>
    </View>
  );
}

/** Stops growing at the same text size as its `Gauge`. */
export function GaugeText(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_SCALE} {...props} />;
}

function buildTickPath(shape: GaugeShape, fraction: number): string {
  const startFraction = fraction - TICK_HALF_WIDTH_FRACTION;
  const endFraction = fraction + TICK_HALF_WIDTH_FRACTION;
  return buildArcPath(shape, startFraction, endFraction, TICK_OVERHANG);
}

function buildArcPath(
  shape: GaugeShape,
  startFraction: number,
  endFraction: number,
  overhang = 0,
): string {
  const { width, thickness, startAngle, sweepAngle } = SHAPES[shape];
  const trackRadius = width / 2 - TICK_OVERHANG;
  const buildPath = arc().cornerRadius(thickness / 2);
  const path = buildPath({
    innerRadius: trackRadius - thickness - overhang,
    outerRadius: trackRadius + overhang,
    startAngle: startAngle + startFraction * sweepAngle,
    endAngle: startAngle + endFraction * sweepAngle,
  });
  return path ?? '';
}

const styles = StyleSheet.create({
  content: (shape: GaugeShape, scale: number) => ({
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: shape === 'ring' ? 'center' : 'flex-end',
    paddingHorizontal: 18 * scale,
  }),
});
