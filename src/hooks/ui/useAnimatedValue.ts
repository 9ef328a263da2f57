import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_DURATION_MS = 450;

/** Returns a number that counts to `target` whenever it changes, unless the athlete has reduced motion. */
export function useAnimatedValue(target: number, isEnabled = true): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(target);
  const [driver] = useState(() => new Animated.Value(target));

  useEffect(() => {
    if (!isAnimated) return;
    const listenerId = driver.addListener((state) => setValue(state.value));
    const animation = Animated.timing(driver, {
      toValue: target,
      duration: COUNT_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      driver.removeListener(listenerId);
    };
  }, [driver, isAnimated, target]);

  return isAnimated ? value : target;
}
