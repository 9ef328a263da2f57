import { useState } from 'react';

import { showSuccess } from '../../actions/feedback';
import type { ResultInput } from '../../lib/forms/resultForm';
import { describeRangePosition } from '../../lib/results/describeResult';
import { type PaceSuggestion, suggestPace } from '../../lib/results/paceSuggestion';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { deleteResult, saveResult } from '../../store/resultActions';
import { getTrackedRaceView } from '../../store/trackingStore';
import { useFitnessProfile } from '../fitness/useFitness';
import { useRaceActions } from '../race/useRaceActions';

export interface ResultEditorCallbacks {
  onClose: () => void;
  onSaved?: () => void;
}

interface ResultEditor {
  save: (input: ResultInput) => void;
  remove: () => void;
  /** Drops a race that the athlete never started. */
  drop: () => void;
  /** Why the last save failed. */
  saveError: string | undefined;
  /** Set, instead of closing, when the saved result implies another threshold pace. */
  paceSuggestion: PaceSuggestion | undefined;
}

/** `view` is the race as it was when editing began. */
export function useResultEditor(view: TrackedRaceView, { onClose, onSaved }: ResultEditorCallbacks): ResultEditor {
  const [saveError, setSaveError] = useState<string>();
  const [paceSuggestion, setPaceSuggestion] = useState<PaceSuggestion>();
  const raceActions = useRaceActions(view.catalogRace);
  const currentSecPerKm = useFitnessProfile('run').entryByKind.thresholdPace?.value;

  function save(input: ResultInput): void {
    const savedView = saveResult(view.race.id, input) ? getTrackedRaceView(view.race.id) : undefined;
    if (!savedView?.result) {
      setSaveError('This race has been dropped or moved to a later date, so its result can’t be saved.');
      return;
    }
    onSaved?.();

    const { result, frozenPrediction } = savedView;
    const suggestion = suggestPace({ result, previousResult: view.result, frozenPrediction, currentSecPerKm });
    setPaceSuggestion(suggestion);
    if (suggestion) return;

    onClose();
    const { finishSec, range } = result;
    showSuccess(range && finishSec ? `Result saved. ${describeRangePosition(finishSec, range)}` : 'Result saved');
  }

  function remove(): void {
    deleteResult(view.race.id);
    onClose();
    showSuccess('Result deleted and race dropped');
  }

  function drop(): void {
    onClose();
    raceActions.drop();
  }

  return { save, remove, drop, saveError, paceSuggestion };
}
