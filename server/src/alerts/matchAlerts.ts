import { sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { accounts } from '../account/tables.js';
import type { Queryable } from '../database/Database.js';
import { addCalendarMonths, toCalendarDate } from '../dates/calendarDate.js';
import { buildFilterCondition, distanceBand, mainSurface } from '../races/raceConditions.js';
import { races } from '../races/tables.js';
import { buildMatchCondition } from './matchCondition.js';
import { alertMatches, alerts, availableRaces } from './tables.js';

const WINDOW_MONTH_COUNT = 12;
// Slightly below the true length, so that a latitude range never excludes a race within reach.
const KM_PER_LATITUDE_DEGREE = 111;

const newRaces = alias(availableRaces, 'new_races');

async function selectNewRaces(transaction: Queryable, now: Date): Promise<number> {
  const dateFrom = toCalendarDate(now);
  const isInWindow = buildFilterCondition({ dateFrom, dateTo: addCalendarMonths(dateFrom, WINDOW_MONTH_COUNT) });
  await transaction.execute(sql`
    DELETE FROM ${availableRaces} USING ${races} WHERE ${races.id} = ${availableRaces.raceId} AND NOT ${isInWindow}`);

  await transaction.execute(sql`CREATE TEMPORARY TABLE new_races (LIKE ${availableRaces}) ON COMMIT DROP`);
  const { rowCount } = await transaction.execute(sql`
    INSERT INTO new_races
    SELECT ${races.id}, ${races.sport}, ${distanceBand}, ${mainSurface}, extract(month FROM ${races.date})::integer,
      ${races.lat}, ${races.lon}
    FROM ${races} WHERE ${isInWindow}
    EXCEPT TABLE ${availableRaces}`);
  return rowCount ?? 0;
}

async function insertMatches(transaction: Queryable, now: Date): Promise<void> {
  // The locks delay a concurrent deletion, which would otherwise fail this transaction on a foreign key.
  const lockedAlerts = sql`SELECT ${alerts}.* FROM ${accounts} JOIN ${alerts} ON ${alerts.accountId} = ${accounts.id}
    WHERE ${alerts.active} FOR KEY SHARE`;
  const latDelta = sql`${alerts.maxTravelKm} / ${KM_PER_LATITUDE_DEGREE}`;

  await transaction.execute(sql`
    INSERT INTO ${alertMatches} (account_id, alert_id, race_id, matched_at)
    SELECT ${alerts.accountId}, ${alerts.id}, ${newRaces.raceId}, ${now}::timestamptz
    FROM (${lockedAlerts}) AS ${alerts}
    JOIN new_races ON ${buildMatchCondition(newRaces)}
      AND ${newRaces.lat} BETWEEN coalesce(${alerts.homeLat} - ${latDelta}, -90)
        AND coalesce(${alerts.homeLat} + ${latDelta}, 90)
    WHERE NOT EXISTS (
      SELECT FROM ${availableRaces}
      WHERE ${availableRaces.raceId} = ${newRaces.raceId} AND ${buildMatchCondition(availableRaces)})
    ON CONFLICT DO NOTHING`);
}

/**
 * Records a held match for each athlete and race that an alert did not match at the previous run but does now: the
 * race was added, entered the 12-month window, was reinstated or was corrected. Needs the catalog lock.
 */
export async function matchAlerts(transaction: Queryable, now: Date): Promise<void> {
  const newRaceCount = await selectNewRaces(transaction, now);
  if (newRaceCount === 0) return;

  await transaction.execute(sql`CREATE INDEX ON new_races (sport, lat); ANALYZE new_races`);
  await insertMatches(transaction, now);
  await transaction.execute(sql`
    DELETE FROM ${availableRaces} USING new_races WHERE ${availableRaces.raceId} = ${newRaces.raceId};
    INSERT INTO ${availableRaces} TABLE new_races`);
}
