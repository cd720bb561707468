import { millisecondsInDay } from 'date-fns/constants';
import type { CycleBand, CycleIndexReading } from '@/services/api/schema';
import type { ChartPoint } from './chart';

export const MAX_INDEX_VALUE = 100;
const CYCLE_LENGTH = MAX_INDEX_VALUE + 1;

/** `date` is a UTC day, like `2026-01-15`. */
interface IndexReading {
  date: string;
  value: number;
}

export function toUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function toChartPoints(readings: IndexReading[]): ChartPoint[] {
  return readings.map(({ date, value }) => ({ time: Date.parse(date), value }));
}

/**
 * Shifts values by whole cycles, so that the step from 100 to 0 continues the line instead of
 * looking like a crash. `wrapCycleValue` restores a value.
 */
export function unwrapCycleValues(points: ChartPoint[]): ChartPoint[] {
  const unwrappedPoints: ChartPoint[] = [];
  for (const { time, value } of points) {
    const previousValue = unwrappedPoints.at(-1)?.value ?? value;
    const cycleCount = Math.round((previousValue - value) / CYCLE_LENGTH);
    unwrappedPoints.push({ time, value: value + cycleCount * CYCLE_LENGTH });
  }
  return unwrappedPoints;
}

export function wrapCycleValue(value: number): number {
  return value - Math.floor(value / CYCLE_LENGTH) * CYCLE_LENGTH;
}

/** Returns the value of the UTC day that is `dayCount` days before `now`, if it has a reading. */
export function findPastValue(
  readings: IndexReading[],
  dayCount: number,
  now: number,
): number | undefined {
  const date = toUtcDate(now - dayCount * millisecondsInDay);
  return readings.find((reading) => reading.date === date)?.value;
}

/** Returns the day on which the last phase began, or undefined when that is before `history`. */
export function findPhaseStartDate(history: CycleIndexReading[]): string | undefined {
  const phaseChanges = history.filter(
    (reading, index) => index > 0 && reading.phase !== history[index - 1]?.phase,
  );
  return phaseChanges.at(-1)?.date;
}

/** Both limits of a band are inclusive. */
export function countBandValues({ minValue, maxValue }: CycleBand): number {
  return maxValue - minValue + 1;
}

/** Returns the centre of the interval that `value` occupies in `band`, from 0 to 1. */
export function getFractionOfBand(value: number, band: CycleBand): number {
  return (value - band.minValue + 0.5) / countBandValues(band);
}
