import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  timeZoneSchema,
  uuidSchema,
} from '../http/fieldSchemas.js';
import { distanceBandSchema, raceSchema, sportSchema, surfaceKindSchema } from '../races/raceSchemas.js';

const MAX_PUSH_TOKEN_LENGTH = 1024;

const alertFilterSchema = z
  .object({
    distanceBand: distanceBandSchema.optional(),
    maxTravelKm: z.number().positive().optional(),
    months: z.array(z.int().min(1).max(12)).max(12).meta({ description: 'Empty matches any month' }),
    surface: surfaceKindSchema.optional(),
  })
  .meta({ id: 'AlertFilter' });

const criteriaShape = {
  sport: sportSchema,
  homeLat: latitudeSchema.optional(),
  homeLon: longitudeSchema.optional(),
  filter: alertFilterSchema,
};

const alertSchema = z
  .object({ id: uuidSchema, ...criteriaShape, active: z.boolean(), createdAt: timestampSchema })
  .meta({ id: 'Alert' });

const alertMatchSchema = z
  .object({
    id: uuidSchema,
    alertId: uuidSchema.optional(),
    race: raceSchema,
    status: z.enum(['sent', 'paused']),
    matchedAt: timestampSchema,
    sentAt: timestampSchema.optional(),
  })
  .meta({ id: 'AlertMatch' });

const alertUsageSchema = z
  .object({ sentCount: z.int(), monthlyLimit: z.int().optional().meta({ description: 'Absent for Season' }) })
  .meta({ id: 'AlertUsage' });

const alertParamsSchema = z.object({ id: uuidSchema });

export type Alert = z.infer<typeof alertSchema>;
export type AlertCriteria = Pick<Alert, keyof typeof criteriaShape>;
export type AlertMatch = z.infer<typeof alertMatchSchema>;
export type AlertUsage = z.infer<typeof alertUsageSchema>;

export const alertEndpoints = {
  listAlerts: {
    method: 'get',
    path: '/alerts',
    summary: 'List alerts, their matches and the usage of the current month',
    query: z.object({ timeZone: timeZoneSchema.optional() }),
    response: z
      .object({ alerts: z.array(alertSchema), matches: z.array(alertMatchSchema), usage: alertUsageSchema })
      .meta({ id: 'AlertListResponse' }),
  },
  createAlert: {
    method: 'post',
    path: '/alerts',
    summary: 'Create an alert; repeating an id has no effect',
    body: z
      .object({ id: uuidSchema.optional(), ...criteriaShape, timeZone: timeZoneSchema.optional() })
      .meta({ id: 'CreateAlertRequest' }),
    response: alertSchema,
  },
  updateAlert: {
    method: 'put',
    path: '/alerts/:id',
    summary: 'Replace the criteria and the active flag of an alert',
    params: alertParamsSchema,
    body: z.object({ ...criteriaShape, active: z.boolean() }).meta({ id: 'UpdateAlertRequest' }),
    response: alertSchema,
  },
  deleteAlert: {
    method: 'delete',
    path: '/alerts/:id',
    summary: 'Delete an alert; its sends stay counted',
    params: alertParamsSchema,
  },
  registerPushToken: {
    method: 'post',
    path: '/push/registrations',
    summary: 'Register a push token for the current session',
    body: z
      .object({ pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH).min(1) })
      .meta({ id: 'PushRegistrationRequest' }),
  },
} satisfies Endpoints;
