import type { ReactElement } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { type ResultEditorCallbacks, useResultEditor } from '../../hooks/useResultEditor';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { BottomSheet } from '../ui/BottomSheet';
import { PaceOffer } from './PaceOffer';
import { ResultForm } from './ResultForm';

/** The offer's buttons replace Save, so the second tap of a double tap must not reach them. */
const OFFER_DELAY_MS = 500;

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
  const isOfferEnabled = useDebouncedValue(paceSuggestion !== undefined, OFFER_DELAY_MS);
  if (paceSuggestion) {
    return <PaceOffer suggestion={paceSuggestion} isDisabled={!isOfferEnabled} onClose={callbacks.onClose} />;
  }
  return <ResultForm view={view} saveError={saveError} onSave={save} onDelete={remove} onDrop={drop} />;
}
