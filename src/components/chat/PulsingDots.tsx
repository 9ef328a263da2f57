import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { XStack, YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { textStyles } from '../../theme/tokens';

const DOT_SIZE = 7;
const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: '500ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Shows that something is in progress, and announces it as `label`. */
export function PulsingDots({ label, color }: { label: string; color: ColorRole }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <XStack
      accessible
      role="progressbar"
      aria-label={label}
      height={textStyles.body.lineHeight}
      alignItems="center"
      gap="xs"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Animated.View key={delayMs} style={isMotionReduced ? null : { ...PULSE_ANIMATION, animationDelay: delayMs }}>
          <YStack width={DOT_SIZE} height={DOT_SIZE} borderRadius="full" backgroundColor={color} />
        </Animated.View>
      ))}
    </XStack>
  );
}
