import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useEditedProfile } from '../../hooks/fitness/useEditPreview';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { useNumberForm } from '../../hooks/fitness/useNumberForm';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { getPowerByKind, listPowerPoints, POWER_DURATIONS } from '../../lib/fitness/powerCurve';
import { buildNumberInput, type NumberInput } from '../../lib/forms/numberForm';
import { FieldGrid } from '../fitness/FieldGrid';
import { NumberField } from '../fitness/NumberField';
import { PowerCurveChart } from '../fitness/PowerCurveChart';
import { PowerCurveWarning } from '../fitness/PowerCurveWarning';
import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { type StepNavigation, StepScreen } from './StepScreen';

export function PowerStep({ navigation }: { navigation: StepNavigation }): ReactElement {
  const unitSystem = useUnitSystem();
  const profile = useFitnessProfile('ride');
  const inputs = POWER_DURATIONS.map(({ kind }) => buildNumberInput(profile, unitSystem, kind)).reverse();
  const form = useNumberForm({ inputs, unitSystem, emptyMessage: 'Enter a power, or skip this step' });
  const powerByKind = getPowerByKind(useEditedProfile('ride', form.edits));

  const renderField = (input: NumberInput): ReactElement => (
    <NumberField key={input.name} form={form} input={input} label={getNumberLabel(input.kind, 'ride')} />
  );

  return (
    <StepScreen
      navigation={navigation}
      question="What’s your power?"
      explanation="Predictions use your 60 min power, or else 95% of your 20 min power. The rest are optional."
      form={form}
    >
      <YStack gap="md">
        {inputs.slice(0, 1).map(renderField)}
        <FieldGrid>{inputs.slice(1).map(renderField)}</FieldGrid>
      </YStack>
      <PowerCurveWarning powerByKind={powerByKind} />
      <SummaryCard padding="lg" gap="xs">
        <Text variant="overline" color="accent">
          {listPowerPoints(powerByKind).length > 0 ? 'Your power curve' : 'Your curve appears as you type'}
        </Text>
        <PowerCurveChart powerByKind={powerByKind} height={116} />
      </SummaryCard>
    </StepScreen>
  );
}
