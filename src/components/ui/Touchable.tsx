import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { size } from '../../theme/tokens';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of every control: a button role, a thumb-sized target and a pressed state. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => ({
        minHeight: size.touch,
        minWidth: size.touch,
        justifyContent: 'center',
        opacity: pressed ? PRESSED_OPACITY : restingOpacity,
        ...style,
      })}
      {...props}
    />
  );
}
