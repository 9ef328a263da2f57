import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { goBack } from '../../actions/navigation';
import { useSubscription } from '../../hooks/billing/useTier';
import { useToday } from '../../hooks/core/useToday';
import { describeSubscription } from '../../lib/billing/describeSubscription';
import { BackBar } from '../ui/BackBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TierComparison } from './TierComparison';

/** The Paywall as a Season athlete sees it. */
export function SubscribedScreen(): ReactElement {
  const { caption } = describeSubscription(useSubscription(), useToday());
  return (
    <Screen header={<BackBar />} footer={<Button label="Done" onPress={goBack} />}>
      <ScreenHeader overline="Subscription" title="You have Season" isBelowBackBar />
      <YStack paddingHorizontal="gutter" paddingTop="lg" gap="lg">
        <Banner
          icon="check-circle"
          tone="success"
          title={caption}
          message="Change or cancel it under Subscriptions in your store’s settings. If it ends, you keep all your data."
        />
        <TierComparison />
      </YStack>
    </Screen>
  );
}
