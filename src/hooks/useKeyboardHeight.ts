import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

/** Returns the distance from the bottom of the screen to the top of the keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  const [reportedHeight, setReportedHeight] = useState(0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // Only iOS announces the keyboard before it moves.
    const subscriptions = [
      Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setReportedHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android leaves its navigation bar out of the height that it reports.
  return reportedHeight === 0 || IS_IOS ? reportedHeight : reportedHeight + insets.bottom;
}
