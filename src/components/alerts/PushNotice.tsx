import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { usePush } from '../../hooks/alerts/usePush';
import { Banner } from '../ui/Banner';

const NOTICE = { icon: 'bell-off', tone: 'neutral', title: 'Alerts show in the app only' } as const;

/** Renders nothing while matches reach the phone as notifications. */
export function PushNotice(): ReactElement | null {
  const { isRegistered, permission, requestPermission } = usePush();
  if (isRegistered !== false) return null;

  if (permission === undefined) {
    return (
      <Banner
        {...NOTICE}
        message="Allow notifications to hear about a race as soon as it appears."
        actions={[{ label: 'Allow notifications', onPress: () => void requestPermission() }]}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        {...NOTICE}
        message="Notifications are off for Startworthy."
        actions={[{ label: 'Open settings', onPress: () => void Linking.openSettings() }]}
      />
    );
  }
  return <Banner {...NOTICE} message="Notifications aren’t available here, so check back for new matches." />;
}
