import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { useHasWriteFailed } from '../../hooks/account/useBackupStatus';
import { flushWrites } from '../../storage/writeQueue';
import { space } from '../../theme/tokens';
import { Banner } from '../ui/Banner';

/** Puts a banner above every screen while the phone's storage refuses a change. The banner takes the top inset. */
export function WriteFailureNotice({ children }: { children: ReactNode }): ReactElement {
  const hasWriteFailed = useHasWriteFailed();
  const insets = useSafeAreaInsets();
  return (
    <>
      {hasWriteFailed && (
        <YStack paddingTop={insets.top + space.sm} paddingHorizontal="gutter">
          <Banner
            icon="hard-drive"
            tone="danger"
            message="Your latest change isn’t saved on this phone. Free up some space, and keep the app open."
            actions={[{ label: 'Retry', onPress: flushWrites }]}
          />
        </YStack>
      )}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
