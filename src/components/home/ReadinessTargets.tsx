import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import type { FitnessSummary, Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { formatDaysAgo } from '../../lib/dates/formatDate';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { calculateReadinessGains, getReadinessTargets } from '../../lib/fitness/readinessGains';
import { shouldOfferStillCorrect } from '../../lib/fitness/trainingPrompts';
import { formatQuantityParts, formatTargetDistance } from '../../lib/units/quantity';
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
  const gains = calculateReadinessGains(race, fitness, useToday());
  // Once FreshnessPrompt asks about old numbers, a row here would repeat it.
  const isPromptShown = shouldOfferStillCorrect(useFitnessProfile(sport));
  return (
    <YStack borderTopWidth={2} borderBottomWidth={2} borderColor="divider">
      <XStack>
        <TargetCell
          label={getNumberLabel('weeklyKm', sport)}
          currentKm={fitness.avgWeeklyKm}
          targetKm={targets.avgWeeklyKm}
          gainPoints={gains.weekly}
          onPress={() => setEditedKind('weeklyKm')}
        />
        <YStack width={1} backgroundColor="divider" />
        <TargetCell
          label={getNumberLabel('longestKm', sport)}
          currentKm={fitness.longestKm}
          targetKm={targets.longestKm}
          gainPoints={gains.longest}
          onPress={() => setEditedKind('longestKm')}
        />
      </XStack>
      {gains.freshness >= MIN_FRESHNESS_POINTS && !isPromptShown && (
        <ListRow
          title="Update or confirm your numbers"
          caption={`Last updated ${formatDaysAgo(fitness.daysSinceLastUpdate)} · +${gains.freshness} readiness`}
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
  /** The rise in readiness from reaching `targetKm`. */
  gainPoints: number;
  onPress: () => void;
}

function TargetCell({ label, currentKm, targetKm, gainPoints, onPress }: TargetCellProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { value, unit } = formatQuantityParts(currentKm, 'distance', unitSystem);
  const target = formatTargetDistance(targetKm, unitSystem);
  const isShort = currentKm < targetKm;
  const suffix = isShort ? `of ${target}` : unit;
  const shortOutlook = gainPoints > 0 ? [`+${gainPoints} readiness`, 'to gain'] : ['Nearly there'];
  const outlook = isShort ? shortOutlook : ['Covers the', `${target} needed`];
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
