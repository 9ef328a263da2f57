import { confirmChatAction } from '../store/confirmChatAction';
import { showFailure, showSuccess } from './feedback';
import { runTrackingAction } from './runTrackingAction';

/** Applies the action of a card. At the free limit it opens the Paywall, and confirms again after a purchase. */
export function confirmChatCard(messageId: string, successMessage: string): void {
  runTrackingAction(() => {
    const status = confirmChatAction(messageId);
    if (status === 'done') showSuccess(successMessage);
    if (status === 'outdated') showFailure('That no longer applies, so nothing changed');
    return { status: status === 'done' || status === 'outdated' ? 'unchanged' : status };
  });
}
