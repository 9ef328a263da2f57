import type { z } from 'zod';

import type { Race } from '../api/schema.generated';
import type { SearchParameters } from '../lib/search/searchFilters';
import { searchCacheSchema } from '../storage/cacheSchemas';
import { createPersistedValue } from './core/persistedValue';

const MAX_CACHED_RACE_COUNT = 100;

type SearchCache = z.infer<typeof searchCacheSchema>;

export const searchCacheStore = createPersistedValue<SearchCache | undefined>({
  name: 'searchCache',
  schema: searchCacheSchema,
  initialValue: undefined,
});

/** Keeps the first rows of `rankedRaces` for offline use. */
export function saveSearchResults(parameters: SearchParameters, rankedRaces: Race[]): void {
  const races = rankedRaces.slice(0, MAX_CACHED_RACE_COUNT);
  searchCacheStore.setValue(searchCacheSchema.parse({ parameters, races, savedAt: new Date().toISOString() }));
}
