import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Race, ResultData } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { describeRangePosition } from '../../lib/results/describeResult';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { formatPaceOrSpeed } from '../../lib/units/pace';
import { Badge } from '../ui/Badge';
import { RangeBar } from '../ui/RangeBar';
import { Text } from '../ui/Text';
import { getResultBadge } from './getResultBadge';

interface ResultSummaryProps {
  race: Race;
  result: ResultData;
  /** Without it the whole note is shown. */
  maxNoteLineCount?: number;
}

/** A result's finish time, badge, place on its range, effort and note. */
export function ResultSummary({ race, result, maxNoteLineCount }: ResultSummaryProps): ReactElement {
  const { finishSec, range, insideRange, effort, note } = result;
  const unitSystem = useUnitSystem();
  return (
    <YStack gap="xs">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="md">
        {finishSec !== undefined && (
          <XStack alignItems="baseline" gap="sm">
            <Text variant="numeral">{formatDuration(finishSec)}</Text>
            <Text variant="caption" color="text-secondary">
              {formatPaceOrSpeed(race, finishSec, unitSystem)}
            </Text>
          </XStack>
        )}
        <Badge {...getResultBadge(result)} />
      </XStack>
      {range && finishSec !== undefined && (
        <RangeBar
          {...range}
          marker={{ seconds: finishSec, color: insideRange ? 'success' : 'warning' }}
          summary={describeRangePosition(finishSec, range)}
        />
      )}
      <XStack justifyContent="space-between" flexWrap="wrap" columnGap="md">
        <Text variant="caption" color="text-secondary">
          {range ? `Predicted ${formatDurationRange(range)}` : 'No prediction on race day'}
        </Text>
        {effort !== undefined && <Text variant="captionStrong">Effort {effort}/10</Text>}
      </XStack>
      {note !== undefined && (
        <YStack marginTop="xs" paddingLeft="md" borderLeftWidth={2} borderColor="divider">
          <Text variant="caption" numberOfLines={maxNoteLineCount}>
            {note}
          </Text>
        </YStack>
      )}
    </YStack>
  );
}
