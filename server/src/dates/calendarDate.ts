import { tz } from '@date-fns/tz';
import { addMonths, format, parseISO } from 'date-fns';

const DATE_FORMAT = 'yyyy-MM-dd';

export function toCalendarDate(instant: Date, timeZone = 'UTC'): string {
  return format(instant, DATE_FORMAT, { in: tz(timeZone) });
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), DATE_FORMAT);
}
