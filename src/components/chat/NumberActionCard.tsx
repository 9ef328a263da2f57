import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { ProposedAction } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/useAthlete';
import { useAffectedRace, useEditedProfile } from '../../hooks/useEditPreview';
import { useFitnessProfile } from '../../hooks/useFitness';
import { useToday } from '../../hooks/useToday';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import { formatWeekRange } from '../../lib/dates/formatDate';
import { getLastCompletedWeekStart } from '../../lib/dates/weeks';
import { formatNumberValue, getNumberLabel } from '../../lib/fitness/numberLabels';
import { predictRace } from '../../lib/prediction/predictRace';
import type { ChatMessage } from '../../lib/records';
import { formatDurationRange } from '../../lib/units/duration';
import { Text } from '../ui/Text';
import { ProposalCard } from './ProposalCard';
import { SettledCard } from './SettledCard';

type ProposedNumber = NonNullable<ProposedAction['number']>;

function GoalRaceEffect({ number }: { number: ProposedNumber & { weekStart?: string } }): ReactElement | null {
  const race = useAffectedRace(number.sport, undefined);
  const { summary } = useEditedProfile(number.sport, [{ ...number, isChanged: true }]);
  const today = useToday();
  if (!race || !summary) return null;

  const prediction = predictRace(race, summary, today);
  return (
    <YStack padding="md" gap="xxs" borderRadius="md" backgroundColor="inset">
      <Text variant="caption" color="text-secondary">
        {race.name} would be
      </Text>
      <Text variant="captionStrong">
        {formatDurationRange(prediction)} · readiness {prediction.readiness}
      </Text>
    </YStack>
  );
}

export function NumberActionCard({ message, number }: { message: ChatMessage; number: ProposedNumber }): ReactElement {
  const { kind, sport, value } = number;
  const unitSystem = useUnitSystem();
  const { entryByKind, entryByWeekStart } = useFitnessProfile(sport);

  const lastWeekStart = getLastCompletedWeekStart(toCalendarDate(message.at));
  const weekStart = kind === 'weeklyKm' ? lastWeekStart : undefined;
  const currentEntry = kind === 'weeklyKm' ? entryByWeekStart.get(lastWeekStart) : entryByKind[kind];
  const label = weekStart ? `Weekly ${sport} distance, ${formatWeekRange(weekStart)}` : getNumberLabel(kind, sport);
  const newValue = formatNumberValue(kind, value, unitSystem);

  const openHistory = (): void => router.navigate({ pathname: '/number/[kind]', params: { kind, sport } });
  const settledProps = { title: label, link: { open: openHistory, settledAt: message.updatedAt } };
  if (message.confirmed) return <SettledCard {...settledProps} outcome="confirmed" status={`Set to ${newValue}`} />;
  if (message.confirmed === false) {
    return <SettledCard {...settledProps} outcome="declined" status={`Not changed to ${newValue}`} />;
  }
  if (currentEntry && currentEntry.enteredAt > message.at) {
    return <SettledCard {...settledProps} outcome="outdated" status="You’ve updated this number since" />;
  }

  return (
    <ProposalCard
      messageId={message.id}
      question="Update this number?"
      declineLabel="Not now"
      successMessage={`${getNumberLabel(kind, sport)} set to ${newValue}`}
    >
      <YStack>
        <Text variant="bodyStrong">{label}</Text>
        <XStack alignItems="baseline" flexWrap="wrap" columnGap="sm">
          <Text variant="title">{newValue}</Text>
          {currentEntry && (
            <Text variant="caption" color="text-secondary">
              currently {formatNumberValue(kind, currentEntry.value, unitSystem)}
            </Text>
          )}
        </XStack>
      </YStack>
      <GoalRaceEffect number={{ ...number, weekStart }} />
    </ProposalCard>
  );
}
