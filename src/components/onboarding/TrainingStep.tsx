import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { useAthlete } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useEditedProfile } from '../../hooks/fitness/useEditPreview';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { useNumberForm } from '../../hooks/fitness/useNumberForm';
import { describeNumber, WEEKS_DESCRIPTION } from '../../lib/fitness/numberDescriptions';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { listRecentWeeks } from '../../lib/fitness/trainingPrompts';
import { buildNumberInput, buildWeekInputs } from '../../lib/forms/numberForm';
import { formatDistance } from '../../lib/units/quantity';
import { NumberField } from '../fitness/NumberField';
import { WeekFields } from '../fitness/WeekFields';
import { WeeklyBars } from '../fitness/WeeklyBars';
import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { type StepNavigation, StepScreen } from './StepScreen';

export function TrainingStep({ navigation }: { navigation: StepNavigation }): ReactElement {
  const { sport, unitSystem } = useAthlete();
  const profile = useFitnessProfile(sport);
  // Fixed on opening, so that the weeks do not shift under the typed text at midnight on Sunday.
  const [today] = useState(useToday());
  const weekInputs = buildWeekInputs(profile, unitSystem, today);
  const longestInput = buildNumberInput(profile, unitSystem, 'longestKm');
  const form = useNumberForm({
    inputs: [...weekInputs, longestInput],
    unitSystem,
    emptyMessage: 'Enter a week, or skip this step',
  });
  const editedProfile = useEditedProfile(sport, form.edits);
  const { avgWeeklyKm } = editedProfile;

  return (
    <StepScreen
      navigation={navigation}
      question="How much do you train?"
      explanation={`Your distance in the last four full weeks. ${WEEKS_DESCRIPTION}`}
      form={form}
    >
      <YStack gap="md">
        <WeekFields form={form} inputs={weekInputs} />
        <NumberField
          form={form}
          input={longestInput}
          label={getNumberLabel('longestKm', sport)}
          hint={describeNumber(longestInput)}
        />
      </YStack>
      <SummaryCard padding="lg" gap="xs">
        <XStack justifyContent="space-between" alignItems="center" flexWrap="wrap" columnGap="md">
          <Text variant="overline" color="accent">
            Last 4 weeks
          </Text>
          <Text variant="caption" color="text-secondary">
            Average {avgWeeklyKm === undefined ? '–' : formatDistance(avgWeeklyKm, unitSystem)}
          </Text>
        </XStack>
        <WeeklyBars weeks={listRecentWeeks(editedProfile, today)} height={104} />
      </SummaryCard>
    </StepScreen>
  );
}
