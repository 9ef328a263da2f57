import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak each new `message`. `aria-live` has no effect on iOS, or on a Text on Android. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
