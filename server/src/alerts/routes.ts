import { and, eq, ne } from 'drizzle-orm';

import { saveTimeZone } from '../account/accounts.js';
import type { Queryable } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { getAlertUsage } from './alertUsage.js';
import { alertEndpoints } from './contract.js';
import { listMatches } from './listMatches.js';
import { runWithAccountLock } from '../account/lockAccount.js';
import { sendHeldMatches } from './releaseHeldMatches.js';
import { createAlert, deleteAlert, listAlerts, updateAlert } from './savedAlerts.js';
import { pushRegistrations } from './tables.js';

/** A token identifies a phone, so registering it ends the registration of any earlier session on that phone. */
async function registerPushToken(transaction: Queryable, sessionId: string, pushToken: string): Promise<void> {
  await transaction
    .delete(pushRegistrations)
    .where(and(eq(pushRegistrations.sessionId, sessionId), ne(pushRegistrations.pushToken, pushToken)));
  await transaction
    .insert(pushRegistrations)
    .values({ sessionId, pushToken })
    .onConflictDoUpdate({ target: pushRegistrations.pushToken, set: { sessionId } });
}

export function createAlertRoutes({ database, getNow }: Dependencies): Route[] {
  return [
    createRoute(alertEndpoints.listAlerts, async ({ session, query }) => {
      await saveTimeZone(database, session.accountId, query.timeZone);
      return runWithAccountLock(database, session.accountId, async (transaction, account) => {
        const now = getNow();
        // Otherwise a new month would show unused alerts beside paused matches until the next hourly job.
        await sendHeldMatches(transaction, account, now);
        return {
          alerts: await listAlerts(transaction, account.id),
          matches: await listMatches(transaction, account, now),
          usage: await getAlertUsage(transaction, account, now),
        };
      });
    }),

    createRoute(alertEndpoints.createAlert, async ({ session, body }) => {
      await saveTimeZone(database, session.accountId, body.timeZone);
      return runWithAccountLock(database, session.accountId, (transaction, account) =>
        createAlert(transaction, account, body, getNow()),
      );
    }),

    createRoute(alertEndpoints.updateAlert, ({ session, params, body }) =>
      updateAlert(database, session.accountId, { ...body, id: params.id }),
    ),

    createRoute(alertEndpoints.deleteAlert, ({ session, params }) =>
      deleteAlert(database, session.accountId, params.id),
    ),

    createRoute(alertEndpoints.registerPushToken, ({ session, body }) =>
      runWithAccountLock(database, session.accountId, (transaction) =>
        registerPushToken(transaction, session.id, body.pushToken),
      ),
    ),
  ];
}
