import { useEffect, useRef } from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  TextInput,
} from 'react-native';

/** The height of the hint or error below an input. */
const FIELD_MESSAGE_HEIGHT = 44;

interface ScrollViewBinding {
  ref: (scrollView: object | null) => void;
  scrollEventThrottle: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

function scrollToFocusedInput(scrollView: ScrollView | null, currentOffset: number): void {
  const viewport = scrollView?.getNativeScrollRef();
  if (!scrollView || !viewport) return;
  // `measureLayout` ignores the scroll offset, and calls back only for an input inside `viewport`.
  TextInput.State.currentlyFocusedInput()?.measureLayout(viewport, (_left, inputTop, _inputWidth, inputHeight) => {
    viewport.measureInWindow((_x, _y, _viewportWidth, viewportHeight) => {
      const offset = Math.min(inputTop, inputTop + inputHeight + FIELD_MESSAGE_HEIGHT - viewportHeight);
      if (offset > currentOffset) scrollView.scrollTo({ y: offset });
    });
  });
}

/** Returns props for a ScrollView that the keyboard shrinks. Android keeps the focused input visible by itself. */
export function useScrollToFocusedInput(): ScrollViewBinding {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current, offsetRef.current),
    );
    return () => subscription.remove();
  }, []);

  return {
    // Tamagui forwards the ref of React Native's ScrollView, but declares it as a DOM element.
    ref: (scrollView) => {
      scrollViewRef.current = scrollView as ScrollView | null;
    },
    scrollEventThrottle: 16,
    onScroll: (event) => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
