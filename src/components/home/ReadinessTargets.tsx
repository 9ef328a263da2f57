import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import type { FitnessSummary, Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/useAthlete';
import { useFitnessProfile } from '../../hooks/useFitness';
import { useToday } from '../../hooks/useToday';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { getReadinessTargets, listReadinessGains, type ReadinessGain } from '../../lib/fitness/readinessGains';
import { shouldOfferStillCorrect } from '../../lib/fitness/trainingPrompts';
import { formatQuantityParts, formatWholeDistance } from '../../lib/units/quantity';
import { NumberSheet } from '../fitness/NumberSheet';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinUnbroken } from '../ui/joinUnbroken';

/** A smaller gain would ask for an update on the day after each one. */
const MIN_FRESHNESS_POINTS = 3;

/** The athlete's training beside what `race` asks for, with the readiness that closing each gap would add. */
export function ReadinessTargets({ race, fitness }: { race: Race; fitness: FitnessSummary }): ReactElement {
  const { sport } = race;
  const [editedKind, setEditedKind] = useState<'weeklyKm' | 'longestKm'>();
  const targets = getReadinessTargets(race.distanceKm);
  const gains = listReadinessGains(race, fitness, useToday(), useUnitSystem());
  // Once FreshnessPrompt asks about old numbers, a row here would repeat it.
  const isPromptShown = shouldOfferStillCorrect(useFitnessProfile(sport));
  const freshnessGain = gains.find(({ factor, points }) => factor === 'freshness' && points >= MIN_FRESHNESS_POINTS);
  return (
    <YStack borderTopWidth={2} borderBottomWidth={2} borderColor="divider">
      <XStack>
        <TargetCell
          label={getNumberLabel('weeklyKm', sport)}
          currentKm={fitness.avgWeeklyKm}
          targetKm={targets.avgWeeklyKm}
          gain={gains.find(({ factor }) => factor === 'weekly')}
          onPress={() => setEditedKind('weeklyKm')}
        />
        <YStack width={1} backgroundColor="divider" />
        <TargetCell
          label={getNumberLabel('longestKm', sport)}
          currentKm={fitness.longestKm}
          targetKm={targets.longestKm}
          gain={gains.find(({ factor }) => factor === 'longest')}
          onPress={() => setEditedKind('longestKm')}
        />
      </XStack>
      {freshnessGain && !isPromptShown && (
        <ListRow
          title={freshnessGain.title}
          caption={`${freshnessGain.detail} · +${freshnessGain.points} readiness`}
          actionIcon="edit-2"
          onPress={() => setEditedKind('longestKm')}
        />
      )}
      <NumberSheet
        target={editedKind && { kind: editedKind, sport }}
        previewRace={race}
        onClose={() => setEditedKind(undefined)}
      />
    </YStack>
  );
}

interface TargetCellProps {
  label: string;
  currentKm: number;
  targetKm: number;
  /** Undefined when more training would not raise readiness. */
  gain: ReadinessGain | undefined;
  onPress: () => void;
}

function TargetCell({ label, currentKm, targetKm, gain, onPress }: TargetCellProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { value, unit } = formatQuantityParts(currentKm, 'distance', unitSystem, 0);
  const target = formatWholeDistance(targetKm, unitSystem);
  const suffix = gain ? `of ${target}` : unit;
  const outlook = gain ? [`+${gain.points} readiness`, `at ${target}`] : ['Covers the', `${target} needed`];
  return (
    <Touchable
      aria-label={`${label}, ${value} ${suffix}, ${outlook.join(' ')}`}
      accessibilityHint="Updates this number"
      onPress={onPress}
      style={{ flex: 1 }}
    >
      <YStack flexGrow={1} paddingHorizontal="gutter" paddingVertical="md" gap="xxs">
        <XStack flexGrow={1} justifyContent="space-between" gap="xs">
          <Text variant="label" color="text-secondary" flexShrink={1}>
            {label}
          </Text>
          <Icon name="edit-2" color="accent" size={14} />
        </XStack>
        <Figure value={value} unit={suffix} />
        <ProgressBar fraction={currentKm / targetKm} label={label} color="success" />
        <Text variant="small" color="text-secondary" marginTop="xs">
          {joinUnbroken(outlook, ' ')}
        </Text>
      </YStack>
    </Touchable>
  );
}
