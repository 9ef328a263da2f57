import { runWithAccountLock } from '../account/lockAccount.js';
import type { Dependencies } from '../Dependencies.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { disputeEndpoints } from './contract.js';
import { createDispute, listAccountDisputes } from './disputes.js';

export function createDisputeRoutes({ database }: Dependencies): Route[] {
  return [
    createRoute(disputeEndpoints.createDispute, ({ session, body }) =>
      runWithAccountLock(database, session.accountId, (transaction, account) =>
        createDispute(transaction, account, body),
      ),
    ),

    createRoute(disputeEndpoints.listDisputes, async ({ session }) => ({
      disputes: await listAccountDisputes(database, session.accountId),
    })),
  ];
}
