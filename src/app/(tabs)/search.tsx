import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchResults } from '../../components/search/SearchResults';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useSearchContext, useSearchFilters } from '../../hooks/search/useSearchFilters';
import { getMaxTravelKm } from '../../lib/search/searchFilters';

export default function SearchRoute(): ReactElement {
  const [filters, setFilters] = useSearchFilters();
  const { home } = useSearchContext();
  const { homeCity = 'home' } = useAthlete();
  const header = (
    <ScreenHeader
      overline={getMaxTravelKm(filters, home) === undefined ? 'Everywhere' : `Near ${homeCity}`}
      title="Find a race"
      actions={<IconButton icon="bell" label="Alerts" onPress={() => router.navigate('/alerts')} />}
    />
  );
  return (
    <Screen isTab isScrollable={false} header={header}>
      <SearchResults filters={filters} onChangeFilters={setFilters} />
    </Screen>
  );
}
