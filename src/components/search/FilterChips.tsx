import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { SPORT_LABELS } from '../../lib/fitness/numberLabels';
import { type FilterName, listActiveFilters, removeFilter } from '../../lib/search/activeFilters';
import type { SearchFilters } from '../../lib/search/searchFilters';
import { space } from '../../theme/tokens';
import { Chip } from '../ui/Chip';

export type FilterSheetName = 'filters' | 'dates' | 'home';

const CHIPS: { name: FilterName; inactiveLabel: string; sheetName: FilterSheetName }[] = [
  { name: 'travelLimit', inactiveLabel: 'Anywhere', sheetName: 'filters' },
  { name: 'band', inactiveLabel: 'Distance', sheetName: 'filters' },
  { name: 'dateWindow', inactiveLabel: 'Dates', sheetName: 'dates' },
  { name: 'surface', inactiveLabel: 'Surface', sheetName: 'filters' },
];

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onOpenSheet: (sheetName: FilterSheetName) => void;
}

export function FilterChips({ filters, onChange, onOpenSheet }: FilterChipsProps): ReactElement {
  const context = useSearchContext();
  const activeFilters = listActiveFilters(filters, context);
  const chips = CHIPS.filter(({ name }) => name !== 'travelLimit' || context.home).map((chip) => ({
    ...chip,
    activeLabel: activeFilters.find(({ name }) => name === chip.name)?.label,
  }));
  // Active filters come first, so that none narrows the list from beyond the edge of the screen.
  const orderedChips = [...chips.filter((chip) => chip.activeLabel), ...chips.filter((chip) => !chip.activeLabel)];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.gutter, gap: space.sm }}
    >
      <Chip label={SPORT_LABELS[filters.sport]} isSelected onPress={() => onOpenSheet('filters')} />
      {!context.home && <Chip label="Near me" icon="map-pin" onPress={() => onOpenSheet('home')} />}
      {orderedChips.map(({ name, inactiveLabel, activeLabel, sheetName }) => (
        <Chip
          key={name}
          label={activeLabel ?? inactiveLabel}
          isSelected={activeLabel !== undefined}
          onPress={() => onOpenSheet(sheetName)}
          onRemove={activeLabel === undefined ? undefined : () => onChange(removeFilter(filters, name))}
        />
      ))}
    </ScrollView>
  );
}
