import type { FitnessSummary, RideFitnessSummary } from '../../api/schema.generated';
import { SECONDS_PER_HOUR } from '../units/duration';

const FATIGUE_EXPONENT = 0.06;
const HOUR_POWER_PER_20_MIN_POWER = 0.95;
const BASE_RIDE_SPEED_KMH = 15;
const RIDE_SPEED_COEFFICIENT = 10;

export function calculateFlatRunSec(thresholdPaceSecPerKm: number, distanceKm: number): number {
  const hourDistanceKm = SECONDS_PER_HOUR / thresholdPaceSecPerKm;
  return thresholdPaceSecPerKm * distanceKm * (distanceKm / hourDistanceKm) ** FATIGUE_EXPONENT;
}

/** The inverse of `calculateFlatRunSec`: the threshold pace, in s/km, that covers `distanceKm` in `flatSec`. */
export function calculateThresholdPace(distanceKm: number, flatSec: number): number {
  const exponent = 1 + FATIGUE_EXPONENT;
  const hourDistanceKm = ((SECONDS_PER_HOUR * distanceKm ** exponent) / flatSec) ** (1 / exponent);
  return SECONDS_PER_HOUR / hourDistanceKm;
}

/** The 60 min power, estimated from the 20 min power when it is missing. */
export function getHourPowerW({ power60mW, power20mW }: RideFitnessSummary): number {
  if (power60mW !== undefined) return power60mW;
  if (power20mW !== undefined) return power20mW * HOUR_POWER_PER_20_MIN_POWER;
  throw new Error('Invalid fitness: expected power60mW or power20mW, received neither');
}

export function calculateFlatSec(fitness: FitnessSummary, distanceKm: number): number {
  if (fitness.sport === 'run') return calculateFlatRunSec(fitness.thresholdPaceSecPerKm, distanceKm);

  const speedKmh = RIDE_SPEED_COEFFICIENT * Math.sqrt(getHourPowerW(fitness) / fitness.massKg) + BASE_RIDE_SPEED_KMH;
  return (distanceKm / speedKmh) * SECONDS_PER_HOUR;
}
