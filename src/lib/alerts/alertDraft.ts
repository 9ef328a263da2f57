import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { parseISO } from 'date-fns/parseISO';

import type { Alert, Coordinates, Race, UnitSystem } from '../../api/schema.generated';
import { calculateDistanceKm, roundCoordinates } from '../search/coordinates';
import { getDistanceBand } from '../search/distanceBands';
import { getMaxTravelKm, listTravelLimitsKm, type SearchFilters } from '../search/searchFilters';
import { getDominantSurface } from '../search/surface';

/** A race next door must not narrow its alert to the neighbourhood. */
const MIN_PREFILLED_TRAVEL_KM = 90;

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export type AlertDraft = Pick<Alert, 'sport' | 'filter'>;
export type AlertCriteria = AlertDraft & Pick<Alert, 'homeLat' | 'homeLon'>;

/** Sorts `months` and removes repeats. All twelve become the empty list, which matches any month. */
function normalizeMonths(months: number[]): number[] {
  const distinctMonths = MONTHS.filter((month) => months.includes(month));
  return distinctMonths.length === MONTHS.length ? [] : distinctMonths;
}

/** Matches races of the same band and surface, within the smallest travel limit that includes `race`. */
export function buildRaceAlertDraft(race: Race, home: Coordinates | undefined, unitSystem: UnitSystem): AlertDraft {
  const minTravelKm = home ? Math.max(MIN_PREFILLED_TRAVEL_KM, calculateDistanceKm(home, race)) : Infinity;
  return {
    sport: race.sport,
    filter: {
      distanceBand: getDistanceBand(race),
      surface: getDominantSurface(race.surface),
      maxTravelKm: listTravelLimitsKm(unitSystem).find((limitKm) => limitKm >= minTravelKm),
      months: [],
    },
  };
}

/** The date window becomes the months that it touches. An alert has no text query. */
export function buildSearchAlertDraft(filters: SearchFilters, home: Coordinates | undefined): AlertDraft {
  const { sport, band, surface, dateWindow } = filters;
  const monthStarts = dateWindow
    ? eachMonthOfInterval({ start: parseISO(dateWindow.start), end: parseISO(dateWindow.end) })
    : [];
  const months = normalizeMonths(monthStarts.map((monthStart) => monthStart.getMonth() + 1));
  return { sport, filter: { distanceBand: band, surface, maxTravelKm: getMaxTravelKm(filters, home), months } };
}

/** The server gets a rounded home point, and only when a travel limit needs it. */
export function buildAlertCriteria({ sport, filter }: AlertDraft, home: Coordinates | undefined): AlertCriteria {
  const months = normalizeMonths(filter.months);
  if (home === undefined || filter.maxTravelKm === undefined) {
    return { sport, filter: { ...filter, months, maxTravelKm: undefined } };
  }
  const { lat, lon } = roundCoordinates(home);
  return { sport, homeLat: lat, homeLon: lon, filter: { ...filter, months } };
}

function getCriteriaKey({ sport, homeLat, homeLon, filter }: AlertCriteria): string {
  const { distanceBand, surface, maxTravelKm, months } = filter;
  return JSON.stringify([sport, homeLat, homeLon, distanceBand, surface, maxTravelKm, normalizeMonths(months)]);
}

export function hasSameCriteria(first: AlertCriteria, second: AlertCriteria): boolean {
  return getCriteriaKey(first) === getCriteriaKey(second);
}
