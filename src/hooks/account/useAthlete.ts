import type { UnitSystem } from '../../api/schema.generated';
import type { Athlete } from '../../lib/records';
import { athleteStore } from '../../store/athleteStore';
import { useStoreSelection, useStoreValue } from '../core/useStoreValue';

/** Returns defaults until the athlete has saved something. */
export function useAthlete(): Athlete {
  return useStoreValue(athleteStore);
}

export function useUnitSystem(): UnitSystem {
  return useStoreSelection(athleteStore, (athlete) => athlete.unitSystem);
}
