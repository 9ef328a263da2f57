import type { RaceDetail } from '../../api/schema.generated';
import { compareStrings } from '../../lib/dates/calendarDate';
import type { ReadinessPoint } from '../../lib/records';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { raceCollection } from '../../store/raceStore';
import {
  activeRaceViewStore,
  completedRaceViewStore,
  goalRaceViewStore,
  raceAllowanceStore,
  readinessPointCollection,
  trackedRaceViewByIdStore,
  trackedRaceViewStore,
} from '../../store/trackingStore';
import { useStoreSelection, useStoreValue } from '../core/useStoreValue';

/** Every tracked race by date, completed and dropped ones included. */
export function useTrackedRaces(): TrackedRaceView[] {
  return useStoreValue(trackedRaceViewStore);
}

/** The interested and registered races by date, those that await a result included. */
export function useActiveRaces(): TrackedRaceView[] {
  return useStoreValue(activeRaceViewStore);
}

/** Newest first. */
export function useCompletedRaces(): TrackedRaceView[] {
  return useStoreValue(completedRaceViewStore);
}

/** A dropped race has a view too: check `isActive`. */
export function useTrackedRace(raceId: string): TrackedRaceView | undefined {
  return useStoreSelection(trackedRaceViewByIdStore, (views) => views.get(raceId));
}

export function useGoalRace(): TrackedRaceView | undefined {
  return useStoreValue(goalRaceViewStore);
}

/** Whether a free athlete has more active races than the limit and has not chosen which ones to keep. */
export function useNeedsRaceChoice(): boolean {
  return useStoreSelection(raceAllowanceStore, (allowance) => allowance.needsChoice);
}

/** The offline copy of a race that is tracked or named in a chat message. */
export function useCachedRace(raceId: string): RaceDetail | undefined {
  return useStoreSelection(raceCollection, (races) => races.get(raceId));
}

/** Oldest first. */
export function useReadinessHistory(raceId: string): ReadinessPoint[] {
  return useStoreValue(readinessPointCollection.records)
    .filter((point) => point.raceId === raceId)
    .sort((first, second) => compareStrings(first.date, second.date));
}
