import type { Logger } from 'pino';

export interface PeriodicJob {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
}

/** Runs `job` now and `intervalMs` after each run. The returned function stops it and awaits a run in progress. */
export function startPeriodicJob(job: PeriodicJob, logger: Logger): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndSchedule();

  async function runAndSchedule(): Promise<void> {
    try {
      await job.run();
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Periodic job failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndSchedule();
    }, job.intervalMs);
  }

  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
