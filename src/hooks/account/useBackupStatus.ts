import { writeFailureStore } from '../../storage/writeQueue';
import { unsentChangeStore } from '../../store/accountData';
import { syncActivityStore, syncStateStore } from '../../store/syncStateStore';
import { useStoreSelection, useStoreValue } from '../core/useStoreValue';

interface BackupStatus {
  isSyncing: boolean;
  /** Whether the last finished attempt failed. It is retried automatically. */
  hasFailed: boolean;
  lastBackupAt: string | undefined;
  pendingCount: number;
}

export function useBackupStatus(): BackupStatus {
  const { isSyncing, hasFailed } = useStoreValue(syncActivityStore);
  const lastBackupAt = useStoreSelection(syncStateStore, (state) => state.lastBackupAt);
  const pendingCount = useStoreSelection(unsentChangeStore, (changes) => changes.count);
  return { isSyncing, hasFailed, lastBackupAt, pendingCount };
}

/** True while a change exists in memory only, because the phone's storage refused it. */
export function useHasWriteFailed(): boolean {
  return useStoreSelection(writeFailureStore, (failure) => failure !== undefined);
}
