import { formatDateRange, formatShortDate } from '../dates/formatDate';

/** `end` is missing between the first and the second tap on the calendar. */
export interface DateSelection {
  start: string;
  end?: string;
}

export function extendSelection(selection: DateSelection | undefined, date: string): DateSelection {
  if (selection === undefined || selection.end !== undefined) return { start: date };
  return date < selection.start ? { start: date, end: selection.start } : { start: selection.start, end: date };
}

export function describeSelection(selection: DateSelection | undefined, today: string): string {
  if (selection === undefined) return 'Showing the next 12 months. Tap the first day.';
  if (selection.end === undefined) return `From ${formatShortDate(selection.start, today)}. Now tap the last day.`;
  return formatDateRange(selection.start, selection.end, today);
}
