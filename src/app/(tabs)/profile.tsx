import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountRows } from '../../components/account/AccountRows';
import { AlertUsageRow } from '../../components/alerts/AlertUsageRow';
import { SubscriptionRow } from '../../components/billing/SubscriptionRow';
import { DisputesRow } from '../../components/disputes/DisputesRow';
import { SportNumbers } from '../../components/fitness/profile/SportNumbers';
import { Divider } from '../../components/ui/Divider';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';

export default function ProfileRoute(): ReactElement {
  return (
    <Screen isTab>
      <ScreenHeader
        overline="Profile"
        title="Your numbers"
        actions={<IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      <SportNumbers />
      <Divider between="sections" />
      <SectionHeader title="Account" />
      <SubscriptionRow />
      <AlertUsageRow />
      <DisputesRow />
      <AccountRows />
    </Screen>
  );
}
