import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { MAX_HEADING_FONT_SCALE, size } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'search', label: 'Search', icon: 'search' },
  { routeName: 'chat', label: 'Chat', icon: 'message-circle' },
  { routeName: 'races', label: 'Races', icon: 'flag' },
  { routeName: 'profile', label: 'Profile', icon: 'user' },
];

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export function TabBar({ state, navigation, insets }: TabBarProps): ReactElement | null {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  if (isKeyboardOpen) return null;

  const activeRouteName = state.routes[state.index]?.name;
  return (
    <XStack role="tablist" paddingBottom={insets.bottom} borderTopWidth={1} borderColor="divider">
      {TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accent' : 'text-secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={{ flex: 1, height: size.tabBar }}
          >
            <YStack alignItems="center" gap="xs">
              <YStack width={18} height={2} borderRadius="full" backgroundColor={isActive ? color : 'transparent'} />
              <Icon name={icon} color={color} size={21} />
              <Text variant="smallStrong" color={color} maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
                {label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
