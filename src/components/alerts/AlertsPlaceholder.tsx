import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { isConnectionError } from '../../api/ApiRequestError';
import type { Refresh } from '../../hooks/useRefresh';
import { size } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const SKELETON_ROW_WIDTHS = ['70%', '55%', '80%'] as const;

function AlertsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your alerts">
      <YStack padding="gutter" gap="gutter">
        <SkeletonBlock height={120} borderRadius="lg" />
        {SKELETON_ROW_WIDTHS.map((width) => (
          <XStack key={width} gap="md" alignItems="center">
            <SkeletonBlock width={size.control} height={size.control} borderRadius="full" />
            <YStack flex={1} gap="sm">
              <SkeletonBlock width={width} />
              <SkeletonBlock width="40%" />
            </YStack>
          </XStack>
        ))}
      </YStack>
    </Skeleton>
  );
}

interface AlertsPlaceholderProps {
  /** Whether the alerts have ever been fetched on this phone. */
  isLoaded: boolean;
  refresh: Refresh;
  onCreate: () => void;
}

/** The empty, loading, offline or error state of the Alerts screen. */
export function AlertsPlaceholder({ isLoaded, refresh, onCreate }: AlertsPlaceholderProps): ReactElement {
  if (isLoaded) {
    return (
      <EmptyState
        icon="bell"
        title="Hear about it first"
        message="Say what kind of race you’re after, and we’ll tell you when a new one appears and how it fits."
        action={{ label: 'Create an alert', onPress: onCreate }}
      />
    );
  }
  if (refresh.isFetching) return <AlertsSkeleton />;

  const action = { label: 'Try again', onPress: refresh.retry };
  return isConnectionError(refresh.error) ? (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title="Alerts need a connection"
      message="Check your connection, then try again."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="We couldn’t load your alerts"
      message="Something went wrong on our side."
      action={action}
    />
  );
}
