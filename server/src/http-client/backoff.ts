import axios from 'axios';
import { retryAfter } from 'axios-retry';

interface BackoffRange {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Returns `initialDelayMs` for the first consecutive failure, and doubles it for each further one. */
export function calculateBackoffMs(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: BackoffRange,
): number {
  return Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}

/** Returns the delay, up to `maxDelayMs`, that a failed request's Retry-After asks for, or 0. */
export function getRetryAfterMs(error: unknown, maxDelayMs: number): number {
  return axios.isAxiosError(error) ? Math.min(retryAfter(error), maxDelayMs) : 0;
}
