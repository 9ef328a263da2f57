import type { ReactElement } from 'react';

import type { DistanceBand, Sport, SurfaceKind } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { DISTANCE_BANDS_BY_SPORT, formatDistanceBandRange, getDistanceBandLabel } from '../../lib/search/distanceBands';
import { listTravelLimitsKm } from '../../lib/search/searchFilters';
import { SURFACE_KINDS, SURFACE_LABELS } from '../../lib/search/surface';
import { formatWholeDistance } from '../../lib/units/quantity';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SelectField } from '../ui/SelectField';

/** An undefined value matches every race. */
interface FilterFieldProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function DistanceBandField({
  sport,
  value,
  onChange,
}: FilterFieldProps<DistanceBand> & { sport: Sport }): ReactElement {
  const unitSystem = useUnitSystem();
  const bandOptions = DISTANCE_BANDS_BY_SPORT[sport].map((band) => ({
    value: band,
    label: `${getDistanceBandLabel(band)} · ${formatDistanceBandRange(band, unitSystem)}`,
  }));
  return (
    <SelectField<DistanceBand | 'any'>
      label="Distance"
      options={[{ value: 'any', label: 'Any distance' }, ...bandOptions]}
      value={value ?? 'any'}
      onChange={(band) => onChange(band === 'any' ? undefined : band)}
    />
  );
}

export function SurfaceField({ value, onChange }: FilterFieldProps<SurfaceKind>): ReactElement {
  const surfaceOptions = SURFACE_KINDS.map((kind) => ({ value: kind, label: SURFACE_LABELS[kind] }));
  return (
    <SelectField<SurfaceKind | 'any'>
      label="Surface"
      options={[{ value: 'any', label: 'Any surface' }, ...surfaceOptions]}
      value={value ?? 'any'}
      onChange={(surface) => onChange(surface === 'any' ? undefined : surface)}
    />
  );
}

export function TravelLimitField({ value, onChange }: FilterFieldProps<number>): ReactElement {
  const unitSystem = useUnitSystem();
  // A default or a limit set in other units is not one of the round choices.
  const limitsKm = [...new Set([...listTravelLimitsKm(unitSystem), ...(value === undefined ? [] : [value])])];
  return (
    <ChipGroup title="How far will you travel?" label="Travel limit">
      {[...limitsKm.sort((first, second) => first - second), undefined].map((limitKm) => (
        <Chip
          key={limitKm ?? 'anywhere'}
          role="radio"
          label={limitKm === undefined ? 'Anywhere' : formatWholeDistance(limitKm, unitSystem)}
          isSelected={limitKm === value}
          onPress={() => onChange(limitKm)}
        />
      ))}
    </ChipGroup>
  );
}
