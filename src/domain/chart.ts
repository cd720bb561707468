import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

/** Charts only position pixels, so their values are floats. `time` is in epoch milliseconds. */
export interface ChartPoint {
  time: number;
  value: number;
}

interface ChartFrame {
  width: number;
  height: number;
  paddingTop: number;
  paddingBottom: number;
  /** A value that must be in view although no point reaches it. */
  threshold?: number;
  /** The least span of the value axis, as a fraction of the highest value. */
  minSpanFraction?: number;
}

export interface ChartGeometry {
  scaleTime: ScaleLinear<number, number>;
  scaleValue: ScaleLinear<number, number>;
  linePath: string;
  areaPath: string;
}

/** `points` must not be empty, here and in the functions below. */
export function buildChartGeometry(
  points: ChartPoint[],
  { width, height, paddingTop, paddingBottom, threshold, minSpanFraction = 0 }: ChartFrame,
): ChartGeometry {
  const times = points.map((point) => point.time);
  const values = points.map((point) => point.value).concat(threshold ?? []);
  const scaleTime = scaleLinear([Math.min(...times), Math.max(...times)], [0, width]).clamp(true);
  const low = Math.min(...values);
  const high = Math.max(...values);
  const margin = Math.max(high * minSpanFraction - (high - low), 0) / 2;
  const scaleValue = scaleLinear(
    [low - margin, high + margin],
    [height - paddingBottom, paddingTop],
  );
  const getX = (point: ChartPoint): number => scaleTime(point.time);
  const getY = (point: ChartPoint): number => scaleValue(point.value);
  return {
    scaleTime,
    scaleValue,
    linePath: line(getX, getY).digits(1)(points) ?? '',
    areaPath: area(getX, height, getY).digits(1)(points) ?? '',
  };
}

export function findNearestPoint<Point extends { time: number }>(
  points: Point[],
  time: number,
): Point {
  return points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time) ? point : nearest,
  );
}

export function findExtremes(points: ChartPoint[]): { low: ChartPoint; high: ChartPoint } {
  return {
    low: points.reduce((low, point) => (point.value < low.value ? point : low)),
    high: points.reduce((high, point) => (point.value > high.value ? point : high)),
  };
}

export function insertPoint(points: ChartPoint[], point: ChartPoint): ChartPoint[] {
  return [...points, point].sort((left, right) => left.time - right.time);
}

export function isFalling(points: ChartPoint[]): boolean {
  return (points.at(-1)?.value ?? 0) < (points[0]?.value ?? 0);
}
