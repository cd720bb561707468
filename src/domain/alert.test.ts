import { buildAlert, buildAlertEvent } from '../../dev/fake-api/fixtures/alerts';
import { findCrossings, findWindowStartPrice, isConditionMet } from './alert';
import { getChartPeriod } from './alert-event';

const HOUR_MS = 3_600_000;

function buildHourlyPoints(values: number[]) {
  return values.map((value, index) => ({ time: index * HOUR_MS, value }));
}

describe('isConditionMet', () => {
  it.each([
    ['price_level', 'above', '100', '100.01', true],
    ['price_level', 'above', '100', '100', false],
    ['price_level', 'below', '100', '99.99', true],
    ['price_level', 'below', '100', '100', false],
    ['price_level', 'crosses', '100', '120', false],
    ['pct_move', 'above', '5', '6', true],
    ['pct_move', 'above', '5', '-6', false],
    ['pct_move', 'below', '5', '-6', true],
    ['pct_move', 'below', '5', '2', false],
    ['pct_move', 'crosses', '5', '-6', true],
    ['pct_move', 'crosses', '5', '5', false],
    ['coin_sentiment', 'below', '-0.15', '-0.2', true],
  ] as const)('for %s %s %s at %s is %s', (type, operator, threshold, value, expected) => {
    expect(isConditionMet(buildAlert({ type, operator, threshold }), value)).toBe(expected);
  });
});

describe('findCrossings', () => {
  it.each([
    [[90, 110, 90, 110], 3],
    [[110, 120, 130], 0],
    [[90, 100, 90], 0],
    [[], 0],
  ])('counts the crossings of 100 in %j as %i', (values, expectedCount) => {
    expect(findCrossings(buildHourlyPoints(values), 100)).toHaveLength(expectedCount);
  });

  it('interpolates the time of a crossing', () => {
    const points = buildHourlyPoints([90, 130]);

    expect(findCrossings(points, 100)).toEqual([{ time: 900_000, value: 100 }]);
  });
});

describe('findWindowStartPrice', () => {
  const points = buildHourlyPoints([100, 101, 102, 103]);

  it("returns the price at the window's start", () => {
    expect(findWindowStartPrice(points, 2, 3 * HOUR_MS)).toBe(101);
  });

  it('returns null for a window that starts before the history', () => {
    expect(findWindowStartPrice(points, 24, 3 * HOUR_MS)).toBeNull();
  });
});

describe('getChartPeriod', () => {
  it('covers the whole window of a percent move', () => {
    const event = buildAlertEvent({ windowHours: 48, firedAt: '2026-01-15T12:00:00.000Z' });

    expect(getChartPeriod(event)).toEqual({
      from: '2026-01-13T11:00:00.000Z',
      to: '2026-01-15T14:00:00.000Z',
    });
  });
});
