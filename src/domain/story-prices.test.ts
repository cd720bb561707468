import Big from 'big.js';
import { calculateHoldingChange, getRemainingMs, getStoryChartPeriod } from './story-prices';

const HOUR_MS = 3_600_000;

describe('getRemainingMs', () => {
  it.each([
    ['1h', 3_599_999, 1],
    ['1h', 3_600_000, 0],
    ['24h', 3_600_000, 82_800_000],
    ['24h', 90_000_000, 0],
  ] as const)('of %s at an age of %i ms is %i', (period, storyAgeMs, expected) => {
    expect(getRemainingMs(period, storyAgeMs)).toBe(expected);
  });
});

describe('calculateHoldingChange', () => {
  const prices = { coinId: 'ethereum', priceAtPublicationUsd: '3000', currentPriceUsd: '3000.1' };

  it.each([
    ['uses the current price in the first hour', 0.5, {}, 'soFar', Big('0.4')],
    [
      'uses the 1h price during the first day',
      3,
      { priceAfter1hUsd: '3054.2' },
      '1h',
      Big('216.8'),
    ],
    [
      'prefers the 24h price',
      30,
      { priceAfter1hUsd: '3054.2', priceAfter24hUsd: '2900' },
      '24h',
      Big('-400'),
    ],
    ['has no amount without a later price', 3, { priceAfter1hUsd: null }, '1h', null],
    ['has no amount without a first price', 0.5, { priceAtPublicationUsd: null }, 'soFar', null],
  ])('%s', (_title, ageHours, overrides, period, changeUsd) => {
    const change = calculateHoldingChange(Big(4), { ...prices, ...overrides }, ageHours * HOUR_MS);

    expect(change).toEqual({ period, changeUsd });
  });
});

describe('getStoryChartPeriod', () => {
  it.each([
    [0, '2026-01-15T11:00:00.000Z'],
    [7, '2026-01-15T09:00:00.000Z'],
    [100, '2026-01-15T06:00:00.000Z'],
  ])('of a story from noon that is %i hours old starts at %s', (ageHours, from) => {
    const period = getStoryChartPeriod('2026-01-15T12:00:00.000Z', ageHours * HOUR_MS);

    expect(period).toEqual({ from, to: '2026-01-16T12:00:00.000Z' });
  });
});
