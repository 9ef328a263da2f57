import { type ReactElement, useState } from 'react';

import { useRaceSearch } from '../../hooks/search/useRaceSearch';
import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { type AlertDraft, buildSearchAlertDraft } from '../../lib/alerts/alertDraft';
import type { SearchFilters } from '../../lib/search/searchFilters';
import type { SortOrder } from '../../lib/search/searchRows';
import { AlertSheet } from '../alerts/AlertSheet';
import { SearchControls } from './SearchControls';
import { SearchPlaceholder } from './SearchPlaceholder';
import { SearchResultRow } from './SearchResultRow';
import { SearchSummary } from './SearchSummary';
import { RecyclingList } from '../ui/RecyclingList';

interface SearchResultsProps {
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
}

/** The controls are the list's header, so that they scroll away and leave a small screen to the rows. */
export function SearchResults({ filters, onChangeFilters }: SearchResultsProps): ReactElement {
  const { home } = useSearchContext();
  const [sortOrder, setSortOrder] = useState<SortOrder>('fit');
  const [alertDraft, setAlertDraft] = useState<AlertDraft>();
  const search = useRaceSearch(filters, sortOrder);
  const isOffline = search.status === 'offline';
  const openAlertSheet = (): void => setAlertDraft(buildSearchAlertDraft(filters, home));

  return (
    <>
      <RecyclingList
        data={search.rows}
        keyExtractor={(row) => row.race.id}
        renderItem={({ item }) => <SearchResultRow row={item} isGreyed={isOffline} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            <SearchControls
              filters={filters}
              search={search}
              onChangeFilters={onChangeFilters}
              onChangeSortOrder={setSortOrder}
            />
            <SearchSummary search={search} sport={filters.sport} onCreateAlert={openAlertSheet} />
          </>
        }
        ListEmptyComponent={
          <SearchPlaceholder
            search={search}
            filters={filters}
            onChangeFilters={onChangeFilters}
            onCreateAlert={openAlertSheet}
          />
        }
      />
      <AlertSheet draft={alertDraft} onClose={() => setAlertDraft(undefined)} />
    </>
  );
}
