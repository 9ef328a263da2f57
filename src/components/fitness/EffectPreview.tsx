import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { EditEffect } from '../../hooks/fitness/useEditPreview';
import { describeEffect } from '../../lib/prediction/describeEffect';
import type { Prediction } from '../../lib/prediction/predictRace';
import { formatDurationRange } from '../../lib/units/duration';
import { SummaryCard } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

function PredictionLine({ prediction, isAfter = false }: { prediction?: Prediction; isAfter?: boolean }): ReactElement {
  const label = isAfter ? 'After saving' : 'Now';
  const range = prediction ? formatDurationRange(prediction) : '–';
  const color = isAfter && prediction ? 'accent' : 'text';
  return (
    <YStack
      accessible
      role="img"
      aria-label={prediction ? `${label}: ${range}, readiness ${prediction.readiness}` : `${label}: no prediction`}
    >
      <XStack justifyContent="space-between" gap="sm">
        <Text variant="label" color="text-secondary" flex={1}>
          {label}
        </Text>
        <Text variant="label" color="text-secondary">
          Readiness
        </Text>
      </XStack>
      <XStack justifyContent="space-between" gap="sm">
        <Text variant="heading" color={color} flex={1}>
          {range}
        </Text>
        <Text variant="heading" color={color}>
          {prediction?.readiness ?? '–'}
        </Text>
      </XStack>
    </YStack>
  );
}

/** A race's range and readiness before and after a change. The summary comes first, to stay above the keyboard. */
export function EffectPreview({ raceName, before, after }: EditEffect): ReactElement {
  return (
    <SummaryCard padding="lg" gap="sm">
      <YStack>
        <Text variant="overline" color="accent" numberOfLines={2}>
          {raceName}
        </Text>
        <Text variant="subtitle" aria-live="polite">
          {describeEffect(before, after)}
        </Text>
      </YStack>
      <Divider />
      <PredictionLine prediction={before} />
      <PredictionLine prediction={after} isAfter />
    </SummaryCard>
  );
}
