import { toast } from '@tamagui/toast';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export type ToastData = { message: string; action?: ToastAction };

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  void notificationAsync(type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(message);
  toast.dismiss();
  toast[type](message, {
    duration: action || type === 'error' ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    data: { message, action } satisfies ToastData,
  });
}

/** Confirms a completed action with a haptic and a toast. Pass an Undo action where it can be undone. */
export function showSuccess(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

/** Reports a failed action that has no form or screen to show its error in. */
export function showFailure(message: string, action?: ToastAction): void {
  showToast('error', message, action);
}
