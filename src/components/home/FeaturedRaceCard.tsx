import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openSearch } from '../../actions/navigation';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useRaceActions } from '../../hooks/race/useRaceActions';
import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatRaceDate } from '../../lib/dates/formatDate';
import type { Prediction } from '../../lib/prediction/predictRace';
import { formatConservativeTime, LIMITER_LABELS } from '../../lib/prediction/predictionLabels';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDurationRange } from '../../lib/units/duration';
import { formatDistance } from '../../lib/units/quantity';
import { CUTOFF_BADGE } from '../race/predictionBadges';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FittedFigure } from '../ui/FittedFigure';
import { ScoreRing } from '../ui/ScoreRing';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinUnbroken } from '../ui/joinUnbroken';
import { ReadinessChart } from './ReadinessChart';

interface FeaturedRaceCardProps {
  view: TrackedRaceView;
  onLogResult: (view: TrackedRaceView) => void;
}

/** The goal race with its readiness history or, without a goal, the next race. */
export function FeaturedRaceCard({ view, onLogResult }: FeaturedRaceCardProps): ReactElement {
  const { race, trackedRace } = view;
  const today = useToday();
  const unitSystem = useUnitSystem();
  const openRace = useOpenRace();
  const isNarrow = useIsNarrowScreen();

  const prediction = race.isCancelled ? undefined : view.prediction;
  const overline = trackedRace.isGoal ? 'Goal race' : 'Next race';
  const facts = [formatRaceDate(race, today), formatDistance(race.distanceKm, unitSystem)];
  const spokenFacts = [`${overline}: ${race.name}`, ...facts, prediction && `readiness ${prediction.readiness} of 100`];
  return (
    <SummaryCard>
      <Touchable aria-label={spokenFacts.filter(Boolean).join(', ')} onPress={() => openRace(view.catalogRace)}>
        <XStack gap="md" alignItems="center">
          <YStack flex={1} gap="xxs">
            <Text variant="overline" color="accent">
              {overline}
            </Text>
            <Text variant={isNarrow ? 'heading' : 'numeral'} numberOfLines={3}>
              {race.name}
            </Text>
            <Text variant="caption" color="text-secondary">
              {facts.join(isNarrow ? '\n' : ' · ')}
            </Text>
          </YStack>
          {!race.isCancelled && <ScoreRing size="large" label="Readiness" score={prediction?.readiness} />}
        </XStack>
      </Touchable>
      {prediction && trackedRace.isGoal && <ReadinessChart race={race} />}
      <Divider />
      {prediction ? (
        <PredictedFinish prediction={prediction} onPress={() => openRace(view.catalogRace)} />
      ) : (
        <Text color="text-secondary">
          {race.isCancelled
            ? 'This race has been cancelled. Your training still counts towards the next one.'
            : 'Your readiness and predicted finish appear here once your numbers are in.'}
        </Text>
      )}
      <FeaturedRaceAction view={view} onLogResult={onLogResult} />
    </SummaryCard>
  );
}

function PredictedFinish({ prediction, onPress }: { prediction: Prediction; onPress: () => void }): ReactElement {
  const limiter = `Limiter: ${LIMITER_LABELS[prediction.limiter].toLowerCase()}`;
  return (
    <Touchable onPress={onPress}>
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="sm">
        <Text variant="label" color="text-secondary">
          Predicted finish
        </Text>
        {prediction.breakdown.isCutoffAtRisk && <Badge {...CUTOFF_BADGE} />}
      </XStack>
      <FittedFigure>{formatDurationRange(prediction)}</FittedFigure>
      <Text variant="caption" color="text-secondary">
        {joinUnbroken([limiter, formatConservativeTime(prediction.conservativeSec)], ' · ')}
      </Text>
    </Touchable>
  );
}

function FeaturedRaceAction({ view, onLogResult }: FeaturedRaceCardProps): ReactElement | null {
  const { race, trackedRace } = view;
  const { setGoal, drop } = useRaceActions(view.catalogRace);

  if (race.isCancelled) {
    return (
      <YStack gap="sm">
        <Button label="Find a new goal" icon="search" onPress={openSearch} />
        <Button label="Drop this race" variant="soft" onPress={drop} />
      </YStack>
    );
  }
  if (view.canLogResult) {
    return (
      <Button label="Log result" accessibilityLabel={`Log result for ${race.name}`} onPress={() => onLogResult(view)} />
    );
  }
  if (trackedRace.isGoal) return null;
  return (
    <YStack gap="sm">
      <Button label="Make it my goal" icon="target" onPress={setGoal} />
      <Text variant="small" color="text-secondary" textAlign="center">
        A goal race charts your readiness day by day.
      </Text>
    </YStack>
  );
}
