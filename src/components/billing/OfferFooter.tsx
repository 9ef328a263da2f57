import type { ReactElement } from 'react';

import { showFailure } from '../../actions/feedback';
import { goBack } from '../../actions/navigation';
import type { OfferState } from '../../hooks/billing/useOffer';
import type { Purchase } from '../../hooks/billing/usePurchase';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { syncNow } from '../../sync/scheduler';
import { size } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PurchaseNotice } from './PurchaseNotice';

async function resendReceipt(): Promise<void> {
  if (!(await syncNow('changes'))) showFailure('We still can’t connect. We’ll keep trying.');
}

interface OfferFooterProps {
  purchase: Purchase;
  offerState: OfferState;
  onRetry: () => void;
}

/** The outcome of the last attempt, and the one action that the state of the store allows. */
export function OfferFooter({ purchase, offerState, onRetry }: OfferFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const resend = useAsyncAction('resendReceipt', resendReceipt);
  const notice = <PurchaseNotice status={purchase.status} />;

  // Subscribe is withheld, so that nobody pays twice.
  if (purchase.status === 'queued') {
    return (
      <>
        {notice}
        <Button label="Check again" isBusy={resend.isPending} onPress={resend.run} />
      </>
    );
  }

  if (offerState.status === 'available') {
    const { priceText, billingPeriod } = offerState.offer;
    return (
      <>
        {notice}
        <Button
          label={`Subscribe for ${priceText} a ${billingPeriod}`}
          isBusy={purchase.busyKind === 'purchase'}
          isDisabled={purchase.busyKind === 'restore'}
          onPress={() => purchase.start('purchase')}
        />
        <Text variant="small" color="text-secondary" textAlign="center">
          Renews every {billingPeriod} until you cancel in your store’s settings.
        </Text>
      </>
    );
  }

  if (offerState.status === 'loading') {
    return (
      <Skeleton label="Loading the price">
        <SkeletonBlock height={size.control} borderRadius="md" />
        <SkeletonBlock width="70%" marginTop="sm" alignSelf="center" />
      </Skeleton>
    );
  }

  const canRetry = offerState.status === 'failed' || !isOnline;
  const noPriceNotice = canRetry ? (
    <Banner icon="wifi-off" tone="warning" message="We couldn’t get the price from the store. Check your connection." />
  ) : (
    <Banner icon="info" message="Season isn’t on sale on this phone right now. Everything in Free keeps working." />
  );
  return (
    <>
      {purchase.status === 'idle' ? noPriceNotice : notice}
      {canRetry ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <Button label="Carry on with Free" onPress={goBack} />
      )}
    </>
  );
}
