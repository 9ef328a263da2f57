import { unsentChangeStore } from '../store/accountData';
import { syncActivityStore } from '../store/syncStateStore';
import { runSync, type SyncScope } from './runSync';

const DEBOUNCE_MS = 2000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

interface Scheduler {
  requestSync(scope: SyncScope): Promise<boolean>;
  stop(): void;
}

let currentScheduler: Scheduler | undefined;

function createScheduler(): Scheduler {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;
  /** Stays set until a full run succeeds, so that a retry repeats the refresh. */
  let isFullRunDue = false;
  let seenChanges = unsentChangeStore.getState();

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void requestSync('changes'), delayMs);
  }

  async function runQueuedSync(): Promise<boolean> {
    isRunQueued = false;
    if (isStopped) return false;

    const scope = isFullRunDue ? 'full' : 'changes';
    isFullRunDue = false;
    clearTimeout(timer);
    syncActivityStore.setState({ isSyncing: true });
    const hasSucceeded = await runSync(scope, () => !isStopped);
    if (isStopped) return false;

    syncActivityStore.setState({ isSyncing: false, hasFailed: !hasSucceeded });
    if (hasSucceeded) {
      failureCount = 0;
    } else {
      isFullRunDue ||= scope === 'full';
      scheduleRun(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
    return hasSucceeded;
  }

  /** Runs never overlap. All requests made during one run share the next. */
  function requestSync(scope: SyncScope): Promise<boolean> {
    isFullRunDue ||= scope === 'full';
    if (!isRunQueued) lastRun = lastRun.then(runQueuedSync);
    isRunQueued = true;
    return lastRun;
  }

  const unsubscribe = unsentChangeStore.subscribe(() => {
    const changes = unsentChangeStore.getState();
    if (changes !== seenChanges && changes.count > 0) scheduleRun(DEBOUNCE_MS);
    seenChanges = changes;
  });

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

export function stopScheduler(): void {
  currentScheduler?.stop();
  currentScheduler = undefined;
  syncActivityStore.setState({ isSyncing: false, hasFailed: false });
}

/** Syncs the open account at once, then shortly after each edit, and with a growing delay after each failure. */
export function startScheduler(): void {
  stopScheduler();
  currentScheduler = createScheduler();
  void syncNow();
}

/** Resolves to whether the sync succeeded, and never rejects. */
export async function syncNow(scope: SyncScope = 'full'): Promise<boolean> {
  return currentScheduler?.requestSync(scope) ?? false;
}
