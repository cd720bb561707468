import { calculateMean } from './statistics.js';

/** How many daily closes one reading needs: four years. */
export const CYCLE_WINDOW_DAYS = 1461;

const TREND_WINDOW_DAYS = 200;
const SMOOTHING_WINDOW_DAYS = 30;

/** The ratio to the 4-year average that separates cheap from expensive. */
const NEUTRAL_VALUATION_RATIO = 1.8;

/** The angle at which one cycle ends and the next starts. It decreases through the cycle. */
const START_DEGREES = 225;
const END_DEGREES = START_DEGREES - 360;

const LAST_BAND = {
  phase: 'bear',
  minValue: 86,
  maxValue: 100,
  startDegrees: -15,
  endDegrees: END_DEGREES,
} as const;

export const CYCLE_BANDS = [
  {
    phase: 'accumulation',
    minValue: 0,
    maxValue: 20,
    startDegrees: START_DEGREES,
    endDegrees: 165,
  },
  { phase: 'early_bull', minValue: 21, maxValue: 45, startDegrees: 165, endDegrees: 90 },
  { phase: 'late_bull', minValue: 46, maxValue: 70, startDegrees: 90, endDegrees: 15 },
  { phase: 'distribution', minValue: 71, maxValue: 85, startDegrees: 15, endDegrees: -15 },
  LAST_BAND,
] as const;

export type CyclePhase = (typeof CYCLE_BANDS)[number]['phase'];

interface CyclePosition {
  value: number;
  ratioTo200DayAverage: number;
  ratioTo4YearAverage: number;
}

/** `closes` holds Bitcoin's last `CYCLE_WINDOW_DAYS` daily closes, oldest first. */
export function calculateCycleIndex(closes: number[]): CyclePosition {
  const smoothedPrice = calculateMean(closes.slice(-SMOOTHING_WINDOW_DAYS));
  const ratioTo200DayAverage = smoothedPrice / calculateMean(closes.slice(-TREND_WINDOW_DAYS));
  const ratioTo4YearAverage = smoothedPrice / calculateMean(closes);
  const value = calculateCycleValue(ratioTo4YearAverage, ratioTo200DayAverage);
  return { value, ratioTo200DayAverage, ratioTo4YearAverage };
}

/** Maps the angle of the point (valuation, trend) linearly onto the values of its band. */
export function calculateCycleValue(
  ratioTo4YearAverage: number,
  ratioTo200DayAverage: number,
): number {
  const valuation = Math.log(ratioTo4YearAverage / NEUTRAL_VALUATION_RATIO);
  const trend = Math.log(ratioTo200DayAverage);
  const signedDegrees = (Math.atan2(trend, valuation) * 180) / Math.PI;
  const degrees = signedDegrees <= END_DEGREES ? signedDegrees + 360 : signedDegrees;

  const band = CYCLE_BANDS.find(({ endDegrees }) => degrees > endDegrees) ?? LAST_BAND;
  const progress = (band.startDegrees - degrees) / (band.startDegrees - band.endDegrees);
  return Math.round(band.minValue + progress * (band.maxValue - band.minValue));
}

export function getCyclePhase(value: number): CyclePhase {
  const band = CYCLE_BANDS.find(({ maxValue }) => value <= maxValue) ?? LAST_BAND;
  return band.phase;
}
