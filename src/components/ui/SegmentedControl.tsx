import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { space } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value extends string> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SingleChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <XStack role="radiogroup" aria-label={label} borderRadius="md" backgroundColor="inset">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1, padding: space.xs }}
          >
            <YStack
              flexGrow={1}
              justifyContent="center"
              padding="xs"
              borderRadius="sm"
              backgroundColor={isSelected ? 'primary' : 'transparent'}
            >
              <Text variant="captionStrong" color={isSelected ? 'on-primary' : 'text-secondary'} textAlign="center">
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
