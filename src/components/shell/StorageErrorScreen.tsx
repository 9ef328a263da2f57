import { type ReactElement, useState } from 'react';

import { restoreFromAccount, loadSession } from '../../sync/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function StorageErrorScreen(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <EmptyState
        icon="hard-drive"
        tone="warning"
        title="We couldn’t open your data"
        message="Part of what is saved on this phone can’t be read. Nothing has been deleted."
        action={{ label: 'Retry', onPress: loadSession }}
        secondaryAction={{ label: 'Restore from account', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Restore from your account?"
        message="Your last backup replaces the part that can’t be read. Changes in that part that were never backed up won’t appear."
        confirmLabel="Restore"
        onConfirm={restoreFromAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
