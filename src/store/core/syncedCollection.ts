import { z } from 'zod';

import type { RecordIdentity } from '../../lib/records';
import type { Migration } from '../../storage/storageFormat';
import { deriveList, deriveStore, hasSameJson, type ReadableStore } from './derivedStore';
import { createPersistedCollection, type ItemLookup } from './persistedCollection';
import type { PersistedStore } from './persistedValue';

/** A version without `data` is the deletion marker. */
interface RecordVersion<Data> extends RecordIdentity {
  data?: Data;
}

/** The pending flag is stored with the change that it marks, so that neither is ever saved without the other. */
interface StoredRecord<Data> extends RecordVersion<Data> {
  isPending: boolean;
}

interface SyncedCollection<Type, Data> extends PersistedStore, ReadableStore<ItemLookup<Data & RecordIdentity>> {
  type: Type;
  /** The records that are not deleted, in no particular order. */
  records: ReadableStore<(Data & RecordIdentity)[]>;
  pendingRecords: ReadableStore<(RecordVersion<Data> & { type: Type })[]>;
  /** `updatedAt` defaults to now. It is raised, if necessary, above that of the version that it replaces. */
  saveRecord: (id: string, data: Data, updatedAt?: string) => void;
  deleteRecord: (id: string) => void;
  /** Marks the versions in `sent` as accepted, then applies the versions in `received` in order. */
  applySyncOutcome: (sent: RecordIdentity[], received: RecordVersion<unknown>[]) => void;
}

/** Returns `timestamp`, or 1 ms after `previous` if that is not earlier, as when another phone's clock is ahead. */
export function ensureLaterThan(timestamp: string, previous: string | undefined): string {
  if (previous === undefined) return timestamp;
  return new Date(Math.max(Date.parse(timestamp), Date.parse(previous) + 1)).toISOString();
}

export function createSyncedCollection<const Type extends string, Data extends object>(
  type: Type,
  dataSchema: z.ZodType<Data>,
  migrations?: Migration[],
): SyncedCollection<Type, Data> {
  const itemSchema: z.ZodType<StoredRecord<Data>> = z.object({
    id: z.string(),
    updatedAt: z.string(),
    data: dataSchema.optional(),
    isPending: z.boolean(),
  });
  const collection = createPersistedCollection({ name: type, itemSchema, migrations });

  // Keyed by `data`, so that a record keeps its identity when only its pending flag changes.
  const recordByData = new WeakMap<Data, Data & RecordIdentity>();
  function toRecord(item: StoredRecord<Data> | undefined): (Data & RecordIdentity) | undefined {
    if (item?.data === undefined) return undefined;
    let record = recordByData.get(item.data);
    if (record === undefined) {
      // With the spread last, records share one hidden class, which speeds up a scan of the history.
      record = { id: item.id, updatedAt: item.updatedAt, ...item.data };
      recordByData.set(item.data, record);
    }
    return record;
  }

  function saveVersion(id: string, data: Data | undefined, timestamp = new Date().toISOString()): void {
    const updatedAt = ensureLaterThan(timestamp, collection.getState().get(id)?.updatedAt);
    collection.putItems([itemSchema.parse({ id, updatedAt, data, isPending: true })]);
  }

  function applySyncOutcome(sent: RecordIdentity[], received: RecordVersion<unknown>[]): void {
    const changedItems = new Map<string, StoredRecord<Data>>();
    const getItem = (id: string): StoredRecord<Data> | undefined =>
      changedItems.get(id) ?? collection.getState().get(id);

    for (const { id, updatedAt } of sent) {
      const item = getItem(id);
      // A record that was edited during the request stays pending.
      if (item?.updatedAt === updatedAt) changedItems.set(id, { ...item, isPending: false });
    }
    for (const version of received) {
      const remoteItem = itemSchema.parse({ ...version, isPending: false });
      const item = getItem(version.id);
      const isLocalNewer = item?.isPending && Date.parse(item.updatedAt) >= Date.parse(version.updatedAt);
      if (!isLocalNewer && !hasSameJson(item, remoteItem)) changedItems.set(version.id, remoteItem);
    }
    collection.putItems([...changedItems.values()]);
  }

  const items = deriveStore([collection], (state) => state.toArray());
  return {
    ...deriveStore([collection], (state) => ({ get: (id: string) => toRecord(state.get(id)) })),
    type,
    read: collection.read,
    close: collection.close,
    records: deriveList([items], (list) => list.map(toRecord).filter((record) => record !== undefined)),
    pendingRecords: deriveStore([items], (list) =>
      list.filter((item) => item.isPending).map(({ id, updatedAt, data }) => ({ type, id, updatedAt, data })),
    ),
    saveRecord: saveVersion,
    deleteRecord: (id) => saveVersion(id, undefined),
    applySyncOutcome,
  };
}
