import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import { formatWeekRange } from '../../../lib/dates/formatDate';
import { getLastCompletedWeekStart } from '../../../lib/dates/weeks';
import { describeAverage } from '../../../lib/fitness/numberDescriptions';
import { isLastWeekMissing, listRecentWeeks } from '../../../lib/fitness/trainingPrompts';
import { getUnit } from '../../../lib/units/quantity';
import { Banner } from '../../ui/Banner';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { WeeklyBars } from '../WeeklyBars';
import { NumberRow, type SectionProps } from './NumberRow';

export function TrainingSection(props: SectionProps): ReactElement {
  const { profile, onEdit } = props;
  const { sport, averagedWeeks } = profile;
  const today = useToday();
  const unitSystem = useUnitSystem();
  return (
    <>
      <SectionHeader title="Last 4 weeks">
        <Text variant="caption" color="text-secondary">
          {getUnit('distance', unitSystem).symbol} a week
        </Text>
      </SectionHeader>
      <YStack paddingHorizontal="gutter" paddingBottom="md" gap="md">
        <WeeklyBars weeks={listRecentWeeks(profile, today)} />
        {averagedWeeks.length > 0 && isLastWeekMissing(profile, today) && (
          <Banner
            icon="calendar"
            title={`How far did you ${sport} last week?`}
            message={`Add ${formatWeekRange(getLastCompletedWeekStart(today))} to keep your average up to date.`}
            actions={[{ label: 'Add last week', onPress: () => onEdit({ kind: 'weeklyKm', sport }) }]}
          />
        )}
      </YStack>
      <NumberRow {...props} kind="weeklyKm" note={describeAverage(averagedWeeks, today)} />
      <NumberRow {...props} kind="longestKm" />
    </>
  );
}
