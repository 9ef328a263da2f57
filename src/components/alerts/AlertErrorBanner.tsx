import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/ApiRequestError';
import { Banner } from '../ui/Banner';
import { RequestErrorBanner } from '../ui/RequestErrorBanner';

export function AlertErrorBanner({ error }: { error: Error }): ReactElement {
  if (hasErrorCode(error, 'alert_limit_reached')) {
    return (
      <Banner icon="bell" tone="danger" title="You have 50 alerts" message="Delete one to make room for this alert." />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return <Banner icon="bell-off" tone="danger" message="This alert was deleted on another phone." />;
  }
  return <RequestErrorBanner error={error} />;
}
