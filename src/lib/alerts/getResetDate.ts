import { addCalendarMonths, toCalendarMonth } from '../dates/calendarDate';

/** The first day of next month, when the free allowance starts again and paused matches are released. */
export function getResetDate(today: string): string {
  return addCalendarMonths(`${toCalendarMonth(today)}-01`, 1);
}
