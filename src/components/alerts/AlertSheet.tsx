import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import type { Alert } from '../../api/schema.generated';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useSaveAlert } from '../../hooks/alerts/useSaveAlert';
import { type AlertDraft, buildAlertCriteria, hasSameCriteria } from '../../lib/alerts/alertDraft';
import { getHomePoint } from '../../lib/search/coordinates';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';
import { AlertErrorBanner } from './AlertErrorBanner';
import { AlertFields } from './AlertFields';
import { DeleteAlertPrompt } from './DeleteAlertPrompt';

interface AlertSheetProps {
  /** The sheet is open while this is defined. A saved alert is edited, and a draft becomes a new alert. */
  draft: AlertDraft | Alert | undefined;
  onClose: () => void;
  /** Shows the new alert. Without it, the toast links to the Alerts screen. */
  onCreated?: () => void;
}

export function AlertSheet({ draft, ...callbacks }: AlertSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={draft !== undefined} onClose={callbacks.onClose} label="Race alert">
      {draft && <AlertForm draft={draft} {...callbacks} />}
    </BottomSheet>
  );
}

function AlertForm({ draft, onClose, onCreated }: AlertSheetProps & { draft: AlertDraft | Alert }): ReactElement {
  const savedAlert = 'id' in draft ? draft : undefined;
  const home = getHomePoint(useAthlete()) ?? (savedAlert && getHomePoint(savedAlert));
  const [values, setValues] = useState<AlertDraft>(draft);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { run: saveAlert, isPending, error } = useSaveAlert(savedAlert, onClose, onCreated);
  const criteria = buildAlertCriteria(values, home);

  if (savedAlert && isConfirmingDelete) {
    return <DeleteAlertPrompt alert={savedAlert} onCancel={() => setIsConfirmingDelete(false)} onDeleted={onClose} />;
  }
  return (
    <SheetContent
      title={savedAlert ? 'Edit alert' : 'New alert'}
      description="We’ll tell you about races like this that become available from now on."
      hasUnsavedChanges={!hasSameCriteria(criteria, buildAlertCriteria(draft, home))}
      footer={
        <YStack flex={1} gap="sm">
          {error && <AlertErrorBanner error={error} />}
          <Button
            label={savedAlert ? 'Save alert' : 'Set alert'}
            isBusy={isPending}
            onPress={() => saveAlert(criteria)}
          />
        </YStack>
      }
    >
      <AlertFields value={values} hasHome={home !== undefined} onChange={setValues} />
      {savedAlert && (
        <Button label="Delete alert" icon="trash-2" variant="ghost" onPress={() => setIsConfirmingDelete(true)} />
      )}
    </SheetContent>
  );
}
