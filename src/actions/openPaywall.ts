import { toast } from '@tamagui/toast';
import { router } from 'expo-router';

export type PaywallReason = 'raceLimit' | 'alertLimit' | 'plan' | 'target' | 'trackRecord' | 'upgrade';

let pendingAction: (() => void) | undefined;

/** Opens the Paywall. `onSubscribed` completes the action that the free tier refused. */
export function openPaywall(reason: PaywallReason, onSubscribed?: () => void): void {
  // The toast of an earlier action would read as the success of the refused one.
  toast.dismiss();
  pendingAction = onSubscribed;
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** Returns the `onSubscribed` of the last `openPaywall` call and forgets it, so that it runs at most once. */
export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
