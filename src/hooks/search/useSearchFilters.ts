import { useState } from 'react';

import type { SearchContext } from '../../lib/search/activeFilters';
import { getHomePoint } from '../../lib/search/coordinates';
import { changeSearchSport, type SearchFilters } from '../../lib/search/searchFilters';
import { useAthlete } from '../account/useAthlete';
import { useToday } from '../core/useToday';

export function useSearchContext(): SearchContext {
  const { homeLat, homeLon, unitSystem } = useAthlete();
  const today = useToday();
  return { home: getHomePoint({ homeLat, homeLon }), unitSystem, today };
}

/** The filters start from the athlete's sport, and follow it when it changes. */
export function useSearchFilters(): [SearchFilters, (filters: SearchFilters) => void] {
  const { sport } = useAthlete();
  const [filters, setFilters] = useState<SearchFilters>({ sport, query: '' });
  const [followedSport, setFollowedSport] = useState(sport);
  if (sport !== followedSport) {
    setFollowedSport(sport);
    setFilters(changeSearchSport(filters, sport));
  }
  return [filters, setFilters];
}
