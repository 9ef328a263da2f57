import { eq } from 'drizzle-orm';

import { accounts } from '../account/tables.js';
import type { Queryable } from '../database/Database.js';

export interface LockedAccount {
  id: string;
  timeZone: string;
}

/** Serializes an account's limit checks until the transaction ends. Returns undefined if the account was deleted. */
export async function lockAccount(transaction: Queryable, accountId: string): Promise<LockedAccount | undefined> {
  const [account] = await transaction
    .select({ id: accounts.id, timeZone: accounts.timeZone })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return account;
}
