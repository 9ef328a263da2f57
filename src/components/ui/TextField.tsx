import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';
import { XStack, YStack } from 'tamagui';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { fontFamilies, MAX_HEADING_FONT_SCALE, size, space, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onChangeText' | 'value'> {
  label: string;
  /** Keeps `label` for screen readers only, where an icon and a placeholder already explain the field. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  unit?: string;
  icon?: IconName;
  trailing?: ReactNode;
  mask?: Mask;
  /** Sets the text as a large numeral. */
  isNumeral?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, error, hint, unit, icon, trailing, mask, isNumeral, onChangeText, ...rest } = props;
  const [isFocused, setIsFocused] = useState(false);
  const palette = usePalette();
  const { font, fontSize } = textStyles[isNumeral ? 'numeral' : 'body'];
  const restingBorderColor = isFocused ? 'accent' : 'input-border';

  const inputProps: TextInputProps = {
    // An iOS number pad has no return key. `returnKeyType` adds a bar with a Done button.
    returnKeyType: rest.keyboardType?.endsWith('-pad') ? 'done' : undefined,
    ...rest,
    'aria-label': label,
    accessibilityHint: error ?? hint,
    placeholder: rest.placeholder ?? '',
    placeholderTextColor: palette['text-secondary'],
    cursorColor: palette.accent,
    maxFontSizeMultiplier: isNumeral ? MAX_HEADING_FONT_SCALE : undefined,
    textAlignVertical: rest.multiline ? 'top' : 'center',
    onChangeText: (text) => onChangeText(text),
    onFocus: (event) => {
      setIsFocused(true);
      rest.onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      rest.onBlur?.(event);
    },
    style: {
      flex: 1,
      minWidth: 0,
      minHeight: rest.multiline ? MULTILINE_MIN_HEIGHT : size.control - 2,
      paddingHorizontal: 0,
      paddingVertical: rest.multiline ? space.md : space.xs,
      color: palette.text,
      fontFamily: fontFamilies[font],
      fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };

  return (
    <YStack gap="xs">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <XStack
        alignItems="center"
        paddingLeft="lg"
        paddingRight={trailing ? 'xs' : 'lg'}
        gap="sm"
        borderRadius="md"
        borderWidth={1}
        borderColor={error ? 'danger' : restingBorderColor}
        backgroundColor="surface"
      >
        {icon && <Icon name={icon} color="text-secondary" size={18} />}
        {mask ? <MaskInput {...inputProps} mask={mask} /> : <TextInput {...inputProps} />}
        {unit !== undefined && <Text color="text-secondary">{unit}</Text>}
        {trailing}
      </XStack>
      <FieldMessage error={error} hint={hint} />
    </YStack>
  );
}

/** The line below a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text variant="caption" color="danger" role="alert">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="text-secondary">
      {hint}
    </Text>
  );
}
