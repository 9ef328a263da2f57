import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { showSuccess } from '../../actions/feedback';
import { openRaceDetail } from '../../actions/navigation';
import { useServices } from '../../services/ServicesContext';
import type { PushMessage } from '../../services/push';
import { refreshAlerts } from '../../sync/alerts';
import { reportUnexpectedError } from '../../sync/runtimeServices';
import { useTier } from '../billing/useTier';
import { usePush } from './usePush';

function refreshMatches(): void {
  refreshAlerts().catch((error: unknown) => reportUnexpectedError(error, 'refreshAlerts'));
}

function showPushMessage({ raceId, title }: PushMessage): void {
  refreshMatches();
  showSuccess(title, {
    label: 'View',
    onPress: () => openRaceDetail(raceId),
  });
}

/** Keeps the phone registered for push and shows each received message. Call it once, while signed in. */
export function useAlertNotifications(): void {
  const { push } = useServices();
  const { refreshRegistration } = usePush();
  const tier = useTier();

  useEffect(() => push.onReceive(showPushMessage), [push]);
  // An upgrade releases the paused matches and removes the monthly limit.
  useEffect(() => refreshMatches(), [tier]);

  // The athlete may have allowed notifications in the system settings.
  const handleForeground = useEffectEvent(refreshRegistration);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && handleForeground());
    return () => subscription.remove();
  }, []);
}
