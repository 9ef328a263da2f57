import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Race, UnitSystem } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { formatRaceDate, formatShortRaceDate } from '../../lib/dates/formatDate';
import type { Prediction } from '../../lib/prediction/predictRace';
import { FIT_LABELS, formatRowRange, getFitLevel, getRowWarning } from '../../lib/prediction/predictionLabels';
import { formatRaceLocation } from '../../lib/search/raceLocation';
import { formatDistance, formatElevation, formatWholeDistance } from '../../lib/units/quantity';
import type { BadgeProps } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinUnbroken } from '../ui/joinUnbroken';
import { FitRing } from './FitRing';
import { RangeLine } from './RangeLine';

interface RaceRowProps {
  race: Race;
  prediction: Prediction | undefined;
  /** Without it the row names the city. */
  travelKm?: number;
  /** The state of the race for this athlete, such as "Registered". It replaces the limiter, never a warning. */
  badge?: BadgeProps;
}

const MAX_NEARBY_KM = 2;

function describeTravel(travelKm: number, unitSystem: UnitSystem): string {
  return travelKm < MAX_NEARBY_KM ? 'Nearby' : `${formatWholeDistance(travelKm, unitSystem)} away`;
}

function listBadges(prediction: Prediction | undefined, stateBadge: BadgeProps | undefined): BadgeProps[] {
  const stateBadges = stateBadge ? [stateBadge] : [];
  if (!prediction) return stateBadges;

  const warning = getRowWarning(prediction);
  if (warning)
    return [...stateBadges, { label: warning.label, tone: warning.kind === 'cutoff' ? 'danger' : 'warning' }];
  return [stateBadge ?? { label: `Limiter: ${prediction.limiter}` }];
}

export function RaceRow({ race, prediction, travelKm, badge }: RaceRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const today = useToday();
  const openRace = useOpenRace();

  const distance = formatDistance(race.distanceKm, unitSystem);
  const gain = formatElevation(race.gainM, unitSystem);
  const location = travelKm === undefined ? formatRaceLocation(race) : describeTravel(travelKm, unitSystem);
  const range = formatRowRange(prediction);
  const badges = listBadges(prediction, badge);
  const facts = [formatShortRaceDate(race, today), distance, `↑ ${gain}`, location];
  const spokenFacts = [
    race.name,
    prediction && `fit ${prediction.fitScore}, ${FIT_LABELS[getFitLevel(prediction.fitScore)]}`,
    formatRaceDate(race, today),
    distance,
    `${gain} of gain`,
    location,
    range,
    ...badges.map(({ label }) => label),
  ];

  return (
    <Touchable aria-label={spokenFacts.filter(Boolean).join(', ')} onPress={() => openRace(race)}>
      <XStack
        paddingHorizontal="gutter"
        paddingVertical="md"
        gap={14}
        alignItems="center"
        borderTopWidth={1}
        borderColor="divider"
        backgroundColor="background"
      >
        <FitRing score={prediction?.fitScore} />
        <YStack flex={1} gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {race.name}
          </Text>
          <Text variant="caption" color="text-secondary">
            {joinUnbroken(facts, ' · ')}
          </Text>
          <RangeLine text={range} hasRange={prediction !== undefined} badges={badges} />
        </YStack>
      </XStack>
    </Touchable>
  );
}
