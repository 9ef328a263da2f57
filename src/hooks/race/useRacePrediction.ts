import type { FitnessSummary, RaceDetail } from '../../api/schema.generated';
import { predictRace, type Prediction } from '../../lib/prediction/predictRace';
import { useToday } from '../core/useToday';
import { useFitnessSummary } from '../fitness/useFitness';
import { useTrackedRace } from '../tracking/useTrackedRaces';

interface RacePrediction {
  /** Undefined while numbers are missing, and for a result that was logged without a prediction. */
  prediction: Prediction | undefined;
  /** The inputs of `prediction`. */
  fitness: FitnessSummary | undefined;
  isFrozen: boolean;
}

/** The prediction for any race. That of a tracked race follows its corrected date and is frozen from race day on. */
export function useRacePrediction(race: RaceDetail): RacePrediction {
  const view = useTrackedRace(race.id);
  const fitness = useFitnessSummary(race.sport);
  const today = useToday();
  if (view === undefined) return { prediction: fitness && predictRace(race, fitness, today), fitness, isFrozen: false };
  return { prediction: view.prediction, fitness: view.fitness, isFrozen: view.frozenPrediction !== undefined };
}
