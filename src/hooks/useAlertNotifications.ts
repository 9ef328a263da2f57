import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { PushMessage } from '../services/push';
import { useServices } from '../services/ServicesContext';
import { showSuccess } from './feedback';
import { useAlertRefresh } from './useAlerts';
import { usePush } from './usePush';

/** Keeps the phone registered for push and shows each received message. Call it once, while signed in. */
export function useAlertNotifications(): void {
  const { push } = useServices();
  const { refreshRegistration } = usePush();
  const { retry: refreshMatches } = useAlertRefresh();

  const handleMessage = useEffectEvent(({ raceId, title }: PushMessage) => {
    refreshMatches();
    showSuccess(title, {
      label: 'View',
      onPress: () => router.navigate({ pathname: '/race/[raceId]', params: { raceId } }),
    });
  });
  useEffect(() => push.onReceive((message) => handleMessage(message)), [push]);

  // The athlete may have allowed notifications in the system settings.
  const handleForeground = useEffectEvent(refreshRegistration);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && handleForeground());
    return () => subscription.remove();
  }, []);
}
