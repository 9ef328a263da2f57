import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { CODE_LENGTH } from '../../lib/account/signInCode';
import { Text } from '../ui/Text';
import { FieldMessage } from '../ui/TextField';

const BOX_HEIGHT = 60;

interface CodeFieldProps {
  code: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint: string;
}

/** One input, which keeps paste and autofill working, behind a box for each digit. */
export function CodeField({ code, onChangeText, error, hint }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = error ? 'danger' : 'input-border';
  return (
    <YStack gap="sm">
      <YStack>
        <TextInput
          aria-label="Code"
          accessibilityHint={error ?? hint}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          selection={{ start: code.length, end: code.length }}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, { outlineStyle: 'solid', outlineWidth: 0 }]}
        />
        <XStack gap="sm" backgroundColor="background" pointerEvents="none" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isNext = isFocused && index === code.length;
            return (
              <YStack
                key={index}
                flex={1}
                height={BOX_HEIGHT}
                alignItems="center"
                justifyContent="center"
                borderRadius="md"
                borderWidth={isNext ? 2 : 1}
                borderColor={isNext && !error ? 'accent' : restingBorderColor}
                backgroundColor="surface"
              >
                <Text variant="numeral">{code[index]}</Text>
              </YStack>
            );
          })}
        </XStack>
      </YStack>
      <FieldMessage error={error} hint={hint} />
    </YStack>
  );
}
