import { queryOptions, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';

import { isConnectionError } from '../../api/ApiRequestError';
import { searchRaces } from '../../api/endpoints';
import type { Race, SearchResponse, Sport } from '../../api/schema.generated';
import { type ActiveFilter, findFilterToRemove } from '../../lib/search/activeFilters';
import {
  buildSearchParameters,
  changeSearchSport,
  type SearchFilters,
  type SearchParameters,
} from '../../lib/search/searchFilters';
import { buildSearchRows, resolveSortOrder, type SearchRow, type SortOrder } from '../../lib/search/searchRows';
import { saveSearchResults, searchCacheStore } from '../../store/searchCacheStore';
import { useIsOnline } from '../core/useIsOnline';
import { useStoreValue } from '../core/useStoreValue';
import { useFitnessSummary } from '../fitness/useFitness';
import { useDebouncedValue } from '../ui/useDebouncedValue';
import { useSearchContext } from './useSearchFilters';

const TYPING_DELAY_MS = 250;
const NO_RACES: Race[] = [];

/** `updating`: the rows are those of the previous search. `offline`: they are the cached last results. */
export type SearchStatus = 'loading' | 'updating' | 'ready' | 'offline' | 'failed';

export interface RaceSearch {
  status: SearchStatus;
  rows: SearchRow[];
  /** The order of `rows`, which is by date when the requested order is not possible. */
  sortOrder: SortOrder;
  isTruncated: boolean;
  retry: () => void;
}

type SearchQueryOptions = UseQueryOptions<SearchResponse, Error, SearchResponse, [string, SearchParameters]>;

export function buildSearchQuery(parameters: SearchParameters): SearchQueryOptions {
  return queryOptions({ queryKey: ['search', parameters], queryFn: ({ signal }) => searchRaces(parameters, signal) });
}

export function useRaceSearch(filters: SearchFilters, requestedSortOrder: SortOrder): RaceSearch {
  const { home, today } = useSearchContext();
  const isOnline = useIsOnline();
  const cache = useStoreValue(searchCacheStore);
  const query = useDebouncedValue(filters.query, TYPING_DELAY_MS);
  const parameters = buildSearchParameters({ ...filters, query }, home, today);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...buildSearchQuery(parameters),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1].sport === filters.sport ? previousData : undefined,
  });

  function getStatus(): SearchStatus {
    if (!isOnline || isConnectionError(error)) return 'offline';
    if (data === undefined) return error ? 'failed' : 'loading';
    return isPlaceholderData || query !== filters.query ? 'updating' : 'ready';
  }
  const status = getStatus();
  const isOffline = status === 'offline';
  const races = (isOffline ? cache?.races.filter((race) => race.date >= today) : data?.races) ?? NO_RACES;
  const sport = (isOffline ? cache?.parameters.sport : undefined) ?? filters.sport;
  const rows = useSearchRows(races, sport, requestedSortOrder);

  const cacheRows = useEffectEvent(() => {
    if (rows.length > 0)
      saveSearchResults(
        parameters,
        rows.map((row) => row.race),
      );
  });
  useEffect(() => {
    if (status === 'ready') cacheRows();
  }, [status, data]);

  const sortOrder = resolveSortOrder(requestedSortOrder, { fitness: useFitnessSummary(sport), home });
  return {
    status,
    rows,
    sortOrder,
    isTruncated: !isOffline && Boolean(data?.isTruncated),
    retry: () => void refetch(),
  };
}

function useSearchRows(races: Race[], sport: Sport, sortOrder: SortOrder): SearchRow[] {
  const { home, today } = useSearchContext();
  // Ranking thousands of races must not delay the screen on which a number was edited.
  const fitnessBySport = {
    run: useDeferredValue(useFitnessSummary('run')),
    ride: useDeferredValue(useFitnessSummary('ride')),
  };
  return buildSearchRows(races, sortOrder, { fitness: fitnessBySport[sport], home, today });
}

export type EmptySearchRemedy = { kind: 'otherSport'; sport: Sport } | { kind: 'removeFilter'; filter: ActiveFilter };

/** Finds the one change that gives an empty search a match. Undefined while it looks, or when no filter is set. */
export function useEmptySearchRemedy(filters: SearchFilters): EmptySearchRemedy | undefined {
  const context = useSearchContext();
  const queryClient = useQueryClient();

  async function hasMatches(changedFilters: SearchFilters): Promise<boolean> {
    const parameters = buildSearchParameters(changedFilters, context.home, context.today);
    return (await queryClient.fetchQuery(buildSearchQuery(parameters))).races.length > 0;
  }

  async function findRemedy(): Promise<EmptySearchRemedy | null> {
    const sport = filters.sport === 'run' ? 'ride' : 'run';
    const shouldTryOtherSport = filters.query.trim() !== '' && filters.band === undefined;
    if (shouldTryOtherSport && (await hasMatches(changeSearchSport(filters, sport))))
      return { kind: 'otherSport', sport };

    const filter = await findFilterToRemove(filters, context, hasMatches);
    return filter ? { kind: 'removeFilter', filter } : null;
  }

  return useQuery({ queryKey: ['emptySearchRemedy', filters, context], queryFn: findRemedy }).data ?? undefined;
}
