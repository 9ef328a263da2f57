import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { formatDurationRange } from '../../lib/units/duration';
import type { ColorRole } from '../../theme/palettes';
import { FittedFigure } from '../ui/FittedFigure';
import { RangeBar } from '../ui/RangeBar';
import { RowText } from '../ui/RowText';
import { ScoreRing } from '../ui/ScoreRing';
import { Text } from '../ui/Text';

const EXAMPLE_RANGE = { lowSec: 6538, midSec: 6740, highSec: 6942 };

const OTHER_EXAMPLES: { name: string; verdict: string; score: number; color: ColorRole }[] = [
  { name: 'City marathon', verdict: 'A stretch · endurance holds you back', score: 72, color: 'warning' },
  { name: 'Mountain ultra', verdict: 'Not yet · the cutoff is at risk', score: 41, color: 'danger' },
];

/** An illustration of races ranked by fit, which screen readers announce as one image. */
export function WelcomeExample(): ReactElement {
  const rangeText = formatDurationRange(EXAMPLE_RANGE);
  return (
    <YStack
      accessible
      role="img"
      aria-label={`Example: three races ranked by fit. A half marathon fits best, with a finish of ${rangeText}.`}
    >
      <YStack padding="gutter" gap="sm" borderRadius="lg" backgroundColor="inset">
        <XStack gap="md" alignItems="center">
          <YStack flex={1} gap="xxs">
            <Text variant="overline" color="accent">
              Good fit
            </Text>
            <Text variant="subtitle">Hilly half</Text>
            <Text variant="caption" color="text-secondary">
              Your limiter: climbing
            </Text>
          </YStack>
          <ScoreRing score={94} label="Fit" size="large" />
        </XStack>
        <FittedFigure>{rangeText}</FittedFigure>
        <RangeBar {...EXAMPLE_RANGE} summary={rangeText} />
      </YStack>
      {OTHER_EXAMPLES.map(({ name, verdict, score, color }, index) => (
        <XStack
          key={name}
          marginHorizontal="gutter"
          paddingVertical="md"
          gap="md"
          alignItems="center"
          borderTopWidth={index === 0 ? 0 : 1}
          borderColor="divider"
        >
          <RowText title={name} caption={verdict} />
          <ScoreRing score={score} label="Fit" color={color} />
        </XStack>
      ))}
    </YStack>
  );
}
