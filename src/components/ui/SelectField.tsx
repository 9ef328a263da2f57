import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { YStack } from 'tamagui';

import { fontFamilies, size, space, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FieldLabel } from './FieldLabel';
import type { SingleChoiceProps } from './SegmentedControl';

const IOS_WHEEL_HEIGHT = 132;

/** The wheel claims its touches. Otherwise turning it would also drag the surrounding sheet. */
const WHEEL_RESPONDER_PROPS = Platform.select({
  ios: { onStartShouldSetResponder: () => true, onResponderTerminationRequest: () => false },
});

/** The platform's picker: a wheel on iOS and a dialog on Android. */
export function SelectField<Value extends string>(props: SingleChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const palette = usePalette();
  const textStyle = { color: palette.text, fontFamily: fontFamilies.body, fontSize: textStyles.body.fontSize };
  const androidItemStyle = { color: palette.text, backgroundColor: palette.surface, fontSize: textStyle.fontSize };
  return (
    <YStack gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <YStack
        paddingHorizontal="sm"
        borderRadius="md"
        borderWidth={1}
        borderColor="input-border"
        backgroundColor="surface"
      >
        <View {...WHEEL_RESPONDER_PROPS}>
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            dropdownIconColor={palette.text}
            style={{
              ...textStyle,
              minHeight: size.control,
              paddingHorizontal: space.xs,
              borderWidth: 0,
              backgroundColor: palette.surface,
            }}
            itemStyle={{ ...textStyle, height: IOS_WHEEL_HEIGHT }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} style={androidItemStyle} />
            ))}
          </Picker>
        </View>
      </YStack>
    </YStack>
  );
}
