import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

/** Lays fields out two to a row. Each of `children` needs a key. */
export function FieldGrid({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <XStack flexWrap="wrap" gap="md">
      {children.map((child) => (
        <YStack key={child.key} flexGrow={1} flexBasis="40%" minWidth={0}>
          {child}
        </YStack>
      ))}
    </XStack>
  );
}
