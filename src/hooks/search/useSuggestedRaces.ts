import { useQuery } from '@tanstack/react-query';

import type { Sport } from '../../api/schema.generated';
import { addCalendarDays } from '../../lib/dates/calendarDate';
import { buildSearchParameters } from '../../lib/search/searchFilters';
import { buildSearchRows, type SearchRow } from '../../lib/search/searchRows';
import { useFitnessSummary } from '../fitness/useFitness';
import { buildSearchQuery } from './useRaceSearch';
import { useSearchContext } from './useSearchFilters';

const SUGGESTION_COUNT = 3;
/** Leaves time to enter a suggested race. */
const MIN_NOTICE_DAYS = 14;

interface SuggestedRaces {
  /** Empty when the request failed or waits for a connection. */
  rows: SearchRow[];
  isLoading: boolean;
}

/** The best-fitting races of the default search, or the soonest while numbers are missing. */
export function useSuggestedRaces(sport: Sport): SuggestedRaces {
  const { home, today } = useSearchContext();
  const fitness = useFitnessSummary(sport);
  const parameters = {
    ...buildSearchParameters({ sport, query: '' }, home, today),
    dateFrom: addCalendarDays(today, MIN_NOTICE_DAYS),
  };
  const { data, isLoading } = useQuery(buildSearchQuery(parameters));
  const rows = buildSearchRows(data?.races ?? [], 'fit', { fitness, home, today }).slice(0, SUGGESTION_COUNT);
  return { rows, isLoading };
}
