import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="full"
      backgroundColor="divider"
      overflow="hidden"
    >
      <YStack width={`${percent}%`} height="100%" borderRadius="full" backgroundColor={color} />
    </YStack>
  );
}
