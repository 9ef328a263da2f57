import { and, eq, exists, gte, inArray, isNull, lt, type SQL } from 'drizzle-orm';

import { runTransaction, type Database, type Queryable } from '../database/Database.js';
import { getEarliestToday, toCalendarDate } from '../dates/calendarDate.js';
import { races } from '../races/tables.js';
import { getAlertUsage } from './alertUsage.js';
import { lockAccount, type LockedAccount } from '../account/lockAccount.js';
import { buildMatchCondition } from './matchCondition.js';
import { alertMatches, alerts, availableRaces } from './tables.js';

/** Selects, from `alert_matches` joined with `races`, the held matches of future races that an active alert covers. */
export function buildHeldCondition(database: Queryable, account: LockedAccount, now: Date): SQL | undefined {
  const coveringAlerts = database
    .select({ id: alerts.id })
    .from(alerts)
    .innerJoin(availableRaces, buildMatchCondition(availableRaces))
    .where(and(eq(alerts.accountId, account.id), eq(availableRaces.raceId, alertMatches.raceId)));
  return and(
    eq(alertMatches.accountId, account.id),
    isNull(alertMatches.sentAt),
    gte(races.date, toCalendarDate(now, account.timeZone)),
    exists(coveringAlerts),
  );
}

export async function sendHeldMatches(transaction: Queryable, account: LockedAccount, now: Date): Promise<void> {
  const { sentCount, monthlyLimit } = await getAlertUsage(transaction, account, now);
  if (monthlyLimit !== undefined && sentCount >= monthlyLimit) return;

  const heldIds = transaction
    .select({ id: alertMatches.id })
    .from(alertMatches)
    .innerJoin(races, eq(races.id, alertMatches.raceId))
    .where(buildHeldCondition(transaction, account, now))
    .orderBy(races.date, races.id);
  await transaction
    .update(alertMatches)
    .set({ sentAt: now, isPushPending: true })
    .where(inArray(alertMatches.id, monthlyLimit === undefined ? heldIds : heldIds.limit(monthlyLimit - sentCount)));
}

/** Sends an account's held matches, soonest race first, up to its monthly limit. */
export function releaseHeldMatches(database: Database, accountId: string, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (account) await sendHeldMatches(transaction, account, now);
  });
}

/** Also deletes the held matches of races that are past in every time zone. */
export async function releaseAllHeldMatches(database: Database, now: Date): Promise<void> {
  const pastRaceIds = database
    .select({ id: races.id })
    .from(races)
    .where(lt(races.date, getEarliestToday(now)));
  await database
    .delete(alertMatches)
    .where(and(isNull(alertMatches.sentAt), inArray(alertMatches.raceId, pastRaceIds)));

  const heldAccounts = await database
    .selectDistinct({ id: alertMatches.accountId })
    .from(alertMatches)
    .where(isNull(alertMatches.sentAt));
  for (const { id } of heldAccounts) await releaseHeldMatches(database, id, now);
}
