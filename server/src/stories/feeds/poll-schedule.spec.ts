import { describe, expect, it } from 'vitest';
import { calculateRetryDelayMs } from './poll-schedule.js';

describe('calculateRetryDelayMs', () => {
  it('limits the backoff to an hour', () => {
    expect(calculateRetryDelayMs(60_000, 5000, 0)).toBe(3_600_000);
  });

  it('limits Retry-After to a day', () => {
    expect(calculateRetryDelayMs(60_000, 1, 1e15)).toBe(86_400_000);
  });
});
