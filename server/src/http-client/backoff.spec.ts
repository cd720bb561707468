import { afterEach, describe, expect, it, vi } from 'vitest';
import { calculateBackoffMs, parseRetryAfterMs } from './backoff.js';

describe('calculateBackoffMs', () => {
  it.each([
    [1, 1000],
    [3, 4000],
    [5000, 30_000],
  ])('waits after %i failures for %i ms', (failureCount, expectedMs) => {
    const range = { initialDelayMs: 1000, maxDelayMs: 30_000 };

    expect(calculateBackoffMs(failureCount, range)).toBe(expectedMs);
  });
});

describe('parseRetryAfterMs', () => {
  afterEach(() => vi.useRealTimers());

  it.each([
    ['30', 30_000],
    ['999999999', 60_000],
    ['Mon, 15 Jun 2026 12:00:30 GMT', 30_000],
    ['Mon, 15 Jun 2026 11:00:00 GMT', 0],
    ['soon', 0],
    [undefined, 0],
  ])('reads the header %j as %i ms', (header, expectedMs) => {
    vi.setSystemTime('2026-06-15T12:00:00Z');

    expect(parseRetryAfterMs(header, 60_000)).toBe(expectedMs);
  });
});
