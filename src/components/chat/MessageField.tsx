import { type ReactElement, type Ref, useState } from 'react';
import { TextInput } from 'react-native';
import { styled, XStack } from 'tamagui';

import { fontFamilies, size, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PulsingDots } from './PulsingDots';

const FieldFrame = styled(XStack, {
  flex: 1,
  minHeight: size.control,
  paddingLeft: 'lg',
  alignItems: 'center',
  borderRadius: size.control / 2,
  borderWidth: 1,
  backgroundColor: 'surface',
});

interface MessageFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** Adds a microphone button, for dictating the rest of a message. */
  onDictate?: () => void;
  ref: Ref<TextInput>;
}

export function MessageField({ value, onChangeText, onSubmit, onDictate, ref }: MessageFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const palette = usePalette();
  return (
    <FieldFrame paddingRight={onDictate ? 'xxs' : 'lg'} borderColor={isFocused ? 'accent' : 'input-border'}>
      <TextInput
        ref={ref}
        aria-label="Message"
        placeholder="Add, drop or register"
        placeholderTextColor={palette['text-secondary']}
        cursorColor={palette.accent}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="send"
        enablesReturnKeyAutomatically
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: size.touch,
          padding: 0,
          color: palette.text,
          fontFamily: fontFamilies.body,
          fontSize: textStyles.body.fontSize,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {onDictate && <IconButton icon="mic" label="Dictate" color="text-secondary" onPress={onDictate} />}
    </FieldFrame>
  );
}

/** Replaces MessageField during dictation. */
export function LiveTranscript({ text }: { text: string }): ReactElement {
  return (
    <FieldFrame paddingRight="lg" paddingVertical="md" gap="md" borderColor="accent" backgroundColor="accent-tint">
      <Text flex={1} color={text === '' ? 'text-secondary' : 'text'}>
        {text === '' ? 'Listening…' : text}
      </Text>
      <PulsingDots label="Listening" color="accent" />
    </FieldFrame>
  );
}
