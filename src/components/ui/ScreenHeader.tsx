import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Text } from './Text';

interface ScreenHeaderProps {
  overline: string;
  title: string;
  /** IconButtons at the end of the title. */
  actions?: ReactNode;
  /** True below a BackBar, which already gives the space above. */
  isBelowBackBar?: boolean;
}

export function ScreenHeader({ overline, title, actions, isBelowBackBar = false }: ScreenHeaderProps): ReactElement {
  return (
    <XStack
      paddingLeft="gutter"
      paddingRight={actions ? 'sm' : 'gutter'}
      paddingTop={isBelowBackBar ? 0 : 'lg'}
      paddingBottom="sm"
      alignItems="flex-end"
      borderBottomWidth={2}
      borderColor="divider"
    >
      <YStack flex={1} gap="xxs">
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="title" role="heading" aria-level={1}>
          {title}
        </Text>
      </YStack>
      {actions}
    </XStack>
  );
}
