import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Prediction } from '../../lib/prediction/predictRace';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { SummaryCard } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

interface EffectPreviewProps {
  raceName: string;
  /** Undefined while numbers are missing. */
  before: Prediction | undefined;
  /** Undefined until the form holds a valid change that gives a prediction. */
  after: Prediction | undefined;
}

function describeEffect(before: Prediction | undefined, after: Prediction | undefined): string {
  if (!after) return 'Enter a number to see its effect.';
  if (!before) return 'This gives you a prediction.';

  const changeSec = after.midSec - before.midSec;
  const changePoints = after.readiness - before.readiness;
  const time =
    changeSec === 0 ? 'Same time' : `${formatDuration(Math.abs(changeSec))} ${changeSec < 0 ? 'faster' : 'slower'}`;
  const readiness =
    changePoints === 0 ? 'same readiness' : `readiness ${changePoints > 0 ? 'up' : 'down'} ${Math.abs(changePoints)}`;
  return `${time}, ${readiness}`;
}

function PredictionLine(props: { label: string; prediction: Prediction | undefined; isAfter?: boolean }): ReactElement {
  const { label, prediction, isAfter = false } = props;
  const range = prediction ? formatDurationRange(prediction) : '–';
  const color = isAfter && prediction ? 'accent' : 'text';
  return (
    <XStack
      accessible
      role="img"
      aria-label={prediction ? `${label}: ${range}, readiness ${prediction.readiness}` : `${label}: no prediction`}
      justifyContent="space-between"
      gap="md"
    >
      <YStack flex={1}>
        <Text variant="label" color="text-secondary">
          {label}
        </Text>
        <Text variant={isAfter ? 'subtitle' : 'heading'} color={color}>
          {range}
        </Text>
      </YStack>
      <YStack alignItems="flex-end" justifyContent="flex-end">
        {!isAfter && (
          <Text variant="label" color="text-secondary">
            Readiness
          </Text>
        )}
        <Text variant={isAfter ? 'subtitle' : 'heading'} color={color}>
          {prediction?.readiness ?? '–'}
        </Text>
      </YStack>
    </XStack>
  );
}

/** A race's range and readiness before and after a change of numbers. */
export function EffectPreview({ raceName, before, after }: EffectPreviewProps): ReactElement {
  return (
    <SummaryCard padding="lg" gap="sm">
      <Text variant="overline" color="accent" numberOfLines={2}>
        {raceName}
      </Text>
      <PredictionLine label="Now" prediction={before} />
      <Divider />
      <PredictionLine label="After saving" prediction={after} isAfter />
      <Text variant="caption" color="text-secondary" aria-live="polite">
        {describeEffect(before, after)}
      </Text>
    </SummaryCard>
  );
}
