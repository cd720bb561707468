import { millisecondsInDay } from 'date-fns/constants';

/** The longest `Retry-After` that a price source is granted. */
export const MAX_THROTTLING_MS = millisecondsInDay;

export class SourceThrottledError extends Error {
  constructor(readonly retryAtMs: number) {
    super(`The source throttles requests until ${new Date(retryAtMs).toISOString()}`);
  }
}
