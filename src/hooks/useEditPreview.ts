import type { Race, Sport } from '../api/schema.generated';
import { previewEdits } from '../lib/fitness/previewEdits';
import type { FitnessProfile } from '../lib/fitness/summarizeFitness';
import type { NumberEdit } from '../lib/forms/numberForm';
import { useAthlete } from './useAthlete';
import { useFitnessNumbers } from './useFitness';
import { useToday } from './useToday';
import { useGoalRace, useTrackedRace } from './useTrackedRaces';

/** The profile that saving `edits` would give. */
export function useEditedProfile(sport: Sport, edits: NumberEdit[]): FitnessProfile {
  const entries = useFitnessNumbers();
  const { massKg } = useAthlete();
  return previewEdits({ entries, sport, massKg }, edits, useToday());
}

/** `preferredRace`, or else the goal race, provided that the numbers of `sport` still change its prediction. */
export function useAffectedRace(sport: Sport, preferredRace: Race | undefined): Race | undefined {
  const preferredView = useTrackedRace(preferredRace?.id ?? '');
  const goalView = useGoalRace();
  const candidates = [preferredView ?? { race: preferredRace, frozenPrediction: undefined }, goalView];
  return candidates.find((view) => view?.race?.sport === sport && !view.frozenPrediction)?.race;
}
