import { confirmChatAction } from '../store/confirmChatAction';
import { showFailure } from './feedback';
import { runTrackingAction } from './runTrackingAction';

/** Applies the action of a card. At the free limit it opens the Paywall, and confirms again after a purchase. */
export function confirmChatCard(messageId: string, successMessage: string): void {
  runTrackingAction(() => {
    const outcome = confirmChatAction(messageId);
    if (outcome.status !== 'outdated') return outcome;

    showFailure('That no longer applies, so nothing changed');
    return { status: 'unchanged' };
  }, successMessage);
}
