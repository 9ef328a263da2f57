import { addCalendarMonths } from '../dates/calendarDate';

/** The first day of next month, when the free allowance starts again and paused matches are released. */
export function getResetDate(today: string): string {
  return addCalendarMonths(`${today.slice(0, 7)}-01`, 1);
}
