import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { XStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { size } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'on-primary', background: 'primary' },
  soft: { foreground: 'accent', background: 'accent-tint' },
  ghost: { foreground: 'accent', background: 'transparent' },
  danger: { foreground: 'on-primary', background: 'danger' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole | 'transparent' }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The button's share of a row. */
  flex?: number;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false, flex } = props;
  const { foreground, background } = VARIANT_COLORS[variant];
  const palette = usePalette();
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={{ flex }}
    >
      <XStack
        flexGrow={1}
        minHeight={size.control}
        paddingHorizontal="lg"
        paddingVertical="sm"
        gap="sm"
        alignItems="center"
        justifyContent="center"
        borderRadius="md"
        backgroundColor={background}
      >
        {isBusy && <ActivityIndicator color={palette[foreground]} aria-hidden />}
        {!isBusy && icon && <Icon name={icon} color={foreground} size={18} />}
        <Text variant="bodyStrong" color={foreground} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
