import type { ReactElement } from 'react';

import { isConnectionError } from '../../api/ApiRequestError';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { Refresh } from '../../hooks/core/useRefresh';
import { Banner } from './Banner';

interface RefreshNoticeProps {
  refresh: Refresh;
  /** What the athlete can expect without a connection. */
  offlineMessage: string;
}

/** Says that the list below is the phone's saved copy. Renders nothing while it is up to date. */
export function RefreshNotice({ refresh: { error, retry }, offlineMessage }: RefreshNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="wifi-off" tone="warning" title="You’re offline" message={offlineMessage} />;
  if (error === null) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="warning"
      title={isConnectionError(error) ? 'We couldn’t connect' : 'Something went wrong on our side'}
      message="This list may be out of date."
      actions={[{ label: 'Try again', onPress: retry }]}
    />
  );
}
