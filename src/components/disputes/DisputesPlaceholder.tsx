import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** The loading or empty state of the Disputes screen. */
export function DisputesPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  if (isLoading) {
    return (
      <Skeleton label="Loading your disputes">
        <YStack padding="gutter" gap="md">
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="65%" height={22} />
          <SkeletonBlock />
          <SkeletonBlock height={84} borderRadius="md" />
        </YStack>
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="message-square"
      title="Nothing disputed"
      message="If a prediction, a number or a race looks wrong, open it and choose Dispute. We’ll reply here."
      action={{ label: 'Go to your races', onPress: () => router.dismissTo('/races') }}
    />
  );
}
