import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Text } from './Text';

/** A longer title, such as a race's full name, is set smaller so that it does not fill a small screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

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
        <Text variant="overline" color="accent" numberOfLines={2}>
          {overline}
        </Text>
        <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'} role="heading" aria-level={1}>
          {title}
        </Text>
      </YStack>
      {actions}
    </XStack>
  );
}
