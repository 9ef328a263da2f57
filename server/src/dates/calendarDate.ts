import { tz } from '@date-fns/tz';
import { addMonths, format, parseISO, subHours } from 'date-fns';

const DATE_FORMAT = 'yyyy-MM-dd';
const MAX_HOURS_BEHIND_UTC = 12;

export function toCalendarDate(instant: Date, timeZone = 'UTC'): string {
  return format(instant, DATE_FORMAT, { in: tz(timeZone) });
}

/** The date in the westernmost time zone. Every earlier date is past for every athlete. */
export function getEarliestToday(now: Date): string {
  return subHours(now, MAX_HOURS_BEHIND_UTC).toISOString().slice(0, DATE_FORMAT.length);
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), DATE_FORMAT);
}
