import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const IS_IOS = Platform.OS === 'ios';

// The height is shared, because a component that mounts while the keyboard is open receives no event.
const useReportedHeight = create<number>((setHeight) => {
  function applyHeight(event: KeyboardEvent, height: number): void {
    Keyboard.scheduleLayoutAnimation(event);
    setHeight(height);
  }
  // Only iOS announces the keyboard before it moves.
  Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
    applyHeight(event, event.endCoordinates.height),
  );
  Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', (event) => applyHeight(event, 0));
  return 0;
});

/** Returns the distance from the bottom of the screen to the top of the keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  const reportedHeight = useReportedHeight();
  const insets = useSafeAreaInsets();

  // Android leaves its navigation bar out of the height that it reports.
  return reportedHeight === 0 || IS_IOS ? reportedHeight : reportedHeight + insets.bottom;
}
