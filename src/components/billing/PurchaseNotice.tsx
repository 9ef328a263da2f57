import type { ReactElement } from 'react';

import type { PurchaseStatus } from '../../hooks/billing/usePurchase';
import { Banner, type BannerProps } from '../ui/Banner';

const FAILURE = { icon: 'alert-circle', tone: 'danger' } as const;
const DELAY = { icon: 'clock', tone: 'warning' } as const;
const INFORMATION = { icon: 'info', tone: 'neutral' } as const;

const NOTICES: Record<PurchaseStatus, BannerProps | null> = {
  idle: null,
  waiting: null,
  subscribed: null,
  slow: { ...INFORMATION, icon: 'clock', message: 'This is taking longer than usual. We’re still waiting.' },
  timedOut: { ...DELAY, message: 'The store hasn’t answered. If a payment goes through, Season starts by itself.' },
  pending: { ...DELAY, message: 'Your purchase is waiting for approval. Season starts once the store confirms it.' },
  queued: { ...DELAY, message: 'Your purchase is saved. Season starts as soon as we can connect to confirm it.' },
  cancelled: { ...INFORMATION, message: 'Purchase cancelled. You haven’t been charged.' },
  none: { ...INFORMATION, message: 'Nothing to restore. This store account hasn’t bought Season.' },
  expired: { ...INFORMATION, message: 'Your earlier Season has ended. Subscribe to start it again.' },
  refused: { ...FAILURE, message: 'The store refused the payment. Check your payment method and try again.' },
  rejected: {
    ...FAILURE,
    message: 'We couldn’t verify that purchase. Sign in with the email that bought it, or ask the store for a refund.',
  },
  unavailable: { ...FAILURE, message: 'The store isn’t available right now. Try again later.' },
  failed: { ...FAILURE, message: 'The store didn’t finish that. Try again, or tap Restore if you were charged.' },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement | null {
  const notice = NOTICES[status];
  return notice && <Banner {...notice} />;
}
