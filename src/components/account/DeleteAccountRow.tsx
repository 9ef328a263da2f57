import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { deleteAccount } from '../../sync/session';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RequestErrorBanner } from '../ui/RequestErrorBanner';

export function DeleteAccountRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction('deleteAccount', deleteAccount);

  function openSheet(): void {
    deletion.clearError();
    setIsConfirming(true);
  }

  // A request that was sent cannot be called back, so Cancel must not seem to stop it.
  function closeSheet(): void {
    if (!deletion.isPending) setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        title="Delete account"
        titleColor="danger"
        caption="Removes everything, for good"
        leading={<IconTile icon="trash-2" tone="danger" />}
        actionIcon="chevron-right"
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="This erases all your data from our servers and your phones. It can’t be undone, so export first if you want a copy."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deletion.run}
        onClose={closeSheet}
      >
        {deletion.error && <RequestErrorBanner error={deletion.error} />}
        <Banner
          icon="credit-card"
          tone="warning"
          title="Subscribed to Season?"
          message="Cancel it in the App Store or Google Play too. Deleting your account doesn’t stop the payments."
        />
      </ConfirmSheet>
    </>
  );
}
