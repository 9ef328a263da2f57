import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/useAthlete';
import { useRacePrediction } from '../../hooks/useRacePrediction';
import { useToday } from '../../hooks/useToday';
import { formatRaceDate } from '../../lib/dates/formatDate';
import { FIT_LABELS, getFitLevel, getRowWarning } from '../../lib/prediction/predictionLabels';
import { formatDurationRange } from '../../lib/units/duration';
import { formatDistance } from '../../lib/units/quantity';
import { FitRing } from '../race/FitRing';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ChatRaceSummaryProps {
  race: Race;
  /** What a press does, for screen readers. */
  actionLabel: string;
  onPress: () => void;
}

export function ChatRaceSummary({ race, actionLabel, onPress }: ChatRaceSummaryProps): ReactElement {
  const { prediction } = useRacePrediction(race);
  const date = formatRaceDate(race, useToday());
  const distance = formatDistance(race.distanceKm, useUnitSystem());
  // The city tells races of similar names apart, unless the name already says it.
  const city = race.city !== undefined && !race.name.includes(race.city) ? race.city : undefined;
  const facts = [date, distance, city].filter(Boolean).join(' · ');
  const verdict = prediction
    ? `${getRowWarning(prediction)?.label ?? FIT_LABELS[getFitLevel(prediction.fitScore)]} · ${formatDurationRange(prediction)}`
    : 'Add numbers to predict';
  const spokenFacts = [`${actionLabel} ${race.name}`, facts, prediction && `fit ${prediction.fitScore}`, verdict];

  return (
    <Touchable aria-label={spokenFacts.filter(Boolean).join(', ')} onPress={() => onPress()}>
      <XStack alignItems="center" gap="md">
        <YStack flex={1} gap="xxs">
          <Text variant="heading">{race.name}</Text>
          <Text variant="caption" color="text-secondary">
            {facts}
          </Text>
          <Text variant={prediction ? 'captionStrong' : 'caption'} color={prediction ? 'text' : 'text-secondary'}>
            {verdict}
          </Text>
        </YStack>
        <FitRing score={prediction?.fitScore} />
      </XStack>
    </Touchable>
  );
}
