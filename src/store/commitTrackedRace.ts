import type { RaceDetail, TrackedRaceData } from '../api/schema.generated';
import type { TrackedRace } from '../lib/records';
import { canTrackRace, FREE_TRACKED_RACE_LIMIT, isActiveRace } from '../lib/tracking/trackingLimit';
import { athleteStore, updateAthlete } from './athleteStore';
import { tierStore } from './entitlementStore';
import { cacheMissingRaces } from './raceStore';
import { activeRaceViewStore, getTrackedRaceView, trackedRaceCollection } from './trackingStore';

/** `unchanged`: the race is already in that state, as on the second tap of a double tap. */
export type TrackingOutcome =
  { status: 'done'; undo: () => TrackingOutcome } | { status: 'unchanged' | 'limitReached' | 'readOnly' };

type Changes = Partial<TrackedRaceData>;

/** Takes the goal and the roles that `versions` hold from every other race, where sync may have left them too. */
function releaseChoices(raceId: string, versions: TrackedRaceData[]): void {
  const holdsGoal = versions.some(({ isGoal }) => isGoal);
  const heldRoles = versions.map(({ role }) => role);
  for (const other of trackedRaceCollection.records.getState()) {
    const isGoal = other.isGoal && !holdsGoal;
    const role = heldRoles.includes(other.role) ? 'none' : other.role;
    if (other.id !== raceId && (isGoal !== other.isGoal || role !== other.role)) {
      trackedRaceCollection.saveRecord(other.id, { ...other, isGoal, role });
    }
  }
}

/** Returns the function that gives the goal or role in `changes` back to the race that holds it now. */
function captureChoices(changes: Changes): () => void {
  const views = activeRaceViewStore.getState();
  const goalView = views.find(({ trackedRace }) => changes.isGoal && trackedRace.isGoal);
  const roleView = views.find(({ trackedRace: { role } }) => role !== 'none' && role === changes.role);
  return () => {
    if (goalView) commitTrackedRace(goalView.catalogRace, { isGoal: true });
    if (roleView) commitTrackedRace(roleView.catalogRace, { role: roleView.trackedRace.role });
  };
}

function listChangedFields(previous: TrackedRaceData, changes: Changes): (keyof Changes)[] {
  return (Object.keys(changes) as (keyof Changes)[]).filter((field) => changes[field] !== previous[field]);
}

function createUntrackedRecord(race: RaceDetail, now: string): TrackedRaceData {
  return { raceId: race.id, status: 'dropped', isGoal: false, role: 'none', catalogDate: race.date, addedAt: now };
}

function listActiveRaces(): TrackedRace[] {
  return activeRaceViewStore.getState().map((view) => view.trackedRace);
}

/** Every change into an active status goes through this function, which enforces the free limit and read-only races. */
export function commitTrackedRace(race: RaceDetail, changes: Changes): TrackingOutcome {
  const now = new Date().toISOString();
  const view = getTrackedRaceView(race.id);
  const previous =
    view?.trackedRace ?? trackedRaceCollection.getState().get(race.id) ?? createUntrackedRecord(race, now);
  const changedFields = listChangedFields(previous, changes);
  if (view !== undefined && changedFields.length === 0) return { status: 'unchanged' };

  const next = { ...previous, ...changes };
  if (isActiveRace(next)) {
    if (view?.isReadOnly) return { status: 'readOnly' };
    if (!canTrackRace(race.id, tierStore.getState(), listActiveRaces())) return { status: 'limitReached' };
  }
  if (next.isGoal && !previous.isGoal) next.goalChosenAt = now;
  if (next.role !== previous.role) next.roleChosenAt = now;

  const restoreChoices = captureChoices(changes);
  cacheMissingRaces([race]);
  trackedRaceCollection.saveRecord(race.id, next);
  releaseChoices(race.id, [previous, next]);

  // A race added under Season makes an earlier choice obsolete, so the next downgrade asks again.
  const isAddedOverLimit = !view?.isActive && isActiveRace(next) && listActiveRaces().length > FREE_TRACKED_RACE_LIMIT;
  if (isAddedOverLimit && athleteStore.getState().keptRaceIds) updateAthlete({ keptRaceIds: undefined });

  function undo(): TrackingOutcome {
    const previousValues = Object.fromEntries(changedFields.map((field) => [field, previous[field]]));
    const outcome = commitTrackedRace(race, previousValues);
    if (outcome.status === 'done') restoreChoices();
    return outcome;
  }
  return { status: 'done', undo };
}
