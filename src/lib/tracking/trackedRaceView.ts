import type { FitnessSummary, RaceDetail } from '../../api/schema.generated';
import { predictRace, type Prediction } from '../prediction/predictRace';
import type { FrozenPrediction, Result, TrackedRace } from '../records';
import { restorePrediction } from './frozenPrediction';
import { isActiveRace } from './trackingLimit';

export interface TrackedRaceInputs {
  trackedRace: TrackedRace;
  /** The race as the catalog has it, without the athlete's date correction. */
  catalogRace: RaceDetail;
  result: Result | undefined;
  frozenPrediction: FrozenPrediction | undefined;
  /** The inputs of the prediction: the snapshot of a frozen one, otherwise the current numbers. */
  fitness: FitnessSummary | undefined;
  isReadOnly: boolean;
  today: string;
}

export interface TrackedRaceView extends Omit<TrackedRaceInputs, 'today'> {
  /** The race with the athlete's date correction applied. Countdown, fit, plan and results follow its `date`. */
  race: RaceDetail;
  prediction: Prediction | undefined;
  /** Interested or registered. */
  isActive: boolean;
  /** From race day on. */
  canLogResult: boolean;
  /** Active, not cancelled and dated before today. */
  needsResult: boolean;
  /** The earlier catalog date, while the athlete has not acknowledged a change of it. */
  previousCatalogDate: string | undefined;
}

export function getEffectiveRace(race: RaceDetail, { dateOverride }: TrackedRace): RaceDetail {
  return dateOverride === undefined ? race : { ...race, date: dateOverride, isEstimated: false };
}

export function buildTrackedRaceView({ today, ...inputs }: TrackedRaceInputs): TrackedRaceView {
  const { trackedRace, catalogRace, frozenPrediction, fitness } = inputs;
  const race = getEffectiveRace(catalogRace, trackedRace);
  const isActive = isActiveRace(trackedRace);
  return {
    ...inputs,
    race,
    prediction: frozenPrediction ? restorePrediction(frozenPrediction) : fitness && predictRace(race, fitness, today),
    isActive,
    canLogResult: trackedRace.status !== 'dropped' && race.date <= today,
    needsResult: isActive && !race.isCancelled && race.date < today,
    previousCatalogDate: isActive && trackedRace.catalogDate !== catalogRace.date ? trackedRace.catalogDate : undefined,
  };
}

/** Active, not cancelled, and today or later. */
export function isUpcoming({ race, isActive, needsResult }: TrackedRaceView): boolean {
  return isActive && !needsResult && !race.isCancelled;
}

/** Whether the app asks for the race's result: from race day on, unless it has one or was cancelled. */
export function shouldPromptForResult({ race, canLogResult, result }: TrackedRaceView): boolean {
  return canLogResult && !result && !race.isCancelled;
}

/** Whether the race can be tracked, registered or made the goal. `view` is undefined if it was never tracked. */
export function isOpenToTracking(race: RaceDetail, view: TrackedRaceView | undefined): boolean {
  return !race.isCancelled && !view?.result && !view?.needsResult && !view?.isReadOnly;
}

/** Whether the catalog has cancelled or moved an active race. */
export function hasCatalogChange({ race, isActive, previousCatalogDate }: TrackedRaceView): boolean {
  return isActive && (race.isCancelled || previousCatalogDate !== undefined);
}
