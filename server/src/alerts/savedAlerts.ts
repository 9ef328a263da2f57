import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database/Database.js';
import { ApiError } from '../http/ApiError.js';
import { DISTANCE_BANDS } from '../races/raceConditions.js';
import type { Alert, AlertCriteria } from './contract.js';
import type { LockedAccount } from '../account/lockAccount.js';
import { alerts } from './tables.js';

const MAX_ALERT_COUNT = 50;

type AlertRow = typeof alerts.$inferSelect;
type CriteriaColumns = Omit<AlertRow, 'id' | 'accountId' | 'active' | 'createdAt'>;

function toAlert(row: AlertRow): Alert {
  return {
    id: row.id,
    sport: row.sport,
    homeLat: row.homeLat ?? undefined,
    homeLon: row.homeLon ?? undefined,
    filter: {
      distanceBand: row.distanceBand ?? undefined,
      maxTravelKm: row.maxTravelKm ?? undefined,
      months: row.months,
      surface: row.surface ?? undefined,
    },
    active: row.active,
    createdAt: row.createdAt.toISOString(),
  };
}

function toCriteriaColumns({ sport, homeLat, homeLon, filter }: AlertCriteria): CriteriaColumns {
  if (filter.maxTravelKm !== undefined && (homeLat === undefined || homeLon === undefined)) {
    throw new ApiError('invalid_request', 'body.filter.maxTravelKm: Expected homeLat and homeLon together with it');
  }
  if (filter.distanceBand && DISTANCE_BANDS[filter.distanceBand].sport !== sport) {
    const message = `body.filter.distanceBand: Expected a band of sport "${sport}", received "${filter.distanceBand}"`;
    throw new ApiError('invalid_request', message);
  }
  return {
    sport,
    homeLat: homeLat ?? null,
    homeLon: homeLon ?? null,
    distanceBand: filter.distanceBand ?? null,
    maxTravelKm: filter.maxTravelKm ?? null,
    months: [...new Set(filter.months)].sort((left, right) => left - right),
    surface: filter.surface ?? null,
  };
}

export async function listAlerts(database: Queryable, accountId: string): Promise<Alert[]> {
  const rows = await database
    .select()
    .from(alerts)
    .where(eq(alerts.accountId, accountId))
    .orderBy(alerts.createdAt, alerts.id);
  return rows.map(toAlert);
}

/** Returns the stored alert if the account already has one with this `id`. */
export async function createAlert(
  transaction: Queryable,
  account: LockedAccount,
  { id, ...criteria }: AlertCriteria & { id?: string },
  now: Date,
): Promise<Alert> {
  const storedAlerts = await listAlerts(transaction, account.id);
  const storedAlert = storedAlerts.find((alert) => alert.id === id?.toLowerCase());
  if (storedAlert) return storedAlert;
  if (storedAlerts.length >= MAX_ALERT_COUNT) {
    throw new ApiError('alert_limit_reached', `An account can have at most ${MAX_ALERT_COUNT} alerts`);
  }

  const [row] = await transaction
    .insert(alerts)
    .values({ id, accountId: account.id, ...toCriteriaColumns(criteria), active: true, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError('invalid_request', 'body.id: Expected an unused id');
  return toAlert(row);
}

export async function updateAlert(
  database: Queryable,
  accountId: string,
  { id, active, ...criteria }: Omit<Alert, 'createdAt'>,
): Promise<Alert> {
  const [row] = await database
    .update(alerts)
    .set({ ...toCriteriaColumns(criteria), active })
    .where(and(eq(alerts.id, id), eq(alerts.accountId, accountId)))
    .returning();
  if (!row) throw new ApiError('not_found', `No alert has the id ${id}`);
  return toAlert(row);
}

export async function deleteAlert(database: Queryable, accountId: string, alertId: string): Promise<void> {
  await database.delete(alerts).where(and(eq(alerts.id, alertId), eq(alerts.accountId, accountId)));
}
