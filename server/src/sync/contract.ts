import { z } from 'zod';

import { proposedActionSchema } from '../chat/contract.js';
import type { Endpoints } from '../http/Endpoint.js';
import { idSchema, MAX_NOTE_LENGTH, timestampSchema, timeZoneSchema } from '../http/fieldSchemas.js';
import { athleteDataSchema, fitnessNumberDataSchema } from './athleteSchemas.js';
import {
  predictionDataSchema,
  readinessPointDataSchema,
  resultDataSchema,
  trackedRaceDataSchema,
} from './trackingSchemas.js';

const MAX_REQUEST_RECORD_COUNT = 500;

const chatMessageDataSchema = z
  .object({
    role: z.enum(['user', 'assistant']),
    text: z.string().max(MAX_NOTE_LENGTH),
    proposedAction: proposedActionSchema.optional(),
    candidateRaceIds: z.array(idSchema).max(3).optional(),
    confirmed: z.boolean().optional().meta({ description: 'Absent while open, false when declined' }),
    at: timestampSchema,
  })
  .meta({ id: 'ChatMessageData' });

const recordShape = { id: idSchema, updatedAt: timestampSchema };

const syncRecordSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('athlete'), ...recordShape, data: athleteDataSchema.optional() })
      .meta({ id: 'AthleteRecord' }),
    z
      .object({ type: z.literal('fitnessNumber'), ...recordShape, data: fitnessNumberDataSchema.optional() })
      .meta({ id: 'FitnessNumberRecord' }),
    z
      .object({ type: z.literal('trackedRace'), ...recordShape, data: trackedRaceDataSchema.optional() })
      .meta({ id: 'TrackedRaceRecord' }),
    z
      .object({ type: z.literal('prediction'), ...recordShape, data: predictionDataSchema.optional() })
      .meta({ id: 'PredictionRecord' }),
    z
      .object({ type: z.literal('readinessPoint'), ...recordShape, data: readinessPointDataSchema.optional() })
      .meta({ id: 'ReadinessPointRecord' }),
    z
      .object({ type: z.literal('result'), ...recordShape, data: resultDataSchema.optional() })
      .meta({ id: 'ResultRecord' }),
    z
      .object({ type: z.literal('chatMessage'), ...recordShape, data: chatMessageDataSchema.optional() })
      .meta({ id: 'ChatMessageRecord' }),
  ])
  .meta({ id: 'SyncRecord', description: 'A record without `data` is a deletion marker' });

const cursorSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .meta({ description: 'Opaque to clients' });

const syncRequestSchema = z
  .object({
    cursor: cursorSchema.optional(),
    timeZone: timeZoneSchema.optional(),
    records: z.array(syncRecordSchema).max(MAX_REQUEST_RECORD_COUNT),
  })
  .meta({ id: 'SyncRequest' });

const syncResponseSchema = z
  .object({ cursor: cursorSchema, records: z.array(syncRecordSchema), hasMore: z.boolean() })
  .meta({ id: 'SyncResponse' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncEndpoints = {
  syncRecords: {
    method: 'post',
    path: '/sync',
    summary: 'Store pending records and get the records changed after a cursor',
    body: syncRequestSchema,
    response: syncResponseSchema,
  },
} satisfies Endpoints;
