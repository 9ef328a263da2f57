import type { ReactElement } from 'react';

import { isConnectionError } from '../../api/ApiRequestError';
import type { Refresh } from '../../hooks/core/useRefresh';
import { RaceRowsSkeleton } from '../race/RaceRowsSkeleton';
import { EmptyState } from '../ui/EmptyState';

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
        message="Say what kind of race you want, and we’ll tell you when a new one appears."
        action={{ label: 'Create an alert', onPress: onCreate }}
      />
    );
  }
  if (refresh.isFetching) return <RaceRowsSkeleton label="Loading your alerts" />;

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
