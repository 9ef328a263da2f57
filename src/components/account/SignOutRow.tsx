import { type ReactElement, useState } from 'react';

import { useBackupStatus } from '../../hooks/account/useBackupStatus';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { formatCount } from '../../lib/units/decimal';
import { signOut } from '../../sync/session';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingCount } = useBackupStatus();
  const { run, isPending } = useAsyncAction('signOut', signOut);
  return (
    <>
      <ListRow
        title="Sign out"
        leading={<IconTile icon="log-out" tone="neutral" />}
        actionIcon="chevron-right"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message="Your numbers and races stay in your account, and come back when you sign in again."
        confirmLabel="Sign out"
        isBusy={isPending}
        onConfirm={run}
        onClose={() => setIsConfirming(isPending)}
      >
        {pendingCount > 0 && (
          <Banner
            icon="upload-cloud"
            tone="warning"
            title={`${formatCount(pendingCount, 'change')} not backed up yet`}
            message="We’ll try now. Whatever can’t be sent stays on this phone until you sign in here again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
