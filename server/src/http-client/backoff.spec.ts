import { AxiosError } from 'axios';
import { describe, expect, it } from 'vitest';
import { calculateBackoffMs, getRetryAfterMs } from './backoff.js';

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

describe('getRetryAfterMs', () => {
  it.each([
    ['30', 30_000],
    ['999999999', 60_000],
    ['soon', 0],
    [undefined, 0],
  ])('reads the header %j as %i ms', (header, expectedMs) => {
    const response = { headers: { 'retry-after': header } };
    const error = Object.assign(new AxiosError(), { response });

    expect(getRetryAfterMs(error, 60_000)).toBe(expectedMs);
  });
});
