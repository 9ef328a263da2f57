import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;

interface ListEndFollower {
  /** Jumps to the end and follows it again. */
  resume: () => void;
  /** Call it when the size of the list or of its content changes. */
  handleResize: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Keeps a list at its end until the athlete scrolls up. FlashList's `autoscrollToBottomThreshold` goes by the distance
 * alone, so it stops following when the keyboard opens or a tall row arrives.
 */
export function useFollowListEnd(scrollToEnd: () => void): ListEndFollower {
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);
  return {
    resume: () => {
      isFollowingRef.current = true;
      scrollToEnd();
    },
    handleResize: () => {
      if (isFollowingRef.current) scrollToEnd();
    },
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd < END_THRESHOLD) isFollowingRef.current = true;
      else if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
