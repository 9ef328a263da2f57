import type { FitnessSummary, PredictionData, Race } from '../../api/schema.generated';
import { predictRace, type Prediction } from '../prediction/predictRace';

export function snapshotInputs(race: Race, fitness: FitnessSummary): PredictionData['inputsSnapshot'] {
  const { distanceKm, gainM, surface, cutoffMin } = race;
  return { fitness, course: { distanceKm, gainM, surface, cutoffMin } };
}

/** The prediction for `race` as of its race day. */
export function freezePrediction(race: Race, fitness: FitnessSummary, computedAt: string): PredictionData {
  const { id, date } = race;
  const { breakdown, ...values } = predictRace(race, fitness, date);
  return {
    raceId: id,
    trackedRaceId: id,
    raceDate: date,
    ...values,
    inputsSnapshot: snapshotInputs(race, fitness),
    computedAt,
  };
}

/** The stored values of `frozen`, with a breakdown calculated from its stored inputs. */
export function restorePrediction(frozen: PredictionData): Prediction {
  const { raceDate, inputsSnapshot, lowSec, midSec, highSec, conservativeSec, limiter, fitScore, readiness } = frozen;
  const { fitness, course } = inputsSnapshot;
  const { breakdown } = predictRace({ ...course, sport: fitness.sport, date: raceDate }, fitness, raceDate);
  return { lowSec, midSec, highSec, conservativeSec, limiter, fitScore, readiness, breakdown };
}
