import { describe, expect, it } from 'vitest';
import {
  calculateCalibrationError,
  calculateMeanAbsoluteError,
  calculatePearsonCorrelation,
} from './forecast-metrics.js';

const PAIRS = [
  { actual: 1, expected: 1 },
  { actual: 2, expected: 5 },
  { actual: 3, expected: 3 },
];

describe('forecast metrics', () => {
  it('does not cancel overconfidence in one bin against underconfidence in another', () => {
    const forecasts = [
      { confidence: 0.75, isHit: true },
      { confidence: 0.75, isHit: false },
      { confidence: 0.25, isHit: true },
      { confidence: 0.25, isHit: false },
    ];

    expect(calculateCalibrationError(forecasts)).toBe(0.25);
  });

  it('calculates the mean absolute error', () => {
    expect(calculateMeanAbsoluteError(PAIRS)).toBe(1);
  });

  it('calculates the Pearson correlation', () => {
    expect(calculatePearsonCorrelation(PAIRS)).toBeCloseTo(0.5);
  });
});
