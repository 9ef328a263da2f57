import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openNumberHistory } from '../../actions/navigation';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useEditEffect } from '../../hooks/fitness/useEditPreview';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { getProposedWeekStart, type ProposedNumber } from '../../lib/chat/proposedNumber';
import { formatWeekRange } from '../../lib/dates/formatDate';
import { findCurrentEntry } from '../../lib/fitness/currentNumbers';
import { formatNumberValue, getNumberLabel } from '../../lib/fitness/numberLabels';
import type { ChatMessage } from '../../lib/records';
import { formatDurationRange } from '../../lib/units/duration';
import { Text } from '../ui/Text';
import { ProposalCard } from './ProposalCard';
import { SettledCard } from './SettledCard';

function GoalRaceEffect({ number }: { number: ProposedNumber & { weekStart?: string } }): ReactElement | null {
  const effect = useEditEffect(number.sport, [{ ...number, isChanged: true }]);
  if (!effect?.after) return null;

  const { raceName, after: prediction } = effect;
  return (
    <YStack padding="md" gap="xxs" borderRadius="md" backgroundColor="inset">
      <Text variant="caption" color="text-secondary">
        {raceName} would be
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
  const weekStart = getProposedWeekStart(number, message.at);
  const currentEntry = findCurrentEntry(useFitnessProfile(sport), kind, weekStart);
  const label = weekStart ? `Weekly ${sport} distance, ${formatWeekRange(weekStart)}` : getNumberLabel(kind, sport);
  const newValue = formatNumberValue(kind, value, unitSystem);

  const openHistory = (): void => openNumberHistory(kind, sport);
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
