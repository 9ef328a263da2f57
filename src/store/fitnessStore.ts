import { randomUUID } from 'expo-crypto';

import type { FitnessNumberData, FitnessSummary, Sport } from '../api/schema.generated';
import { findCurrentEntry } from '../lib/fitness/currentNumbers';
import { summarizeFitness, type FitnessProfile } from '../lib/fitness/summarizeFitness';
import { fitnessNumberSchema } from '../storage/recordSchemas';
import { athleteStore } from './athleteStore';
import { todayStore } from './clockStore';
import { deriveStore, hasSameJson, type ReadableStore } from './core/derivedStore';
import { isWithinDoubleTap } from './core/doubleTap';
import { createSyncedCollection, ensureLaterThan } from './core/syncedCollection';

type FitnessValue = Omit<FitnessNumberData, 'enteredAt' | 'source'>;

export const fitnessNumberCollection = createSyncedCollection('fitnessNumber', fitnessNumberSchema);

const massStore = deriveStore([athleteStore], (athlete) => athlete.massKg);

function deriveProfileStore(sport: Sport): ReadableStore<FitnessProfile> {
  return deriveStore([fitnessNumberCollection.records, massStore, todayStore], (entries, massKg, today) =>
    summarizeFitness({ entries, sport, massKg }, today),
  );
}

export const fitnessProfileStores = { run: deriveProfileStore('run'), ride: deriveProfileStore('ride') };

function deriveSummaryStore(sport: Sport): ReadableStore<FitnessSummary | undefined> {
  return deriveStore([fitnessProfileStores[sport]], (profile) => profile.summary, hasSameJson);
}

/** A summary keeps its identity until one of its values changes. */
export const fitnessSummaryStores = { run: deriveSummaryStore('run'), ride: deriveSummaryStore('ride') };

/** Appends an entry for each of `values`, which are metric, and returns the ids of the new entries. */
export function addFitnessNumbers(values: FitnessValue[], source: FitnessNumberData['source'] = 'typed'): string[] {
  const now = new Date().toISOString();
  const profiles = { run: fitnessProfileStores.run.getState(), ride: fitnessProfileStores.ride.getState() };
  const addedIds: string[] = [];
  for (const value of values) {
    const currentEntry = findCurrentEntry(profiles[value.sport], value.kind, value.weekStart);
    if (currentEntry?.value === value.value && isWithinDoubleTap(currentEntry.updatedAt)) continue;

    const id = randomUUID();
    const enteredAt = ensureLaterThan(now, currentEntry?.enteredAt);
    fitnessNumberCollection.saveRecord(id, { ...value, enteredAt, source });
    addedIds.push(id);
  }
  return addedIds;
}

export function deleteFitnessNumber(id: string): void {
  fitnessNumberCollection.deleteRecord(id);
}
