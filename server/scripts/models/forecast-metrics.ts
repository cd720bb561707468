import { calculateMean } from '../../src/indices/statistics.js';

const CALIBRATION_BIN_COUNT = 10;

export interface ScoredForecast {
  confidence: number;
  isHit: boolean;
}

export interface ValuePair {
  actual: number;
  expected: number;
}

/** The gap between confidence and hit rate in ten equal-width bins, weighted by bin size. */
export function calculateCalibrationError(forecasts: ScoredForecast[]): number {
  const gapSums = new Map<number, number>();
  for (const { confidence, isHit } of forecasts) {
    const binIndex = Math.ceil(confidence * CALIBRATION_BIN_COUNT);
    gapSums.set(binIndex, (gapSums.get(binIndex) ?? 0) + confidence - Number(isHit));
  }
  const totalGap = [...gapSums.values()].reduce((sum, gapSum) => sum + Math.abs(gapSum), 0);
  return totalGap / forecasts.length;
}

export function calculateMeanAbsoluteError(pairs: ValuePair[]): number {
  return calculateMean(pairs.map(({ actual, expected }) => Math.abs(actual - expected)));
}

export function calculatePearsonCorrelation(pairs: ValuePair[]): number {
  const actualMean = calculateMean(pairs.map((pair) => pair.actual));
  const expectedMean = calculateMean(pairs.map((pair) => pair.expected));
  const covariance = calculateMean(
    pairs.map(({ actual, expected }) => (actual - actualMean) * (expected - expectedMean)),
  );
  const actualVariance = calculateMean(pairs.map((pair) => (pair.actual - actualMean) ** 2));
  const expectedVariance = calculateMean(pairs.map((pair) => (pair.expected - expectedMean) ** 2));
  return covariance / Math.sqrt(actualVariance * expectedVariance);
}
