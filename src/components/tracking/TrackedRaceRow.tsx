import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { formatCountdown, formatRaceDate } from '../../lib/dates/formatDate';
import { formatRowRange } from '../../lib/prediction/predictionLabels';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDistance } from '../../lib/units/quantity';
import { RangeLine } from '../race/RangeLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DateTile } from './DateTile';
import { listTrackedRaceBadges } from './listTrackedRaceBadges';

interface TrackedRaceRowProps {
  view: TrackedRaceView;
  /** Leaves out the line of facts and all badges but the first. */
  isCompact?: boolean;
}

/** An active race, which opens its detail screen. */
export function TrackedRaceRow({ view, isCompact = false }: TrackedRaceRowProps): ReactElement {
  const { race, prediction } = view;
  const today = useToday();
  const unitSystem = useUnitSystem();
  const openRace = useOpenRace();

  const badges = listTrackedRaceBadges(view).slice(0, isCompact ? 1 : undefined);
  const distance = formatDistance(race.distanceKm, unitSystem);
  const countdown = `${formatCountdown(race.date, today)}${race.isEstimated ? ' (expected)' : ''}`;
  const hasRange = prediction !== undefined && !race.isCancelled;
  const range = race.isCancelled ? 'Not going ahead' : formatRowRange(prediction);
  const facts = [distance, race.isCancelled ? race.city : countdown].filter(Boolean);
  const spokenFacts = [race.name, formatRaceDate(race, today), distance, range, ...badges.map(({ label }) => label)];

  return (
    <Touchable aria-label={spokenFacts.join(', ')} onPress={() => openRace(view.catalogRace)}>
      <XStack paddingHorizontal="gutter" paddingVertical="md" gap="md" borderTopWidth={1} borderColor="divider">
        <DateTile date={race.date} />
        <YStack flex={1} gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {race.name}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="text-secondary">
              {facts.join(' · ')}
            </Text>
          )}
          <RangeLine text={range} hasRange={hasRange} badges={badges} />
        </YStack>
      </XStack>
    </Touchable>
  );
}
