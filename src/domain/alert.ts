import Big, { type BigSource } from 'big.js';
import { millisecondsInHour } from 'date-fns/constants';
import type { Alert, AlertType } from '@/services/api/schema';
import { type ChartPoint, findNearestPoint } from './chart';
import { ASSET_COIN_IDS } from './whale-feed';

export const ALERT_TYPES: readonly AlertType[] = [
  'price_level',
  'pct_move',
  'coin_sentiment',
  'fear_greed',
  'whale',
  'breaking_news',
];

/** The coins whose transfers the server tracks. */
export const WHALE_COIN_IDS = [...new Set(Object.values(ASSET_COIN_IDS))];
export const MIN_SENTIMENT_STORY_COUNT = 3;

const MAX_WINDOW_START_GAP_MS = 2 * millisecondsInHour;

export type AlertCondition = Pick<Alert, 'type' | 'operator' | 'threshold' | 'windowHours'>;

export function isPremiumAlertType(type: AlertType): boolean {
  return type !== 'price_level' && type !== 'pct_move';
}

/** A null `coinId` means any coin. */
export function hasWhaleData(coinId: string | null): boolean {
  return coinId === null || WHALE_COIN_IDS.includes(coinId);
}

/** True for a condition that fires while it holds, as opposed to a crossing, transfer or story. */
export function isLevelTriggered({ type, operator }: AlertCondition): boolean {
  return type === 'pct_move' || operator === 'above' || operator === 'below';
}

/** Whether `currentValue` fires the alert at its next evaluation. For `pct_move` it is signed. */
export function isConditionMet(condition: AlertCondition, currentValue: BigSource): boolean {
  const { type, operator, threshold } = condition;
  if (threshold === null || !isLevelTriggered(condition)) {
    return false;
  }
  const value = Big(currentValue);
  if (operator === 'above') {
    return value.gt(threshold);
  }
  if (operator === 'crosses') {
    return value.abs().gt(threshold);
  }
  return type === 'pct_move' ? value.neg().gt(threshold) : value.lt(threshold);
}

/** Returns the points at which the line through `points` crosses `threshold`. */
export function findCrossings(points: ChartPoint[], threshold: number): ChartPoint[] {
  const isAbove = (point: ChartPoint): boolean => point.value > threshold;
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (previous === undefined || isAbove(previous) === isAbove(point)) {
      return [];
    }
    const fraction = (threshold - previous.value) / (point.value - previous.value);
    return { time: previous.time + fraction * (point.time - previous.time), value: threshold };
  });
}

/** Returns the price `windowHours` before `now`, or null if `points` has none near that time. */
export function findWindowStartPrice(
  points: ChartPoint[],
  windowHours: number,
  now: number,
): number | null {
  const startTime = now - windowHours * millisecondsInHour;
  const nearbyPoints = points.filter(
    (point) => Math.abs(point.time - startTime) <= MAX_WINDOW_START_GAP_MS,
  );
  return nearbyPoints.length === 0 ? null : findNearestPoint(nearbyPoints, startTime).value;
}

export function countAlertsInState(alerts: Alert[], state: Alert['state']): number {
  return alerts.filter((alert) => alert.state === state).length;
}
