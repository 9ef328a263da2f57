import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '../units/decimal';
import { countDaysBetween, countDaysSince, toCalendarMonth } from './calendarDate';
import { getWeekEnd } from './weeks';

interface DatedRace {
  date: string;
  isEstimated: boolean;
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function formatWithPattern(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "18 Apr", or "18 Apr 2028" outside the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatWithPattern(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

/** "Sun 18 Apr", with the year outside the year of `today`. */
export function formatWeekdayDate(date: string, today: string): string {
  return `${formatWithPattern(date, 'EEE')} ${formatShortDate(date, today)}`;
}

/** "Monday 11 January". */
export function formatLongDate(date: string): string {
  return formatWithPattern(date, 'EEEE d MMMM');
}

/** `{ day: '7', month: 'Mar' }`, for date tiles and chart axes. */
export function formatDateParts(date: string): { day: string; month: string } {
  return { day: formatWithPattern(date, 'd'), month: formatWithPattern(date, 'MMM') };
}

/** "7 Mar", or "~7 Mar" for an estimated date. */
export function formatShortRaceDate(race: DatedRace, today: string): string {
  return `${race.isEstimated ? '~' : ''}${formatShortDate(race.date, today)}`;
}

/** "Sun 18 Apr", or "Sun 18 Apr (expected)" for an estimated date. */
export function formatRaceDate(race: DatedRace, today: string): string {
  return `${formatWeekdayDate(race.date, today)}${race.isEstimated ? ' (expected)' : ''}`;
}

/** "4 – 17 Apr", "11 Mar – 3 Apr" or "Today – 6 Mar". */
export function formatDateRange(startDate: string, endDate: string, today: string): string {
  const endText = formatShortDate(endDate, today);
  if (startDate === today) return endDate === today ? 'Today' : `Today – ${endText}`;
  if (startDate === endDate) return endText;
  if (!isSameYear(startDate, endDate)) return `${formatShortDate(startDate, today)} – ${endText}`;

  const isSameMonth = toCalendarMonth(startDate) === toCalendarMonth(endDate);
  return `${formatWithPattern(startDate, isSameMonth ? 'd' : 'd MMM')} – ${endText}`;
}

/** "4 – 10 Jan" or "28 Dec – 3 Jan". Training weeks are recent, so the year is left out. */
export function formatWeekRange(weekStart: string): string {
  const start = formatDateParts(weekStart);
  const end = formatDateParts(getWeekEnd(weekStart));
  const startText = start.month === end.month ? start.day : `${start.day} ${start.month}`;
  return `${startText} – ${end.day} ${end.month}`;
}

/** "today", "yesterday" or "2 days ago". */
export function formatDaysAgo(dayCount: number): string {
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

/** "Updated 2 days ago" for the ISO timestamp `updatedAt`. */
export function formatLastUpdated(updatedAt: string, today: string): string {
  return `Updated ${formatDaysAgo(countDaysSince(updatedAt, today))}`;
}

/** "97 days to go", "Race day" or "3 days ago". */
export function formatCountdown(raceDate: string, today: string): string {
  const dayCount = countDaysBetween(today, raceDate);
  if (dayCount === 0) return 'Race day';
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} to go` : `${formatCount(-dayCount, 'day')} ago`;
}
