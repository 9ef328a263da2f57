import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { readValue, type ReadOutcome } from '../../storage/readValue';
import { encodeValue, type Migration } from '../../storage/storageFormat';
import { getAccountKey } from '../../storage/storageKeys';
import { queueWrite } from '../../storage/writeQueue';
import { deriveStore, hasSameJson, type ReadableStore } from './derivedStore';
import type { PersistedStore } from './persistedValue';

/** Part of the storage format, as is `getChunkIndex`. Chunks keep each value far below Android's 2 MB limit. */
const CHUNK_COUNT = 32;

export interface ItemLookup<Item> {
  get: (id: string) => Item | undefined;
}

interface CollectionState<Item> extends ItemLookup<Item> {
  /** Returns the items in no particular order. */
  toArray: () => Item[];
}

export interface PersistedCollection<Item> extends PersistedStore, ReadableStore<CollectionState<Item>> {
  putItems: (items: Item[]) => void;
  /** Like `putItems` for a server response: validates the items, and an unchanged one keeps its identity. */
  mergeItems: (items: Item[]) => void;
  removeItems: (ids: string[]) => void;
}

interface CollectionOptions<Item> {
  name: string;
  itemSchema: z.ZodType<Item>;
  /** Each migration receives the array of items in one chunk. */
  migrations?: Migration[];
}

function getChunkIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % CHUNK_COUNT;
}

/** Returns a store for any number of items. Items are spread over chunks by id, and an edit rewrites one chunk. */
export function createPersistedCollection<Item extends { id: string }>(
  options: CollectionOptions<Item>,
): PersistedCollection<Item> {
  const { name, itemSchema, migrations } = options;
  const format = { schema: z.array(itemSchema), migrations };
  const chunkStore = createStore<ReadonlyMap<string, Item>[]>(() => []);
  const stateStore = deriveStore([chunkStore], (chunks) => ({
    get: (id: string) => chunks[getChunkIndex(id)]?.get(id),
    toArray: () => chunks.flatMap((chunk) => [...chunk.values()]),
  }));
  const getKey = (accountId: string, index: number): string => getAccountKey(accountId, `${name}:${index}`);
  let openAccountId: string | undefined;

  function applyChanges(changes: [id: string, item: Item | undefined][]): void {
    if (openAccountId === undefined || changes.length === 0) return;

    const chunks = chunkStore.getState();
    const changedChunks = new Map<number, Map<string, Item>>();
    for (const [id, item] of changes) {
      const index = getChunkIndex(id);
      const chunk = changedChunks.get(index) ?? new Map(chunks[index]);
      changedChunks.set(index, chunk);
      if (item === undefined) chunk.delete(id);
      else chunk.set(id, item);
    }
    for (const [index, chunk] of changedChunks) {
      queueWrite({ key: getKey(openAccountId, index), serialize: () => encodeValue(format, [...chunk.values()]) });
    }
    chunkStore.setState(
      chunks.map((chunk, index) => changedChunks.get(index) ?? chunk),
      true,
    );
  }

  function putItems(items: Item[]): void {
    applyChanges(items.map((item) => [item.id, item]));
  }

  return {
    ...stateStore,
    putItems,
    mergeItems(items) {
      const { get } = stateStore.getState();
      putItems(format.schema.parse(items).filter((item) => !hasSameJson(item, get(item.id))));
    },
    removeItems: (ids) => applyChanges(ids.map((id) => [id, undefined])),
    async read(accountId, storedKeys) {
      const keys = Array.from({ length: CHUNK_COUNT }, (_, index) => getKey(accountId, index));
      const outcomes: ReadOutcome<Item[]>[] = await Promise.all(
        keys.map(async (key) => (storedKeys.has(key) ? readValue(key, format) : {})),
      );
      return {
        failures: outcomes.flatMap(({ failure }) => failure ?? []),
        open() {
          openAccountId = accountId;
          chunkStore.setState(
            outcomes.map(({ value = [] }) => new Map(value.map((item) => [item.id, item]))),
            true,
          );
        },
      };
    },
    close() {
      openAccountId = undefined;
      chunkStore.setState([], true);
    },
  };
}
