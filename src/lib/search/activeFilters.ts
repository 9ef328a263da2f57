import type { Coordinates, UnitSystem } from '../../api/schema.generated';
import { formatDateRange } from '../dates/formatDate';
import { formatWholeDistance } from '../units/quantity';
import { getDistanceBandLabel } from './distanceBands';
import { getMaxTravelKm, type SearchFilters } from './searchFilters';
import { SURFACE_LABELS } from './surface';

export type FilterName = Exclude<keyof SearchFilters, 'sport'>;

export interface ActiveFilter {
  name: FilterName;
  /** The text of its chip, such as "Within 300 km". */
  label: string;
}

export interface SearchContext {
  home: Coordinates | undefined;
  unitSystem: UnitSystem;
  today: string;
}

/** The filters that narrow the search and can be removed, the likeliest cause of an empty result first. */
export function listActiveFilters(filters: SearchFilters, { home, unitSystem, today }: SearchContext): ActiveFilter[] {
  const { band, dateWindow, surface } = filters;
  const query = filters.query.trim();
  const maxTravelKm = getMaxTravelKm(filters, home);
  const activeFilters: ActiveFilter[] = [];
  if (maxTravelKm !== undefined) {
    activeFilters.push({ name: 'travelLimit', label: `Within ${formatWholeDistance(maxTravelKm, unitSystem)}` });
  }
  if (dateWindow) {
    activeFilters.push({ name: 'dateWindow', label: formatDateRange(dateWindow.start, dateWindow.end, today) });
  }
  if (surface) activeFilters.push({ name: 'surface', label: SURFACE_LABELS[surface] });
  if (band) activeFilters.push({ name: 'band', label: getDistanceBandLabel(band) });
  if (query) activeFilters.push({ name: 'query', label: `“${query}”` });
  return activeFilters;
}

export function removeFilter(filters: SearchFilters, name: FilterName): SearchFilters {
  if (name === 'query') return { ...filters, query: '' };
  if (name === 'travelLimit') return { ...filters, travelLimit: 'anywhere' };
  return { ...filters, [name]: undefined };
}

/**
 * The filter to offer to remove when `filters` match nothing: the first whose removal gives a match, or else the first
 * of all. `hasMatches` runs a search; it is called at most once per active filter, and its errors propagate.
 */
export async function findFilterToRemove(
  filters: SearchFilters,
  context: SearchContext,
  hasMatches: (filters: SearchFilters) => Promise<boolean>,
): Promise<ActiveFilter | undefined> {
  const activeFilters = listActiveFilters(filters, context);
  if (activeFilters.length === 1) return activeFilters[0];

  for (const activeFilter of activeFilters) {
    if (await hasMatches(removeFilter(filters, activeFilter.name))) return activeFilter;
  }
  return activeFilters[0];
}
