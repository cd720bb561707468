import { describe, expect, it } from 'vitest';
import { extractSignals } from './impact-features.js';

const INPUT = {
  title: 'Quarterly report',
  sentimentScore: 0,
  sourceCount: 1,
  publishedAt: new Date('2026-04-01T00:00:00Z'),
  coinSymbol: 'BTC',
  hourlyPrices: [...Array(168).fill(100), 100 * Math.exp(0.07)],
};

describe('extractSignals', () => {
  it('scales both volatilities to one day', () => {
    expect(extractSignals(INPUT)).toMatchObject({
      lastDayVolatility: expect.closeTo(0.01429, 4),
      lastWeekVolatility: expect.closeTo(0.00204, 4),
    });
  });

  it.each([
    ['Wednesday', '2026-04-01T12:00:00Z', 0],
    ['Friday', '2026-04-03T18:00:00Z', 0.75],
    ['Monday', '2026-04-06T00:00:00Z', -1],
  ])('measures the change in weekend share on %s at %s', (_weekday, time, expectedChange) => {
    const signals = extractSignals({ ...INPUT, publishedAt: new Date(time) });

    expect(signals.weekendShareChange).toBe(expectedChange);
  });
});
