import type { RaceDetail } from '../api/schema.generated';
import { raceDetailSchema } from '../storage/cacheSchemas';
import { createPersistedCollection } from './core/persistedCollection';

/** The catalog's copy of every race that is tracked or named in a chat message. */
export const raceCollection = createPersistedCollection({ name: 'race', itemSchema: raceDetailSchema });

/** Adds the races that are not cached yet. They can come from an old search, so they replace no cached copy. */
export function cacheMissingRaces(races: RaceDetail[]): void {
  raceCollection.mergeItems(races.filter((race) => raceCollection.getState().get(race.id) === undefined));
}

/** Replaces the cached copy, if there is one, with `race`, which must come from a new detail response. */
export function updateCachedRace(race: RaceDetail): void {
  if (raceCollection.getState().get(race.id) !== undefined) raceCollection.mergeItems([race]);
}
