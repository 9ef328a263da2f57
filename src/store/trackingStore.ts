import { shallow } from 'zustand/vanilla/shallow';

import { compareStrings } from '../lib/dates/calendarDate';
import { resolveTrackedRaces } from '../lib/tracking/resolveTrackedRaces';
import {
  buildTrackedRaceView,
  getEffectiveRace,
  type TrackedRaceInputs,
  type TrackedRaceView,
} from '../lib/tracking/trackedRaceView';
import { getRaceAllowance, isActiveRace } from '../lib/tracking/trackingLimit';
import { predictionSchema, readinessPointSchema, resultSchema, trackedRaceSchema } from '../storage/recordSchemas';
import { athleteStore } from './athleteStore';
import { todayStore } from './clockStore';
import { deriveList, deriveStore, hasSameJson } from './core/derivedStore';
import { createSyncedCollection } from './core/syncedCollection';
import { tierStore } from './entitlementStore';
import { fitnessSummaryStores } from './fitnessStore';
import { raceCollection } from './raceStore';

export const trackedRaceCollection = createSyncedCollection('trackedRace', trackedRaceSchema);
export const resultCollection = createSyncedCollection('result', resultSchema);
export const predictionCollection = createSyncedCollection('prediction', predictionSchema);
export const readinessPointCollection = createSyncedCollection('readinessPoint', readinessPointSchema);

const resolvedRecordStore = deriveList([trackedRaceCollection.records, resultCollection], (records, results) =>
  resolveTrackedRaces(records, (raceId) => results.get(raceId) !== undefined),
);

/** By date. A record that another phone added appears once its race has been downloaded. */
const joinedRaceStore = deriveStore([resolvedRecordStore, raceCollection], (records, races) =>
  records
    .flatMap((trackedRace) => {
      const catalogRace = races.get(trackedRace.raceId);
      return catalogRace ? { trackedRace, catalogRace, date: getEffectiveRace(catalogRace, trackedRace).date } : [];
    })
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || compareStrings(first.trackedRace.id, second.trackedRace.id),
    ),
);

export const raceAllowanceStore = deriveStore(
  [joinedRaceStore, tierStore, athleteStore, todayStore],
  (joinedRaces, tier, { keptRaceIds = [] }, today) => {
    const activeRaces = joinedRaces
      .filter(({ trackedRace }) => isActiveRace(trackedRace))
      .map(({ trackedRace: { raceId, isGoal }, date }) => ({ raceId, isGoal, date }));
    return getRaceAllowance({ tier, activeRaces, keptRaceIds, today });
  },
  hasSameJson,
);

const cachedViews = new WeakMap<object, { inputs: TrackedRaceInputs; view: TrackedRaceView }>();

/** Returns the previous view of the race if its inputs are unchanged, so that its row does not render again. */
function getCachedView(inputs: TrackedRaceInputs): TrackedRaceView {
  const cached = cachedViews.get(inputs.trackedRace);
  if (cached !== undefined && shallow(cached.inputs, inputs)) return cached.view;

  const view = buildTrackedRaceView(inputs);
  cachedViews.set(inputs.trackedRace, { inputs, view });
  return view;
}

/** Every tracked race by date, completed and dropped ones included. */
export const trackedRaceViewStore = deriveList(
  [
    joinedRaceStore,
    resultCollection,
    predictionCollection,
    fitnessSummaryStores.run,
    fitnessSummaryStores.ride,
    raceAllowanceStore,
    todayStore,
  ],
  (joinedRaces, results, predictions, run, ride, { readOnlyRaceIds }, today) =>
    joinedRaces.map(({ trackedRace, catalogRace }) => {
      const result = results.get(trackedRace.raceId);
      const frozenPrediction = predictions.get(trackedRace.raceId);
      const currentFitness = result ? undefined : { run, ride }[catalogRace.sport];
      const fitness = frozenPrediction?.inputsSnapshot.fitness ?? currentFitness;
      const isReadOnly = readOnlyRaceIds.includes(trackedRace.raceId);
      return getCachedView({ trackedRace, catalogRace, result, frozenPrediction, fitness, isReadOnly, today });
    }),
);

export const activeRaceViewStore = deriveList([trackedRaceViewStore], (views) => views.filter((view) => view.isActive));

/** Newest first. */
export const completedRaceViewStore = deriveList([trackedRaceViewStore], (views) =>
  views.filter((view) => view.result !== undefined).reverse(),
);

export const goalRaceViewStore = deriveStore([activeRaceViewStore], (views) =>
  views.find((view) => view.trackedRace.isGoal),
);

export const trackedRaceViewByIdStore = deriveStore(
  [trackedRaceViewStore],
  (views) => new Map(views.map((view) => [view.race.id, view])),
);

export function getTrackedRaceView(raceId: string): TrackedRaceView | undefined {
  return trackedRaceViewByIdStore.getState().get(raceId);
}
