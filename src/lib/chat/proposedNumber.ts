import type { ProposedAction } from '../../api/schema.generated';
import { toCalendarDate } from '../dates/calendarDate';
import { getLastCompletedWeekStart } from '../dates/weeks';

export type ProposedNumber = NonNullable<ProposedAction['number']>;

/** A weekly distance applies to the last week that was complete at the ISO timestamp `proposedAt`. */
export function getProposedWeekStart({ kind }: ProposedNumber, proposedAt: string): string | undefined {
  return kind === 'weeklyKm' ? getLastCompletedWeekStart(toCalendarDate(proposedAt)) : undefined;
}
