import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useRacePrediction } from '../../hooks/race/useRacePrediction';
import { formatRaceDate } from '../../lib/dates/formatDate';
import type { Prediction } from '../../lib/prediction/predictRace';
import { formatRowRange } from '../../lib/prediction/predictionLabels';
import { formatDistance } from '../../lib/units/quantity';
import { FitRing } from '../race/FitRing';
import { CUTOFF_BADGE, getFitBadge } from '../race/predictionBadges';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinUnbroken } from '../ui/joinUnbroken';

interface ChatRaceSummaryProps {
  race: Race;
  /** What a press does, for screen readers. */
  actionLabel: string;
  onPress: () => void;
}

function getVerdict(prediction: Prediction): BadgeProps {
  return prediction.breakdown.isCutoffAtRisk ? CUTOFF_BADGE : getFitBadge(prediction.fitScore);
}

export function ChatRaceSummary({ race, actionLabel, onPress }: ChatRaceSummaryProps): ReactElement {
  const { prediction } = useRacePrediction(race);
  const date = formatRaceDate(race, useToday());
  const distance = formatDistance(race.distanceKm, useUnitSystem());
  // The city tells races of similar names apart, unless the name already says it.
  const city = race.city !== undefined && !race.name.includes(race.city) ? race.city : undefined;
  const facts = [date, distance, city];
  const range = formatRowRange(prediction);
  const verdict = prediction && getVerdict(prediction);
  const spokenFacts = [
    `${actionLabel} ${race.name}`,
    ...facts,
    prediction && `fit ${prediction.fitScore}`,
    range,
    verdict?.label,
  ];

  return (
    <Touchable aria-label={spokenFacts.filter(Boolean).join(', ')} onPress={() => onPress()}>
      <XStack alignItems="center" gap="md">
        <YStack flex={1} gap="xxs">
          <Text variant="heading">{race.name}</Text>
          <Text variant="caption" color="text-secondary">
            {joinUnbroken(facts, ' · ')}
          </Text>
          <XStack flexWrap="wrap" alignItems="center" columnGap="sm" rowGap="xs">
            <Text variant={prediction ? 'captionStrong' : 'caption'} color={prediction ? 'text' : 'text-secondary'}>
              {range}
            </Text>
            {verdict && <Badge {...verdict} />}
          </XStack>
        </YStack>
        <FitRing score={prediction?.fitScore} />
      </XStack>
    </Touchable>
  );
}
