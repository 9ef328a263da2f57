import { getDayStartTimestamp } from '../lib/dates/calendarDate';
import { summarizeRaceDayFitness } from '../lib/fitness/summarizeFitness';
import { freezePrediction } from '../lib/tracking/frozenPrediction';
import type { TrackedRaceView } from '../lib/tracking/trackedRaceView';
import { athleteStore } from './athleteStore';
import { todayStore } from './clockStore';
import { fitnessNumberCollection } from './fitnessStore';
import { syncStateStore } from './syncStateStore';
import {
  activeRaceViewStore,
  goalRaceViewStore,
  predictionCollection,
  readinessPointCollection,
  trackedRaceViewStore,
} from './trackingStore';

function saveFrozenPrediction({ race }: TrackedRaceView): void {
  const entries = fitnessNumberCollection.records.getState();
  const { massKg } = athleteStore.getState();
  const { summary, lastEnteredAt } = summarizeRaceDayFitness({ entries, sport: race.sport, massKg }, race.date);
  if (summary === undefined) return;

  // Dated by its newest input, so that a phone that lacks recent entries cannot replace it by freezing later.
  const updatedAt = lastEnteredAt ?? getDayStartTimestamp(race.date);
  predictionCollection.saveRecord(race.id, freezePrediction(race, summary, new Date().toISOString()), updatedAt);
}

/** Compares with `raceDate` too, because a phone in a time zone further east reaches race day first. */
function isPostponed({ race, result, frozenPrediction }: TrackedRaceView, today: string): boolean {
  return frozenPrediction !== undefined && !result && race.date > today && race.date !== frozenPrediction.raceDate;
}

function saveReadinessPoint({ race, prediction }: TrackedRaceView, today: string): void {
  if (prediction === undefined || race.date < today || race.isCancelled) return;

  const id = `${race.id}:${today}`;
  if (readinessPointCollection.getState().get(id)?.readiness === prediction.readiness) return;
  readinessPointCollection.saveRecord(id, { raceId: race.id, date: today, readiness: prediction.readiness });
}

/** Brings the frozen predictions and today's readiness point up to date. A repeated call changes nothing. */
export function recordPredictions(): void {
  if (!syncStateStore.getState().isRestored) return;

  const today = todayStore.getState();
  for (const view of trackedRaceViewStore.getState()) {
    if (isPostponed(view, today)) predictionCollection.deleteRecord(view.race.id);
  }
  for (const view of activeRaceViewStore.getState()) {
    if (view.race.date <= today && !view.frozenPrediction) saveFrozenPrediction(view);
  }
  const goalView = goalRaceViewStore.getState();
  if (goalView) saveReadinessPoint(goalView, today);
}

/** Calls `recordPredictions` after each change of its inputs. Returns the function that stops it. */
export function startRecordingPredictions(): () => void {
  let isScheduled = false;
  // Deferred, so that it sees an action or a sync that changes several stores only as a whole.
  function scheduleRecording(): void {
    if (isScheduled) return;
    isScheduled = true;
    void Promise.resolve().then(() => {
      isScheduled = false;
      recordPredictions();
    });
  }

  const unsubscribers = [trackedRaceViewStore, syncStateStore].map((store) => store.subscribe(scheduleRecording));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
