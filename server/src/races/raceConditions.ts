import { and, between, eq, gt, gte, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  distanceBandSchema,
  type Coordinates,
  type DistanceBand,
  type Sport,
  type SurfaceKind,
} from './raceSchemas.js';
import { races } from './tables.js';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const DISTANCE_BANDS: Record<DistanceBand, { sport: Sport; aboveKm: number; upToKm?: number }> = {
  '5k': { sport: 'run', aboveKm: 0, upToKm: 7.5 },
  '10k': { sport: 'run', aboveKm: 7.5, upToKm: 15 },
  half: { sport: 'run', aboveKm: 15, upToKm: 30 },
  marathon: { sport: 'run', aboveKm: 30, upToKm: 43 },
  ultra: { sport: 'run', aboveKm: 43 },
  short: { sport: 'ride', aboveKm: 0, upToKm: 60 },
  medium: { sport: 'ride', aboveKm: 60, upToKm: 110 },
  long: { sport: 'ride', aboveKm: 110, upToKm: 170 },
  epic: { sport: 'ride', aboveKm: 170 },
};

// Ties resolve in the order trail, gravel, road.
export const mainSurface = sql`CASE
  WHEN ${races.trail} >= greatest(${races.gravel}, ${races.road}) THEN 'trail'
  WHEN ${races.gravel} >= ${races.road} THEN 'gravel'
  ELSE 'road' END`;

type SqlCoordinates = Record<keyof Coordinates, number | SQLWrapper>;

interface RaceFilter {
  sport?: Sport;
  band?: DistanceBand;
  surface?: SurfaceKind;
  dateFrom?: string;
  dateTo?: string;
  /** `maxKm` applies only together with `lat` and `lon`. */
  lat?: number;
  lon?: number;
  maxKm?: number;
}

function buildBandCondition(band: DistanceBand): SQL | undefined {
  const { sport, aboveKm, upToKm } = DISTANCE_BANDS[band];
  return and(
    eq(races.sport, sport),
    gt(races.distanceKm, aboveKm),
    upToKm === undefined ? undefined : lte(races.distanceKm, upToKm),
  );
}

export const distanceBand = sql`CASE ${sql.join(
  distanceBandSchema.options.map((band) => sql`WHEN ${buildBandCondition(band)} THEN ${band}`),
  sql` `,
)} END`;

/** The haversine distance in km from `origin` to `destination`, by default the current row of `races`. */
export function buildTravelDistance(origin: SqlCoordinates, destination: SqlCoordinates = races): SQL<number> {
  return sql<number>`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sind((${destination.lat} - ${origin.lat}) / 2) ^ 2
    + cosd(${origin.lat}) * cosd(${destination.lat}) * sind((${destination.lon} - ${origin.lon}) / 2) ^ 2)))`;
}

/** The smallest box around a circle, which lets the location index discard most races. */
function buildBoundingBoxCondition({ lat, lon }: Coordinates, radiusKm: number): SQL | undefined {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const latDelta = radiusRadians / RADIANS_PER_DEGREE;
  const isInLatitudeRange = between(races.lat, lat - latDelta, lat + latDelta);
  const containsPole = Math.abs(lat) + latDelta >= 90;
  if (containsPole) return isInLatitudeRange;

  const lonDelta = Math.asin(Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const west = lon - lonDelta;
  const east = lon + lonDelta;
  const isInLongitudeRange = or(
    between(races.lon, west, east),
    west <= -180 ? gte(races.lon, west + 360) : undefined,
    east >= 180 ? lte(races.lon, east - 360) : undefined,
  );
  return and(isInLatitudeRange, isInLongitudeRange);
}

function buildTravelCondition({ lat, lon, maxKm }: RaceFilter): SQL | undefined {
  if (lat === undefined || lon === undefined || maxKm === undefined) return undefined;
  return and(buildBoundingBoxCondition({ lat, lon }, maxKm), lte(buildTravelDistance({ lat, lon }), maxKm));
}

/** Matches the races that satisfy `filter` and are not cancelled. */
export function buildFilterCondition(filter: RaceFilter): SQL | undefined {
  const { sport, band, surface, dateFrom, dateTo } = filter;
  return and(
    eq(races.isCancelled, false),
    sport && eq(races.sport, sport),
    band && buildBandCondition(band),
    surface && eq(mainSurface, surface),
    dateFrom === undefined ? undefined : gte(races.date, dateFrom),
    dateTo === undefined ? undefined : lte(races.date, dateTo),
    buildTravelCondition(filter),
  );
}
