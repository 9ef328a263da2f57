import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import type { NumberForm } from '../../hooks/fitness/useNumberForm';
import { STANDARD_RUN_DISTANCES } from '../../lib/fitness/equivalentTimes';
import type { NumberInput } from '../../lib/forms/numberForm';
import { getQuantityField } from '../../lib/forms/quantityFields';
import { OTHER_DISTANCE_LABEL } from '../../lib/forms/recentRace';
import { FINISH_TIME_FIELD } from '../../lib/forms/timeFields';
import { formatPaceWithUnit } from '../../lib/units/pace';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { NumberField } from './NumberField';

const DISTANCE_LABELS = [...STANDARD_RUN_DISTANCES.map(({ label }) => label), OTHER_DISTANCE_LABEL];

function RecentRaceFields({ form }: { form: NumberForm }): ReactElement {
  const unitSystem = useUnitSystem();
  const paceSecPerKm = form.edits[0]?.value;
  return (
    <YStack gap="md">
      <ChipGroup title="A recent flat race or all-out run" label="Recent race" columnGap="xs">
        {DISTANCE_LABELS.map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={form.texts.raceChoice === label}
            onPress={() => form.setText('raceChoice', label)}
          />
        ))}
      </ChipGroup>
      {form.texts.raceChoice === OTHER_DISTANCE_LABEL && (
        <NumberField
          form={form}
          input={{ name: 'raceDistance', field: getQuantityField('recentRaceKm', unitSystem) }}
          label="Race distance"
        />
      )}
      <NumberField
        form={form}
        input={{ name: 'raceTime', field: FINISH_TIME_FIELD }}
        label="Finish time"
        placeholder="h:mm:ss"
        hint={
          paceSecPerKm === undefined
            ? 'Just type the digits: 5230 is 52:30.'
            : `That’s a threshold pace of ${formatPaceWithUnit(paceSecPerKm, unitSystem)}.`
        }
      />
    </YStack>
  );
}

interface PaceFieldsProps {
  form: NumberForm;
  input: NumberInput;
  isLabelHidden?: boolean;
}

/** Takes threshold pace as typed, or derives it from a recent race. */
export function PaceFields({ form, input, isLabelHidden }: PaceFieldsProps): ReactElement {
  const isFromRace = form.texts.paceSource === 'race';
  return (
    <YStack gap="md">
      {isFromRace ? (
        <RecentRaceFields form={form} />
      ) : (
        <NumberField
          form={form}
          input={input}
          label="Threshold pace"
          isLabelHidden={isLabelHidden}
          placeholder="m:ss"
        />
      )}
      <Button
        variant="soft"
        icon={isFromRace ? 'edit-2' : 'flag'}
        label={isFromRace ? 'Type my pace instead' : 'Work it out from a recent race'}
        onPress={() => form.setText('paceSource', isFromRace ? 'pace' : 'race')}
      />
    </YStack>
  );
}
