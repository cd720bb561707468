import { describe, expect, it } from 'vitest';
import { getRetryTime } from './retry-policy.js';

describe('getRetryTime', () => {
  it.each([
    ['2026-03-01T00:00:00Z', '2026-03-01T00:00:02Z'],
    ['2026-03-01T00:04:00Z', '2026-03-01T00:05:00Z'],
    ['2026-03-03T00:00:00Z', '2026-03-03T01:00:00Z'],
  ])('retries a failure of %s at %s', (failedAt, expectedTime) => {
    const firstFailedAt = new Date('2026-03-01T00:00:00Z');

    expect(getRetryTime(firstFailedAt, new Date(failedAt))).toEqual(new Date(expectedTime));
  });
});
