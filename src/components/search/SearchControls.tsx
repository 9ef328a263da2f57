import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import type { RaceSearch } from '../../hooks/search/useRaceSearch';
import { saveHome } from '../../actions/saveHome';
import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { MAX_QUERY_LENGTH, type SearchFilters } from '../../lib/search/searchFilters';
import { SORT_ORDER_LABELS, type SortOrder } from '../../lib/search/searchRows';
import { HomeSheet } from '../account/HomeSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { DateWindowForm } from './DateWindowForm';
import { FilterChips, type FilterSheetName } from './FilterChips';
import { FilterForm } from './FilterForm';

interface SearchControlsProps {
  filters: SearchFilters;
  search: RaceSearch;
  onChangeFilters: (filters: SearchFilters) => void;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
}

export function SearchControls({
  filters,
  search,
  onChangeFilters,
  onChangeSortOrder,
}: SearchControlsProps): ReactElement {
  const { home } = useSearchContext();
  const [openSheetName, setOpenSheetName] = useState<FilterSheetName>();
  const closeSheet = (): void => setOpenSheetName(undefined);
  const setQuery = (query: string): void => onChangeFilters({ ...filters, query });
  const sortOrders: SortOrder[] = home ? ['fit', 'date', 'travel'] : ['fit', 'date'];

  return (
    <YStack paddingTop="md" gap="xs">
      <YStack paddingHorizontal="gutter">
        <TextField
          role="searchbox"
          label="Race or city"
          isLabelHidden
          placeholder="Race or city"
          icon="search"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={filters.query}
          onChangeText={setQuery}
          trailing={
            filters.query !== '' && (
              <IconButton icon="x" label="Clear search" color="text-secondary" onPress={() => setQuery('')} />
            )
          }
        />
      </YStack>
      <FilterChips filters={filters} onChange={onChangeFilters} onOpenSheet={setOpenSheetName} />
      <YStack paddingHorizontal="gutter">
        <SegmentedControl
          label="Sort by"
          options={sortOrders.map((value) => ({ value, label: SORT_ORDER_LABELS[value] }))}
          value={search.sortOrder}
          onChange={onChangeSortOrder}
        />
      </YStack>
      <BottomSheet label="Filters" isOpen={openSheetName === 'filters'} onClose={closeSheet}>
        <FilterForm
          filters={filters}
          matchCount={search.status === 'ready' && !search.isTruncated ? search.rows.length : undefined}
          onChange={onChangeFilters}
          onDone={closeSheet}
        />
      </BottomSheet>
      <HomeSheet isOpen={openSheetName === 'home'} value={{}} onChange={saveHome} onClose={closeSheet} />
      <BottomSheet label="Dates" isOpen={openSheetName === 'dates'} onClose={closeSheet}>
        <DateWindowForm
          dateWindow={filters.dateWindow}
          onApply={(dateWindow) => {
            onChangeFilters({ ...filters, dateWindow });
            closeSheet();
          }}
        />
      </BottomSheet>
    </YStack>
  );
}
