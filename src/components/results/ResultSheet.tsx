import { type ReactElement, useState } from 'react';

import { showSuccess } from '../../hooks/feedback';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { deleteResult, type ResultInput, saveResult } from '../../store/resultActions';
import { BottomSheet } from '../ui/BottomSheet';
import { ResultForm } from './ResultForm';

interface ResultSheetProps {
  /** The sheet is open while this is defined. */
  view: TrackedRaceView | undefined;
  onClose: () => void;
}

/** Logs, edits or deletes the result of a race. */
export function ResultSheet({ view, onClose }: ResultSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={view !== undefined} onClose={onClose} label="Race result">
      {view && <ResultSteps view={view} onClose={onClose} />}
    </BottomSheet>
  );
}

function ResultSteps({ view, onClose }: { view: TrackedRaceView; onClose: () => void }): ReactElement {
  const [saveError, setSaveError] = useState<string>();

  function handleSave(input: ResultInput): void {
    if (!saveResult(view.race.id, input)) {
      setSaveError('This race has been dropped or moved to a later date, so its result can’t be saved.');
      return;
    }
    onClose();
    showSuccess('Result saved');
  }

  function handleDelete(): void {
    deleteResult(view.race.id);
    onClose();
    showSuccess('Result deleted and race dropped');
  }

  return <ResultForm view={view} saveError={saveError} onSave={handleSave} onDelete={handleDelete} />;
}
