import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import { type ChartGeometry, type ChartPoint, findNearestPoint } from '@/domain/chart';
import { ChartLabel } from './ChartLabel';

const DRAG_ACTIVATION_DISTANCE = 6;
const MARKER_HIT_DISTANCE = { drag: 10, tap: 22 };

export interface ChartMarker {
  time: number;
  /** Defaults to the value of the line at `time`. */
  value?: number;
  /** Shown while the cursor is over the marker. */
  label?: string;
  onPress?: () => void;
}

export interface ChartFormatters {
  formatValue: (value: number) => string;
  formatTime: (time: number) => string;
}

interface ChartCursorProps extends ChartFormatters {
  points: ChartPoint[];
  markers: ChartMarker[];
  geometry: ChartGeometry;
  width: number;
  height: number;
}

/** Covers a chart, shows the value and time under a horizontal drag, and reports taps on markers. */
export function ChartCursor(props: ChartCursorProps): ReactNode {
  const [dragX, setDragX] = useState<number | null>(null);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onUpdate((event) => setDragX(event.x))
        .onFinalize(() => setDragX(null)),
    [],
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .onStart((position) => findTappedMarker(props, position)?.onPress?.());
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={styles.overlay}>
        {dragX !== null && <CursorReadout dragX={dragX} {...props} />}
      </View>
    </GestureDetector>
  );
}

function findTappedMarker(
  { points, markers, geometry }: ChartCursorProps,
  { x, y }: { x: number; y: number },
): ChartMarker | undefined {
  const { scaleTime, scaleValue } = geometry;
  const hitMarkers = markers.filter(
    ({ time, value = findNearestPoint(points, time).value }) =>
      Math.hypot(scaleTime(time) - x, scaleValue(value) - y) <= MARKER_HIT_DISTANCE.tap,
  );
  return hitMarkers.length > 0 ? findNearestPoint(hitMarkers, scaleTime.invert(x)) : undefined;
}

function CursorReadout({
  dragX,
  points,
  markers,
  geometry,
  width,
  height,
  formatValue,
  formatTime,
}: ChartCursorProps & { dragX: number }): ReactNode {
  const { colors } = useUnistyles().theme;
  const { scaleTime, scaleValue } = geometry;
  const point = findNearestPoint(points, scaleTime.invert(dragX));
  const x = scaleTime(point.time);
  const marker = markers.find(
    ({ time }) => Math.abs(scaleTime(time) - x) <= MARKER_HIT_DISTANCE.drag,
  );
  return (
    <>
      <Svg width={width} height={height}>
        <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.textMuted} />
        <Circle cx={x} cy={scaleValue(point.value)} r={4} fill={colors.text} />
      </Svg>
      <ChartLabel x={x} top={0} offset={8} chartWidth={width}>
        <View style={styles.readout}>
          <Text font="mono">{formatValue(point.value)}</Text>
          <Text size="xs" color="textMuted">
            {formatTime(point.time)}
          </Text>
          {marker?.label !== undefined && (
            <Text size="xs" font="medium" color="accent" numberOfLines={3}>
              {marker.label}
            </Text>
          )}
        </View>
      </ChartLabel>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  readout: {
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.xxs,
    borderRadius: theme.radii.tag,
    backgroundColor: theme.colors.overlay,
  },
}));
