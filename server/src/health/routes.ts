import { sql } from 'drizzle-orm';

import type { Dependencies } from '../Dependencies.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { healthEndpoints } from './contract.js';

export function createHealthRoutes({ database }: Dependencies): Route[] {
  return [
    createRoute(healthEndpoints.getHealth, async () => {
      await database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    }),
  ];
}
