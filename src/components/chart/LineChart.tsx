import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import {
  buildChartGeometry,
  type ChartPoint,
  findExtremes,
  findNearestPoint,
  isFalling,
} from '@/domain/chart';
import type { ColorName } from '@/styles/tokens';
import { ChartCursor, type ChartFormatters, type ChartMarker } from './ChartCursor';
import { ChartLabel } from './ChartLabel';
import { ChartLine } from './ChartLine';

const LABEL_HEIGHT = 20;
const MARKER_RADIUS = 6;
const DASH_PATTERN = '4 4';

export interface LineChartProps extends ChartFormatters {
  /** Names the chart for screen readers. */
  label: string;
  /** Whether screen readers also hear the first, last, lowest and highest value. */
  hasSummary?: boolean;
  /** In time order. */
  points: ChartPoint[];
  height: number;
  /** Defaults to the colour of the trend. */
  color?: ColorName;
  isFilled?: boolean;
  hasExtremeLabels?: boolean;
  markers?: ChartMarker[];
  /** Draws a dashed horizontal line. */
  threshold?: number;
  /** Draws a labelled, dashed vertical line. */
  moment?: { time: number; label: string };
  /** Shown when there are too few points for a line. */
  emptyMessage?: string;
}

export function LineChart(props: LineChartProps): ReactNode {
  const { label, hasSummary = true, points, height, formatValue, emptyMessage } = props;
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (firstPoint === undefined || lastPoint === undefined || firstPoint === lastPoint) {
    return (
      <View style={[styles.empty, { height }]}>
        <Text color="textMuted" align="center">
          {emptyMessage ?? t('chart.empty')}
        </Text>
      </View>
    );
  }

  const { low, high } = findExtremes(points);
  const summary = t('chart.summary', {
    label,
    first: formatValue(firstPoint.value),
    last: formatValue(lastPoint.value),
    low: formatValue(low.value),
    high: formatValue(high.value),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={hasSummary ? summary : label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && <ChartPlot {...props} width={width} />}
    </View>
  );
}

function ChartPlot({
  points,
  width,
  height,
  color,
  isFilled,
  hasExtremeLabels = true,
  markers = [],
  threshold,
  moment,
  formatValue,
  formatTime,
}: LineChartProps & { width: number }): ReactNode {
  const { colors } = useUnistyles().theme;
  const paddingBottom = hasExtremeLabels ? LABEL_HEIGHT : MARKER_RADIUS;
  const paddingTop = moment ? paddingBottom + LABEL_HEIGHT : paddingBottom;
  const geometry = buildChartGeometry(points, {
    width,
    height,
    paddingTop,
    paddingBottom,
    threshold,
  });
  const { scaleTime, scaleValue } = geometry;
  const { low, high } = findExtremes(points);
  const extremeLabels = [
    { point: high, top: scaleValue(high.value) - LABEL_HEIGHT },
    { point: low, top: scaleValue(low.value) + 3 },
  ];
  const [startTime = 0] = scaleTime.domain();
  // A marker before the first point has no position on the line, unless it has its own value.
  const shownMarkers = markers.filter(
    ({ time, value }) => value !== undefined || time >= startTime,
  );
  const trendColor = isFalling(points) ? 'negative' : 'positive';

  return (
    <>
      <Svg width={width} height={height}>
        <ChartLine
          geometry={geometry}
          color={color ?? trendColor}
          strokeWidth={2}
          isFilled={isFilled}
        />
        {threshold !== undefined && (
          <Line
            x1={0}
            x2={width}
            y1={scaleValue(threshold)}
            y2={scaleValue(threshold)}
            stroke={colors.accent}
            strokeDasharray={DASH_PATTERN}
          />
        )}
        {moment && (
          <Line
            x1={scaleTime(moment.time)}
            x2={scaleTime(moment.time)}
            y1={0}
            y2={height}
            stroke={colors.accent}
            strokeDasharray={DASH_PATTERN}
          />
        )}
        {shownMarkers.map((marker, index) => (
          <Circle
            key={index}
            cx={Math.min(Math.max(scaleTime(marker.time), MARKER_RADIUS), width - MARKER_RADIUS)}
            cy={scaleValue(marker.value ?? findNearestPoint(points, marker.time).value)}
            r={MARKER_RADIUS - 1}
            fill={colors.accent}
            stroke={colors.canvas}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {hasExtremeLabels &&
        extremeLabels.map(({ point, top }) => (
          <ChartLabel key={top} x={scaleTime(point.time)} top={top} chartWidth={width}>
            <Text
              size="xs"
              font="mono"
              color="textMuted"
              maxFontSizeMultiplier={1}
              style={moment && styles.opaqueLabel}
            >
              {formatValue(point.value)}
            </Text>
          </ChartLabel>
        ))}
      {moment && (
        <ChartLabel x={scaleTime(moment.time)} top={0} offset={6} chartWidth={width}>
          <Text size="xs" color="accent" maxFontSizeMultiplier={1}>
            {moment.label}
          </Text>
        </ChartLabel>
      )}
      <ChartCursor
        points={points}
        markers={shownMarkers}
        geometry={geometry}
        width={width}
        height={height}
        formatValue={formatValue}
        formatTime={formatTime}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: { justifyContent: 'center' },
  // Keeps the vertical line of `moment` from striking through the digits.
  opaqueLabel: { borderRadius: theme.radii.tag, backgroundColor: theme.colors.canvas },
}));
