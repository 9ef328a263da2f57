import type { AthleteData, Coordinates } from '../../api/schema.generated';
import { roundToDecimals } from '../units/decimal';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** About 1 km, so that the server never learns an address. The privacy manifest's coarse location allows no more. */
const COORDINATE_DECIMAL_COUNT = 2;

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getHomePoint({ homeLat, homeLon }: Pick<AthleteData, 'homeLat' | 'homeLon'>): Coordinates | undefined {
  return homeLat === undefined || homeLon === undefined ? undefined : { lat: homeLat, lon: homeLon };
}

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT), lon: roundToDecimals(lon, COORDINATE_DECIMAL_COUNT) };
}
