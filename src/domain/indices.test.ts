import type { CycleBand, CyclePhase } from '@/services/api/schema';
import {
  countBandValues,
  findPastValue,
  findPhaseStartDate,
  getFractionOfBand,
  unwrapCycleValues,
  wrapCycleValue,
} from './indices';

const LATE_BULL_BAND: CycleBand = { phase: 'late_bull', minValue: 46, maxValue: 70 };

describe('findPastValue', () => {
  const readings = [
    { date: '2026-01-13', value: 41 },
    { date: '2026-01-14', value: 64 },
    { date: '2026-01-15', value: 68 },
  ];

  it.each([
    ['2026-01-15T00:00:00Z', 64],
    ['2026-01-15T23:59:59Z', 64],
    ['2026-01-16T00:00:00Z', 68],
  ])('at %s takes %i as the value of the previous UTC day', (now, expected) => {
    expect(findPastValue(readings, 1, Date.parse(now))).toBe(expected);
  });

  it('returns undefined for a day without a reading', () => {
    expect(findPastValue(readings, 30, Date.parse('2026-01-15T12:00:00Z'))).toBeUndefined();
  });
});

describe('findPhaseStartDate', () => {
  function buildHistory(phases: CyclePhase[]) {
    return phases.map((phase, index) => ({ date: `2026-01-0${index + 1}`, value: 50, phase }));
  }

  it('returns the day of the latest change of phase', () => {
    const history = buildHistory(['late_bull', 'early_bull', 'late_bull', 'late_bull']);

    expect(findPhaseStartDate(history)).toBe('2026-01-03');
  });

  it('returns undefined when the whole history is one phase', () => {
    expect(findPhaseStartDate(buildHistory(['bear', 'bear']))).toBeUndefined();
  });
});

describe('unwrapCycleValues', () => {
  it.each([
    { values: [40, 45, 43], expected: [40, 45, 43] },
    { values: [99, 100, 0, 3], expected: [99, 100, 101, 104] },
    { values: [1, 100, 2], expected: [1, -1, 2] },
  ])('plots $values as $expected', ({ values, expected }) => {
    const points = unwrapCycleValues(values.map((value, time) => ({ time, value })));

    expect(points.map((point) => point.value)).toEqual(expected);
  });
});

describe('wrapCycleValue', () => {
  it.each([
    [100, 100],
    [101, 0],
    [-1, 100],
  ])('restores %i to %i', (value, expected) => {
    expect(wrapCycleValue(value)).toBe(expected);
  });
});

describe('countBandValues', () => {
  it('includes both limits', () => {
    expect(countBandValues(LATE_BULL_BAND)).toBe(25);
  });
});

describe('getFractionOfBand', () => {
  it.each([
    [46, 0.02],
    [58, 0.5],
    [70, 0.98],
  ])('maps %i to %f of the band from 46 to 70', (value, expected) => {
    expect(getFractionOfBand(value, LATE_BULL_BAND)).toBe(expected);
  });
});
