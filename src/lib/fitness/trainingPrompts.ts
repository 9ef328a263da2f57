import type { FitnessNumberData } from '../../api/schema.generated';
import { countDaysBetween } from '../dates/calendarDate';
import { getLastCompletedWeekStart, getWeekEnd, listCompletedWeekStarts } from '../dates/weeks';
import type { FitnessProfile } from './summarizeFitness';

/** A week before the range widens, which leaves time to act on the prompt. */
const MIN_CONFIRMATION_AGE_DAYS = 7;
const MAX_RECENT_WEEK_AGE_DAYS = 14;

/** The last completed weeks, oldest first. `distanceKm` is undefined for a week without an entry. */
export function listRecentWeeks(
  profile: FitnessProfile,
  today: string,
  weekCount?: number,
): { weekStart: string; distanceKm: number | undefined }[] {
  return listCompletedWeekStarts(today, weekCount).map((weekStart) => ({
    weekStart,
    distanceKm: profile.entryByWeekStart.get(weekStart)?.value,
  }));
}

export function isLastWeekMissing(profile: FitnessProfile, today: string): boolean {
  return !profile.entryByWeekStart.has(getLastCompletedWeekStart(today));
}

/** Whether the newest week with a value ended more than 14 days ago. False without any week. */
export function areWeeksStale(profile: FitnessProfile, today: string): boolean {
  const newestWeek = profile.averagedWeeks.at(-1);
  return !!newestWeek && countDaysBetween(getWeekEnd(newestWeek.weekStart), today) > MAX_RECENT_WEEK_AGE_DAYS;
}

/** What "Still correct" enters again: pace or power and the longest session, never a week. */
export function listStillCorrectValues(profile: FitnessProfile): Pick<FitnessNumberData, 'kind' | 'sport' | 'value'>[] {
  return Object.values(profile.entryByKind).map(({ kind, sport, value }) => ({ kind, sport, value }));
}

/** Whether the numbers are old enough to offer "Still correct". */
export function shouldOfferStillCorrect(profile: FitnessProfile): boolean {
  const isOld = (profile.daysSinceLastUpdate ?? 0) >= MIN_CONFIRMATION_AGE_DAYS;
  return isOld && listStillCorrectValues(profile).length > 0;
}
