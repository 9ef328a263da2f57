import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { runTrackingAction } from '../../actions/runTrackingAction';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { TARGET_TIME_FIELD } from '../../lib/forms/timeFields';
import { describeTarget, getRaceTarget, parseTargetTime } from '../../lib/plan/raceTarget';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { setRaceTarget } from '../../store/trackingActions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SheetContent } from '../ui/SheetContent';

const TITLE = 'Set your target';

interface TargetSheetProps {
  view: TrackedRaceView;
  isOpen: boolean;
  onClose: () => void;
}

export function TargetSheet({ view, isOpen, onClose }: TargetSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label={TITLE}>
      <TargetForm view={view} onClose={onClose} />
    </BottomSheet>
  );
}

function TargetForm({ view, onClose }: Omit<TargetSheetProps, 'isOpen'>): ReactElement {
  const { race, prediction: range } = view;
  const unitSystem = useUnitSystem();
  const target = getRaceTarget(view);
  const { control, handleSubmit } = useForm({
    defaultValues: { time: target ? TARGET_TIME_FIELD.format(target.targetSec) : '' },
  });
  const { isDirty } = useFormState({ control });
  const typedSec = parseTargetTime(useWatch({ control, name: 'time' }), race, unitSystem).value;

  function saveTarget(targetSec: number | undefined, message: string): void {
    onClose();
    runTrackingAction(() => setRaceTarget(race.id, { targetSec }), message);
  }

  const submit = handleSubmit(({ time }) => saveTarget(parseTargetTime(time, race, unitSystem).value, 'Target saved'));
  return (
    <SheetContent
      title={TITLE}
      description={range ? `We predict ${formatDurationRange(range)} from your numbers.` : undefined}
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save target" flex={1} onPress={() => void submit()} />}
    >
      <FormTextField
        control={control}
        name="time"
        rules={{ validate: (text) => parseTargetTime(text, race, unitSystem).error }}
        label="Target time"
        placeholder="h:mm:ss"
        hint={typedSec ? describeTarget(race, { targetSec: typedSec, range }, unitSystem) : 'Like 50:30 or 3:45:00'}
        mask={TARGET_TIME_FIELD.mask}
        keyboardType={TARGET_TIME_FIELD.keyboardType}
        onSubmitEditing={() => void submit()}
        selectTextOnFocus
        isNumeral
      />
      {target?.isCustom && (
        <Button
          label={range ? `Reset to predicted ${formatDuration(range.midSec)}` : 'Remove target'}
          icon="rotate-ccw"
          variant="soft"
          onPress={() => saveTarget(undefined, range ? 'Target follows your prediction again' : 'Target removed')}
        />
      )}
    </SheetContent>
  );
}
