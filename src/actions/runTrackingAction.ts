import type { TrackingOutcome } from '../store/commitTrackedRace';
import { showFailure, showUndoableSuccess } from './feedback';
import { openPaywall } from './openPaywall';

/**
 * Runs a function of `store/trackingActions` and reports its outcome. At the free limit it opens the Paywall, and runs
 * `action` again after a purchase. Without `successMessage` a change shows no toast.
 */
export function runTrackingAction(action: () => TrackingOutcome, successMessage?: string): void {
  const outcome = action();
  const retry = (): void => runTrackingAction(action, successMessage);

  if (outcome.status === 'limitReached') openPaywall('raceLimit', retry);
  if (outcome.status === 'readOnly') {
    showFailure('This race is read-only on the free plan', {
      label: 'Unlock',
      onPress: () => openPaywall('raceLimit', retry),
    });
  }
  if (outcome.status === 'done' && successMessage !== undefined) {
    showUndoableSuccess(successMessage, () => runTrackingAction(outcome.undo));
  }
}
