import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { openSearch } from '../../actions/navigation';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useFitnessSummary } from '../../hooks/fitness/useFitness';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { CourseIllustration } from './CourseIllustration';

/** Takes the place of the goal card while no race lies ahead. */
export function FindRaceCard({ isFirstRace }: { isFirstRace: boolean }): ReactElement {
  const hasNumbers = useFitnessSummary(useAthlete().sport) !== undefined;
  return (
    <SummaryCard gap="lg">
      <YStack gap="xs">
        <Text variant="overline" color="accent">
          Goal race
        </Text>
        <Text variant="numeral">{isFirstRace ? 'Pick a start line' : 'Pick your next start line'}</Text>
        <Text color="text-secondary">
          {hasNumbers
            ? 'Every race now has a fit score and a finish time, worked out from your own numbers.'
            : 'Browse real races now. With your numbers, each gets a fit score and a finish time.'}
        </Text>
      </YStack>
      <CourseIllustration />
      <Button
        label={isFirstRace ? 'No races yet — find one' : 'Find your next race'}

        onPress={openSearch}
      />
    </SummaryCard>
  );
}
