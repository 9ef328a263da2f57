import type { Coordinates } from '../../api/schema.generated';
import { calculateDistanceKm } from '../search/coordinates';
import { getCity, getCityLocation, getCityTable, type City } from './cityTable';

/** Rounded down, so that a latitude difference never overstates a distance. */
const KM_PER_LATITUDE_DEGREE = 111;

/** Districts are skipped, so that a point in Mitte gives Berlin. */
export function findNearestCity(point: Coordinates): City {
  let nearestIndex = 0;
  let nearestKm = Infinity;
  getCityTable().locations.forEach((location, index) => {
    // A location starts with its latitude, which alone excludes most cities.
    if (Math.abs(parseFloat(location) - point.lat) * KM_PER_LATITUDE_DEGREE > nearestKm) return;

    const cityLocation = getCityLocation(index);
    const distanceKm = calculateDistanceKm(point, cityLocation);
    if (!cityLocation.isDistrict && distanceKm < nearestKm) {
      nearestIndex = index;
      nearestKm = distanceKm;
    }
  });
  return getCity(nearestIndex);
}
