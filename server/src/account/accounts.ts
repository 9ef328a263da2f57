import { and, eq, ne } from 'drizzle-orm';

import type { Queryable } from '../database/Database.js';
import { accounts } from './tables.js';

/** Returns the id of the account of `email`, creating the account if there is none. */
export async function upsertAccount(database: Queryable, email: string): Promise<string> {
  const [account] = await database
    .insert(accounts)
    .values({ email })
    // The update only makes the row returnable. Setting a key column would wait for a running catalog import.
    .onConflictDoUpdate({ target: accounts.email, set: { createdAt: accounts.createdAt } })
    .returning({ id: accounts.id });
  if (!account) throw new Error('Upsert into accounts returned no row');
  return account.id;
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Keeps the previous zone if `timeZone` is unknown: a phone's zone database can be newer than the server's. */
export async function saveTimeZone(
  database: Queryable,
  accountId: string,
  timeZone: string | undefined,
): Promise<void> {
  if (timeZone === undefined || !isKnownTimeZone(timeZone)) return;
  await database
    .update(accounts)
    .set({ timeZone })
    .where(and(eq(accounts.id, accountId), ne(accounts.timeZone, timeZone)));
}
