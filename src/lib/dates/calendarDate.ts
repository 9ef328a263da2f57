import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a 'YYYY-MM-DD' string, so `<` and `>` compare dates. `new Date(string)` would read it as UTC
// midnight, which is the previous day west of UTC; `parseISO` reads it as local midnight.

/** The local calendar date of an instant, given as a `Date` or an ISO timestamp. */
export function toCalendarDate(instant: Date | string): string {
  return lightFormat(typeof instant === 'string' ? parseISO(instant) : instant, 'yyyy-MM-dd');
}

/** The ISO timestamp at which the calendar date `date` starts in the local time zone. */
export function getDayStartTimestamp(date: string): string {
  return parseISO(date).toISOString();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The local calendar days from the ISO `timestamp` to `today`. */
export function countDaysSince(timestamp: string, today: string): number {
  return countDaysBetween(toCalendarDate(timestamp), today);
}

/** The 'YYYY-MM' of a calendar date. */
export function toCalendarMonth(date: string): string {
  return date.slice(0, 7);
}

/** Ascending order for calendar dates, ISO timestamps and ids. Unlike `localeCompare`, it is the same on every phone. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
