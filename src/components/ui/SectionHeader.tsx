import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A badge, caption or action at the end of the line. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <XStack
      paddingHorizontal="gutter"
      paddingTop="lg"
      paddingBottom="md"
      columnGap="md"
      rowGap="xs"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
    >
      <Text variant="heading" role="heading" aria-level={2} flexShrink={1}>
        {title}
      </Text>
      {children}
    </XStack>
  );
}
