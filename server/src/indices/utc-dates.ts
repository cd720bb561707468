import { millisecondsInDay } from 'date-fns/constants';

/** Returns the UTC date `dayCount` days before today's, as YYYY-MM-DD. */
export function getUtcDateDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
