import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useOffer } from '../../hooks/billing/useOffer';
import { usePurchase } from '../../hooks/billing/usePurchase';
import { BackBar } from '../ui/BackBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { OfferFooter } from './OfferFooter';
import { TierComparison } from './TierComparison';
import type { PaywallText } from './paywallText';

/** The Paywall as a free athlete sees it. */
export function OfferScreen({ text }: { text: PaywallText }): ReactElement {
  const purchase = usePurchase();
  const { offerState, retry } = useOffer();
  const restoreButton = (
    <Button
      label="Restore"
      accessibilityLabel="Restore purchase"
      variant="ghost"
      isBusy={purchase.busyKind === 'restore'}
      isDisabled={purchase.busyKind === 'purchase'}
      onPress={() => purchase.start('restore')}
    />
  );
  return (
    <Screen
      header={<BackBar actions={restoreButton} />}
      footer={<OfferFooter purchase={purchase} offerState={offerState} onRetry={retry} />}
    >
      <ScreenHeader overline={text.overline} title={text.title} isBelowBackBar />
      <YStack paddingHorizontal="gutter" paddingTop="lg" gap="lg">
        <Text color="text-secondary">{text.message}</Text>
        <TierComparison reason={text.reason} offer={offerState.status === 'available' ? offerState.offer : undefined} />
        <Text variant="caption" color="text-secondary" textAlign="center">
          No ads on either plan. If Season ends, you keep all your data.
        </Text>
      </YStack>
    </Screen>
  );
}
