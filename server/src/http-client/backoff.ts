import axios from 'axios';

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
  const response = axios.isAxiosError(error) ? error.response : undefined;
  return parseRetryAfterMs(response?.headers['retry-after'], maxDelayMs);
}

/** Reads a Retry-After `header`, which holds seconds or a date. Anything else gives 0. */
export function parseRetryAfterMs(header: unknown, maxDelayMs: number): number {
  if (typeof header !== 'string') {
    return 0;
  }
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * 1000;
  return delayMs > 0 ? Math.min(delayMs, maxDelayMs) : 0;
}
