import { type ReactElement, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { type ResultEditorCallbacks, useResultEditor } from '../../hooks/useResultEditor';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { BottomSheet } from '../ui/BottomSheet';
import { PaceOffer } from './PaceOffer';
import { ResultForm } from './ResultForm';

const OFFER_DELAY_MS = 500;

interface ResultSheetProps extends ResultEditorCallbacks {
  /** The sheet is open while this is defined. */
  view: TrackedRaceView | undefined;
}

/** Logs, edits or deletes the result of a race. */
export function ResultSheet({ view, onClose, onSaved }: ResultSheetProps): ReactElement {
  const [saveCount, setSaveCount] = useState(0);
  // The pace offer replaces the form, so the second tap of a double tap on Save must neither accept nor dismiss it.
  const hasJustSaved = useDebouncedValue(saveCount, OFFER_DELAY_MS) !== saveCount;

  function handleSaved(): void {
    setSaveCount(saveCount + 1);
    onSaved?.();
  }

  function handleDismiss(): void {
    if (!hasJustSaved) onClose();
  }

  return (
    <BottomSheet isOpen={view !== undefined} onClose={handleDismiss} label="Race result">
      {view && <ResultSteps view={view} hasJustSaved={hasJustSaved} onClose={onClose} onSaved={handleSaved} />}
    </BottomSheet>
  );
}

interface ResultStepsProps extends ResultEditorCallbacks {
  view: TrackedRaceView;
  hasJustSaved: boolean;
}

function ResultSteps({ view, hasJustSaved, ...callbacks }: ResultStepsProps): ReactElement {
  const { save, remove, drop, saveError, paceSuggestion } = useResultEditor(view, callbacks);
  if (paceSuggestion) {
    return <PaceOffer suggestion={paceSuggestion} isDisabled={hasJustSaved} onClose={callbacks.onClose} />;
  }
  return <ResultForm view={view} saveError={saveError} onSave={save} onDelete={remove} onDrop={drop} />;
}
