import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';

interface Share {
  weight: number;
  color: ColorRole;
}

interface ShareBarProps {
  shares: Share[];
  /** Describes the bar for screen readers. */
  summary: string;
  height?: number;
}

/** One bar divided in proportion to the weights. Shares with no weight are left out. */
export function ShareBar({ shares, summary, height = 10 }: ShareBarProps): ReactElement {
  const totalWeight = shares.reduce((total, share) => total + share.weight, 0);
  return (
    <XStack accessible role="img" aria-label={summary} height={height} gap="xxs" borderRadius="xs" overflow="hidden">
      {shares
        .filter((share) => share.weight > 0)
        .map(({ weight, color }, index) => (
          <YStack key={index} flex={(weight / totalWeight) * 100} minWidth={4} backgroundColor={color} />
        ))}
    </XStack>
  );
}
