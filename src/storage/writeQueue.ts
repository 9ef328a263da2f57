import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

const RETRY_DELAY_MS = 5000;

interface QueuedWrite {
  key: string;
  /** Called when the write starts, so that consecutive edits of one value are serialized once. */
  serialize(): string;
  /** A checkpoint, such as the sync cursor, reaches storage only after every write queued before it. */
  isCheckpoint?: boolean;
}

/** Holds the error of the last write until a write succeeds. */
export const writeFailureStore = createStore<{ error: unknown } | undefined>(() => undefined);

const queuedWrites = new Map<string, QueuedWrite>();
let lastFlush = Promise.resolve(true);
let isFlushScheduled = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

async function saveWrites(writes: QueuedWrite[]): Promise<void> {
  if (writes.length === 0) return;
  await AsyncStorage.multiSet(writes.map((write) => [write.key, write.serialize()]));
  for (const write of writes) {
    if (queuedWrites.get(write.key) === write) queuedWrites.delete(write.key);
  }
}

async function saveQueuedWrites(): Promise<boolean> {
  isFlushScheduled = false;
  clearTimeout(retryTimer);
  const writes = [...queuedWrites.values()];
  try {
    await saveWrites(writes.filter((write) => !write.isCheckpoint));
    await saveWrites(writes.filter((write) => write.isCheckpoint));
  } catch (error) {
    if (writeFailureStore.getState() === undefined) writeFailureStore.setState({ error }, true);
    retryTimer = setTimeout(() => void flushWrites(), RETRY_DELAY_MS);
    return false;
  }
  writeFailureStore.setState(undefined, true);
  return true;
}

/** Resolves to whether every write queued so far is in storage. Failed writes stay queued and are retried. */
export function flushWrites(): Promise<boolean> {
  if (!isFlushScheduled) lastFlush = lastFlush.then(saveQueuedWrites);
  isFlushScheduled = true;
  return lastFlush;
}

/** Writes queued in one synchronous action are saved in one `multiSet` call. */
export function queueWrite(write: QueuedWrite): void {
  queuedWrites.set(write.key, write);
  void flushWrites();
}

/** Returns the newest text for `key`, which is a queued write if there is one. */
export async function readText(key: string): Promise<string | null> {
  return queuedWrites.get(key)?.serialize() ?? AsyncStorage.getItem(key);
}

export async function listKeys(prefix: string): Promise<string[]> {
  const queuedKeys = [...queuedWrites.keys()];
  const keys = new Set([...queuedKeys, ...(await AsyncStorage.getAllKeys())]);
  return [...keys].filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  for (const key of keys) queuedWrites.delete(key);
  // A write in progress would otherwise recreate its key.
  await flushWrites();
  await AsyncStorage.multiRemove(keys);
}
