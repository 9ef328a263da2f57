import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { useScrollToFocusedInput } from '../../hooks/ui/useScrollToFocusedInput';
import { space } from '../../theme/tokens';

interface ScreenProps {
  /** The tab bar applies the bottom inset of a tab. */
  isTab?: boolean;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It applies each safe-area inset once and keeps clear of the keyboard. */
export function Screen({ isTab = false, isScrollable = true, header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(useKeyboardHeight(), isTab ? 0 : insets.bottom);
  const scrollProps = useScrollToFocusedInput();
  return (
    <YStack role="main" flex={1} paddingTop={insets.top} paddingBottom={bottomInset} backgroundColor="background">
      {header}
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: space.xl }}
        >
          {children}
        </ScrollView>
      ) : (
        <YStack flex={1}>{children}</YStack>
      )}
      {footer && (
        <YStack paddingHorizontal="gutter" paddingVertical="md" gap="sm" borderTopWidth={1} borderColor="divider">
          {footer}
        </YStack>
      )}
    </YStack>
  );
}
