import { describe, expect, it } from 'vitest';
import { calculateFearGreed, getFearGreedLabel } from './fear-greed.js';

function buildCloses(getLogPrice: (dayIndex: number) => number) {
  return Array.from({ length: 270 }, (_, dayIndex) => 100 * Math.exp(getLogPrice(dayIndex)));
}

describe('getFearGreedLabel', () => {
  it.each([
    [0, 'extreme_fear'],
    [24, 'extreme_fear'],
    [25, 'fear'],
    [44, 'fear'],
    [45, 'neutral'],
    [55, 'neutral'],
    [56, 'greed'],
    [75, 'greed'],
    [76, 'extreme_greed'],
    [100, 'extreme_greed'],
  ])('labels %i as %s', (value, expectedLabel) => {
    expect(getFearGreedLabel(value)).toBe(expectedLabel);
  });
});

describe('calculateFearGreed', () => {
  it.each([
    [0.01, 100],
    [-0.01, 0],
  ])('scores the momentum of a steady daily return of %f as %i', (dailyReturn, expectedScore) => {
    const closes = buildCloses((dayIndex) => dayIndex * dailyReturn);

    expect(calculateFearGreed(closes, null).momentum).toBe(expectedScore);
  });

  it.each([
    [0.005, 100],
    [0.035, 50],
    [0.08, 0],
  ])('scores a daily volatility of %f as %i', (volatility, expectedScore) => {
    const closes = buildCloses((dayIndex) => (dayIndex % 2) * volatility);

    expect(calculateFearGreed(closes, null).volatility).toBe(expectedScore);
  });

  it.each([
    [-1, 42],
    [0, 49],
    [1, 57],
    [null, 49],
  ])('rounds a constant price with a mean sentiment of %s to %i', (sentiment, expectedValue) => {
    const closes = buildCloses(() => 0);

    expect(calculateFearGreed(closes, sentiment).value).toBe(expectedValue);
  });
});
