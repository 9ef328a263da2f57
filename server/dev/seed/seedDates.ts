import { addDays, format, set, startOfISOWeek, subWeeks } from 'date-fns';

export function getWeekStart(now: Date, weeksAgo: number): Date {
  return subWeeks(startOfISOWeek(now), weeksAgo);
}

/** Noon keeps the timestamp on Sunday in most time zones of a device. */
export function getSundayNoon(now: Date, weeksAgo: number): Date {
  return set(addDays(getWeekStart(now, weeksAgo), 6), { hours: 12 });
}

export function toLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
