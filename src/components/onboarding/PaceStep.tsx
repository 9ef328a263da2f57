import type { ReactElement } from 'react';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { useNumberForm } from '../../hooks/fitness/useNumberForm';
import { buildNumberInput } from '../../lib/forms/numberForm';
import { EquivalentTimesCard } from '../fitness/EquivalentTimesCard';
import { PaceFields } from '../fitness/PaceFields';
import { type StepNavigation, StepScreen } from './StepScreen';

export function PaceStep({ navigation }: { navigation: StepNavigation }): ReactElement {
  const unitSystem = useUnitSystem();
  const input = buildNumberInput(useFitnessProfile('run'), unitSystem, 'thresholdPace');
  const form = useNumberForm({ inputs: [input], unitSystem, emptyMessage: 'Enter your pace, or skip this step' });
  return (
    <StepScreen
      navigation={navigation}
      question="How fast do you run?"
      explanation="Your threshold pace is the pace you could hold for about an hour of hard running."
      form={form}
    >
      <PaceFields form={form} input={input} />
      <EquivalentTimesCard paceSecPerKm={form.edits[0]?.value} />
    </StepScreen>
  );
}
