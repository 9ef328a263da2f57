import type { AlertMatch, AlertUsage } from '../../api/schema.generated';
import { toCalendarDate, toCalendarMonth } from '../dates/calendarDate';

/** `fetchedUsage` as of `today`. A phone that has been offline since last month still holds that month's count. */
export function getCurrentUsage(
  fetchedUsage: AlertUsage,
  matches: Pick<AlertMatch, 'sentAt'>[],
  today: string,
): AlertUsage {
  const month = toCalendarMonth(today);
  const hasSendThisMonth = matches.some(({ sentAt }) => sentAt && toCalendarMonth(toCalendarDate(sentAt)) >= month);
  return hasSendThisMonth ? fetchedUsage : { ...fetchedUsage, sentCount: 0 };
}
