import { formatDateRange } from '../dates/formatDate';
import { getWeekEnd } from '../dates/weeks';
import type { NumberTarget } from '../forms/numberForm';
import type { TrainingWeek } from './summarizeFitness';

export const WEEKS_DESCRIPTION = 'Type 0 for a week off, and leave a week empty if you don’t know.';

/** What a number is and what it changes, in one or two sentences. */
export function describeNumber({ kind, sport, weekStart }: NumberTarget): string {
  switch (kind) {
    case 'thresholdPace':
      return 'The pace you could hold for about an hour of hard running.';
    case 'power60m':
      return 'The power you could hold for an hour. It drives your ride predictions.';
    case 'power20m':
      return 'Your best 20 minutes. Without a 60 min power, predictions use 95% of it.';
    case 'power5s':
    case 'power1m':
    case 'power5m':
      return 'Your best effort of this length. It shapes your curve, but predictions use your 60 min or 20 min power.';
    case 'weeklyKm':
      return weekStart === undefined ? `Monday to Sunday. ${WEEKS_DESCRIPTION}` : 'Type 0 for a week off.';
    case 'longestKm':
      return `Your longest single ${sport} of the last four weeks.`;
    case 'mass':
      return 'Ride predictions use your power for each kilogram. Run predictions don’t use your mass.';
  }
}

/** "Average of 14 Dec – 10 Jan" for `weeks`, which are oldest first. */
export function describeAverage(weeks: TrainingWeek[], today: string): string | undefined {
  const [firstWeek] = weeks;
  const lastWeek = weeks.at(-1);
  if (!firstWeek || !lastWeek) return undefined;
  return `Average of ${formatDateRange(firstWeek.weekStart, getWeekEnd(lastWeek.weekStart), today)}`;
}
