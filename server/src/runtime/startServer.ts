import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createCleanupJob } from '../auth/createCleanupJob.js';
import { createCatalogJobs } from '../catalog/createCatalogJobs.js';
import { closeDatabase, type Database } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { startPeriodicJob } from './startPeriodicJob.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;
// Above the 60 s for which proxies reuse an idle connection. Node's 5 s would close it under a new request.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/**
 * Serves `app` and runs the periodic jobs on `jobDatabase`, a pool with a long query timeout. On SIGINT or SIGTERM,
 * requests and jobs in progress finish before the process exits. Returns the bound port, for a `port` of 0.
 */
export async function startServer(
  app: RequestListener,
  port: number,
  dependencies: Dependencies,
  jobDatabase: Database,
): Promise<number> {
  const { database, logger } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port);
  await once(server, 'listening');

  const jobDependencies = { ...dependencies, database: jobDatabase };
  const jobs = [createCleanupJob(jobDependencies), ...createCatalogJobs(jobDependencies)];
  const jobStoppers = jobs.map((job) => startPeriodicJob(job, logger));

  async function shutDown(): Promise<void> {
    if (!server.listening) return;

    logger.info('Shutting down');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();

    // `close` ends only the connections that are idle now. This ends the others once their response is sent.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    await Promise.all([once(server.close(), 'close'), ...jobStoppers.map((stopJob) => stopJob())]);
    await Promise.all([database, jobDatabase].map(closeDatabase));
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

  const { port: boundPort } = server.address() as AddressInfo;
  logger.info({ port: boundPort }, 'Listening');
  return boundPort;
}
