import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { YStack } from 'tamagui';

import { useAnimatedValue } from '../../hooks/ui/useAnimatedValue';
import type { ColorRole } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';

const RING_SIZES = {
  small: { diameter: 46, strokeWidth: 4, variant: 'heading' },
  large: { diameter: 66, strokeWidth: 6, variant: 'numeral' },
} as const;

interface ScoreRingProps {
  /** From 0 to 100. Without a score the ring is empty. */
  score?: number;
  /** What the score measures, such as "Fit". A large ring shows it below. */
  label: string;
  color?: ColorRole;
  size?: keyof typeof RING_SIZES;
}

export function ScoreRing({ score, label, color = 'accent', size = 'small' }: ScoreRingProps): ReactElement {
  const { diameter, strokeWidth, variant } = RING_SIZES[size];
  const palette = usePalette();
  // Small rings sit in recycled list rows, where a new score is another race rather than a change.
  const shownScore = useAnimatedValue(score ?? 0, size === 'large');
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <YStack
      accessible
      role="img"
      aria-label={score === undefined ? `${label} unknown` : `${label} ${score} of 100`}
      alignItems="center"
      gap="xs"
    >
      <YStack width={diameter} height={diameter}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.divider} />
          {shownScore > 0 && (
            <Circle
              {...circle}
              stroke={palette[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * shownScore) / 100, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
        <YStack position="absolute" inset={0} alignItems="center" justifyContent="center">
          <Text variant={variant}>{score === undefined ? '–' : Math.round(shownScore)}</Text>
        </YStack>
      </YStack>
      {size === 'large' && (
        <Text variant="label" color="text-secondary">
          {label}
        </Text>
      )}
    </YStack>
  );
}
