import type { ReactElement } from 'react';

import { type ResultEditorCallbacks, useResultEditor } from '../../hooks/results/useResultEditor';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { BottomSheet } from '../ui/BottomSheet';
import { PaceOffer } from './PaceOffer';
import { ResultForm } from './ResultForm';

interface ResultSheetProps extends ResultEditorCallbacks {
  /** The sheet is open while this is defined. */
  view: TrackedRaceView | undefined;
}

/** Logs, edits or deletes the result of a race. */
export function ResultSheet({ view, ...callbacks }: ResultSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={view !== undefined} onClose={callbacks.onClose} label="Race result">
      {view && <ResultSteps view={view} {...callbacks} />}
    </BottomSheet>
  );
}

function ResultSteps({ view, ...callbacks }: ResultEditorCallbacks & { view: TrackedRaceView }): ReactElement {
  const { save, remove, drop, saveError, paceSuggestion } = useResultEditor(view, callbacks);

  if (paceSuggestion) return <PaceOffer suggestion={paceSuggestion} onClose={callbacks.onClose} />;
  return <ResultForm view={view} saveError={saveError} onSave={save} onDelete={remove} onDrop={drop} />;
}
