import { formatAge, formatDay, formatUtcDate } from './format-date';

const NOW = new Date(2027, 5, 15, 9, 30).getTime();

describe('formatAge', () => {
  it.each([
    [-5, 'now'],
    [59, 'now'],
    [60, '1m'],
    [3599, '59m'],
    [3600, '1h'],
    [86_400, '1d'],
  ])('shows an age of %i seconds as %s', (ageSeconds, expected) => {
    expect(formatAge(NOW - ageSeconds * 1000, NOW)).toBe(expected);
  });
});

describe('formatDay', () => {
  it.each([
    [new Date(2027, 5, 15, 0, 0), 'Today'],
    [new Date(2027, 5, 14, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 2), 'Jan 2'],
    [new Date(2026, 10, 21), 'Nov 21, 2026'],
  ])('shows %s as %s', (instant, expected) => {
    expect(formatDay(instant, NOW)).toBe(expected);
  });
});

describe('formatUtcDate', () => {
  it.each(['2026-01-15', '2026-01-15T23:59:59Z', '2026-01-14T16:00:00-08:00'])(
    'shows %s as its UTC day',
    (instant) => {
      expect(formatUtcDate(instant)).toBe('Jan 15, 2026');
    },
  );
});
