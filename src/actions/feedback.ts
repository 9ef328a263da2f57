import { toast } from '@tamagui/toast';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

/** A labelled button of a toast, a banner or an empty state. */
export interface Action {
  label: string;
  onPress: () => void;
}

export type ToastData = { message: string; action?: Action };

function showToast(type: 'success' | 'error', message: string, action?: Action): void {
  void notificationAsync(type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(message);
  toast.dismiss();
  toast[type](message, {
    duration: action || type === 'error' ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    data: { message, action } satisfies ToastData,
  });
}

/** Confirms a completed action with a haptic and a toast.  */
export function showSuccess(message: string, action?: Action): void {
  showToast('success', message, action);
}

/** Like `showSuccess`, with an Undo button. Without `undo` nothing has changed, so it shows nothing. */
export function showUndoableSuccess(message: string, undo: (() => void) | undefined): void {
  if (undo) showSuccess(message, { label: 'Undo', onPress: undo });
}

/** Reports a failed action that has no form or screen to show its error in. */
export function showFailure(message: string, action?: Action): void {
  showToast('error', message, action);
}
