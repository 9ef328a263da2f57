import { and, desc, eq, isNull } from 'drizzle-orm';

import type { LockedAccount } from '../account/lockAccount.js';
import type { Queryable } from '../database/Database.js';
import { ApiError } from '../http/ApiError.js';
import type { Dispute, DisputeRequest } from './contract.js';
import { disputes } from './tables.js';

const MAX_DISPUTE_COUNT = 1000;

export type DisputeRow = typeof disputes.$inferSelect;

function toDispute(row: DisputeRow): Dispute {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    targetLabel: row.targetLabel,
    note: row.note,
    values: row.values,
    createdAt: row.createdAt.toISOString(),
    status: row.resolvedAt ? 'resolved' : 'open',
    reply: row.reply ?? undefined,
    resolvedAt: row.resolvedAt?.toISOString(),
  };
}

/** Returns the stored dispute unchanged if the account already has one with the id of `request`. */
export async function createDispute(
  transaction: Queryable,
  { id: accountId }: LockedAccount,
  request: DisputeRequest,
): Promise<Dispute> {
  const [row] = await transaction
    .insert(disputes)
    .values({ ...request, accountId, createdAt: new Date(request.createdAt) })
    .onConflictDoUpdate({ target: [disputes.accountId, disputes.id], set: { accountId } })
    .returning();
  if (!row) throw new Error('Upsert into disputes returned no row');

  if ((await transaction.$count(disputes, eq(disputes.accountId, accountId))) > MAX_DISPUTE_COUNT) {
    throw new ApiError('invalid_request', `An account can have at most ${MAX_DISPUTE_COUNT} disputes`);
  }
  return toDispute(row);
}

export async function listAccountDisputes(database: Queryable, accountId: string): Promise<Dispute[]> {
  const rows = await database
    .select()
    .from(disputes)
    .where(eq(disputes.accountId, accountId))
    .orderBy(desc(disputes.createdAt), desc(disputes.ticketNumber));
  return rows.map(toDispute);
}

export function listDisputeRows(database: Queryable, includesResolved: boolean): Promise<DisputeRow[]> {
  return database
    .select()
    .from(disputes)
    .where(includesResolved ? undefined : isNull(disputes.resolvedAt))
    .orderBy(disputes.ticketNumber);
}

export async function resolveDispute(
  database: Queryable,
  ticketNumber: number,
  reply: string,
  now: Date,
): Promise<void> {
  const resolvedRows = await database
    .update(disputes)
    .set({ reply, resolvedAt: now })
    .where(and(eq(disputes.ticketNumber, ticketNumber), isNull(disputes.resolvedAt)))
    .returning({ id: disputes.id });
  if (resolvedRows.length === 0) throw new Error(`No open dispute has the number ${ticketNumber}`);
}
