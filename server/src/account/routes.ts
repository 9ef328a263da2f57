import { eq, like } from 'drizzle-orm';

import { hashWithSecret } from '../auth/signInCodes.js';
import { rateLimits, sessions, signInCodes } from '../auth/tables.js';
import { runTransaction, type Queryable } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { AccountDeletedError } from '../http/ApiError.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { accountEndpoints } from './contract.js';
import { accounts, deletedAccountTokens } from './tables.js';

async function deleteAccount(transaction: Queryable, accountId: string, authSecret: string): Promise<void> {
  // The row lock keeps a concurrent sign-in from adding a session after the sessions are copied.
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('update');
  if (!account) throw new AccountDeletedError();

  const tokenQuery = transaction
    .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.accountId, accountId));
  await transaction.insert(deletedAccountTokens).select(tokenQuery);

  const emailHash = hashWithSecret(authSecret, account.email);
  await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  await transaction.delete(rateLimits).where(like(rateLimits.key, `%:${emailHash}`));
  await transaction.delete(accounts).where(eq(accounts.id, accountId));
}

export function createAccountRoutes({ database, authSecret }: Dependencies): Route[] {
  return [
    createRoute(accountEndpoints.deleteAccount, ({ session }) =>
      runTransaction(database, (transaction) => deleteAccount(transaction, session.accountId, authSecret)),
    ),
  ];
}
