import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { ExplanationInputs } from '../../lib/prediction/explainTime';
import { FIT_LABELS, formatConservativeTime, getFitLevel } from '../../lib/prediction/predictionLabels';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { formatPaceOrSpeedRange } from '../../lib/units/pace';
import { SummaryCard } from '../ui/Card';
import { FittedFigure } from '../ui/FittedFigure';
import { joinUnbroken } from '../ui/joinUnbroken';
import { RangeBar } from '../ui/RangeBar';
import { ScoreRing } from '../ui/ScoreRing';
import { Text } from '../ui/Text';

export function PredictionCard({ inputs, isFrozen }: { inputs: ExplanationInputs; isFrozen: boolean }): ReactElement {
  const { race, prediction, unitSystem } = inputs;
  const range = formatDurationRange(prediction);
  const middle = `Middle ${formatDuration(prediction.midSec)}`;
  const conservativeTime = formatConservativeTime(prediction.conservativeSec);
  const fitLabel = FIT_LABELS[getFitLevel(prediction.fitScore)];
  return (
    <SummaryCard gap="sm">
      <XStack gap="sm" alignItems="flex-start">
        <YStack flex={1}>
          <Text variant="overline" color="accent">
            {isFrozen ? 'Predicted on race day' : 'Your predicted finish'}
          </Text>
          <FittedFigure>{range}</FittedFigure>
          <Text variant="caption" color="text-secondary">
            {joinUnbroken([formatPaceOrSpeedRange(race, prediction, unitSystem), fitLabel], ' · ')}
          </Text>
        </YStack>
        <ScoreRing score={prediction.fitScore} label="Fit" size="large" />
      </XStack>
      <RangeBar {...prediction} summary={`Predicted range ${range}. ${middle}. ${conservativeTime}.`} />
      <XStack justifyContent="space-between" flexWrap="wrap" columnGap="md">
        <Text variant="captionStrong">{middle}</Text>
        <Text variant="caption" color="text-secondary">
          {conservativeTime}
        </Text>
      </XStack>
    </SummaryCard>
  );
}
