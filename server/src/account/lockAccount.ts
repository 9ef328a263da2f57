import { eq } from 'drizzle-orm';

import { runTransaction, type Database, type Queryable } from '../database/Database.js';
import { AccountDeletedError } from '../http/ApiError.js';
import { accounts } from './tables.js';

export type LockedAccount = typeof accounts.$inferSelect;

/** Serializes an account's changes until the transaction ends. Returns undefined if the account was deleted. */
export async function lockAccount(transaction: Queryable, accountId: string): Promise<LockedAccount | undefined> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
  return account;
}

/** Runs `work` in a transaction that holds the lock of the account. */
export function runWithAccountLock<Result>(
  database: Database,
  accountId: string,
  work: (transaction: Queryable, account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (!account) throw new AccountDeletedError();
    return work(transaction, account);
  });
}
