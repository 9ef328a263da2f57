import { upsertAccount } from '../account/accounts.js';
import { runTransaction } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { hasCompletedOnboarding } from '../sync/readRecords.js';
import { authEndpoints } from './contract.js';
import { getClientNetwork } from './getClientNetwork.js';
import { createSession, revokeSession } from './sessions.js';
import { consumeCode, hashCode, hashWithSecret, saveCode } from './signInCodes.js';
import { createRateLimiter } from './signInLimits.js';

const EMAIL_LIMIT_NAMES = ['codesPerEmailHourly', 'codesPerEmailDaily'] as const;

export function createAuthRoutes(dependencies: Dependencies): Route[] {
  const { database, mailer, generateCode, authSecret, getNow } = dependencies;
  const rateLimiter = createRateLimiter(database, dependencies.signInLimits);
  const hashClient = (clientIp: string): string => hashWithSecret(authSecret, getClientNetwork(clientIp));

  return [
    createRoute(authEndpoints.requestCode, async ({ body: { email }, clientIp }) => {
      const code = generateCode(email);
      const hashedCode = hashCode(authSecret, email, code);
      await rateLimiter.consume('codesPerClient', hashClient(clientIp));
      for (const name of EMAIL_LIMIT_NAMES) await rateLimiter.consume(name, hashedCode.emailHash);

      // A mail outage neither replaces the athlete's earlier code nor uses up the limits of the address.
      try {
        await mailer.sendSignInCode(email, code);
      } catch (error) {
        for (const name of EMAIL_LIMIT_NAMES) await rateLimiter.refund(name, hashedCode.emailHash);
        throw new ApiError('mail_unavailable', 'The sign-in code could not be sent', { cause: error });
      }
      await saveCode(database, hashedCode, getNow());
    }),

    createRoute(authEndpoints.verifyCode, async ({ body: { email, code }, clientIp }) => {
      await rateLimiter.consume('verificationsPerClient', hashClient(clientIp));

      const outcome = await runTransaction(database, async (transaction) => {
        const rejection = await consumeCode(transaction, hashCode(authSecret, email, code), getNow());
        if (rejection) return rejection;

        const accountId = await upsertAccount(transaction, email);
        const token = await createSession(transaction, accountId, getNow());
        return { token, accountId, email, isOnboarded: await hasCompletedOnboarding(transaction, accountId) };
      });
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    }),

    createRoute(authEndpoints.signOut, ({ session }) => revokeSession(database, session.id)),
  ];
}
