import { lt } from 'drizzle-orm';

import { deletedAccountTokens } from '../account/tables.js';
import type { Dependencies } from '../Dependencies.js';
import type { PeriodicJob } from '../runtime/startPeriodicJob.js';
import { rateLimits, sessions, signInCodes } from './tables.js';

const INTERVAL_MS = 60 * 60 * 1000;

export function createCleanupJob({ database, getNow }: Dependencies): PeriodicJob {
  return {
    name: 'deleteExpiredRows',
    intervalMs: INTERVAL_MS,
    async run() {
      const now = getNow();
      await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
      await database.delete(sessions).where(lt(sessions.expiresAt, now));
      await database.delete(deletedAccountTokens).where(lt(deletedAccountTokens.expiresAt, now));
      await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    },
  };
}
