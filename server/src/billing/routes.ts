import { releaseHeldMatches } from '../alerts/releaseHeldMatches.js';
import type { Dependencies } from '../Dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { billingEndpoints } from './contract.js';
import { getEntitlement, savePurchase } from './entitlements.js';

export function createBillingRoutes({ database, receiptVerifier, getNow }: Dependencies): Route[] {
  return [
    createRoute(billingEndpoints.getEntitlement, ({ session }) =>
      getEntitlement(database, session.accountId, getNow()),
    ),

    createRoute(billingEndpoints.submitReceipt, async ({ session, body }) => {
      const purchase = await receiptVerifier.verifyReceipt(body.receipt, session.accountId);
      if (!purchase) throw new ApiError('receipt_rejected', 'The receipt could not be verified');

      await savePurchase(database, session.accountId, purchase);
      await releaseHeldMatches(database, session.accountId, getNow());
      return getEntitlement(database, session.accountId, getNow());
    }),
  ];
}
