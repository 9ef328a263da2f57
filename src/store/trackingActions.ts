import type { RaceDetail, RaceRole, SplitStrategy, TrackedRaceData } from '../api/schema.generated';
import { updateAthlete } from './athleteStore';
import { commitTrackedRace, type TrackingOutcome } from './commitTrackedRace';
import { raceCollection } from './raceStore';
import { getTrackedRaceView } from './trackingStore';

function activateRace(race: RaceDetail, changes: Partial<TrackedRaceData>): TrackingOutcome {
  const view = getTrackedRaceView(race.id);
  if (view?.result) return { status: 'unchanged' };
  if (view?.isActive) return commitTrackedRace(race, changes);

  const catalogDate = (raceCollection.getState().get(race.id) ?? race).date;
  return commitTrackedRace(race, { status: 'interested', catalogDate, ...changes });
}

function editActiveRace(raceId: string, changes: Partial<TrackedRaceData>): TrackingOutcome {
  const view = getTrackedRaceView(raceId);
  return view?.isActive ? commitTrackedRace(view.catalogRace, changes) : { status: 'unchanged' };
}

/** Also reactivates a dropped race. */
export function trackRace(race: RaceDetail): TrackingOutcome {
  return activateRace(race, {});
}

export function registerRace(race: RaceDetail): TrackingOutcome {
  return activateRace(race, { status: 'registered' });
}

export function unregisterRace(raceId: string): TrackingOutcome {
  return editActiveRace(raceId, { status: 'interested' });
}

export function setGoalRace(race: RaceDetail): TrackingOutcome {
  return activateRace(race, { isGoal: true });
}

export function clearGoalRace(raceId: string): TrackingOutcome {
  return editActiveRace(raceId, { isGoal: false });
}

export function dropRace(raceId: string): TrackingOutcome {
  return editActiveRace(raceId, { status: 'dropped', isGoal: false, role: 'none' });
}

/** Takes `role` from the race that had it. */
export function setRaceRole(raceId: string, role: RaceRole): TrackingOutcome {
  return editActiveRace(raceId, { role });
}

/** A `targetSec` that is set to `undefined` returns the target to the predicted time. */
export function setRaceTarget(
  raceId: string,
  target: { targetSec?: number; splitStrategy?: SplitStrategy },
): TrackingOutcome {
  return editActiveRace(raceId, target);
}

/** Corrects the date of a tracked or completed race. `undefined`, or the catalog's date, removes the correction. */
export function setRaceDate(raceId: string, date: string | undefined): TrackingOutcome {
  const catalogRace = getTrackedRaceView(raceId)?.catalogRace;
  if (catalogRace === undefined) return { status: 'unchanged' };

  const dateOverride = date === catalogRace.date && !catalogRace.isEstimated ? undefined : date;
  return commitTrackedRace(catalogRace, { dateOverride, catalogDate: catalogRace.date });
}

/** Dismisses the notice that the catalog has changed the race's date. */
export function acknowledgeDateChange(raceId: string): TrackingOutcome {
  return setRaceDate(raceId, getTrackedRaceView(raceId)?.trackedRace.dateOverride);
}

/** Records which races stay active while a free athlete has more than the limit. */
export function keepActiveRaces(raceIds: string[]): void {
  updateAthlete({ keptRaceIds: raceIds });
}
