import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatDate } from './format-date';

/** Returns the day of `date` on the device's calendar, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` is UTC midnight, the day before in the west. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatCalendarDate(calendarDate: string): string {
  return formatDate(parseCalendarDate(calendarDate));
}
