import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH, timestampSchema, uuidSchema } from '../http/fieldSchemas.js';

const MAX_LABEL_LENGTH = 500;
const MAX_VALUE_COUNT = 50;

const labelSchema = createTextSchema(MAX_LABEL_LENGTH);

const disputeRequestSchema = z
  .object({
    id: uuidSchema,
    targetType: z.enum(['prediction', 'number', 'race']).meta({ id: 'DisputeTargetType' }),
    targetId: idSchema,
    targetLabel: labelSchema,
    note: createTextSchema(MAX_NOTE_LENGTH),
    values: z
      .array(z.object({ label: labelSchema, value: labelSchema }).meta({ id: 'DisputedValue' }))
      .max(MAX_VALUE_COUNT),
    createdAt: timestampSchema,
  })
  .meta({ id: 'DisputeRequest' });

const disputeSchema = z
  .object({
    ...disputeRequestSchema.shape,
    status: z.enum(['open', 'resolved']),
    reply: z.string().optional(),
    resolvedAt: timestampSchema.optional(),
  })
  .meta({ id: 'Dispute' });

export type DisputeRequest = z.infer<typeof disputeRequestSchema>;
export type Dispute = z.infer<typeof disputeSchema>;

export const disputeEndpoints = {
  createDispute: {
    method: 'post',
    path: '/disputes',
    summary: 'Open a dispute; repeating an id has no effect',
    body: disputeRequestSchema,
    response: disputeSchema,
  },
  listDisputes: {
    method: 'get',
    path: '/disputes',
    summary: 'List the disputes of the account, newest first',
    response: z.object({ disputes: z.array(disputeSchema) }).meta({ id: 'DisputeListResponse' }),
  },
} satisfies Endpoints;
