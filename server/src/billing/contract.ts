import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import { createTextSchema, timestampSchema } from '../http/fieldSchemas.js';

const MAX_RECEIPT_LENGTH = 200_000;

const tierSchema = z.enum(['free', 'season']).meta({ id: 'Tier' });

const entitlementSchema = z
  .object({ tier: tierSchema, expiresAt: timestampSchema.optional() })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export const billingEndpoints = {
  getEntitlement: {
    method: 'get',
    path: '/entitlement',
    summary: 'Get the tier of the account',
    response: entitlementSchema,
  },
  submitReceipt: {
    method: 'post',
    path: '/entitlement/receipts',
    summary: 'Verify a store receipt and update the tier',
    body: z.object({ receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1) }).meta({ id: 'ReceiptRequest' }),
    response: entitlementSchema,
  },
} satisfies Endpoints;
