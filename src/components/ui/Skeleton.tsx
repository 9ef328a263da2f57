import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { styled, YStack } from 'tamagui';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export const SkeletonBlock = styled(YStack, { height: 14, borderRadius: 'sm', backgroundColor: 'divider' });

/** Pulses the SkeletonBlocks inside it, and announces `label` in their place. */
export function Skeleton({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={isMotionReduced ? null : PULSE_ANIMATION}>
      {children}
    </Animated.View>
  );
}
