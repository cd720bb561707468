import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { vi } from 'vitest';

/** Fakes only `Date`, because the database client and the HTTP servers need real timers. */
export function freezeClock(time: string | Date) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time) });
}

/** A day is 24 hours in every time zone. */
export function advanceClock(duration: Duration) {
  vi.setSystemTime(Date.now() + milliseconds(duration));
}
