import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import { createTextSchema, dateSchema, idSchema, latitudeSchema, longitudeSchema } from '../http/fieldSchemas.js';
import { raceSchema, sportSchema } from '../races/raceSchemas.js';
import { fitnessNumberKindSchema, unitSystemSchema } from '../sync/athleteSchemas.js';

const MAX_TEXT_LENGTH = 500;
const MAX_TRACKED_RACE_COUNT = 1000;

export const proposedActionSchema = z
  .object({
    type: z.enum(['add', 'drop', 'register', 'setNumber']),
    raceId: idSchema.optional(),
    number: z
      .object({ kind: fitnessNumberKindSchema, value: z.number().meta({ description: 'Metric' }), sport: sportSchema })
      .optional(),
  })
  .meta({ id: 'ProposedAction' });

const chatRequestSchema = z
  .object({
    text: createTextSchema(MAX_TEXT_LENGTH).min(1),
    trackedRaceIds: z.array(idSchema).max(MAX_TRACKED_RACE_COUNT),
    sport: sportSchema.optional(),
    unitSystem: unitSystemSchema.optional(),
    today: dateSchema.optional(),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .meta({ id: 'ChatRequest' });

const chatResponseSchema = z
  .object({
    text: z.string(),
    proposedAction: proposedActionSchema.optional(),
    race: raceSchema.optional(),
    candidates: z.array(raceSchema).max(3).optional(),
  })
  .meta({ id: 'ChatResponse' });

export const chatEndpoints = {
  sendChatMessage: {
    method: 'post',
    path: '/chat',
    summary: 'Parse a message into a proposed action',
    body: chatRequestSchema,
    response: chatResponseSchema,
  },
} satisfies Endpoints;
