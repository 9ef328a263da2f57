import { format } from 'date-fns/format';

import type { Coordinates, DistanceBand, Sport, UnitSystem } from '../../api/schema.generated';
import { calculateDistanceKm, getHomePoint } from '../search/coordinates';
import { formatWholeDistance } from '../units/quantity';
import type { AlertCriteria, AlertDraft } from './alertDraft';

/** Above the error of a rounded home point. */
const MAX_SAME_HOME_DISTANCE_KM = 5;

/** The words before and after the surface. */
const TITLE_PARTS: Record<DistanceBand | Sport, { adjective?: string; noun: string }> = {
  run: { noun: 'runs' },
  '5k': { noun: '5Ks' },
  '10k': { noun: '10Ks' },
  half: { noun: 'half marathons' },
  marathon: { noun: 'marathons' },
  ultra: { noun: 'ultras' },
  ride: { noun: 'rides' },
  short: { adjective: 'short', noun: 'rides' },
  medium: { adjective: 'medium', noun: 'rides' },
  long: { adjective: 'long', noun: 'rides' },
  epic: { adjective: 'epic', noun: 'rides' },
};

/** "Road half marathons", "Long gravel rides" or "All runs". */
export function formatAlertTitle({ sport, filter: { distanceBand, surface } }: AlertDraft): string {
  const { adjective, noun } = TITLE_PARTS[distanceBand ?? sport];
  if (distanceBand === undefined && surface === undefined) return `All ${noun}`;

  const title = [adjective, surface, noun].filter(Boolean).join(' ');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** "Apr" for 4. */
export function formatMonth(month: number): string {
  return format(new Date(2000, month - 1), 'MMM');
}

/** "Any month", "Apr, Oct" or "Nov – Feb". Three or more consecutive months form a range. */
function formatMonths(months: number[]): string {
  const getNextMonth = (month: number): number => (month % 12) + 1;
  const firstMonths = months.filter((month) => !months.some((other) => getNextMonth(other) === month));
  if (firstMonths.length === 0) return 'Any month';

  return firstMonths
    .sort((first, second) => first - second)
    .map((firstMonth) => {
      const names: string[] = [];
      for (let month = firstMonth; months.includes(month); month = getNextMonth(month)) names.push(formatMonth(month));
      return names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
    })
    .join(', ');
}

function formatTravelLimit(criteria: AlertCriteria, home: Coordinates | undefined, unitSystem: UnitSystem): string {
  const alertHome = getHomePoint(criteria);
  const { maxTravelKm } = criteria.filter;
  if (alertHome === undefined || maxTravelKm === undefined) return 'Anywhere';

  const isCurrentHome = home !== undefined && calculateDistanceKm(home, alertHome) <= MAX_SAME_HOME_DISTANCE_KM;
  return `Within ${formatWholeDistance(maxTravelKm, unitSystem)}${isCurrentHome ? '' : ' of your old home'}`;
}

/** "Within 100 km · Apr – Jun". An alert keeps the home point that it was saved with. */
export function formatAlertScope(
  criteria: AlertCriteria,
  home: Coordinates | undefined,
  unitSystem: UnitSystem,
): string {
  return `${formatTravelLimit(criteria, home, unitSystem)} · ${formatMonths(criteria.filter.months)}`;
}
