import type { ReactElement } from 'react';

import { useSignOutReason } from '../../hooks/account/useSession';
import { Banner } from '../ui/Banner';

/** Says why the athlete is back on Welcome. */
export function SignOutNotice(): ReactElement | null {
  switch (useSignOutReason()) {
    case 'expired':
      return (
        <Banner
          icon="log-in"
          title="You’ve been signed out"
          message="Your numbers and races are safe. Sign in again to carry on."
        />
      );
    case 'accountDeleted':
      return (
        <Banner
          icon="trash-2"
          title="Your account has been deleted"
          message="Its data is gone from our servers and from this phone."
        />
      );
    case 'unsentChanges':
      return (
        <Banner
          icon="cloud-off"
          title="Some changes aren’t backed up"
          message="They’re still on this phone. Sign in here again to send them."
        />
      );
    case undefined:
      return null;
  }
}
