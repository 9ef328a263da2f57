import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useBackupStatus } from '../../hooks/account/useBackupStatus';
import { syncNow } from '../../sync/scheduler';
import { signOut } from '../../sync/session';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Shown on a new phone until the account's data has arrived. */
export function RestoringScreen(): ReactElement {
  const { hasFailed, isSyncing } = useBackupStatus();

  if (hasFailed && !isSyncing) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="We couldn’t fetch your season"
          message="Your numbers and races are safe in your account. Check your connection and try again."
          action={{ label: 'Try again', onPress: syncNow }}
          secondaryAction={{ label: 'Sign out', onPress: signOut }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader overline="Signed in" title="Fetching your season" />}>
      <Skeleton label="Fetching your numbers and races">
        <YStack padding="gutter" gap="lg">
          <SkeletonBlock height={300} borderRadius="lg" />
          <SkeletonBlock height={56} />
          <SkeletonBlock height={56} />
        </YStack>
      </Skeleton>
    </Screen>
  );
}
