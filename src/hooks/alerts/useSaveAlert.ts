import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { showSuccess } from '../../actions/feedback';
import type { Alert } from '../../api/schema.generated';
import { type AlertCriteria, hasSameCriteria } from '../../lib/alerts/alertDraft';
import { createAlert, updateAlert } from '../../sync/alerts';
import { type AsyncAction, useAsyncAction } from '../core/useAsyncAction';
import { useAlerts } from './useAlerts';
import { usePush } from './usePush';

/** Saves criteria to `savedAlert`, or else as a new alert. The first alert asks for the push permission. */
export function useSaveAlert(
  savedAlert: Alert | undefined,
  onSaved: () => void,
  onCreated: (() => void) | undefined,
): AsyncAction<AlertCriteria> {
  const { alerts } = useAlerts();
  const { isRegistered, requestPermission } = usePush();
  const [newAlertId] = useState(randomUUID);

  async function addAlert(criteria: AlertCriteria): Promise<void> {
    const alert =
      alerts.find((other) => hasSameCriteria(other, criteria)) ?? (await createAlert({ id: newAlertId, ...criteria }));
    // An earlier attempt with other criteria may have reached the server although its response was lost.
    if (!alert.active || !hasSameCriteria(alert, criteria)) await updateAlert(alert.id, { ...criteria, active: true });
    onSaved();
    onCreated?.();

    const canPush = alerts.length === 0 ? (await requestPermission()) === 'granted' : isRegistered !== false;
    const viewAction = onCreated ? undefined : { label: 'View', onPress: () => router.navigate('/alerts') };
    showSuccess(canPush ? 'Alert set' : 'Alert set. Matches show in the app only', viewAction);
  }

  return useAsyncAction('saveAlert', async (criteria: AlertCriteria) => {
    if (savedAlert === undefined) return addAlert(criteria);

    await updateAlert(savedAlert.id, { ...criteria, active: savedAlert.active });
    onSaved();
    showSuccess('Alert saved');
  });
}
