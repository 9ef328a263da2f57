import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, toCalendarDate } from './calendarDate';

const DAYS_PER_WEEK = 7;

/** The Monday of the week that contains `date`. */
function getWeekStart(date: string): string {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

/** The Sunday of the week that starts on `weekStart`. */
export function getWeekEnd(weekStart: string): string {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function getLastCompletedWeekStart(today: string): string {
  return addCalendarDays(getWeekStart(today), -DAYS_PER_WEEK);
}

/** The Mondays of the last `weekCount` completed weeks, oldest first. */
export function listCompletedWeekStarts(today: string, weekCount = 4): string[] {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) =>
    addCalendarDays(currentWeekStart, (index - weekCount) * DAYS_PER_WEEK),
  );
}
