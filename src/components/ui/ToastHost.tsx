import { Toast, type ToastItemRenderProps } from '@tamagui/toast';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Theme, XStack } from 'tamagui';

import type { ToastData } from '../../actions/feedback';
import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastCard({ toast, index, handleClose }: ToastItemRenderProps): ReactElement {
  const { message, action } = toast.data as ToastData;
  return (
    // VoiceOver cannot reach the action of an accessible item, which is Tamagui's default.
    <Toast.Item toast={toast} index={index} accessible={false}>
      <Theme name="summary">
        <XStack
          minHeight={size.control}
          paddingHorizontal="lg"
          gap="md"
          alignItems="center"
          borderRadius="md"
          borderWidth={1}
          borderColor="divider"
          backgroundColor="surface"
        >
          {toast.type === 'error' ? <Icon name="alert-circle" color="danger" /> : <Icon name="check" color="accent" />}
          <Text variant="captionStrong" flex={1} paddingVertical="md">
            {message}
          </Text>
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => {
                handleClose();
                action.onPress();
              }}
            >
              <Text variant="bodyStrong" color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </XStack>
      </Theme>
    </Toast.Item>
  );
}

/** Shows the newest toast above the tab bar or a footer, or at the top where it would cover what is being typed. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isOnChat = usePathname() === '/chat';
  const offset = {
    top: insets.top + space.sm,
    bottom: insets.bottom + size.tabBar + space.gutter,
    left: space.gutter,
    right: space.gutter,
  };
  return (
    <Toast position={isKeyboardOpen || isOnChat ? 'top-center' : 'bottom-center'} visibleToasts={1}>
      <Toast.Viewport offset={offset} aria-label="Notifications">
        <Toast.List renderItem={(props) => <ToastCard {...props} />} />
      </Toast.Viewport>
    </Toast>
  );
}
