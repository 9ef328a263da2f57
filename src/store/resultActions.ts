import type { ResultInput } from '../lib/forms/resultForm';
import { judgeResult } from '../lib/results/judgeResult';
import { commitTrackedRace } from './commitTrackedRace';
import { recordPredictions } from './recordPredictions';
import { getTrackedRaceView, resultCollection, trackedRaceCollection } from './trackingStore';

/** Logs or edits the result of a race. Returns false, and saves nothing, before race day or for a dropped race. */
export function saveResult(raceId: string, input: ResultInput): boolean {
  recordPredictions();
  const view = getTrackedRaceView(raceId);
  if (view === undefined || !(view.canLogResult || view.result)) return false;

  const { result, frozenPrediction, trackedRace } = view;
  const finishSec = input.didFinish ? input.finishSec : undefined;
  resultCollection.saveRecord(raceId, {
    ...input,
    trackedRaceId: raceId,
    finishSec,
    ...judgeResult(finishSec, result?.range ?? frozenPrediction),
    loggedAt: result?.loggedAt ?? new Date().toISOString(),
  });
  if (!result) trackedRaceCollection.saveRecord(raceId, { ...trackedRace, status: 'completed' });
  return true;
}

/** Deletes the result and drops its race. */
export function deleteResult(raceId: string): void {
  const view = getTrackedRaceView(raceId);
  if (view?.result === undefined) return;

  commitTrackedRace(view.catalogRace, { status: 'dropped', isGoal: false, role: 'none' });
  resultCollection.deleteRecord(raceId);
}
