import { calculateFlatRunSec } from '../prediction/flatTime';
import { MARATHON_KM } from '../prediction/terrainTime';

export const STANDARD_RUN_DISTANCES = [
  { label: '5K', distanceKm: 5 },
  { label: '10K', distanceKm: 10 },
  { label: 'Half', distanceKm: MARATHON_KM / 2 },
  { label: 'Marathon', distanceKm: MARATHON_KM },
];

/** Flat road times for a threshold pace, with no addition for endurance. */
export function listEquivalentTimes(
  thresholdPaceSecPerKm: number,
): { label: string; distanceKm: number; flatSec: number }[] {
  return STANDARD_RUN_DISTANCES.map((distance) => ({
    ...distance,
    flatSec: Math.round(calculateFlatRunSec(thresholdPaceSecPerKm, distance.distanceKm)),
  }));
}
