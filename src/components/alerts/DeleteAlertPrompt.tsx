import type { ReactElement } from 'react';

import { showSuccess } from '../../actions/feedback';
import type { Alert } from '../../api/schema.generated';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { formatAlertTitle } from '../../lib/alerts/describeAlert';
import { deleteAlert } from '../../sync/alerts';
import { ConfirmContent } from '../ui/ConfirmContent';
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
    <ConfirmContent
      title="Delete this alert?"
      message={`“${formatAlertTitle(alert)}” will stop looking for races. The ones it has sent you stay in your list.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isDestructive
      isBusy={isPending}
      onConfirm={run}
      onCancel={onCancel}
    >
      {error && <AlertErrorBanner error={error} />}
    </ConfirmContent>
  );
}
