import type { PredictionData, ResultData } from '../../api/schema.generated';
import { isWithinLimits } from '../forms/InputField';
import { PACE_LIMITS_SEC_PER_KM } from '../forms/timeFields';
import { calculateThresholdPace } from '../prediction/flatTime';
import { predictRace } from '../prediction/predictRace';

const MIN_EFFORT = 8;
const MAX_GAIN_M_PER_KM = 20;
const MAX_DISTANCE_KM = 43;

/**
 * The threshold pace, in s/km, that would have predicted the finish of a hard run outside its range. Undefined when the
 * result says too little about pace, or the pace is not valid.
 */
export function getImpliedThresholdPace(
  { finishSec, effort = 0, insideRange }: ResultData,
  { inputsSnapshot, raceDate }: Pick<PredictionData, 'inputsSnapshot' | 'raceDate'>,
): number | undefined {
  const { course, fitness } = inputsSnapshot;
  if (fitness.sport !== 'run' || finishSec === undefined || insideRange !== false || effort < MIN_EFFORT) {
    return undefined;
  }
  if (course.distanceKm > MAX_DISTANCE_KM || course.gainM > MAX_GAIN_M_PER_KM * course.distanceKm) return undefined;

  // Surface and endurance scale with the flat time, whereas climbing is a fixed addition.
  const { breakdown } = predictRace({ ...course, sport: 'run', date: raceDate }, fitness, raceDate);
  const slowdownFactor = 1 + (breakdown.surfaceSec + breakdown.enduranceSec) / breakdown.flatSec;
  const secPerKm = calculateThresholdPace(course.distanceKm, (finishSec - breakdown.climbSec) / slowdownFactor);
  return isWithinLimits(secPerKm, PACE_LIMITS_SEC_PER_KM) ? secPerKm : undefined;
}
