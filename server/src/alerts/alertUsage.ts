import { tz } from '@date-fns/tz';
import { startOfMonth } from 'date-fns';
import { and, eq, gte } from 'drizzle-orm';

import { getEntitlement } from '../billing/entitlements.js';
import type { Queryable } from '../database/Database.js';
import type { AlertUsage } from './contract.js';
import type { LockedAccount } from '../account/lockAccount.js';
import { alertMatches } from './tables.js';

const FREE_MONTHLY_LIMIT = 5;

/** Counts the sends of the current calendar month in the account's time zone. */
export async function getAlertUsage(database: Queryable, account: LockedAccount, now: Date): Promise<AlertUsage> {
  const monthStart = new Date(startOfMonth(now, { in: tz(account.timeZone) }).getTime());
  const sentCount = await database.$count(
    alertMatches,
    and(eq(alertMatches.accountId, account.id), gte(alertMatches.sentAt, monthStart)),
  );
  const { tier } = await getEntitlement(database, account.id, now);
  return { sentCount, monthlyLimit: tier === 'free' ? FREE_MONTHLY_LIMIT : undefined };
}
