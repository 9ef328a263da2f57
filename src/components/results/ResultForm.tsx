import { type ReactElement, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { useToday } from '../../hooks/core/useToday';
import { formatWeekdayDate } from '../../lib/dates/formatDate';
import { buildResultFormValues, buildResultInput, type ResultInput } from '../../lib/forms/resultForm';
import { MAX_NOTE_LENGTH } from '../../lib/forms/textFields';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmContent } from '../ui/ConfirmContent';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetContent } from '../ui/SheetContent';
import { EffortPicker } from './EffortPicker';
import { FinishTimeField } from './FinishTimeField';

const OUTCOME_OPTIONS = [
  { value: 'finished', label: 'Finished' },
  { value: 'didNotFinish', label: 'Did not finish' },
] as const;

interface ResultFormProps {
  view: TrackedRaceView;
  /** Why the last save failed. */
  saveError: string | undefined;
  onSave: (input: ResultInput) => void;
  onDelete: () => void;
  onDrop: () => void;
}

export function ResultForm({ view, saveError, onSave, onDelete, onDrop }: ResultFormProps): ReactElement {
  const { race, result } = view;
  const today = useToday();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: buildResultFormValues(result) });
  const { isDirty } = useFormState({ control });
  const { field: outcomeField } = useController({ control, name: 'outcome' });
  const { field: effortField, fieldState: effortState } = useController({
    control,
    name: 'effort',
    rules: {
      validate: (effort, { outcome }) => outcome !== 'finished' || effort !== null || 'Pick an effort from 1 to 10',
    },
  });
  const didFinish = outcomeField.value === 'finished';

  if (isConfirmingDelete) {
    return (
      <ConfirmContent
        title="Delete this result?"
        message={`This also drops ${race.name} from your races and your track record. It can’t be undone.`}
        hasUnsavedChanges={isDirty}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }

  const submit = handleSubmit((values) => onSave(buildResultInput(values)));
  return (
    <SheetContent
      title={result ? 'Edit result' : 'Log result'}
      description={`${race.name} · ${formatWeekdayDate(race.date, today)}`}
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save result" flex={1} onPress={() => void submit()} />}
    >
      {saveError !== undefined && <Banner icon="alert-circle" tone="danger" message={saveError} />}
      <SegmentedControl
        label="Outcome"
        options={OUTCOME_OPTIONS}
        value={outcomeField.value}
        onChange={outcomeField.onChange}
      />
      {didFinish ? (
        <FinishTimeField control={control} view={view} />
      ) : (
        <Banner
          icon="info"
          tone="neutral"
          message="It happens. This race won’t count against your hit rate."
          actions={result ? [] : [{ label: 'Never started? Drop the race', onPress: onDrop }]}
        />
      )}
      <EffortPicker
        label={didFinish ? 'How hard did you race?' : 'How hard did you race? (optional)'}
        value={effortField.value}
        onChange={effortField.onChange}
        error={didFinish ? effortState.error?.message : undefined}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Weather, pacing, fuelling…"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {result && (
        <Button label="Delete result" icon="trash-2" variant="ghost" onPress={() => setIsConfirmingDelete(true)} />
      )}
    </SheetContent>
  );
}
