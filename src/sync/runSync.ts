import { syncStateStore } from '../store/syncStateStore';
import { refreshAlerts } from './alerts';
import { refreshDisputes, sendQueuedDisputes } from './disputes';
import { refreshEntitlement, sendUnsentReceipts, submitStoreReceipt } from './entitlement';
import { refreshRaces } from './races';
import { reportUnexpectedError } from './runtimeServices';
import { syncRecords } from './syncRecords';

/** `changes` exchanges records and sends what is queued. `full` also refreshes everything that the server owns. */
export type SyncScope = 'changes' | 'full';

async function syncRecordsAndRaces(isFull: boolean): Promise<void> {
  await syncRecords();
  await refreshRaces(isFull);
}

async function syncDisputes(isFull: boolean): Promise<void> {
  await sendQueuedDisputes();
  if (isFull) await refreshDisputes();
}

async function attemptTask(task: Promise<void>): Promise<boolean> {
  try {
    await task;
    return true;
  } catch (error) {
    reportUnexpectedError(error, 'sync');
    return false;
  }
}

/** Resolves to whether every part succeeded. A failure of one part does not stop the others. */
export async function runSync(scope: SyncScope, isSessionCurrent: () => boolean): Promise<boolean> {
  const isFull = scope === 'full' || !syncStateStore.getState().isRestored;
  // Not awaited, because the store may never answer.
  if (isFull) void submitStoreReceipt();

  const [hasRecords, hasEntitlement, ...otherOutcomes] = await Promise.all([
    attemptTask(syncRecordsAndRaces(isFull)),
    !isFull || attemptTask(refreshEntitlement()),
    attemptTask(sendUnsentReceipts()),
    attemptTask(syncDisputes(isFull)),
    !isFull || attemptTask(refreshAlerts()),
  ]);
  if (!hasRecords || !hasEntitlement || !isSessionCurrent()) return false;

  const syncState = syncStateStore.getState();
  if (!syncState.isRestored) syncStateStore.setValue({ ...syncState, isRestored: true });
  return otherOutcomes.every(Boolean);
}
