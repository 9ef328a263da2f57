import { deliverPushes } from '../alerts/deliverPushes.js';
import { releaseAllHeldMatches } from '../alerts/releaseHeldMatches.js';
import type { Dependencies } from '../Dependencies.js';
import type { PeriodicJob } from '../runtime/startPeriodicJob.js';
import { generateEditions } from './generateEditions.js';

const CATALOG_INTERVAL_MS = 3_600_000;
const PUSH_INTERVAL_MS = 5000;

/** Generates editions, matches the races that entered the alert window and releases held matches. */
export async function runHourlyJob({ database, getNow }: Dependencies): Promise<void> {
  await generateEditions(database, getNow());
  await releaseAllHeldMatches(database, getNow());
}

/** Any number of processes can run these jobs on one database. */
export function createCatalogJobs(dependencies: Dependencies): PeriodicJob[] {
  return [
    { name: 'catalog', intervalMs: CATALOG_INTERVAL_MS, run: () => runHourlyJob(dependencies) },
    { name: 'push', intervalMs: PUSH_INTERVAL_MS, run: () => deliverPushes(dependencies) },
  ];
}
