import { type ReactElement, useState } from 'react';

import { showUndoableSuccess } from '../../actions/feedback';
import type { Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useEditedProfile, useEditEffect } from '../../hooks/fitness/useEditPreview';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { type NumberForm, useNumberForm } from '../../hooks/fitness/useNumberForm';
import { describeNumber } from '../../lib/fitness/numberDescriptions';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { getPowerByKind } from '../../lib/fitness/powerCurve';
import type { NumberEdit, NumberInput, NumberTarget } from '../../lib/forms/numberForm';
import { buildSheetForm, selectEditsToSave } from '../../lib/forms/numberSheetForm';
import { saveNumberEdits } from '../../store/numberEdits';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';
import { EffectPreview } from './EffectPreview';
import { EquivalentTimesCard } from './EquivalentTimesCard';
import { NumberField } from './NumberField';
import { PaceFields } from './PaceFields';
import { PowerCurveWarning } from './PowerCurveWarning';
import { WeekFields } from './WeekFields';

interface NumberSheetProps {
  /** The sheet is open while this is defined. `weeklyKm` without `weekStart` edits the last four weeks. */
  target: NumberTarget | undefined;
  /** The race that the effect is shown on. Defaults to the goal race. */
  previewRace?: Race;
  onClose: () => void;
}

/** The sheet's title labels a single field. */
function NumberFields({ form, inputs }: { form: NumberForm; inputs: NumberInput[] }): ReactElement | ReactElement[] {
  const [firstInput] = inputs;
  if (firstInput?.kind === 'thresholdPace') return <PaceFields form={form} input={firstInput} isLabelHidden />;
  if (firstInput?.kind === 'weeklyKm') return <WeekFields form={form} inputs={inputs} />;
  return inputs.map((input) => (
    <NumberField
      key={input.name}
      form={form}
      input={input}
      label={getNumberLabel(input.kind, input.sport)}
      isLabelHidden={inputs.length === 1}
    />
  ));
}

function NumberEditor({ target, previewRace, onClose }: NumberSheetProps & { target: NumberTarget }): ReactElement {
  const { kind, sport } = target;
  const label = getNumberLabel(kind, sport);
  const today = useToday();
  const unitSystem = useUnitSystem();
  const currentProfile = useFitnessProfile(sport);
  // Fixed on opening, so that neither a sync nor midnight changes the fields while the athlete types.
  const [definition] = useState(() => buildSheetForm(target, currentProfile, unitSystem, today));
  const form = useNumberForm(definition);
  const editsToSave = selectEditsToSave(form.edits);
  const editedProfile = useEditedProfile(sport, editsToSave);
  const effect = useEditEffect(sport, editsToSave, previewRace);
  const isPredictionInput = kind !== 'mass' || sport === 'ride';

  function save(edits: NumberEdit[]): void {
    const undo = saveNumberEdits(selectEditsToSave(edits));
    onClose();
    showUndoableSuccess(`${label} saved`, undo);
  }

  return (
    <SheetContent
      title={label}
      description={describeNumber(target)}
      hasUnsavedChanges={form.hasUnsavedText}
      footer={<Button label="Save" flex={1} onPress={() => form.submit(save)} />}
    >
      <NumberFields form={form} inputs={definition.inputs} />
      {kind.startsWith('power') && <PowerCurveWarning powerByKind={getPowerByKind(editedProfile)} />}
      {isPredictionInput && (effect?.before || effect?.after) ? (
        <EffectPreview {...effect} after={form.isValid ? effect.after : undefined} />
      ) : (
        kind === 'thresholdPace' && <EquivalentTimesCard paceSecPerKm={form.edits[0]?.value} />
      )}
    </SheetContent>
  );
}

/** Edits one of the athlete's numbers, and shows the effect on a race before saving. */
export function NumberSheet({ target, previewRace, onClose }: NumberSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={target !== undefined} onClose={onClose} label="Edit your numbers">
      {target && <NumberEditor target={target} previewRace={previewRace} onClose={onClose} />}
    </BottomSheet>
  );
}
