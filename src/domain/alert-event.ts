import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { AlertEvent } from '@/services/api/schema';
import type { Period } from './period';

/** The chart covers the whole window of a percent move. */
export function getChartPeriod({ firedAt, windowHours }: AlertEvent): Period {
  const hoursBefore = Math.max(6, (windowHours ?? 0) + 1);
  return getPeriodAround(firedAt, { hoursBefore, minutesAfter: 120 });
}

// Stories and transfers are listed newest first. Their periods end soon after the event, so that
// what followed it does not displace what preceded it.

export function getStoryPeriod({ firedAt }: AlertEvent): Period {
  return getPeriodAround(firedAt, { hoursBefore: 24, minutesAfter: 30 });
}

export function getWhalePeriod({ firedAt }: AlertEvent): Period {
  return getPeriodAround(firedAt, { hoursBefore: 6, minutesAfter: 5 });
}

function getPeriodAround(
  timestamp: string,
  { hoursBefore, minutesAfter }: { hoursBefore: number; minutesAfter: number },
): Period {
  return {
    from: subHours(timestamp, hoursBefore).toISOString(),
    to: addMinutes(timestamp, minutesAfter).toISOString(),
  };
}
