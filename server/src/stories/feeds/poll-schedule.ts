import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const MAX_TTL_MINUTES = 60;
const MAX_BACKOFF_MS = millisecondsInHour;
const MAX_RETRY_AFTER_MS = millisecondsInDay;

export function clampTtlMinutes(ttlMinutes = 0): number {
  return Math.min(Math.max(Math.round(ttlMinutes), 0), MAX_TTL_MINUTES);
}

/** Doubles `intervalMs` for each consecutive failure after the first, and obeys Retry-After. */
export function calculateRetryDelayMs(
  intervalMs: number,
  failureCount: number,
  retryAfterMs: number,
): number {
  const backoffMs = Math.min(intervalMs * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}
