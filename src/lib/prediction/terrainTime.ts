import type { Course, FitnessSummary } from '../../api/schema.generated';
import { calculateFlatRunSec, getHourPowerW } from './flatTime';

export const MARATHON_KM = 42.195;
/** One metre of ascent costs a runner as much as 8 m on the flat (Scarf 2007). */
const FLAT_KM_PER_GAIN_M = 8 / 1000;
const ULTRA_FATIGUE_EXPONENT = 1.25;
const BICYCLE_MASS_KG = 9;
const GRAVITY_M_PER_S2 = 9.81;
/** The share of the climbing time that descents do not return. */
const UNRECOVERED_CLIMB_FRACTION = 2 / 3;

/** The time for the distance and gain of `course` under the conservative model, before surface and endurance. */
export function calculateTerrainSec(course: Course, fitness: FitnessSummary, flatSec: number): number {
  if (fitness.sport === 'ride') {
    const climbWorkJ = (fitness.massKg + BICYCLE_MASS_KG) * GRAVITY_M_PER_S2 * course.gainM;
    return flatSec + (UNRECOVERED_CLIMB_FRACTION * climbWorkJ) / getHourPowerW(fitness);
  }

  const equivalentKm = course.distanceKm + FLAT_KM_PER_GAIN_M * course.gainM;
  if (equivalentKm <= MARATHON_KM) return calculateFlatRunSec(fitness.thresholdPaceSecPerKm, equivalentKm);

  const marathonSec = calculateFlatRunSec(fitness.thresholdPaceSecPerKm, MARATHON_KM);
  return marathonSec * (equivalentKm / MARATHON_KM) ** ULTRA_FATIGUE_EXPONENT;
}
