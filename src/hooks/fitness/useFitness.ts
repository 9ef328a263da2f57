import type { FitnessSummary, Sport } from '../../api/schema.generated';
import type { FitnessProfile } from '../../lib/fitness/summarizeFitness';
import type { FitnessNumber } from '../../lib/records';
import { fitnessNumberCollection, fitnessProfileStores, fitnessSummaryStores } from '../../store/fitnessStore';
import { useStoreValue } from '../core/useStoreValue';

/** Every entry of both sports, in no particular order. */
export function useFitnessNumbers(): FitnessNumber[] {
  return useStoreValue(fitnessNumberCollection.records);
}

export function useFitnessProfile(sport: Sport): FitnessProfile {
  return useStoreValue(fitnessProfileStores[sport]);
}

/** Undefined while numbers are missing. */
export function useFitnessSummary(sport: Sport): FitnessSummary | undefined {
  return useStoreValue(fitnessSummaryStores[sport]);
}
