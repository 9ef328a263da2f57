import type { Race, Sport } from '../../api/schema.generated';
import { previewEdits } from '../../lib/fitness/previewEdits';
import type { FitnessProfile } from '../../lib/fitness/summarizeFitness';
import type { NumberEdit } from '../../lib/forms/numberForm';
import { type Prediction, predictRace } from '../../lib/prediction/predictRace';
import { useAthlete } from '../account/useAthlete';
import { useToday } from '../core/useToday';
import { useGoalRace, useTrackedRace } from '../tracking/useTrackedRaces';
import { useFitnessNumbers, useFitnessSummary } from './useFitness';

/** A prediction is undefined while numbers are missing. */
export interface EditEffect {
  raceName: string;
  before: Prediction | undefined;
  after: Prediction | undefined;
}

/** The profile that saving `edits` would give. */
export function useEditedProfile(sport: Sport, edits: NumberEdit[]): FitnessProfile {
  const entries = useFitnessNumbers();
  const { massKg } = useAthlete();
  return previewEdits({ entries, sport, massKg }, edits, useToday());
}

/** `preferredRace`, or else the goal race, provided that the numbers of `sport` still change its prediction. */
function useAffectedRace(sport: Sport, preferredRace: Race | undefined): Race | undefined {
  const preferredView = useTrackedRace(preferredRace?.id ?? '');
  const goalView = useGoalRace();
  const candidates = [preferredView ?? { race: preferredRace, frozenPrediction: undefined }, goalView];
  return candidates.find((view) => view?.race?.sport === sport && !view.frozenPrediction)?.race;
}

/** What saving `edits` would do to the prediction of `preferredRace`, or else of the goal race. */
export function useEditEffect(sport: Sport, edits: NumberEdit[], preferredRace?: Race): EditEffect | undefined {
  const today = useToday();
  const race = useAffectedRace(sport, preferredRace);
  const summary = useFitnessSummary(sport);
  const editedSummary = useEditedProfile(sport, edits).summary;
  if (!race) return undefined;

  return {
    raceName: race.name,
    before: summary && predictRace(race, summary, today),
    after: editedSummary && predictRace(race, editedSummary, today),
  };
}
