import type { FitnessSummary, PredictionData, Race } from '../../api/schema.generated';
import { predictRace, type Prediction } from '../prediction/predictRace';

/** The prediction for `race` as of its race day. */
export function freezePrediction(race: Race, fitness: FitnessSummary, computedAt: string): PredictionData {
  const { id, date, distanceKm, gainM, surface, cutoffMin } = race;
  const { breakdown, ...values } = predictRace(race, fitness, date);
  return {
    raceId: id,
    trackedRaceId: id,
    raceDate: date,
    ...values,
    inputsSnapshot: { fitness, course: { distanceKm, gainM, surface, cutoffMin } },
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
