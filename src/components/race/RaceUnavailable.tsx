import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { goBack } from '../../actions/navigation';
import { hasErrorCode, isConnectionError } from '../../api/ApiRequestError';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Race detail while the phone has no copy of the race: loading, or why it could not load. */
export function RaceUnavailable({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement {
  if (error === null) {
    return (
      <Skeleton label="Loading the race">
        <YStack paddingHorizontal="gutter" gap="lg">
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="80%" height={34} />
          <SkeletonBlock height={64} />
          <SkeletonBlock height={172} borderRadius="lg" />
          <SkeletonBlock height={104} borderRadius="lg" />
        </YStack>
      </Skeleton>
    );
  }
  if (hasErrorCode(error, 'not_found', 'invalid_request')) {
    return (
      <EmptyState
        icon="map"
        title="We can’t find this race"
        message="The link may be old or incomplete."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-triangle'}
      tone="warning"
      title={isOffline ? 'This race needs a connection' : 'We couldn’t load this race'}
      message={isOffline ? 'Races that you track are kept on your phone.' : 'Something went wrong on our side.'}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
