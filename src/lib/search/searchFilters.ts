import type { Coordinates, DistanceBand, operations, Sport, SurfaceKind, UnitSystem } from '../../api/schema.generated';
import { addCalendarMonths } from '../dates/calendarDate';
import { convertToMetric } from '../units/quantity';
import { roundCoordinates } from './coordinates';

export const MAX_QUERY_LENGTH = 100;
const DEFAULT_TRAVEL_KM = 300;
const DEFAULT_WINDOW_MONTH_COUNT = 12;

const TRAVEL_LIMIT_CHOICES: Record<UnitSystem, number[]> = {
  metric: [25, 50, 100, 300, 500, 1000],
  imperial: [15, 30, 60, 200, 300, 600],
};

export type SearchParameters = NonNullable<operations['searchRaces']['parameters']['query']>;

/** An undefined filter takes its default, so `{ sport, query: '' }` is the default search. */
export interface SearchFilters {
  sport: Sport;
  query: string;
  band?: DistanceBand;
  /** Both dates are inclusive. The default is the next 12 months. */
  dateWindow?: { start: string; end: string };
  /** Kilometres from home. The default is 300 without a query, and anywhere with one. */
  travelLimit?: number | 'anywhere';
  surface?: SurfaceKind;
}

/** Travel limits that are round numbers in `unitSystem`. */
export function listTravelLimitsKm(unitSystem: UnitSystem): number[] {
  return TRAVEL_LIMIT_CHOICES[unitSystem].map((distance) => convertToMetric(distance, 'distance', unitSystem));
}

/** The travel limit that applies, or undefined when the search covers everywhere. */
export function getMaxTravelKm(filters: SearchFilters, home: Coordinates | undefined): number | undefined {
  if (!home || filters.travelLimit === 'anywhere') return undefined;
  return filters.travelLimit ?? (filters.query.trim() === '' ? DEFAULT_TRAVEL_KM : undefined);
}

/** Clears the band, because each sport has its own. */
export function changeSearchSport(filters: SearchFilters, sport: Sport): SearchFilters {
  return sport === filters.sport ? filters : { ...filters, sport, band: undefined };
}

export function buildSearchParameters(
  filters: SearchFilters,
  home: Coordinates | undefined,
  today: string,
): SearchParameters {
  const { sport, band, dateWindow, surface } = filters;
  const maxKm = getMaxTravelKm(filters, home);
  return {
    sport,
    query: filters.query.trim().slice(0, MAX_QUERY_LENGTH) || undefined,
    band,
    dateFrom: dateWindow && dateWindow.start > today ? dateWindow.start : today,
    dateTo: dateWindow?.end ?? addCalendarMonths(today, DEFAULT_WINDOW_MONTH_COUNT),
    surface,
    ...(home && maxKm !== undefined && { ...roundCoordinates(home), maxKm }),
  };
}
