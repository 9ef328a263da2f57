import type { Entitlement } from '../../api/schema.generated';
import { toCalendarDate } from '../dates/calendarDate';
import { formatShortDate } from '../dates/formatDate';

export type SubscriptionState = 'free' | 'season' | 'verifying' | 'ended';

interface SubscriptionSummary {
  state: SubscriptionState;
  title: string;
  caption: string;
}

/** A free tier with `expiresAt` is a Season that has ended. */
export function describeSubscription(
  { tier, expiresAt, hasUnsentReceipt }: Entitlement & { hasUnsentReceipt: boolean },
  today: string,
): SubscriptionSummary {
  const expiryDate = expiresAt === undefined ? undefined : formatShortDate(toCalendarDate(expiresAt), today);
  if (tier === 'season') {
    return { state: 'season', title: 'Season', caption: expiryDate ? `Active until ${expiryDate}` : 'Active' };
  }
  if (hasUnsentReceipt) {
    return { state: 'verifying', title: 'Confirming your purchase', caption: 'Season starts once we’ve checked it' };
  }
  if (expiryDate) {
    return { state: 'ended', title: 'Free plan', caption: `Season ended on ${expiryDate}. Your data is all here` };
  }
  return { state: 'free', title: 'Free plan', caption: 'Season adds unlimited races, a plan and targets' };
}
