import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import { deviceLanguageTag, deviceUses24HourClock } from './device-locale';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

function getHourOptions(): Intl.DateTimeFormatOptions {
  if (deviceUses24HourClock === null) {
    return { hour: 'numeric' };
  }
  return deviceUses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
}

function formatTime(instant: Instant): string {
  return new Date(instant).toLocaleTimeString(deviceLanguageTag, {
    ...getHourOptions(),
    minute: '2-digit',
  });
}

/** Formats like `15 Jan 2024`. */
export function formatDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString(deviceLanguageTag, DATE_OPTIONS);
}

/** Formats the UTC day of `instant`, which is the same in every time zone of the device. */
export function formatUtcDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString(deviceLanguageTag, {
    ...DATE_OPTIONS,
    timeZone: 'UTC',
  });
}

/** Formats like `Today`, `Yesterday`, `21 Nov` or, in another year, `21 Nov 2025`. */
export function formatDay(instant: Instant, now: number): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) {
    return t('today');
  }
  if (dayCount === 1) {
    return t('yesterday');
  }
  if (!isSameYear(instant, now)) {
    return formatDate(instant);
  }
  return new Date(instant).toLocaleDateString(deviceLanguageTag, {
    day: 'numeric',
    month: 'short',
  });
}

/** Formats like `Today, 07:12`. */
export function formatDayAndTime(instant: Instant, now: number): string {
  return t('dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) });
}

/** Formats like `07:12`, with the day unless it is today. */
export function formatRecentTime(instant: Instant, now: number): string {
  return differenceInCalendarDays(now, instant) === 0
    ? formatTime(instant)
    : formatDayAndTime(instant, now);
}

/** Formats in the largest whole unit, like `58m`, `21h` or `3d`; at least `1m`. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.floor(durationMs / millisecondsInMinute));
  if (minutes < 60) {
    return t('age.minutes', { count: minutes });
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('age.hours', { count: hours })
    : t('age.days', { count: Math.floor(hours / 24) });
}

export function formatAge(instant: Instant, now: number): string {
  const ageMs = now - new Date(instant).getTime();
  return ageMs < millisecondsInMinute ? t('age.now') : formatDuration(ageMs);
}
