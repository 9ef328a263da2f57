import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { Race } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { describeTarget, type RaceTarget } from '../../lib/plan/raceTarget';
import { describeRangePosition } from '../../lib/results/describeResult';
import { getRangePosition } from '../../lib/results/judgeResult';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { SummaryCard } from '../ui/Card';
import { RangeBar } from '../ui/RangeBar';
import { Text } from '../ui/Text';
import { joinUnbroken } from '../ui/joinUnbroken';

/** The target time against the predicted range. */
export function TargetSummary({ race, target }: { race: Race; target: RaceTarget }): ReactElement {
  const unitSystem = useUnitSystem();
  const { targetSec, range, isCustom } = target;
  return (
    <SummaryCard>
      <YStack>
        <Text variant="overline" color="accent">
          {isCustom ? 'Your target' : 'Suggested target'}
        </Text>
        <Text variant="title">{formatDuration(targetSec)}</Text>
        <Text variant="caption" color="text-secondary">
          {describeTarget(race, target, unitSystem)}
        </Text>
      </YStack>
      {range && (
        <YStack gap="xs">
          <RangeBar
            lowSec={range.lowSec}
            midSec={range.midSec}
            highSec={range.highSec}
            marker={{ seconds: targetSec, color: getRangePosition(targetSec, range) === 'inside' ? 'text' : 'warning' }}
            summary={`Target ${formatDuration(targetSec)}. ${describeRangePosition(targetSec, range)}`}
          />
          <Text variant="small" color="text-secondary">
            {joinUnbroken([`Predicted ${formatDurationRange(range)}`, `Middle ${formatDuration(range.midSec)}`], ' · ')}
          </Text>
        </YStack>
      )}
    </SummaryCard>
  );
}
