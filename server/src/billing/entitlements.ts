import { eq, max } from 'drizzle-orm';

import type { Queryable } from '../database/Database.js';
import { ApiError } from '../http/ApiError.js';
import type { Entitlement } from './contract.js';
import type { VerifiedPurchase } from './ReceiptVerifier.js';
import { purchases } from './tables.js';

/** After Season has ended, `expiresAt` is when it ended. */
export async function getEntitlement(database: Queryable, accountId: string, now: Date): Promise<Entitlement> {
  const [row] = await database
    .select({ expiresAt: max(purchases.expiresAt) })
    .from(purchases)
    .where(eq(purchases.accountId, accountId));

  if (!row?.expiresAt) return { tier: 'free' };
  return { tier: row.expiresAt > now ? 'season' : 'free', expiresAt: row.expiresAt.toISOString() };
}

/** Stores the current expiry of `purchase`, unless the purchase belongs to another account. */
export async function savePurchase(database: Queryable, accountId: string, purchase: VerifiedPurchase): Promise<void> {
  const savedRows = await database
    .insert(purchases)
    .values({ id: purchase.id, accountId, expiresAt: purchase.expiresAt })
    .onConflictDoUpdate({
      target: purchases.id,
      set: { expiresAt: purchase.expiresAt },
      setWhere: eq(purchases.accountId, accountId),
    })
    .returning({ id: purchases.id });
  if (savedRows.length === 0) throw new ApiError('receipt_rejected', 'The purchase belongs to another account');
}
