import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ImpactFailureRow } from './impact.tables.js';

/** An older story gets no new prediction. It covers the feed's longest timeframe. */
export const MAX_STORY_AGE_MS = 8 * millisecondsInDay;

/** How long missing price history is reported as loading before it is reported as a failure. */
const HISTORY_TIMEOUT_MS = 2 * millisecondsInMinute;

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = millisecondsInHour;
const RETRY_DELAY_FACTOR = 0.25;

/** Exponential backoff: the delay is proportional to the time since the first failure. */
export function getRetryTime(firstFailedAt: Date, now: Date): Date {
  const delayMs = RETRY_DELAY_FACTOR * (now.getTime() - firstFailedAt.getTime());
  const boundedDelayMs = Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
  return new Date(now.getTime() + boundedDelayMs);
}

/** Whether a prediction that does not exist yet is expected shortly. */
export function isPredictionPending(
  publishedAt: Date,
  failure: ImpactFailureRow | null,
  now: Date,
): boolean {
  if (failure === null) {
    return now.getTime() - publishedAt.getTime() < MAX_STORY_AGE_MS;
  }
  const failureAgeMs = now.getTime() - failure.firstFailedAt.getTime();
  return failure.cause === 'missing_history' && failureAgeMs < HISTORY_TIMEOUT_MS;
}
