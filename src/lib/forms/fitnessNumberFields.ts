import type { FitnessNumberKind, UnitSystem } from '../../api/schema.generated';
import type { InputField } from './InputField';
import { getQuantityField } from './quantityFields';
import { getPaceField } from './timeFields';

export function getFitnessNumberField(kind: FitnessNumberKind, unitSystem: UnitSystem): InputField {
  if (kind === 'thresholdPace') return getPaceField(unitSystem);
  return getQuantityField(kind === 'weeklyKm' || kind === 'longestKm' ? kind : 'power', unitSystem);
}
