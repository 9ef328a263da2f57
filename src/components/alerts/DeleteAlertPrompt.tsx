import type { ReactElement } from 'react';

import type { Alert } from '../../api/schema.generated';
import { showSuccess } from '../../hooks/feedback';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatAlertTitle } from '../../lib/alerts/describeAlert';
import { deleteAlert } from '../../sync/alerts';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';
import { AlertErrorBanner } from './AlertErrorBanner';

interface DeleteAlertPromptProps {
  alert: Alert;
  onCancel: () => void;
  onDeleted: () => void;
}

/** Replaces the form in AlertSheet. */
export function DeleteAlertPrompt({ alert, onCancel, onDeleted }: DeleteAlertPromptProps): ReactElement {
  const { run, isPending, error } = useAsyncAction('deleteAlert', async () => {
    await deleteAlert(alert.id);
    onDeleted();
    showSuccess('Alert deleted');
  });
  return (
    <SheetContent
      title="Delete this alert?"
      description={`“${formatAlertTitle(alert)}” will stop looking for races. The ones it has sent you stay in your list.`}
      footer={
        <>
          <Button label="Keep it" variant="soft" flex={1} onPress={onCancel} />
          <Button label="Delete" variant="danger" flex={1} isBusy={isPending} onPress={run} />
        </>
      }
    >
      {error && <AlertErrorBanner error={error} />}
    </SheetContent>
  );
}
