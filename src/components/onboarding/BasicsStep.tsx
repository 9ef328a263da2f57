import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { UnitSystem } from '../../api/schema.generated';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { useNumberForm } from '../../hooks/fitness/useNumberForm';
import { buildNumberInput } from '../../lib/forms/numberForm';
import { getQuantityField } from '../../lib/forms/quantityFields';
import { updateAthlete } from '../../store/athleteStore';
import { replaceNumbers } from '../../store/numberEdits';
import { HomePicker } from '../account/HomePicker';
import { NumberField } from '../fitness/NumberField';
import { UnitControl } from '../fitness/UnitControl';
import { FieldLabel } from '../ui/FieldLabel';
import { FieldMessage } from '../ui/TextField';
import { SportChoice } from './SportChoice';
import { type StepNavigation, StepScreen } from './StepScreen';

export function BasicsStep({ navigation }: { navigation: StepNavigation }): ReactElement {
  const athlete = useAthlete();
  const { sport, unitSystem } = athlete;
  const massInput = buildNumberInput(useFitnessProfile(sport), unitSystem, 'mass');
  const form = useNumberForm({ inputs: [massInput], unitSystem });

  /** Stores a valid mass with the units, so that switching back shows it as it was typed. */
  function changeUnits(nextUnitSystem: UnitSystem): void {
    const massKg = form.edits[0]?.value;
    replaceNumbers(form.edits);
    updateAthlete({ unitSystem: nextUnitSystem });
    const text = massKg === undefined ? form.texts.mass : getQuantityField('mass', nextUnitSystem).format(massKg);
    form.setText(massInput.name, text ?? '');
  }

  return (
    <StepScreen
      navigation={navigation}
      question="What do you race?"
      explanation="Pick your main sport. If you do both, add the other later in Profile."
      form={form}
    >
      <SportChoice value={sport} onChange={(nextSport) => updateAthlete({ sport: nextSport })} />
      <YStack gap="xs">
        <FieldLabel>Units</FieldLabel>
        <UnitControl value={unitSystem} onChange={changeUnits} />
      </YStack>
      <NumberField
        form={form}
        input={massInput}
        label="Body mass"
        hint={sport === 'ride' ? 'Ride predictions need it for your power to weight.' : 'Optional for runners.'}
      />
      <YStack gap="xs">
        <HomePicker value={athlete} onChange={updateAthlete} />
        <FieldMessage hint="Shows the races near you and how far away they are." />
      </YStack>
    </StepScreen>
  );
}
