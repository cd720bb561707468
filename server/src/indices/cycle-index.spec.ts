import { describe, expect, it } from 'vitest';
import { calculateCycleValue, getCyclePhase } from './cycle-index.js';

describe('getCyclePhase', () => {
  it.each([
    [0, 'accumulation'],
    [20, 'accumulation'],
    [21, 'early_bull'],
    [45, 'early_bull'],
    [46, 'late_bull'],
    [70, 'late_bull'],
    [71, 'distribution'],
    [85, 'distribution'],
    [86, 'bear'],
    [100, 'bear'],
  ])('puts %i in %s', (value, expectedPhase) => {
    expect(getCyclePhase(value)).toBe(expectedPhase);
  });
});

describe('calculateCycleValue', () => {
  it.each([
    ['cheap with a weak trend', 'accumulation', 0.9, 0.9],
    ['cheap and rising', 'early_bull', 1.2, 1.3],
    ['expensive and rising', 'late_bull', 5, 1.8],
    ['expensive with a fading trend', 'distribution', 4, 1],
    ['falling from expensive', 'bear', 2.8, 0.7],
  ])('reads %s as %s', (_title, expectedPhase, ratioTo4YearAverage, ratioTo200DayAverage) => {
    const value = calculateCycleValue(ratioTo4YearAverage, ratioTo200DayAverage);

    expect(getCyclePhase(value)).toBe(expectedPhase);
  });

  it.each([
    [224.9, 0],
    [165.1, 20],
    [164.9, 21],
    [90.1, 45],
    [89.9, 46],
    [15.1, 70],
    [14.9, 71],
    [-14.9, 85],
    [-15.1, 86],
    [-134.9, 100],
  ])('maps an angle of %f degrees to %i', (degrees, expectedValue) => {
    const radians = (degrees * Math.PI) / 180;

    const value = calculateCycleValue(
      1.8 * Math.exp(Math.cos(radians)),
      Math.exp(Math.sin(radians)),
    );

    expect(value).toBe(expectedValue);
  });
});
