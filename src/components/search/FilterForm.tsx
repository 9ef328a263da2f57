import type { ReactElement } from 'react';

import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { changeSearchSport, getMaxTravelKm, type SearchFilters } from '../../lib/search/searchFilters';
import { formatCount } from '../../lib/units/decimal';
import { SportControl } from '../fitness/SportControl';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';
import { DistanceBandField, SurfaceField, TravelLimitField } from './CourseFilterFields';

interface FilterFormProps {
  filters: SearchFilters;
  /** Undefined while the search is under way. */
  matchCount: number | undefined;
  onChange: (filters: SearchFilters) => void;
  onDone: () => void;
}

/** Each change applies at once, so that the button can count the matches. */
export function FilterForm({ filters, matchCount, onChange, onDone }: FilterFormProps): ReactElement {
  const { home } = useSearchContext();
  const { sport, query } = filters;
  const footer = (
    <>
      <Button label="Reset" variant="soft" flex={1} onPress={() => onChange({ sport, query })} />
      <Button
        label={`Show ${matchCount === undefined ? 'races' : formatCount(matchCount, 'race')}`}
        flex={2}
        onPress={onDone}
      />
    </>
  );
  return (
    <SheetContent title="Filters" footer={footer}>
      <SportControl value={sport} onChange={(newSport) => onChange(changeSearchSport(filters, newSport))} />
      <DistanceBandField sport={sport} value={filters.band} onChange={(band) => onChange({ ...filters, band })} />
      <SurfaceField value={filters.surface} onChange={(surface) => onChange({ ...filters, surface })} />
      {home && (
        <TravelLimitField
          value={getMaxTravelKm(filters, home)}
          onChange={(limitKm) => onChange({ ...filters, travelLimit: limitKm ?? 'anywhere' })}
        />
      )}
    </SheetContent>
  );
}
