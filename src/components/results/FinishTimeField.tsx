import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import type { ResultFormValues } from '../../lib/forms/resultForm';
import { FINISH_TIME_FIELD } from '../../lib/forms/timeFields';
import { describeRangePosition, suggestHours } from '../../lib/results/describeResult';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDurationRange } from '../../lib/units/duration';
import { formatPaceOrSpeed } from '../../lib/units/pace';
import { FormTextField } from '../ui/FormTextField';

interface FinishTimeFieldProps {
  control: Control<ResultFormValues>;
  view: TrackedRaceView;
}

/** The masked finish time, with a line below it that says how the typed time was read. */
export function FinishTimeField({ control, view }: FinishTimeFieldProps): ReactElement {
  const unitSystem = useUnitSystem();
  const text = useWatch({ control, name: 'finishTime' });
  const finishSec = FINISH_TIME_FIELD.parse(text).value;
  const range = view.result?.range ?? view.prediction;

  function getHint(): string {
    if (finishSec === undefined) return range ? `Predicted ${formatDurationRange(range)}` : 'Like 50:30 or 3:45:00';

    const pace = formatPaceOrSpeed(view.race, finishSec, unitSystem);
    return (
      suggestHours(view.race, finishSec) ?? (range ? `${pace} · ${describeRangePosition(finishSec, range)}` : pace)
    );
  }

  function validateTime(value: string): string | undefined {
    const parsed = FINISH_TIME_FIELD.parse(value);
    return parsed.error === undefined ? suggestHours(view.race, parsed.value) : parsed.error;
  }

  return (
    <FormTextField
      control={control}
      name="finishTime"
      rules={{ validate: (value, { outcome }) => outcome !== 'finished' || validateTime(value) }}
      label="Finish time"
      placeholder="h:mm:ss"
      hint={getHint()}
      mask={FINISH_TIME_FIELD.mask}
      keyboardType={FINISH_TIME_FIELD.keyboardType}
      isNumeral
    />
  );
}
