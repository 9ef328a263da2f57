import { format, parseISO } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';

import { sessions } from '../auth/tables.js';
import { runTransaction, type Queryable } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { races } from '../races/tables.js';
import type { PushMessage } from './PushSender.js';
import { alertMatches, pushRegistrations } from './tables.js';

type Notification = Omit<PushMessage, 'pushToken'>;

function buildNotification(
  soonestRace: { raceId: string; name: string; date: string },
  raceCount: number,
): Notification {
  const { raceId, name, date } = soonestRace;
  const description = `${name}, ${format(parseISO(date), 'd MMMM')}`;
  if (raceCount === 1) return { raceId, title: 'A new race matches your alert', body: description };
  return { raceId, title: `${raceCount} new races match your alerts`, body: `The soonest is ${description}` };
}

/** Returns false if the notification reached no device and a retry could change that. */
async function notifyDevices(
  transaction: Queryable,
  accountId: string,
  notification: Notification,
  { pushSender, logger, getNow }: Dependencies,
): Promise<boolean> {
  const registrations = await transaction
    .select({ pushToken: pushRegistrations.pushToken })
    .from(pushRegistrations)
    .innerJoin(sessions, eq(sessions.id, pushRegistrations.sessionId))
    .where(and(eq(sessions.accountId, accountId), gt(sessions.expiresAt, getNow())));

  const outcomes: string[] = [];
  for (const { pushToken } of registrations) {
    const outcome = await pushSender.sendPush({ ...notification, pushToken }).catch((error: unknown) => {
      logger.warn({ err: error }, 'Push delivery failed');
      return 'failed';
    });
    if (outcome === 'unregistered') {
      await transaction.delete(pushRegistrations).where(eq(pushRegistrations.pushToken, pushToken));
    }
    outcomes.push(outcome);
  }
  return outcomes.includes('accepted') || !outcomes.includes('failed');
}

async function deliverAccountPush(
  transaction: Queryable,
  accountId: string,
  dependencies: Dependencies,
): Promise<void> {
  const matches = await transaction
    .select({ id: alertMatches.id, raceId: races.id, name: races.name, date: races.date })
    .from(alertMatches)
    .innerJoin(races, eq(races.id, alertMatches.raceId))
    .where(and(eq(alertMatches.accountId, accountId), sql`${alertMatches.isPushPending}`))
    .orderBy(races.date, races.id)
    .for('update', { of: alertMatches, skipLocked: true });
  if (!matches[0]) return;

  const isDelivered = await notifyDevices(
    transaction,
    accountId,
    buildNotification(matches[0], matches.length),
    dependencies,
  );
  if (!isDelivered) return;
  await transaction
    .update(alertMatches)
    .set({ isPushPending: false })
    .where(sql`${alertMatches.id} = ANY(${sql.param(matches.map(({ id }) => id))})`);
}

/**
 * Sends each athlete one notification for all their newly sent matches. Delivery is at least once: a crash after the
 * vendor accepted a notification repeats it, but never counts a match again.
 */
export async function deliverPushes(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const pendingAccounts = await database
    .selectDistinct({ id: alertMatches.accountId })
    .from(alertMatches)
    .where(sql`${alertMatches.isPushPending}`);
  for (const { id } of pendingAccounts) {
    await runTransaction(database, (transaction) => deliverAccountPush(transaction, id, dependencies));
  }
}
