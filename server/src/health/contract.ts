import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';

export const healthEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can query its database',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  },
} satisfies Endpoints;
