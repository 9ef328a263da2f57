import type { FitnessNumberKind, UnitSystem } from '../../api/schema.generated';
import { isDistanceKind } from '../fitness/currentNumbers';
import type { InputField } from './InputField';
import { getQuantityField } from './quantityFields';
import { getPaceField } from './timeFields';

export function getFitnessNumberField(kind: FitnessNumberKind, unitSystem: UnitSystem): InputField {
  if (kind === 'thresholdPace') return getPaceField(unitSystem);
  return getQuantityField(isDistanceKind(kind) ? kind : 'power', unitSystem);
}
