import { createStore } from 'zustand/vanilla';

import { readValue, type ReadFailure } from '../../storage/readValue';
import { encodeValue, type StorageFormat } from '../../storage/storageFormat';
import { getAccountKey } from '../../storage/storageKeys';
import { queueWrite } from '../../storage/writeQueue';
import type { ReadableStore } from './derivedStore';

export interface PersistedStore {
  /** Reads the account's values. `open` puts them in the store and enables writes; until then writes are ignored. */
  read: (accountId: string, storedKeys: Set<string>) => Promise<{ failures: ReadFailure[]; open: () => void }>;
  /** Empties the store and disables writes. Storage is left as it is. */
  close: () => void;
}

interface PersistedValue<Value> extends PersistedStore, ReadableStore<Value> {
  getKey: (accountId: string) => string;
  setValue: (value: Value) => void;
}

interface PersistedValueOptions<Value> extends StorageFormat<Value> {
  name: string;
  initialValue: Value;
  isCheckpoint?: boolean;
}

/** Returns a store for one value of bounded size. */
export function createPersistedValue<Value>(options: PersistedValueOptions<Value>): PersistedValue<Value> {
  const { name, initialValue, isCheckpoint } = options;
  const store = createStore<Value>(() => initialValue);
  const getKey = (accountId: string): string => getAccountKey(accountId, name);
  let openKey: string | undefined;

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getKey,
    setValue(value) {
      if (openKey === undefined) return;
      queueWrite({ key: openKey, serialize: () => encodeValue(options, value), isCheckpoint });
      store.setState(value, true);
    },
    async read(accountId) {
      const { value = initialValue, failure } = await readValue(getKey(accountId), options);
      return {
        failures: failure === undefined ? [] : [failure],
        open() {
          openKey = getKey(accountId);
          store.setState(value, true);
        },
      };
    },
    close() {
      openKey = undefined;
      store.setState(initialValue, true);
    },
  };
}
