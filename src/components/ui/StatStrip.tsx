import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Figure } from './Figure';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  /** Drawn below the figure, such as a progress bar. */
  footer?: ReactNode;
}

/** Two or three large figures side by side, with a section divider below. */
export function StatStrip({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <XStack borderBottomWidth={2} borderColor="divider">
      {stats.map(({ label, value, unit, footer }, index) => (
        <YStack
          key={label}
          flex={1}
          paddingVertical="md"
          paddingLeft={index === 0 ? 'gutter' : 'lg'}
          paddingRight={footer ? 'gutter' : 'xs'}
          borderLeftWidth={index === 0 ? 0 : 1}
          borderColor="divider"
          gap="xxs"
        >
          <Text variant="label" color="text-secondary">
            {label}
          </Text>
          <Figure value={value} unit={unit} />
          {footer}
        </YStack>
      ))}
    </XStack>
  );
}
