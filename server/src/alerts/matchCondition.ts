import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { buildTravelDistance } from '../races/raceConditions.js';
import { alerts } from './tables.js';

type RaceAttributes = Record<'sport' | 'distanceBand' | 'surface' | 'month' | 'lat' | 'lon', SQLWrapper>;

/** True when the current row of `alerts` is active and matches `race`. */
export function buildMatchCondition(race: RaceAttributes): SQL {
  const travelKm = buildTravelDistance({ lat: alerts.homeLat, lon: alerts.homeLon }, race);
  return sql`(${alerts.active}
    AND ${alerts.sport} = ${race.sport}
    AND (${alerts.distanceBand} IS NULL OR ${alerts.distanceBand} = ${race.distanceBand})
    AND (${alerts.surface} IS NULL OR ${alerts.surface} = ${race.surface})
    AND (cardinality(${alerts.months}) = 0 OR ${race.month} = ANY(${alerts.months}))
    AND (${alerts.maxTravelKm} IS NULL OR ${travelKm} <= ${alerts.maxTravelKm}))`;
}
